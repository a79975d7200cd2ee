import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../theme/metrics';

/** One row of a virtualized list that looks like a single card with dividers. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    divider: { height: 1, backgroundColor: palette.border },
  });

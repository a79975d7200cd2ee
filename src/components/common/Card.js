import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../theme/metrics';

export function Card({ isTinted, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, isTinted && styles.tinted, style]} {...props} />
  );
}

const createStyles = palette =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
      boxShadow: `0 1px 3px ${palette.shadow}`,
    },
    tinted: {
      borderColor: palette.primaryBorder,
      backgroundColor: palette.primaryTint,
    },
  });

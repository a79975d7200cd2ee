import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../theme/metrics';
import { Button } from './Button';
import { Text } from './Text';

/** A centered illustration with an optional `title`, a `message` and an optional `action`. */
export function EmptyState({ icon: Icon, title, message, action, children }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { isShort } = useCompactLayout();

  return (
    <View style={styles.container}>
      <View style={[styles.outerCircle, isShort && styles.compactOuterCircle]}>
        <View
          style={[styles.innerCircle, isShort && styles.compactInnerCircle]}
        >
          <Icon size={isShort ? 24 : 34} color={palette.primary} />
        </View>
      </View>
      {title && (
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
      )}
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
      {action && <Button size="small" style={styles.action} {...action} />}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    outerCircle: {
      padding: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: palette.primaryTint,
    },
    compactOuterCircle: { padding: spacing.sm },
    innerCircle: {
      padding: 19,
      borderRadius: radius.pill,
      backgroundColor: palette.primaryBorder,
    },
    compactInnerCircle: { padding: spacing.md },
    message: { maxWidth: 310 },
    action: { marginTop: spacing.sm },
  });

import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';

/** The scrolling body of a screen, with the standard margins and gap. */
export function ScrollContent({ isDense, ...props }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isDense && styles.dense]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  dense: { gap: spacing.xs, paddingBottom: 0 },
});

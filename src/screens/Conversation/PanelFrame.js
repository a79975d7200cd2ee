import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { useTone } from '../../hooks/useTone';
import { spacing } from '../../theme/metrics';

const MIN_PANEL_HEIGHT = 104;
const FOOTER_HEIGHT = 40;

/** One person's half of the screen. */
export function PanelFrame({
  tone,
  isActive,
  isRotated,
  header,
  footer,
  children,
}) {
  const { color, backgroundColor } = useTone(tone);
  const { fontScale } = useWindowDimensions();
  // The minimum leaves both panels the same room for text; below it the screen scrolls.
  const footerHeight = footer ? FOOTER_HEIGHT : 0;
  return (
    <Card
      style={[
        styles.panel,
        { minHeight: MIN_PANEL_HEIGHT * fontScale + footerHeight },
        isActive && { borderColor: color, backgroundColor },
        isRotated && styles.rotated,
      ]}
    >
      <View style={styles.header}>{header}</View>
      <View style={styles.body}>{children}</View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    borderWidth: 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
  },
  rotated: { transform: [{ rotate: '180deg' }] },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  body: { flex: 1 },
});

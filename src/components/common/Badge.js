import { StyleSheet, View } from 'react-native';
import { useTone } from '../../hooks/useTone';
import { radius, spacing } from '../../theme/metrics';
import { SINGLE_LINE_PROPS } from '../../theme/typography';
import { Text } from './Text';

/** A status pill that cannot be pressed. In a bar, `isCompact` keeps it on one line. */
export function Badge({ label, icon: Icon, tone = 'muted', isCompact, style }) {
  const { color, colorName, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {Icon && (
        <View>
          <Icon size={13} color={color} />
        </View>
      )}
      <Text
        variant="badge"
        color={colorName}
        {...(isCompact && SINGLE_LINE_PROPS)}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});

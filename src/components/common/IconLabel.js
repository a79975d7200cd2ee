import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { Text } from './Text';

/** A short fact with an icon. `color` is a palette key. */
export function IconLabel({
  icon: Icon,
  label,
  color = 'textSecondary',
  ...props
}) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View>
        <Icon size={14} color={palette[color]} />
      </View>
      <Text variant="secondary" color={color} style={styles.label} {...props}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});

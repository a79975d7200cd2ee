import { StyleSheet, View } from 'react-native';
import { useTone } from '../../hooks/useTone';
import { radius, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

/** A 32 pt pill inside a 44 pt touch target. Without `label` it needs an `aria-label`. */
export function Chip({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isIconFilled,
  hasTabularDigits,
  tone = 'neutral',
  ...props
}) {
  const { color, colorName, backgroundColor } = useTone(tone);
  return (
    <PressableArea aria-label={label} {...props}>
      <View style={[styles.pill, { backgroundColor }]}>
        {Icon && (
          <View>
            <Icon
              size={15}
              color={color}
              fill={isIconFilled ? color : 'none'}
            />
          </View>
        )}
        {label && (
          <Text
            variant="chip"
            color={colorName}
            hasTabularDigits={hasTabularDigits}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {TrailingIcon && <TrailingIcon size={15} color={color} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

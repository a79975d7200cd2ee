import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTone } from '../../hooks/useTone';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { PINNED_MAX_FONT_SCALE } from '../../theme/typography';
import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** A status `message` with an optional next step, `action`: `{label, onPress}`. */
export function Banner({
  message,
  icon: Icon = Info,
  tone = 'warning',
  isBusy,
  action,
  style,
}) {
  const { color, colorName, backgroundColor } = useTone(tone);
  const palette = usePalette();
  // The primary tint alone is too close to the screen's background.
  const borderColor =
    tone === 'primary' ? palette.primaryBorder : backgroundColor;
  // Visited tabs stay mounted, and only the visible one may speak.
  useAnnouncement(useIsFocused() ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor, borderColor }, style]}>
      <View style={styles.status}>
        <View aria-hidden>
          {isBusy ? (
            <Spinner color={colorName} />
          ) : (
            <Icon size={18} color={color} />
          )}
        </View>
        <Text
          variant="secondaryStrong"
          color={colorName}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
        <PressableArea onPress={action.onPress} style={styles.action}>
          <Text
            variant="chip"
            color={colorName}
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  // The action moves to its own line when it leaves the message less than flexBasis.
  // With flexShrink too, Yoga would treat the basis as 0.
  status: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  action: { alignItems: 'flex-end' },
  actionLabel: { textDecorationLine: 'underline' },
});

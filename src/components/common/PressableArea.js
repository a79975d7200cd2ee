import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme/metrics';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 20;

// Shared by all controls: the second tap often lands on one that the first has just revealed.
let lastTap = { pageX: 0, pageY: 0, timeMs: 0 };

/** Records the tap of `event`, and returns whether it repeats the previous one. */
function isRepeatedTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  const intervalMs = Date.now() - lastTap.timeMs;
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  lastTap = { pageX, pageY, timeMs: Date.now() };
  // The interval is negative after the clock has been set back.
  return (
    intervalMs >= 0 &&
    intervalMs < DOUBLE_TAP_INTERVAL_MS &&
    distance < DOUBLE_TAP_DISTANCE
  );
}

/**
 * A Pressable with the minimum touch size and the pressed feedback of every control.
 * A double tap counts once, so it cannot start and stop a session, or close two screens.
 */
export function PressableArea({ role = 'button', style, onPress, ...props }) {
  function handlePress(event) {
    if (!isRepeatedTap(event)) {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.area, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});

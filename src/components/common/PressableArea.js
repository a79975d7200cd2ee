import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme/metrics';

/** A Pressable with the minimum touch size and the pressed feedback of every control. */
export function PressableArea({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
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

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { MOTION_DURATION_MS, radius } from '../../theme/metrics';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

/** The drawing of a switch. Its parent is the control, with the `switch` role. */
export function SwitchTrack({ isOn }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => {
    const offset = isOn ? THUMB_TRAVEL : 0;
    const translateX = withTiming(offset, { duration: MOTION_DURATION_MS });
    return { transform: [{ translateX }] };
  }, [isOn]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: palette.controlTrack,
    },
    trackOn: { backgroundColor: palette.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: palette.control,
    },
  });

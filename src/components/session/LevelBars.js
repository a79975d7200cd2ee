import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStores } from '../../context/AppContext';
import { usePalette } from '../../context/PaletteContext';
import { radius } from '../../theme/metrics';

const BAR_PEAK_SCALES = [0.45, 0.75, 1, 0.65, 0.4];
const MIN_BAR_SCALE = 0.2;
const LEVEL_TRANSITION_MS = 100;

function LevelBar({ level, peakScale, backgroundColor }) {
  const animatedStyle = useAnimatedStyle(() => {
    const scaleY = MIN_BAR_SCALE + (peakScale - MIN_BAR_SCALE) * level.get();
    return { transform: [{ scaleY }] };
  });
  return (
    <Animated.View style={[styles.bar, { backgroundColor }, animatedStyle]} />
  );
}

/** Shows the microphone level on the UI thread, without rendering again. */
export function LevelBars({ color = 'primary' }) {
  const palette = usePalette();
  const { session } = useStores();
  const level = useSharedValue(0);

  useEffect(
    () =>
      session.subscribe(({ audioLevel }, previous) => {
        if (audioLevel !== previous.audioLevel) {
          level.set(withTiming(audioLevel, { duration: LEVEL_TRANSITION_MS }));
        }
      }),
    [level, session],
  );

  return (
    <View aria-hidden style={styles.bars}>
      {BAR_PEAK_SCALES.map(peakScale => (
        <LevelBar
          key={peakScale}
          level={level}
          peakScale={peakScale}
          backgroundColor={palette[color]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 3 },
  bar: { width: 3, height: 20, borderRadius: radius.pill },
});

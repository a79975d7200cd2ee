import { useWindowDimensions } from 'react-native';
import { NARROW_WIDTH, SHORT_HEIGHT } from '../theme/metrics';

/** Returns whether the window is narrow or short for the current font scale. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}

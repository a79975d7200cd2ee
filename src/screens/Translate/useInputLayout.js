import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TEXT_VARIANTS } from '../../theme/typography';

const INPUT_HEIGHT_RATIO = 0.2;
const MIN_LINE_COUNT = 2;
// The language bar, the whole input card and the first line of the result need this height.
const FULL_LAYOUT_HEIGHT = 360;

/**
 * Sizes the input from the height that the keyboard leaves, which `handleLayout` receives.
 * While `isCompact`, the screen shows only the input and the result.
 */
export function useInputLayout() {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const [isFocused, setIsFocused] = useState(false);
  const lineHeight = TEXT_VARIANTS.input.lineHeight * fontScale;
  const lineCount = Math.round(
    (availableHeight * INPUT_HEIGHT_RATIO) / lineHeight,
  );

  return {
    inputHeight: Math.max(lineCount, MIN_LINE_COUNT) * lineHeight,
    isCompact: isFocused && availableHeight < FULL_LAYOUT_HEIGHT * fontScale,
    isFocused,
    setIsFocused,
    handleLayout: event => setAvailableHeight(event.nativeEvent.layout.height),
  };
}

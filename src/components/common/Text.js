import { Text as NativeText } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getTextStyle } from '../../theme/getTextStyle';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };
const CENTERED = { textAlign: 'center' };

/** `color` is a palette key. `language` marks text that is not in the interface language. */
export function Text({
  variant = 'body',
  color = 'text',
  language,
  isCentered,
  hasTabularDigits,
  style,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      accessibilityLanguage={language}
      style={[
        getTextStyle(variant, language),
        { color: palette[color] },
        isCentered && CENTERED,
        hasTabularDigits && TABULAR_DIGITS,
        style,
      ]}
      {...props}
    />
  );
}

import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getTextStyle } from '../../theme/getTextStyle';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { DARK_PALETTE } from '../../theme/palettes';

/** A borderless text input in the app's type and colors. Its parent draws the frame. */
export function TextField({
  label,
  variant = 'body',
  language,
  style,
  ...props
}) {
  const palette = usePalette();
  const { lineHeight, ...textStyle } = getTextStyle(variant, language);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      keyboardAppearance={palette === DARK_PALETTE ? 'dark' : 'light'}
      underlineColorAndroid="transparent"
      style={[
        styles.input,
        textStyle,
        { color: palette.text },
        // iOS misplaces the text of a single-line input that has a lineHeight.
        props.multiline && { lineHeight },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

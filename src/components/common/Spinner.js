import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** Without `label` it is decoration. ActivityIndicator ignores aria props, so a View carries them. */
export function Spinner({ label, color = 'primary', style }) {
  const palette = usePalette();
  return (
    <View
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={style}
    >
      <ActivityIndicator color={palette[color]} />
    </View>
  );
}

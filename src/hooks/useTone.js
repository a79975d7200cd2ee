import { usePalette } from '../context/PaletteContext';
import { TONES } from '../theme/tones';

/** Returns the `color` and `backgroundColor` of `tone`, and the palette key of its text. */
export function useTone(tone) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return {
    colorName: foreground,
    color: palette[foreground],
    backgroundColor: palette[background],
  };
}

import { useMemo } from 'react';
import { usePalette } from '../context/PaletteContext';

/** Returns the styles that `createStyles(palette)` builds for the current palette. */
export function useStyles(createStyles) {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}

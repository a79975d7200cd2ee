import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palettes';
import { useAppStore, usePlatform } from './AppContext';

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }) {
  const appearance = useAppStore('preferences', state => state.appearance);
  const systemColorScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemColorScheme : appearance;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const { device } = usePlatform();

  // The system's own parts, such as the keyboard, pickers and the share sheet, follow too.
  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}

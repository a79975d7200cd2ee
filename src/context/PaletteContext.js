import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from '../theme/palettes';
import { useAppStore, usePlatform } from './AppContext';

const PaletteContext = createContext(lightPalette);

export function PaletteProvider({ children }) {
  const appearance = useAppStore('preferences', state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? darkPalette : lightPalette;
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

import { StatusBar, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useAppStore } from '../context/AppContext';
import { usePalette } from '../context/PaletteContext';
import { DARK_PALETTE } from '../theme/palettes';
import { RootNavigator } from './RootNavigator';

/** Shows the launch screen's background until the stored data has loaded, then the screens. */
export function AppShell() {
  const palette = usePalette();
  const isLaunched = useAppStore('app', state => state.isLaunched);
  const stopSession = useAppStore('session', state => state.stopSession);

  return (
    <View style={[styles.shell, { backgroundColor: palette.background }]}>
      <StatusBar
        barStyle={palette === DARK_PALETTE ? 'light-content' : 'dark-content'}
      />
      {/* The error screen has no Stop button, so the microphone must not stay open. */}
      <ErrorBoundary onError={stopSession}>
        {isLaunched && <RootNavigator />}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});

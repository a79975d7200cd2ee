import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext } from './src/context/AppContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { ToastProvider } from './src/context/ToastContext';
import { UiLanguageProvider } from './src/context/UiLanguageProvider';
import { AppShell } from './src/navigation/AppShell';
import { createAppStores } from './src/stores/createAppStores';

/** `platform` is the app's only access to the phone; docs/platform.md describes it. */
export default function App({ platform }) {
  const app = useMemo(
    () => ({ platform, stores: createAppStores(platform) }),
    [platform],
  );

  useEffect(() => {
    const { launchApp, disposeApp } = app.stores.app.getState();
    launchApp();
    return disposeApp;
  }, [app]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppContext value={app}>
          <UiLanguageProvider>
            <PaletteProvider>
              <ToastProvider>
                <AppShell />
              </ToastProvider>
            </PaletteProvider>
          </UiLanguageProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

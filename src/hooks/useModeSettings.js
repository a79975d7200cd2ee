import { useAppStore } from '../context/AppContext';

/** Returns the last-used settings of `mode`, and a function that changes some of them. */
export function useModeSettings(mode) {
  const settings = useAppStore('preferences', state => state[mode]);
  const updateModeSettings = useAppStore(
    'preferences',
    state => state.updateModeSettings,
  );
  return [settings, changes => updateModeSettings(mode, changes)];
}

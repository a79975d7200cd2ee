import { useAppStore } from '../context/AppContext';

/** Returns the preference `name`, and a function that changes it. */
export function usePreference(name) {
  const value = useAppStore('preferences', state => state[name]);
  const updatePreferences = useAppStore(
    'preferences',
    state => state.updatePreferences,
  );
  return [value, newValue => updatePreferences({ [name]: newValue })];
}

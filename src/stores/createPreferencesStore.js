import { createStore } from 'zustand/vanilla';
import { MODES } from '../constants/modes';
import { createDefaultPreferences } from '../services/preferences/createDefaultPreferences';
import { mergePreferences } from '../services/preferences/mergePreferences';
import { getModeSettings } from '../services/preferences/modeSettings';
import { createBackgroundWriter } from '../services/storage/createBackgroundWriter';
import {
  createLoader,
  INITIAL_LOAD_STATE,
  READY_LOAD_STATE,
} from '../services/storage/createLoader';

const PREFERENCES_KEY = 'preferences';

function isPlainObject(value) {
  return typeof value === 'object' && !Array.isArray(value);
}

function hasChanges(values, changes) {
  return Object.keys(changes).some(field => changes[field] !== values[field]);
}

/** Returns `values` with `changes`, in which a mode's settings may be partial. */
function applyChanges(values, changes) {
  const result = { ...values, ...changes };
  for (const mode of MODES.filter(name => changes?.[name])) {
    result[mode] = { ...values?.[mode], ...changes[mode] };
  }
  return result;
}

/** Returns the store of preferences. Changes apply at once and are written in the background. */
export function createPreferencesStore({ database, device }) {
  return createStore((setState, getState) => {
    const defaults = createDefaultPreferences(device.getPreferredLanguages());
    let unsavedChanges = null;

    const loader = createLoader({
      database,
      getState,
      // Changes made before the load take precedence over the stored values.
      setState(state) {
        setState(applyChanges({ ...getState(), ...state }, unsavedChanges));
        if (unsavedChanges && state.loadStatus === 'ready') {
          writer.requestWrite();
        }
      },
      async readState() {
        const stored = await database.readValue(PREFERENCES_KEY, isPlainObject);
        return mergePreferences(defaults, stored);
      },
    });

    const writer = createBackgroundWriter({
      database,
      onResult: setState,
      async writeChanges() {
        const changes = unsavedChanges;
        // Before a successful load, a write would replace values that were never read.
        if (changes && getState().loadStatus === 'ready') {
          const preferences = mergePreferences(defaults, getState());
          await database.writeValues({ [PREFERENCES_KEY]: preferences });
          if (unsavedChanges === changes) {
            unsavedChanges = null;
          }
        }
      },
    });

    function updatePreferences(changes) {
      // While the stored values are unknown, any change may differ from them.
      if (
        getState().loadStatus !== 'ready' ||
        hasChanges(getState(), changes)
      ) {
        unsavedChanges = applyChanges(unsavedChanges, changes);
        writer.requestWrite();
        setState(applyChanges(getState(), changes));
      }
    }

    return {
      ...INITIAL_LOAD_STATE,
      ...defaults,
      hasWriteError: false,

      loadPreferences: loader.loadState,
      retryWrite: writer.requestWrite,
      stopRetries: writer.stopRetries,
      updatePreferences,

      updateModeSettings(mode, changes) {
        if (hasChanges(getState()[mode], changes)) {
          updatePreferences({ [mode]: changes });
        }
      },

      applySetup(setup) {
        updatePreferences({
          [setup.mode]: getModeSettings(setup),
          activeSetupId: setup.id,
        });
      },

      /** Restores the defaults after the database has been cleared. */
      resetPreferences() {
        unsavedChanges = null;
        writer.stopRetries();
        setState({ ...READY_LOAD_STATE, ...defaults, hasWriteError: false });
      },
    };
  });
}

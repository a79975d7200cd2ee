import { createStore } from 'zustand/vanilla';
import { MAX_SETUP_COUNT } from '../constants/limits';
import {
  createSetup,
  isSetup,
  SETUP_KEY_PREFIX,
} from '../services/setups/createSetup';
import {
  createLoader,
  INITIAL_LOAD_STATE,
  READY_LOAD_STATE,
} from '../services/storage/createLoader';
import { compareNewestFirst } from '../services/storage/createRecord';
import { createCodedError } from '../utils/createCodedError';

/** Returns the store of setups, newest first. Its state changes only after a write has succeeded. */
export function createSetupsStore({ database }) {
  return createStore((setState, getState) => {
    const loader = createLoader({
      database,
      getState,
      setState,
      async readState() {
        const { records, unreadableCount } = await database.readRecords({
          prefix: SETUP_KEY_PREFIX,
          isValid: isSetup,
        });
        return {
          setups: records.sort(compareNewestFirst),
          loadErrorCode: unreadableCount > 0 ? 'unreadable' : null,
        };
      },
    });

    function getOtherSetups(id) {
      return getState().setups.filter(setup => setup.id !== id);
    }

    return {
      ...INITIAL_LOAD_STATE,
      setups: [],

      loadSetups: loader.loadState,

      /** Updates the setup with `draft.id`, or creates one. Resolves with the stored setup. */
      saveSetup: draft =>
        loader.runWhenLoaded(async () => {
          const previous = getState().setups.find(({ id }) => id === draft.id);
          const setup = createSetup(draft, previous);
          const setups = [setup, ...getOtherSetups(setup.id)];
          if (!previous && setups.length > MAX_SETUP_COUNT) {
            const message = `setupCount=${setups.length} exceeds ${MAX_SETUP_COUNT}`;
            throw createCodedError('limitReached', message);
          }
          await database.writeValues({ [SETUP_KEY_PREFIX + setup.id]: setup });
          setState({ setups: setups.sort(compareNewestFirst) });
          return setup;
        }),

      deleteSetup: id =>
        loader.runWhenLoaded(async () => {
          await database.removeValue(SETUP_KEY_PREFIX + id);
          setState({ setups: getOtherSetups(id) });
        }),

      /** Empties the state after the database has been cleared. */
      resetSetups() {
        setState({ ...READY_LOAD_STATE, setups: [] });
      },
    };
  });
}

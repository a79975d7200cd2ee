export const INITIAL_LOAD_STATE = {
  loadStatus: 'loading',
  loadErrorCode: null,
};
export const READY_LOAD_STATE = { loadStatus: 'ready', loadErrorCode: null };

/**
 * Maintains a store's `loadStatus` and `loadErrorCode`. `readState` resolves with
 * the loaded state, which includes a `loadErrorCode` when only a part was readable.
 */
export function createLoader({ database, getState, setState, readState }) {
  let pendingLoad = null;

  async function applyStoredState() {
    await database.checkFormat();
    setState({ ...READY_LOAD_STATE, ...(await readState()) });
  }

  function isComplete() {
    return getState().loadStatus === 'ready' && !getState().loadErrorCode;
  }

  function reportFailure(error) {
    if (getState().loadStatus !== 'ready') {
      const loadErrorCode =
        error.code === 'newerFormat' ? 'newerFormat' : 'unreadable';
      setState({ loadStatus: 'failed', loadErrorCode });
    }
  }

  async function runLoad() {
    await database
      .runTask(() => (isComplete() ? undefined : applyStoredState()))
      .catch(reportFailure);
    pendingLoad = null;
  }

  return {
    /** Loads unless everything is loaded already. Never rejects. */
    async loadState() {
      if (!isComplete()) {
        pendingLoad = pendingLoad ?? runLoad();
        await pendingLoad;
      }
    },

    /** Runs `task` with exclusive access to loaded state, or rejects with a storage code. */
    runWhenLoaded(task) {
      return database.runTask(async () => {
        if (getState().loadStatus !== 'ready') {
          await applyStoredState();
        }
        return task();
      });
    },
  };
}

export const WRITE_RETRY_DELAY_MS = 5000;

/**
 * Runs `writeChanges` as a task of `database`, and again after each failure.
 * `writeChanges` stores whatever is unsaved when it runs, so requests that arrive
 * while one is waiting share it. `onResult` receives whether the write failed.
 */
export function createBackgroundWriter({ database, writeChanges, onResult }) {
  let waitingWrite = null;
  let retryTimerId = null;
  let isRetryEnabled = true;

  function scheduleRetry() {
    clearTimeout(retryTimerId);
    if (isRetryEnabled) {
      retryTimerId = setTimeout(requestWrite, WRITE_RETRY_DELAY_MS);
    }
  }

  async function runWrite() {
    let hasStarted = false;
    try {
      await database.runTask(async () => {
        hasStarted = true;
        waitingWrite = null;
        await writeChanges();
        onResult({ hasWriteError: false });
      });
    } catch {
      if (!hasStarted) {
        waitingWrite = null;
      }
      scheduleRetry();
      onResult({ hasWriteError: true });
    }
  }

  /** Resolves when the write has succeeded or failed. */
  function requestWrite() {
    isRetryEnabled = true;
    clearTimeout(retryTimerId);
    waitingWrite = waitingWrite ?? runWrite();
    return waitingWrite;
  }

  function stopRetries() {
    isRetryEnabled = false;
    clearTimeout(retryTimerId);
  }

  return { requestWrite, scheduleRetry, stopRetries };
}

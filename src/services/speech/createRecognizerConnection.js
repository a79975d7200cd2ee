import { createCodedError } from '../../utils/createCodedError';
import { runWithTimeout } from '../../utils/runWithTimeout';

const START_TIMEOUT_MS = 10000;
const STOP_TIMEOUT_MS = 2000;
const STALL_CHECK_INTERVAL_MS = 1000;
/** Consecutive checks without an audio level that count as a stall. */
const STALL_CHECK_COUNT = 3;
const MAX_RESTART_COUNT = 3;

/**
 * Holds `recognizer` open from `openConnection` to `closeConnection`, once, and
 * restarts it when its audio levels stall. `onError(code)` must close it.
 */
export function createRecognizerConnection(
  recognizer,
  { onHypothesis, onAudioLevel, onError },
) {
  let isClosed = false;
  let removeListeners = [];
  let pendingStop = null;
  let cancelStart = null;
  let stallTimerId = null;
  let missedCheckCount = 0;
  let restartCount = 0;
  let restartErrorCode = null;

  function handleAudioLevel({ decibels }) {
    missedCheckCount = 0;
    restartCount = 0;
    if (!isClosed) {
      onAudioLevel(decibels);
    }
  }

  function handleError({ code }) {
    if (!isClosed) {
      onError(code);
    }
  }

  // Cancellation settles the call at once, so a hung start leaves no timer.
  function startRecognizer(request) {
    const startOrCancel = () =>
      new Promise((resolve, reject) => {
        cancelStart = () => reject(createCancellationError());
        recognizer.startRecognition(request).then(resolve, reject);
      });
    return runWithTimeout(startOrCancel, START_TIMEOUT_MS);
  }

  // If the call fails, an empty final keeps the text of the last hypothesis.
  function stopRecognizer() {
    pendingStop ??= runWithTimeout(
      () => recognizer.stopRecognition(),
      STOP_TIMEOUT_MS,
    )
      .catch(() => '')
      .then(text => {
        pendingStop = null;
        onHypothesis({ text, isFinal: true });
      });
    return pendingStop;
  }

  async function restartRecognizer(request) {
    restartCount += 1;
    await stopRecognizer();
    if (!isClosed) {
      // After a rejection no level arrives, so the next stall check retries.
      restartErrorCode = await startRecognizer(request).then(
        () => null,
        error => error.code,
      );
    }
    if (!isClosed) {
      monitorStalls(request);
    }
  }

  function monitorStalls(request) {
    missedCheckCount = 0;
    stallTimerId = setInterval(() => {
      missedCheckCount += 1;
      if (missedCheckCount < STALL_CHECK_COUNT) {
        return;
      }
      clearInterval(stallTimerId);
      if (restartCount < MAX_RESTART_COUNT) {
        restartRecognizer(request);
      } else {
        onError(restartErrorCode ?? 'failed');
      }
    }, STALL_CHECK_INTERVAL_MS);
  }

  function throwIfClosed() {
    if (isClosed) {
      throw createCancellationError();
    }
  }

  async function openConnection({ language, allowOnline }) {
    throwIfClosed();
    removeListeners = [
      recognizer.addListener('hypothesis', onHypothesis),
      recognizer.addListener('audioLevel', handleAudioLevel),
      recognizer.addListener('error', handleError),
    ];
    const { isOnline } = await startRecognizer({ language, allowOnline });
    throwIfClosed();
    // A restart must not move an on-device session online.
    monitorStalls({ language, allowOnline: allowOnline && isOnline });
    return { isOnline };
  }

  /** Resolves after the last hypothesis has been passed to `onHypothesis`. */
  async function closeConnection() {
    isClosed = true;
    clearInterval(stallTimerId);
    const hasOpened = cancelStart !== null;
    if (hasOpened) {
      cancelStart();
      await stopRecognizer();
      removeListeners.forEach(removeListener => removeListener());
    }
  }

  return { openConnection, closeConnection };
}

function createCancellationError() {
  return createCodedError('cancelled', 'Recognition stopped while starting');
}

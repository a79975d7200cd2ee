import { WRITE_RETRY_DELAY_MS } from '../../../src/services/storage/createBackgroundWriter';
import { selectActiveMode } from '../../../src/stores/sessionSelectors';
import { findWords } from '../words';
import { isLiveUtterance } from './monitorAudio';

/** After a stop, the microphone, keep-awake, the route, listeners and timers are released. */
export function monitorRelease({
  platform,
  controls,
  stores,
  observer,
  checkInvariant,
}) {
  const idleListenerCount = observer.getListenerCount();
  let lastRetryTimeMs = -Infinity;

  // A write that succeeds after its timeout clears the error, and keeps its retry timer.
  stores.data.subscribe(() => {
    lastRetryTimeMs = Date.now() + WRITE_RETRY_DELAY_MS;
  });

  // Each of these waits holds a timeout, or a retry, of its own.
  function hasPendingWork() {
    return (
      stores.session.getState().isFinishing ||
      stores.playback.getState().currentItemId !== null ||
      stores.data.getState().hasWriteError ||
      Date.now() < lastRetryTimeMs ||
      observer.hasPendingCalls() ||
      !platform.routeMonitor.isForeground()
    );
  }

  return {
    checkStep({ isSettled }) {
      if (selectActiveMode(stores.session.getState())) {
        return;
      }
      const utterance = controls.voiceEngine.getActiveUtterance();
      checkInvariant(
        !controls.recognizer.getActiveRequest(),
        'the microphone is open',
      );
      checkInvariant(!controls.device.isKeptAwake, 'keep-awake is on');
      checkInvariant(!isLiveUtterance(utterance), 'a live phrase is playing');
      if (isSettled || !hasPendingWork()) {
        const listenerCount = observer.getListenerCount() - idleListenerCount;
        const timerCount = jest.getTimerCount();
        checkInvariant(
          !stores.session.getState().isFinishing,
          'isFinishing=true',
        );
        checkInvariant(
          !controls.routeMonitor.isRouteSelected(),
          'the route is held',
        );
        checkInvariant(listenerCount === 0, `listenerCount=${listenerCount}`);
        checkInvariant(timerCount === 0, `timerCount=${timerCount}`);
      }
    },
  };
}

/** The microphone is closed while it may not listen: paused, in the background or without minutes. */
export function monitorMicrophone({
  platform,
  controls,
  stores,
  checkInvariant,
}) {
  return {
    checkStep() {
      if (controls.recognizer.getActiveRequest()) {
        const { balanceSeconds } = stores.minutes.getState();
        checkInvariant(
          stores.session.getState().state !== 'paused',
          'state=paused',
        );
        checkInvariant(
          platform.routeMonitor.isForeground(),
          'isForeground=false',
        );
        checkInvariant(balanceSeconds > 0, 'balanceSeconds=0');
      }
    },
  };
}

/** Every recognized word is in a phrase, in order, until the user discards the session. */
export function monitorTranscript({ stores, observer, checkInvariant }) {
  const recognizedWords = new Set();

  observer.platform.recognizer.addListener('hypothesis', ({ text }) =>
    findWords(text).forEach(word => recognizedWords.add(word)),
  );
  stores.session.subscribe(({ mode }) => {
    if (mode === null) {
      recognizedWords.clear();
    }
  });

  return {
    checkStep({ isSettled }) {
      const session = stores.session.getState();
      if (selectActiveMode(session) || session.isFinishing) {
        return;
      }
      const words = session.phrases.flatMap(({ sourceText }) =>
        findWords(sourceText),
      );
      checkInvariant(
        String(words) === String([...recognizedWords]),
        `words=[${words}], recognizedWords=[${[...recognizedWords]}]`,
      );
      checkInvariant(
        !isSettled ||
          session.phrases.every(({ status }) => status !== 'translating'),
        'a phrase never settles',
      );
    },
  };
}

/** No unsaved phrase's text is in storage, in a file or in a log. */
export function monitorPrivacy({
  controls,
  observer,
  history,
  checkInvariant,
}) {
  function checkText(location, text) {
    checkInvariant(
      findWords(text).every(word => history.savedWords.has(word)),
      `${location} holds unsaved text`,
    );
  }

  observer.addCallListener('setMany', ({ args: [entries] }) =>
    checkText('storage', JSON.stringify(entries)),
  );

  return {
    checkStep() {
      checkText('a file', JSON.stringify(controls.fileSharing.files));
      checkInvariant(
        findWords(history.logText).length === 0,
        'a log holds speech',
      );
    },
  };
}

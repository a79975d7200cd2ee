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
  check,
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
      check(!controls.recognizer.getActiveRequest(), 'the microphone is open');
      check(!controls.device.isKeptAwake, 'keep-awake is on');
      check(!isLiveUtterance(utterance), 'a live phrase is playing');
      if (isSettled || !hasPendingWork()) {
        const listenerCount = observer.getListenerCount() - idleListenerCount;
        const timerCount = jest.getTimerCount();
        check(!stores.session.getState().isFinishing, 'isFinishing=true');
        check(!controls.routeMonitor.isRouteSelected(), 'the route is held');
        check(listenerCount === 0, `listenerCount=${listenerCount}`);
        check(timerCount === 0, `timerCount=${timerCount}`);
      }
    },
  };
}

/** The microphone is closed while it may not listen: paused, in the background or without minutes. */
export function monitorMicrophone({ platform, controls, stores, check }) {
  return {
    checkStep() {
      if (controls.recognizer.getActiveRequest()) {
        const { balanceSeconds } = stores.minutes.getState();
        check(stores.session.getState().state !== 'paused', 'state=paused');
        check(platform.routeMonitor.isForeground(), 'isForeground=false');
        check(balanceSeconds > 0, 'balanceSeconds=0');
      }
    },
  };
}

/** Every recognized word is in a phrase, in order, until the user discards the session. */
export function monitorTranscript({ stores, observer, check }) {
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
      check(
        String(words) === String([...recognizedWords]),
        `words=[${words}], recognizedWords=[${[...recognizedWords]}]`,
      );
      check(
        !isSettled ||
          session.phrases.every(({ status }) => status !== 'translating'),
        'a phrase never settles',
      );
    },
  };
}

/** No unsaved phrase's text is in storage, in a file or in a log. */
export function monitorPrivacy({ controls, observer, history, check }) {
  function checkText(location, text) {
    check(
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
      check(findWords(history.logText).length === 0, 'a log holds speech');
    },
  };
}

import { v4 as createUuid } from 'uuid';

const START_TIMEOUT_MS = 8000;
const FINISH_TIMEOUT_MARGIN_MS = 5000;
// Chinese is the slowest language per character, at about four a second.
const MAX_MS_PER_CHARACTER = 300;

/**
 * Speaks one utterance and resolves with `finished`, `failed` or `cancelled`.
 * Events of other utterances are ignored, and a missing event ends in a timeout.
 */
export function playUtterance(voiceEngine, request, { signal, onStart }) {
  const utteranceId = createUuid();
  const finishTimeoutMs =
    FINISH_TIMEOUT_MARGIN_MS +
    (request.text.length * MAX_MS_PER_CHARACTER) / request.speed;

  return new Promise(resolve => {
    let timerId = setTimeout(() => cancelUtterance('failed'), START_TIMEOUT_MS);
    const handleAbort = () => cancelUtterance('cancelled');
    const removeListeners = [
      addUtteranceListener('started', handleStarted),
      addUtteranceListener('finished', () => endUtterance('finished')),
      addUtteranceListener('failed', () => endUtterance('failed')),
    ];

    function addUtteranceListener(eventName, listener) {
      return voiceEngine.addListener(eventName, event => {
        if (event.utteranceId === utteranceId) {
          listener();
        }
      });
    }

    function handleStarted() {
      clearTimeout(timerId);
      timerId = setTimeout(() => cancelUtterance('finished'), finishTimeoutMs);
      onStart();
    }

    function endUtterance(outcome) {
      clearTimeout(timerId);
      signal.removeEventListener('abort', handleAbort);
      removeListeners.forEach(removeListener => removeListener());
      resolve(outcome);
    }

    function cancelUtterance(outcome) {
      endUtterance(outcome);
      // The outcome is already reported, so a rejected cancel changes nothing.
      Promise.allSettled([voiceEngine.cancelSpeech()]);
    }

    signal.addEventListener('abort', handleAbort);
    voiceEngine
      .speakText({ ...request, utteranceId })
      .catch(() => endUtterance('failed'));
  });
}

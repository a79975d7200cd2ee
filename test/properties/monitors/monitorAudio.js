import { isEarphoneOutput } from '../../../src/services/audio/routes';
import { selectActiveMode } from '../../../src/stores/sessionSelectors';
import { findWords } from '../words';

/** The fake translator starts each live phrase with `[targetLang]`; a step's own requests differ. */
export function isLiveUtterance(utterance) {
  return utterance?.text.startsWith('[') ?? false;
}

/** Phrases play in spoken order, one at a time. */
export function monitorPlaybackOrder({
  controls,
  observer,
  history,
  checkInvariant,
}) {
  let lastWordIndex = -1;

  observer.addCallListener('speakText', ({ args: [utterance] }) => {
    checkInvariant(
      controls.voiceEngine.overlapCount === 0,
      'two utterances overlap',
    );
    if (isLiveUtterance(utterance)) {
      for (const word of findWords(utterance.text)) {
        const wordIndex = history.spokenWords.indexOf(word);
        checkInvariant(
          wordIndex > lastWordIndex,
          `wordIndex=${wordIndex} plays after wordIndex=${lastWordIndex}`,
        );
        lastWordIndex = wordIndex;
      }
    }
  });

  return {};
}

/** In Conversation, the microphone and the voice are never on together. */
export function monitorHalfDuplex({ controls, stores, checkInvariant }) {
  return {
    checkEvent() {
      checkInvariant(
        stores.session.getState().mode !== 'conversation' ||
          !controls.recognizer.getActiveRequest() ||
          !controls.voiceEngine.getActiveUtterance(),
        'the microphone is open during an utterance',
      );
    },
  };
}

/** In Interpreter, nothing plays while the output is not the session's earphones. */
export function monitorEarphones({
  controls,
  stores,
  history,
  checkInvariant,
}) {
  let sessionOutput = null;

  stores.session.subscribe((session, previous) => {
    if (previous.state === 'starting') {
      sessionOutput = controls.routeMonitor.getRoute().output;
    }
  });

  function checkOutput(checkIdentity) {
    const utterance = controls.voiceEngine.getActiveUtterance();
    if (utterance?.startTimeMs === undefined) {
      return;
    }
    const { output } = controls.routeMonitor.getRoute();
    const session = stores.session.getState();
    const isInterpreting = selectActiveMode(session) === 'interpreter';
    const [word] = findWords(utterance.text);
    if (isInterpreting || history.modeByWord.get(word) === 'interpreter') {
      checkInvariant(isEarphoneOutput(output), `output.type=${output.type}`);
    }
    if (checkIdentity && isInterpreting && isLiveUtterance(utterance)) {
      checkInvariant(output === sessionOutput, `output.name=${output.name}`);
    }
  }

  return {
    checkEvent: () => checkOutput(false),
    checkStep: () => checkOutput(true),
  };
}

/** Online recognition never runs, and is never requested, without consent. */
export function monitorConsent({ controls, stores, observer, checkInvariant }) {
  const hasConsent = () => stores.preferences.getState().allowOnlineRecognition;

  observer.addCallListener('startRecognition', ({ args: [request] }) =>
    checkInvariant(
      !request.allowOnline || hasConsent(),
      'requested allowOnline=true',
    ),
  );

  return {
    checkEvent() {
      const request = controls.recognizer.getActiveRequest();
      checkInvariant(
        !request?.isOnline || hasConsent(),
        'the recognizer is online',
      );
    },
  };
}

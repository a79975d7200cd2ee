import { createSpeechEngine } from '../speech/createSpeechEngine';
import { createAudioSession } from './createAudioSession';
import { createMicrophone } from './createMicrophone';
import { createPhrasePipeline } from './createPhrasePipeline';
import { createTurnController } from './createTurnController';

/**
 * Starts one Interpreter or Conversation session. Every event ends in
 * `updateSession`, which derives the microphone and the reported state.
 *
 * `getSettings()` returns the mode's current settings. `onChange` receives
 * changed session fields, `onPhraseChange` a new or changed phrase, and
 * `onStop` the stop reason, the recognizer's error code and a promise that
 * resolves when the microphone and the route are released.
 */
export function createLiveSession({
  mode,
  onlineLanguages,
  isScreenReaderEnabled,
  platform,
  playbackQueue,
  ledger,
  getSettings,
  onChange,
  onPhraseChange,
  onStop,
}) {
  const { sourceLang, targetLang } = getSettings();
  const isConversation = mode === 'conversation';
  let hasStarted = false;
  let isPaused = false;
  let isMuted = false;
  let isStopped = false;

  const speechEngine = createSpeechEngine(platform.recognizer);
  const audioSession = createAudioSession({
    platform,
    requiresEarphones: !isConversation,
    onChange: updateSession,
    onLost: stopSession,
  });
  const microphone = createMicrophone({
    speechEngine,
    segmentation: isConversation ? 'turn' : 'phrase',
    onlineLanguages,
    onChange: updateSession,
    onError: handleRecognizerError,
  });
  const pipeline = createPhrasePipeline({
    mode,
    translationEngine: platform.translationEngine,
    ledger,
    onPhraseAdded: handlePhraseAdded,
    onPhraseSettled: handlePhraseSettled,
  });
  const turns = isConversation
    ? createTurnController({
        initialLanguage: sourceLang,
        isAutoTurnEnabled: () => getSettings().autoTurn,
        isTapRequired: () =>
          isScreenReaderEnabled && audioSession.isLoudspeakerOutput(),
        onChange: updateSession,
      })
    : null;

  speechEngine.addListener('final', handleFinal);
  speechEngine.addListener('turnEnded', finishTurn);
  speechEngine.addListener('error', handleRecognizerError);
  speechEngine.addListener('partial', ({ text }) =>
    reportChanges({ caption: text }),
  );
  speechEngine.addListener('audioLevel', ({ level }) =>
    reportChanges({ audioLevel: level }),
  );
  speechEngine.addListener('unrecognizedSound', ({ isActive }) =>
    reportChanges({ hasUnrecognizedSound: isActive }),
  );
  const removeQueueListener = playbackQueue.addListener('changed', () => {
    turns?.handlePlaybackChange(playbackQueue.isBusy());
    updateSession();
  });

  function reportChanges(changes) {
    if (!isStopped) {
      onChange(changes);
    }
  }

  function getListeningLanguage() {
    if (isPaused || ledger.getBalanceSeconds() === 0) {
      return null;
    }
    if (!turns) {
      return sourceLang;
    }
    return pipeline.isTranslating() ? null : turns.getListeningLanguage();
  }

  function getState() {
    if (!hasStarted) {
      return 'starting';
    }
    if (isPaused) {
      return 'paused';
    }
    return playbackQueue.isBusy() ? 'speaking' : 'listening';
  }

  function updateSession() {
    if (isStopped || !audioSession.isRouteSelected()) {
      return;
    }
    microphone.synchronizeMicrophone(getListeningLanguage());
    const { status, isOnline } = microphone.getMicrophoneState();
    const hasWork = pipeline.isTranslating() || playbackQueue.isBusy();
    if (ledger.getBalanceSeconds() === 0 && !hasWork) {
      stopSession('noMinutes');
      return;
    }
    hasStarted ||= status !== 'opening';
    onChange({
      state: getState(),
      isMicrophoneOpen: status === 'open',
      isOnline,
      isMuted,
      ...turns?.getTurnState(),
      ...(status !== 'open' && { audioLevel: 0, hasUnrecognizedSound: false }),
      ...(status === 'closed' && { caption: '' }),
    });
  }

  function handleFinal({ text, voicedSeconds }) {
    const { language } = microphone.getMicrophoneState();
    pipeline.addPhrase({
      sourceText: text,
      speechSeconds: voicedSeconds,
      sourceLang: language,
      targetLang: language === sourceLang ? targetLang : sourceLang,
    });
  }

  function handlePhraseAdded(phrase) {
    turns?.handlePhraseSpoken(phrase);
    onPhraseChange(phrase);
  }

  function handlePhraseSettled(phrase) {
    onPhraseChange(phrase);
    if (phrase.status === 'translated' && !isStopped) {
      deliverPhrase(phrase);
    }
    updateSession();
  }

  function playPhrase(phrase) {
    return playbackQueue.enqueueItem({
      id: phrase.id,
      text: phrase.translatedText,
      language: phrase.targetLang,
      mode,
      onStart() {
        const delayMs = Date.now() - phrase.finalizedTimeMs;
        onPhraseChange({ ...phrase, delayMs });
        reportChanges({ lastDelayMs: delayMs });
      },
    });
  }

  async function deliverPhrase(phrase) {
    const outcome = isMuted ? 'cancelled' : await playPhrase(phrase);
    turns?.handlePhraseDelivered(phrase);
    reportChanges({ hasPlaybackFailed: outcome === 'failed' });
    updateSession();
  }

  function handleRecognizerError({ code }) {
    stopSession('recognizerError', code);
  }

  function finishTurn() {
    microphone.closeMicrophone();
    updateSession();
  }

  async function releaseSession() {
    removeQueueListener();
    turns?.cancelResume();
    playbackQueue.clearQueue();
    await audioSession.releaseAudioSession(microphone.closeMicrophone());
  }

  function stopSession(stopReason, errorCode = null) {
    if (!isStopped) {
      isStopped = true;
      onStop(stopReason, errorCode, releaseSession());
    }
  }

  function applyRouteSettings() {
    audioSession.selectRoute(getSettings());
  }

  applyRouteSettings();

  return {
    usesOnlineRecognition: onlineLanguages.length > 0,
    stopSession,
    finishTurn,
    applyRouteSettings,
    handleBalanceChange: updateSession,
    discardPhrases: pipeline.discardPhrases,
    setPaused(value) {
      isPaused = value;
      updateSession();
    },
    setMuted(value) {
      isMuted = value;
      if (isMuted) {
        playbackQueue.clearQueue();
      }
      updateSession();
    },
    selectTurn(language) {
      turns.selectTurn(language);
      isPaused = false;
      updateSession();
    },
  };
}

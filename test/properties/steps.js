import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import { selectActiveMode } from '../../src/stores/sessionSelectors';
import { createWord, findWords } from './words';

const WORD_DURATION_MS = 400;

const getSession = ({ stores }) => stores.session.getState();

function findTranslatedPhrase(simulation, phraseIndex) {
  const phrases = getSession(simulation).phrases.filter(
    phrase => phrase.status === 'translated',
  );
  return phrases[phraseIndex % phrases.length];
}

function speakWords(simulation, { wordCount, translationDelayMs }) {
  const { controls, history } = simulation;
  const { recognizer } = controls;
  if (!recognizer.getActiveRequest() || recognizer.isSpeechActive()) {
    return;
  }
  const words = Array.from({ length: wordCount }, (_, index) =>
    createWord(history.spokenWords.length + index),
  );
  const text = `${words.join(' ')}.`;
  const durationMs = wordCount * WORD_DURATION_MS;
  history.spokenWords.push(...words);
  words.forEach(word =>
    history.modeByWord.set(word, getSession(simulation).mode),
  );
  // One second covers rounding and a bridged gap.
  history.maxBillableSeconds += durationMs / 1000 + 1;
  controls.translationEngine.behavior.delayMsByText[text] = translationDelayMs;
  recognizer.simulateSpeech(text, durationMs);
}

/** What each step does, by `type`. A tap that the screens would not offer does nothing. */
export const ACTION_BY_STEP_TYPE = {
  speakWords,

  /** Taps Continue after a stop when `keepsPhrases` is set, and otherwise Start. */
  startSession(simulation, { mode, keepsPhrases }) {
    const session = getSession(simulation);
    if (keepsPhrases && session.stopReason) {
      session.continueSession();
    } else {
      session.startSession(mode);
    }
  },
  stopSession(simulation) {
    getSession(simulation).stopSession();
  },
  discardSession: simulation => getSession(simulation).discardSession(),
  setPaused: (simulation, { value }) => getSession(simulation).setPaused(value),
  setMuted: (simulation, { value }) => getSession(simulation).setMuted(value),
  selectTurn(simulation, { side }) {
    const session = getSession(simulation);
    if (selectActiveMode(session) === 'conversation') {
      session.selectTurn(session[side]);
    }
  },
  finishTurn: simulation => getSession(simulation).finishTurn(),
  skipToLive: ({ stores }) => stores.playback.getState().skipToLive(),
  replayPhrase(simulation, { phraseIndex }) {
    const phrase = findTranslatedPhrase(simulation, phraseIndex);
    if (phrase) {
      simulation.stores.playback.getState().playText({
        id: phrase.id,
        text: `Replay ${phrase.translatedText}`,
        language: phrase.targetLang,
        mode: getSession(simulation).mode,
      });
    }
  },
  speakTypedText({ stores }) {
    const text = 'A typed sentence that takes a few seconds to say.';
    const item = { id: 'typed', text, language: 'en', mode: 'translate' };
    stores.playback.getState().playText(item);
  },

  setConsent: ({ stores }, { value }) =>
    stores.preferences
      .getState()
      .updatePreferences({ allowOnlineRecognition: value }),
  updateSettings: ({ stores }, { change: [mode, changes] }) =>
    stores.preferences.getState().updateModeSettings(mode, changes),
  applySetup({ stores }, { mode, sourceLang }) {
    const settings = stores.preferences.getState()[mode];
    const languages = { sourceLang, targetLang: 'en' };
    stores.app
      .getState()
      .applySetup({ ...settings, ...languages, mode, id: mode });
  },

  // The screens report a rejection of the next three; only the stored result matters here.
  savePhrase(simulation, { phraseIndex }) {
    const phrase = findTranslatedPhrase(simulation, phraseIndex);
    if (phrase) {
      const { history, stores } = simulation;
      findWords(phrase.sourceText).forEach(word =>
        history.savedWords.add(word),
      );
      Promise.allSettled([stores.favorites.getState().saveFavorites([phrase])]);
    }
  },
  exportData({ stores }) {
    Promise.allSettled([stores.data.getState().exportData('json')]);
  },
  deleteAllData({ stores }) {
    Promise.allSettled([stores.app.getState().deleteAllData()]);
  },

  buyPack({ controls, stores }, { outcome }) {
    controls.billing.behavior.outcome = outcome;
    stores.minutes.getState().buyPack('minutes_60');
  },
  approvePurchases: ({ controls }) =>
    controls.billing.approvePendingPurchases(),
  replayTransaction: ({ controls }) => controls.billing.replayTransaction(),

  setOutput: ({ controls }, { outputName }) =>
    controls.routeMonitor.setOutput(OUTPUTS[outputName]),
  emitInterruption: ({ controls }) => controls.routeMonitor.emitInterruption(),
  async leaveApp({ controls, advanceTime }) {
    controls.routeMonitor.setForeground(false);
    await advanceTime(1000);
    controls.routeMonitor.setForeground(true);
  },
  setNetwork({ controls }, { value }) {
    controls.network.isAvailable = value;
  },
  emitRecognizerError({ controls }) {
    if (controls.recognizer.getActiveRequest()) {
      controls.recognizer.emitError();
    }
  },
  emitLateVoiceEvent({ controls: { voiceEngine } }, { eventName }) {
    const utterance = voiceEngine.utterances.findLast(
      ({ endTimeMs }) => endTimeMs !== undefined,
    );
    voiceEngine.emitUtteranceEvent(eventName, utterance?.utteranceId);
  },

  injectFault: (simulation, { fault }) => simulation.injectFault(...fault),
  clearFaults: simulation => simulation.clearFaults(),
  relaunchApp: simulation => simulation.relaunchApp(),
  killAtNextWrite: (simulation, { value }) =>
    simulation.injectFault('storage', {
      killAtWriteCount: simulation.controls.storage.writeCount + 1,
      commitsBeforeKill: value,
    }),
};

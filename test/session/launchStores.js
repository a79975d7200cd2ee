import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createAppStores } from '../../src/stores/createAppStores';
import { readStartBlocker } from '../../src/stores/readStartBlocker';

/** Covers the end of a turn, the translation and the start of the voice. */
export const PHRASE_DELIVERY_MS = 2000;
/** Exceeds the timeout of any engine call. */
export const ENGINE_TIMEOUT_MS = 15000;
export const SPANISH_TEXTS = [
  'El tren llega tarde.',
  'Vamos al museo ahora.',
  'Hoy hace mucho calor.',
  'Mi hermana vive lejos.',
  'Quiero pagar la cuenta.',
  'Nadie sabe su nombre.',
  'Esta plaza es antigua.',
  'Cierren todas las puertas.',
];

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the clock in steps of 10 ms until `predicate` holds. */
export async function advanceUntil(predicate, timeoutMs = 120000) {
  for (let elapsedMs = 0; !predicate(); elapsedMs += 10) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`predicate is false after timeoutMs=${timeoutMs}`);
    }
    await advanceTime(10);
  }
}

/**
 * Launches the stores on a fake phone. `options` holds `balanceSeconds`,
 * `preferences`, a mode's settings by mode, and `behaviors` by the fake's name.
 */
export async function launchStores({
  behaviors = {},
  balanceSeconds = 1200,
  preferences = {},
  interpreter = {},
  conversation = {},
} = {}) {
  const { platform, controls } = createFakePlatform();
  for (const [name, changes] of Object.entries(behaviors)) {
    Object.assign(controls[name].behavior, changes);
  }
  const stores = createAppStores(platform);
  await stores.app.getState().launchApp();
  const getPreferences = stores.preferences.getState;
  const getSession = stores.session.getState;
  const getBalance = () => stores.minutes.getState().balanceSeconds;
  getPreferences().updatePreferences(preferences);
  getPreferences().updateModeSettings('interpreter', interpreter);
  getPreferences().updateModeSettings('conversation', conversation);
  stores.minutes.getState().recordUsage({
    seconds: getBalance() - balanceSeconds,
    mode: 'interpreter',
    sessionId: 'earlier-session',
  });
  await advanceTime(0);
  controls.device.haptics.length = 0;

  return {
    platform,
    controls,
    stores,
    getSession,
    getPreferences,
    getBalance,
    getPlayback: stores.playback.getState,
    getLanguages: stores.languages.getState,
    getBlocker: mode => readStartBlocker(stores, mode),
    getMicrophone: controls.recognizer.getActiveRequest,
    getUtterance: controls.voiceEngine.getActiveUtterance,
    getSourceTexts: () => getSession().phrases.map(phrase => phrase.sourceText),
    getStatuses: () => getSession().phrases.map(phrase => phrase.status),
    getSpokenTexts: () =>
      controls.voiceEngine.utterances.map(({ text }) => text),
    getSpeeds: () => controls.voiceEngine.utterances.map(({ speed }) => speed),
  };
}

/** Taps Start, and lets the microphone measure a second of room noise. */
export function startSession(app, mode) {
  app.getSession().startSession(mode);
  return advanceTime(1000);
}

export function continueSession(app) {
  app.getSession().continueSession();
  return advanceTime(1000);
}

export function stopSession(app) {
  app.getSession().stopSession();
  return advanceTime(0);
}

/** Starts Interpreter, from Spanish into English by default. */
export async function startInterpreter(options) {
  const app = await launchStores(options);
  await startSession(app, 'interpreter');
  return app;
}

/** Starts Conversation, in English (the first turn) and Spanish by default. */
export async function startConversation(options) {
  const app = await launchStores(options);
  await startSession(app, 'conversation');
  return app;
}

/** Speaks `text`, and resolves when its last word has been recognized. */
export function speakText(app, text, durationMs = 2000) {
  app.controls.recognizer.simulateSpeech(text, durationMs);
  return advanceTime(durationMs);
}

/** Speaks `text`, and resolves when its translation has started to play. */
export async function speakUntilPlaying(app, text, durationMs) {
  const { utterances } = app.controls.voiceEngine;
  const utteranceCount = utterances.length;
  await speakText(app, text, durationMs);
  await advanceUntil(() => utterances.length > utteranceCount);
}

export function waitForEmptyQueue(app) {
  return advanceUntil(() => app.getPlayback().currentItemId === null);
}

/** In Interpreter, leaves one slow phrase playing and `waitingCount` phrases waiting. */
export async function queuePhrases(app, waitingCount) {
  const { behavior } = app.controls.voiceEngine;
  const { charactersPerSecond } = behavior;
  behavior.charactersPerSecond = 2;
  await speakUntilPlaying(app, SPANISH_TEXTS[0]);
  behavior.charactersPerSecond = charactersPerSecond;
  for (const text of SPANISH_TEXTS.slice(1, waitingCount + 1)) {
    await speakText(app, text, 800);
    await advanceTime(300);
  }
  await advanceUntil(() => app.getPlayback().waitingCount === waitingCount);
}

/** Taps the replay button of the phrase at `phraseIndex`, and resolves with the outcome. */
export function replayPhrase(app, phraseIndex = 0) {
  const { phrases, mode } = app.getSession();
  const { id, translatedText, targetLang } = phrases[phraseIndex];
  return app
    .getPlayback()
    .playText({ id, text: translatedText, language: targetLang, mode });
}

/** Taps Speak in Translate, and resolves with the outcome. */
export function playTypedText(app, text = 'Typed text to read aloud.') {
  const item = { id: 'typed', text, language: 'en', mode: 'translate' };
  return app.getPlayback().playText(item);
}

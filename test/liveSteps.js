import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  runAction,
} from './renderApp';
import { PHRASE_DELIVERY_MS } from './session/launchStores';

/** Chooses `languageName` through the language button whose label starts with `labelPrefix`. */
export async function chooseLanguage(labelPrefix, languageName) {
  await pressControl(new RegExp(`^${labelPrefix}`));
  await pressControl(new RegExp(`^${languageName},`), 'radio');
}

/** Presses Start, and lets the microphone measure a second of room noise. */
export async function pressStart() {
  await pressControl('Start');
  await advanceTime(1000);
}

/** Renders the app and starts Interpreter, from Spanish into English. */
export async function startInterpreter(fake) {
  const app = await renderApp(fake);
  await pressStart();
  return app;
}

/** Renders the app and starts Conversation in English and French. */
export async function startConversation(fake) {
  const app = await renderApp(fake);
  await openTab('Conversation');
  await chooseLanguage('Other person’s language', 'French');
  await pressStart();
  return app;
}

/** Speaks `text` for `durationMs`, and waits until its translation has started to play. */
export async function speakPhrase({ controls }, text, durationMs = 2000) {
  await runAction(() => controls.recognizer.simulateSpeech(text, durationMs));
  await advanceTime(durationMs + PHRASE_DELIVERY_MS);
}

export function expectBalance(balance) {
  expect(
    screen.getByRole('button', { name: `Minutes left: ${balance}` }),
  ).toBeOnTheScreen();
}

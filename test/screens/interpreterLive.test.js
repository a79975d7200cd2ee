import { screen } from '@testing-library/react-native';
import { expectBalance, speakPhrase, startInterpreter } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  runAction,
  getTab,
  increaseSpeed,
} from '../renderApp';

const GREETING = 'Bienvenidos a la Alhambra.';

let app;
let controls;

beforeEach(async () => {
  app = await startInterpreter();
  ({ controls } = app);
});

it('shows the live caption', async () => {
  await runAction(() => controls.recognizer.emitHypothesis('Bienvenidos a'));
  expect(screen.getByText('Bienvenidos a')).toBeOnTheScreen();
});

it('labels the phrase delay as app-side', async () => {
  await speakPhrase(app, GREETING);
  expect(screen.getByText('0.2 s delay')).toBeOnTheScreen();
  expect(screen.getByText('app-side; excludes Bluetooth')).toBeOnTheScreen();
});

it('replays a phrase without billing it again', async () => {
  await speakPhrase(app, GREETING);
  await pressControl('Replay');
  await advanceTime(3000);
  expect(controls.voiceEngine.utterances).toHaveLength(2);
  expectBalance('19:58');
});

it('shows a failed phrase as free', async () => {
  controls.translationEngine.behavior.errorCode = 'failed';
  await speakPhrase(app, GREETING);
  expect(screen.getByText('Not translated · free')).toBeOnTheScreen();
  expectBalance('20:00');
});

it('suggests a next step after three failed phrases in a row', async () => {
  controls.translationEngine.behavior.errorCode = 'failed';
  for (const text of ['Frase 1.', 'Frase 2.', 'Frase 3.']) {
    await speakPhrase(app, text);
  }
  expect(screen.getByText(/^Phrases aren’t translating/)).toBeOnTheScreen();
});

it('closes the microphone on Pause and opens it on Resume', async () => {
  await pressControl('Pause');
  expect(controls.recognizer.getActiveRequest()).toBeNull();
  await pressControl('Resume');
  expect(controls.recognizer.getActiveRequest()).not.toBeNull();
});

it('shows translations without the voice when set to captions only', async () => {
  await pressControl('Captions only', 'switch');
  await speakPhrase(app, GREETING);
  expect(screen.getByText('Welcome to the Alhambra.')).toBeOnTheScreen();
  expect(controls.voiceEngine.utterances).toEqual([]);
});

it('plays the newest phrase on Skip to live', async () => {
  controls.voiceEngine.behavior.charactersPerSecond = 1;
  for (const text of [GREETING, 'Frase 2.', 'Frase 3.', 'Frase 4.']) {
    await runAction(() => controls.recognizer.emitHypothesis(text, true));
    await advanceTime(1000);
  }
  await pressControl('Skip to live');
  expect(controls.voiceEngine.getActiveUtterance().text).toBe('[en] Frase 4.');
});

it('applies a speed that is changed mid-session to the next phrase', async () => {
  await pressControl(/^Voice and speed/);
  await increaseSpeed();
  await increaseSpeed();
  await speakPhrase(app, GREETING);
  expect(controls.voiceEngine.utterances[0].speed).toBe(1.5);
});

it('applies a voice that is changed mid-session to the next phrase', async () => {
  await pressControl(/^Voice and speed/);
  await pressControl(/^Sam/, 'radio');
  await speakPhrase(app, GREETING);
  expect(controls.voiceEngine.utterances[0].voiceId).toBe('en.sam');
});

it('suggests moving closer after 20 seconds of sound without words', async () => {
  await runAction(() => controls.recognizer.simulateSpeech('', 30000));
  await advanceTime(25000);
  expect(
    screen.getByText(/Move closer or check the language/),
  ).toBeOnTheScreen();
});

it('announces nothing into the open microphone', async () => {
  await runAction(() => controls.recognizer.simulateSpeech('', 30000));
  await advanceTime(25000);
  expect(controls.device.announcements).toEqual([]);
});

it('marks its tab while another tab is open', async () => {
  await openTab('Saved');
  expect(getTab('Interpreter, session running')).toBeOnTheScreen();
});

it('names an interruption as the stop reason', async () => {
  await runAction(controls.routeMonitor.emitInterruption);
  expect(screen.getByText(/^Stopped by a call/)).toBeOnTheScreen();
});

it('names a recognizer error as the stop reason', async () => {
  await runAction(() => controls.recognizer.emitError());
  expect(
    screen.getByText(/^Speech recognition stopped working/),
  ).toBeOnTheScreen();
});

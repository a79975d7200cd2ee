import { screen } from '@testing-library/react-native';
import { speakPhrase, startInterpreter } from '../liveSteps';
import { advanceTime, pressControl, runAction } from '../renderApp';

const PHRASE = 'Bienvenidos a la Alhambra.';

/** Text builds a new style array in each render, so its identity shows a render. */
function getRowStyle() {
  return screen.getByText(PHRASE).props.style;
}

async function startWithPlayedPhrase() {
  const app = await startInterpreter();
  await speakPhrase(app, PHRASE);
  await advanceTime(5000);
  return app;
}

it('renders a phrase row when it is replayed', async () => {
  await startWithPlayedPhrase();
  const rowStyle = getRowStyle();
  await pressControl('Replay');
  expect(getRowStyle()).not.toBe(rowStyle);
});

it('renders no phrase row for a hypothesis', async () => {
  const { controls } = await startWithPlayedPhrase();
  const rowStyle = getRowStyle();
  await runAction(() => controls.recognizer.emitHypothesis('Me llamo'));
  expect(screen.getByText('Me llamo')).toBeOnTheScreen();
  expect(getRowStyle()).toBe(rowStyle);
});

it('renders no phrase row for an audio level', async () => {
  const { controls } = await startWithPlayedPhrase();
  const rowStyle = getRowStyle();
  await runAction(() => controls.recognizer.emitAudioLevel(-20));
  expect(getRowStyle()).toBe(rowStyle);
});

it('renders no earlier row for a new phrase', async () => {
  const app = await startWithPlayedPhrase();
  const rowStyle = getRowStyle();
  await speakPhrase(app, 'Ahora entramos en el Patio de los Leones.');
  expect(app.controls.voiceEngine.utterances).toHaveLength(2);
  expect(getRowStyle()).toBe(rowStyle);
});

it('speaks a phrase while its ledger write is pending', async () => {
  const app = await startInterpreter();
  app.controls.storage.behavior.writeDelayMs = Infinity;
  await speakPhrase(app, PHRASE);
  expect(app.controls.voiceEngine.utterances).toHaveLength(1);
});

import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import {
  chooseLanguage,
  expectBalance,
  speakPhrase,
  startInterpreter,
} from '../liveSteps';
import { advanceTime, pressControl, renderApp, runAction } from '../renderApp';

it('check 2: requires earphones for Interpreter', async () => {
  const fake = createFakePlatform();
  fake.controls.routeMonitor.setOutput(OUTPUTS.speaker);
  await renderApp(fake);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(
    screen.getByText('Connect and select earphones to start.'),
  ).toBeOnTheScreen();
});

it('check 3: bills a 6-second phrase, and shows it with replay and its delay', async () => {
  const app = await startInterpreter();
  await speakPhrase(
    app,
    'Los sultanes vivieron aquí durante más de dos siglos.',
    6000,
  );
  await advanceTime(5000);
  await pressControl('Stop');

  expect(screen.getByText(/^The sultans lived here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  expect(screen.getByText('0.2 s delay')).toBeOnTheScreen();
  await pressControl('Done');
  expectBalance('19:54');
});

it('check 4: bills nothing for 60 seconds of silence', async () => {
  await startInterpreter();
  await advanceTime(60000);

  expect(screen.getByText('Listening')).toBeOnTheScreen();
  expectBalance('20:00');
});

it('check 5: stops when the earphones disconnect', async () => {
  const { controls } = await startInterpreter();
  await runAction(() => controls.routeMonitor.setOutput(OUTPUTS.speaker));

  expect(screen.getByText('Earphones disconnected.')).toBeOnTheScreen();
  expect(controls.recognizer.getActiveRequest()).toBeNull();
});

it('check 10: asks for consent before online recognition, and sends no audio', async () => {
  const { controls } = await renderApp();
  await chooseLanguage('Translate from', 'Polish');

  expect(
    screen.getByRole('button', { name: 'Allow online recognition' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose another language' }),
  ).toBeOnTheScreen();
  expect(controls.recognizer.startRequests).toEqual([]);
});

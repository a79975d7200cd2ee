import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { speakPhrase, startConversation } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  pressElement,
  relaunchApp,
  renderApp,
  runAction,
} from '../renderApp';

const QUESTION = 'Where can I buy a ticket to Lyon?';
const TRANSLATION = 'Où puis-je acheter un billet pour Lyon ?';

it('prompts each person in their own language', async () => {
  await startConversation();
  expect(screen.getByText('Speak now')).toBeOnTheScreen();
  expect(screen.getByText('Veuillez patienter')).toBeOnTheScreen();
});

it("shows the live caption on the speaker's panel", async () => {
  const { controls } = await startConversation();
  await runAction(() => controls.recognizer.emitHypothesis('Where can I'));
  expect(screen.getByText('Where can I')).toHaveProp(
    'accessibilityLanguage',
    'en',
  );
});

it('shows the translation in the language of the facing panel', async () => {
  await speakPhrase(await startConversation(), QUESTION);
  expect(screen.getByText(TRANSLATION)).toHaveProp(
    'accessibilityLanguage',
    'fr',
  );
});

it('ends the turn on Done', async () => {
  const { controls } = await startConversation();
  await runAction(() => controls.recognizer.emitHypothesis(QUESTION));
  await pressControl('Done');
  await advanceTime(200);
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

it('gives the turn to a tapped panel', async () => {
  const { controls } = await startConversation();
  await pressControl('Speak French', 'radio');
  expect(controls.recognizer.getActiveRequest().language).toBe('fr');
});

it('asks the other person to tap when Auto-turn is off', async () => {
  await startConversation();
  await pressControl('Auto-turn', 'switch');
  expect(screen.getByText('Touchez pour parler')).toBeOnTheScreen();
});

it('asks the speaker to repeat after a failed translation', async () => {
  const app = await startConversation();
  app.controls.translationEngine.behavior.errorCode = 'failed';
  await speakPhrase(app, QUESTION);
  expect(screen.getByText('Please repeat')).toBeOnTheScreen();
});

it('replays the last translation', async () => {
  const app = await startConversation();
  await speakPhrase(app, QUESTION);
  await advanceTime(4000);
  await pressElement(screen.getAllByRole('button', { name: 'Replay' })[0]);
  await advanceTime(200);
  expect(app.controls.voiceEngine.utterances.map(({ text }) => text)).toEqual([
    TRANSLATION,
    TRANSLATION,
  ]);
});

it('shows the actual output after the route is changed', async () => {
  await startConversation();
  await pressControl('Audio, Loudspeaker');
  await pressControl('Connected device', 'radio');
  await pressControl('Close');
  expect(
    screen.getByRole('button', { name: 'Audio, Pocket Buds' }),
  ).toBeOnTheScreen();
});

it('keeps the rotation of the far panel after a relaunch', async () => {
  const name = 'Turn the top panel toward the other person';
  const app = await renderApp();
  await openTab('Conversation');
  await pressControl(name, 'switch');
  await relaunchApp(app);
  await openTab('Conversation');
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('says before Start that an online-only language needs a connection', async () => {
  const fake = createFakePlatform();
  fake.controls.recognizer.behavior.statusByLanguage.es = 'onlineOnly';
  fake.controls.network.isAvailable = false;
  await renderApp(fake);
  await openTab('Conversation');
  await pressControl('Start');
  await pressControl('Allow online recognition');
  expect(
    screen.getByText('Spanish needs an internet connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

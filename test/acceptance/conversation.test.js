import { screen } from '@testing-library/react-native';
import { speakPhrase, startConversation } from '../liveSteps';
import { advanceTime, runAction } from '../renderApp';

it('check 6: stops Conversation when the app goes to the background', async () => {
  const { controls } = await startConversation();
  await runAction(() => controls.routeMonitor.setForeground(false));
  await runAction(() => controls.routeMonitor.setForeground(true));

  expect(
    screen.getByText('Stopped because Sotto went to the background.'),
  ).toBeOnTheScreen();
  expect(controls.recognizer.getActiveRequest()).toBeNull();
});

it('check 7: speaks the French translation with the microphone paused, then turns to French', async () => {
  const app = await startConversation();
  const { recognizer, voiceEngine } = app.controls;
  await speakPhrase(app, 'Where can I buy a ticket to Lyon?');

  expect(voiceEngine.getActiveUtterance().text).toBe(
    'Où puis-je acheter un billet pour Lyon ?',
  );
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(recognizer.getActiveRequest()).toBeNull();

  await advanceTime(4000);
  expect(screen.getByRole('radio', { name: 'Speak French' })).toBeChecked();
  expect(recognizer.getActiveRequest().language).toBe('fr');
});

import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import { pressStart, startInterpreter } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  runAction,
} from '../renderApp';

let fake;
let controls;

beforeEach(() => {
  fake = createFakePlatform();
  ({ controls } = fake);
});

const getStartButton = () => screen.getByRole('button', { name: 'Start' });

it('says that the pair works offline', async () => {
  await renderApp(fake);
  expect(screen.getByText('Works offline')).toBeOnTheScreen();
});

it('says how many minutes are left when they are under 30', async () => {
  await renderApp(fake);
  expect(screen.getByText('20 minutes left')).toBeOnTheScreen();
});

it('enables Start when earphones connect', async () => {
  controls.routeMonitor.setOutput(OUTPUTS.speaker);
  await renderApp(fake);
  await runAction(() =>
    controls.routeMonitor.setOutput(OUTPUTS.wiredEarphones),
  );
  expect(getStartButton()).toBeEnabled();
});

it("opens the system's route picker from the earphones message", async () => {
  controls.routeMonitor.setOutput(OUTPUTS.speaker);
  await renderApp(fake);
  await pressControl('Select');
  expect(controls.routeMonitor.routePickerOpenCount).toBe(1);
});

it('blocks Start until a needed download has finished', async () => {
  controls.recognizer.behavior.statusByLanguage.es = 'download';
  await renderApp(fake);
  await pressControl('Download');
  expect(getStartButton()).toBeDisabled();
  await advanceTime(2000);
  expect(getStartButton()).toBeEnabled();
});

it('blocks Start for an unsupported pair', async () => {
  controls.translationEngine.behavior.statusByLanguage.es = 'unsupported';
  await renderApp(fake);
  expect(screen.getByText(/doesn’t support this pair/)).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

it('offers Open Settings after the permission is denied', async () => {
  controls.permissions.behavior.answer = 'denied';
  await startInterpreter(fake);
  expect(screen.getByText('Microphone access is needed')).toBeOnTheScreen();
  await pressControl('Open Settings');
  expect(controls.permissions.settingsOpenCount).toBe(1);
});

it('enables Start on return from granting the permission in system settings', async () => {
  controls.permissions.setStatuses('denied');
  await renderApp(fake);
  controls.permissions.setStatuses('granted');
  await runAction(() => controls.routeMonitor.setForeground(true));
  expect(getStartButton()).toBeEnabled();
});

it('asks for consent on Start, without opening the microphone', async () => {
  controls.recognizer.behavior.statusByLanguage.es = 'onlineOnly';
  await startInterpreter(fake);
  expect(screen.getByText('Use online recognition?')).toBeOnTheScreen();
  expect(controls.recognizer.startRequests).toEqual([]);
});

it('says that recognition is online once it is allowed', async () => {
  controls.recognizer.behavior.statusByLanguage.es = 'onlineOnly';
  await startInterpreter(fake);
  await pressControl('Allow online recognition');
  await pressStart();
  expect(screen.getByText('Online recognition')).toBeOnTheScreen();
});

it('reports a missing voice before Start, with the way to install one', async () => {
  controls.voiceEngine.behavior.languagesWithoutVoice = ['en'];
  await renderApp(fake);
  await pressControl('Add voice');
  await pressControl('Open Settings');
  expect(controls.voiceEngine.voiceSettingsOpenCount).toBe(1);
});

it('blocks the other mode while a session runs', async () => {
  await startInterpreter(fake);
  await openTab('Conversation');
  expect(screen.getByText(/^Another session is running/)).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

it('shows the actual microphone when the headset is chosen but not in use', async () => {
  controls.routeMonitor.behavior.ignoresInputSelection = true;
  await renderApp(fake);
  await pressControl('Microphone, Phone');
  await pressControl(/^Headset/, 'radio');
  await pressStart();
  expect(screen.getByText('Phone mic')).toBeOnTheScreen();
});

it('opens the stored minutes on Retry after a failed read', async () => {
  controls.storage.behavior.failingReads = ['ledger'];
  await renderApp(fake);
  expect(getStartButton()).toBeDisabled();
  controls.storage.behavior.failingReads = [];
  await pressControl('Retry');
  expect(getStartButton()).toBeEnabled();
});

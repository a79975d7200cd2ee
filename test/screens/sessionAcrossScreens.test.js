import { screen } from '@testing-library/react-native';
import { pressStart, speakPhrase, startInterpreter } from '../liveSteps';
import {
  advanceTime,
  getTab,
  openTab,
  pressControl,
  renderApp,
  runAction,
  typeText,
} from '../renderApp';
import {
  buySmallestPack,
  confirmDeleteAll,
  createFakeWithStoredData,
  openEditorFromHeader,
  openMinutes,
  renderSetups,
} from '../savedSteps';
import { recordUsage } from '../storage/launchDataStores';
import { createDraft } from '../testData';

const GREETING = 'Bienvenidos a la Alhambra.';
const TRANSLATION = 'Welcome to the Alhambra.';

it('shows the stop reason on another tab when there is nothing to review', async () => {
  const { controls } = await startInterpreter();
  await openTab('Settings');
  await runAction(controls.routeMonitor.emitInterruption);
  expect(screen.getByText(/^Stopped by a call/)).toBeOnTheScreen();
});

it('shows the open microphone on a screen above the tabs', async () => {
  await startInterpreter();
  await openMinutes();
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('closes a sheet that Review has covered', async () => {
  const app = await startInterpreter();
  await speakPhrase(app, GREETING);
  await pressControl('No setup');
  await runAction(app.controls.routeMonitor.emitInterruption);
  await pressControl('Continue');
  expect(screen.queryByRole('heading', { name: 'Setups' })).toBeNull();
});

it('continues with the phrases after buying minutes from Review', async () => {
  const app = await startInterpreter(
    await createFakeWithStoredData(data => recordUsage(data, 1199)),
  );
  await speakPhrase(app, GREETING);
  await advanceTime(3000);
  await pressControl('Add minutes');
  await buySmallestPack();
  await pressControl('Close');
  await pressControl('Continue');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

it('keeps the phrases when Delete all fails', async () => {
  const app = await startInterpreter();
  await speakPhrase(app, GREETING);
  app.controls.storage.behavior.failingWrites = ['userData'];
  await openTab('Saved');
  await confirmDeleteAll();
  await openTab(/^Interpreter/);
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

it('applies a setup that is created from the header', async () => {
  await renderApp();
  await openEditorFromHeader();
  await typeText('Name', 'Tour');
  await pressControl('Save setup');
  expect(screen.getByRole('button', { name: 'Setup: Tour' })).toBeOnTheScreen();
});

describe('with an active Interpreter setup', () => {
  beforeEach(async () => {
    await renderSetups(createDraft({ name: 'Tour' }));
    await pressControl(/Tour,/);
  });

  it('keeps the session when that setup is chosen again', async () => {
    await pressStart();
    await pressControl('Setup: Tour');
    await pressControl(/^Tour/, 'radio');
    expect(getTab('Interpreter, session running')).toBeOnTheScreen();
  });

  it("does not name it on another mode's tab", async () => {
    await openTab('Translate');
    expect(screen.getByRole('button', { name: 'No setup' })).toBeOnTheScreen();
  });
});

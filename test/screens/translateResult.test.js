import { screen, within } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { advanceTime, openTab, pressControl } from '../renderApp';
import {
  ENGLISH_TEXT,
  GERMAN_TEXT,
  openTranslate,
  translateInput,
} from '../translateSteps';

async function renderTranslation(fake) {
  const app = await openTranslate(fake);
  await translateInput(GERMAN_TEXT);
  return app;
}

it('speaks the translation', async () => {
  const { controls } = await renderTranslation();
  await pressControl('Speak');

  expect(controls.voiceEngine.getActiveUtterance().text).toBe(ENGLISH_TEXT);
});

it.each(['Stop', 'Clear text'])('ends speech on %s', async buttonName => {
  const { controls } = await renderTranslation();
  await pressControl('Speak');
  await advanceTime(500);
  await pressControl(buttonName);

  expect(controls.voiceEngine.getActiveUtterance()).toBeNull();
});

it('reports a missing voice on Speak', async () => {
  const fake = createFakePlatform();
  fake.controls.voiceEngine.behavior.languagesWithoutVoice = ['en'];
  await renderTranslation(fake);
  await pressControl('Speak');

  expect(screen.getByText(/^No English voice is installed/)).toBeOnTheScreen();
});

it('copies the translation, and confirms it', async () => {
  const { controls } = await renderTranslation();
  await pressControl('Copy');

  expect(controls.device.clipboardText).toBe(ENGLISH_TEXT);
  expect(screen.getByText('Translation copied')).toBeOnTheScreen();
});

it('removes the favorite on a second press of Save', async () => {
  await renderTranslation();
  await pressControl('Save', 'checkbox');
  await pressControl('Saved', 'checkbox');
  await openTab('Saved');

  expect(screen.getByText(/^No favorites yet/)).toBeOnTheScreen();
});

it('reports a failed save, and keeps the result unsaved', async () => {
  const { controls } = await renderTranslation();
  controls.storage.behavior.failingWrites = ['userData'];
  await pressControl('Save', 'checkbox');

  expect(screen.getByText(/^Couldn’t save the change/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Save' })).not.toBeChecked();
});

it('shows the translation full screen until it is closed', async () => {
  await renderTranslation();
  await pressControl('Show full screen');
  expect(
    within(screen.getByLabelText('English')).getByText(ENGLISH_TEXT),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();

  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

it('credits Google Translate beside a result on Android', async () => {
  const fake = createFakePlatform();
  fake.platform.device.vendor = 'google';
  await renderTranslation(fake);

  expect(screen.getByText('Powered by Google Translate')).toBeOnTheScreen();
});

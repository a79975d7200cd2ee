import { screen } from '@testing-library/react-native';
import { chooseLanguage } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
});

const getRow = name => screen.getByRole('radio', { name });
const openSourcePicker = () => pressControl(/^Translate from/);

function expectSourceLanguage(name) {
  expect(
    screen.getByRole('button', { name: `Translate from: ${name}` }),
  ).toBeOnTheScreen();
}

it('lists the 20 languages', async () => {
  await openSourcePicker();
  expect(screen.getAllByRole('radio')).toHaveLength(20);
});

it.each([
  'French, Ready',
  'Russian, Download needed',
  'Polish, Recognition online only',
])('offers "%s"', async name => {
  await openSourcePicker();
  expect(getRow(name)).toBeEnabled();
});

it.each(['English, Same language', 'Indonesian, Not supported on this device'])(
  'disables "%s"',
  async name => {
    await openSourcePicker();
    expect(getRow(name)).toBeDisabled();
  },
);

it('needs no recognizer for a target language', async () => {
  await pressControl(/^Translate into/);
  expect(getRow('Polish, Ready')).toBeOnTheScreen();
});

it('lists Detect first for typed text', async () => {
  await openTab('Translate');
  await openSourcePicker();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Detect');
});

it('keeps the chosen language after a relaunch', async () => {
  await chooseLanguage('Translate from', 'German');
  await relaunchApp(app);
  expectSourceLanguage('German');
});

it.each([' FRANCAIS', 'fren'])('finds French by "%s"', async query => {
  await openSourcePicker();
  await typeText('Search languages', query);
  expect(screen.getByRole('radio')).toHaveAccessibleName('French, Ready');
});

it('says when no language matches', async () => {
  await openSourcePicker();
  await typeText('Search languages', '(.*');
  expect(screen.getByText(/^No language matches/)).toBeOnTheScreen();
});

it('returns a language once its download has finished', async () => {
  await chooseLanguage('Translate from', 'Russian');
  expect(getRow('Russian, Downloading…')).toBeChecked();
  await advanceTime(4000);
  expectSourceLanguage('Russian');
});

it('asks for a connection when a download starts offline', async () => {
  app.controls.network.isAvailable = false;
  await chooseLanguage('Translate from', 'Russian');
  expect(
    screen.getByText('Connect to the internet to download this language.'),
  ).toBeOnTheScreen();
});

it('returns the row to "Download needed" with the reason when the download is declined', async () => {
  app.controls.translationEngine.behavior.downloadErrorCode = 'declined';
  await chooseLanguage('Translate from', 'Russian');
  await advanceTime(2000);
  expect(
    getRow('Russian, Download needed, The download was cancelled.'),
  ).toBeOnTheScreen();
});

it('returns an online-only language after consent', async () => {
  await chooseLanguage('Translate from', 'Polish');
  await pressControl('Allow online recognition');
  expectSourceLanguage('Polish');
});

it('keeps the previous language without consent', async () => {
  await chooseLanguage('Translate from', 'Polish');
  await pressControl('Choose another language');
  expect(getRow('Spanish, Ready')).toBeChecked();
});

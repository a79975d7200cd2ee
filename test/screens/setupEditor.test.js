import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_SETUP_COUNT } from '../../src/constants/limits';
import { chooseLanguage, speakPhrase, startInterpreter } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  runAction,
  typeText,
  increaseSpeed,
} from '../renderApp';
import { openEditorFromHeader, renderSetups } from '../savedSteps';
import { createDraft } from '../testData';

async function renderNewSetup(...drafts) {
  const fake = await renderSetups(...drafts);
  await pressControl('New setup');
  return fake;
}

async function renderEditedSetup(changes) {
  const fake = await renderSetups(createDraft(changes));
  await pressControl('Edit Museum tour');
  return fake;
}

async function choosePickerValue(title, value) {
  await pressControl(new RegExp(`^${title},`));
  const wheel = screen.getAllByLabelText(title).at(-1);
  await runAction(() => fireEvent(wheel, 'valueChange', value));
  await pressControl('Done');
}

function getStoredSetups({ controls }) {
  return [...controls.storage.entries.userData]
    .filter(([key]) => key.startsWith('setup.'))
    .map(([, value]) => JSON.parse(value));
}

const queryButton = name => screen.queryByRole('button', { name });

it('stores every field of a new setup, and returns to Saved', async () => {
  const fake = await renderNewSetup();
  await typeText('Name', ' Lecture ');
  await chooseLanguage('Translate from', 'German');
  await choosePickerValue('Microphone', 'headset');
  await choosePickerValue('Listen on', 'bluetooth');
  await pressControl(/^Voice,/);
  await pressControl(/^Sam/, 'radio');
  await pressControl('Close');
  await increaseSpeed();
  await increaseSpeed();
  await pressControl(/^Catch-up/, 'switch');
  await pressControl('Save setup');

  expect(queryButton('Edit Lecture')).toBeOnTheScreen();
  expect(getStoredSetups(fake)).toMatchObject([
    {
      name: 'Lecture',
      mode: 'interpreter',
      sourceLang: 'de',
      targetLang: 'en',
      inputMic: 'headset',
      outputRoute: 'bluetooth',
      voiceId: 'en.sam',
      speed: 1.5,
      catchUp: true,
    },
  ]);
});

it('prefills a new setup from the tab that opened it', async () => {
  await renderApp();
  await openTab('Conversation');
  await chooseLanguage('Other person’s language', 'French');
  await openEditorFromHeader();

  expect(queryButton('Mode, Conversation')).toBeOnTheScreen();
  expect(queryButton('Translate into: French')).toBeOnTheScreen();
});

it('replaces an edited setup', async () => {
  const fake = await renderEditedSetup();
  await typeText('Name', 'Uffizi');
  await pressControl('Save setup');

  expect(getStoredSetups(fake)).toMatchObject([
    createDraft({ name: 'Uffizi' }),
  ]);
});

it('applies the changes of the active setup', async () => {
  await renderSetups(createDraft());
  await pressControl(/^Apply Museum tour/);
  await openTab('Saved');
  await pressControl('Edit Museum tour');
  await chooseLanguage('Translate from', 'French');
  await pressControl('Save setup');
  await openTab('Interpreter');

  expect(queryButton('Setup: Museum tour')).toBeOnTheScreen();
  expect(queryButton('Translate from: French')).toBeOnTheScreen();
});

it.each([
  ['interpreter', ['Microphone', 'Listen on', 'Catch-up']],
  ['conversation', ['Microphone', 'Listen on', 'Auto-turn']],
  ['translate', []],
])('shows only the fields that %s uses', async (mode, expectedTitles) => {
  await renderNewSetup();
  await choosePickerValue('Mode', mode);

  const titles = screen.queryAllByText(
    /^(Microphone|Listen on|Catch-up|Auto-turn)$/,
  );
  expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
});

it('keeps the route across a change of mode and back', async () => {
  await renderEditedSetup();
  await choosePickerValue('Mode', 'conversation');
  expect(queryButton('Listen on, Loudspeaker')).toBeOnTheScreen();

  await choosePickerValue('Mode', 'interpreter');
  expect(queryButton('Listen on, Bluetooth earphones')).toBeOnTheScreen();
});

it('previews the voice at the speed of the draft', async () => {
  const { controls } = await renderEditedSetup({ voiceId: 'en.sam' });
  await pressControl('Voice, Sam');
  await pressControl('Play a sample');

  expect(controls.voiceEngine.getActiveUtterance()).toMatchObject({
    voiceId: 'en.sam',
    speed: 1.25,
  });
});

it('resets the voice when the target language changes', async () => {
  await renderEditedSetup({ voiceId: 'en.sam' });
  await chooseLanguage('Translate into', 'French');

  expect(queryButton('Voice, Automatic')).toBeOnTheScreen();
});

it.each([
  [
    { voiceId: 'en.removed' },
    /^Voice, Automatic, The saved voice is no longer/,
  ],
  [{ outputRoute: 'wired' }, /^Listen on, Wired earphones, Not connected/],
])('says that the saved %j is unavailable', async (changes, rowName) => {
  await renderEditedSetup(changes);

  expect(queryButton(rowName)).toBeOnTheScreen();
});

describe('refusal', () => {
  it.each([
    ['', 'Enter a name for this setup.'],
    ['   ', 'Enter a name for this setup.'],
    ['x'.repeat(41), 'Shorten the name to 40 characters or fewer.'],
  ])('explains the invalid name "%s", and keeps it', async (name, message) => {
    const fake = await renderNewSetup();
    await typeText('Name', name);
    await pressControl('Save setup');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
    expect(getStoredSetups(fake)).toEqual([]);
  });

  it('explains the same language twice', async () => {
    await renderEditedSetup({
      mode: 'translate',
      sourceLang: 'detect',
      targetLang: 'es',
    });
    await choosePickerValue('Mode', 'interpreter');
    await pressControl('Save setup');

    expect(
      screen.getByText('Choose two different languages.'),
    ).toBeOnTheScreen();
  });

  it('explains an unsupported pair', async () => {
    await renderEditedSetup({ sourceLang: 'id' });
    await pressControl('Save setup');

    expect(screen.getByText(/doesn’t support this pair/)).toBeOnTheScreen();
  });

  it('explains the limit of setups', async () => {
    await renderNewSetup(...Array(MAX_SETUP_COUNT).fill(createDraft()));
    await typeText('Name', 'One more');
    await pressControl('Save setup');

    expect(screen.getByText(/^You can keep 200 setups/)).toBeOnTheScreen();
  });

  it('keeps the draft after a failed write, for another Save', async () => {
    const fake = await renderNewSetup();
    await typeText('Name', 'Lecture');
    fake.controls.storage.behavior.failingWrites = ['userData'];
    await pressControl('Save setup');
    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();

    fake.controls.storage.behavior.failingWrites = [];
    await pressControl('Save setup');
    expect(getStoredSetups(fake)).toMatchObject([{ name: 'Lecture' }]);
  });
});

describe('Close', () => {
  it('asks nothing when there is no change', async () => {
    await renderEditedSetup();
    await pressControl('Close');

    expect(queryButton('Edit Museum tour')).toBeOnTheScreen();
  });

  it('keeps the changes on Keep editing', async () => {
    await renderEditedSetup();
    await typeText('Name', 'Uffizi');
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveProp('value', 'Uffizi');
  });

  it('drops the changes on Discard', async () => {
    await renderEditedSetup();
    await typeText('Name', 'Uffizi');
    await pressControl('Close');
    await pressControl('Discard');

    expect(queryButton('Edit Museum tour')).toBeOnTheScreen();
  });
});

it('keeps the draft when Review opens above it and continues the session', async () => {
  const app = await startInterpreter();
  await speakPhrase(app, 'Bienvenidos a la Alhambra.');
  await openEditorFromHeader();
  await typeText('Name', 'Alhambra');
  await runAction(() => app.controls.routeMonitor.emitInterruption());
  await advanceTime(1000);
  await pressControl('Continue');

  expect(screen.getByLabelText('Name')).toHaveProp('value', 'Alhambra');
});

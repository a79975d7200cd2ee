import { screen } from '@testing-library/react-native';
import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import { speakPhrase, startInterpreter } from '../liveSteps';
import {
  advanceTime,
  openTab,
  pressControl,
  runAction,
  typeText,
} from '../renderApp';

const GREETING = 'Bienvenidos a la Alhambra.';
const TRANSLATION = 'Welcome to the Alhambra.';

let app;
let controls;

beforeEach(async () => {
  app = await startInterpreter();
  ({ controls } = app);
});

async function reviewGreeting() {
  await speakPhrase(app, GREETING);
  await pressControl('Stop');
}

async function reviewPhrases(phraseCount) {
  for (let index = 1; index <= phraseCount; index += 1) {
    await runAction(() =>
      controls.recognizer.emitHypothesis(`Café ${index}.`, true),
    );
    await advanceTime(1000);
  }
  await pressControl('Stop');
}

const queryReviewTitle = () =>
  screen.queryByRole('heading', { name: 'Review' });

it('does not open after a session without phrases', async () => {
  await pressControl('Stop');
  expect(queryReviewTitle()).toBeNull();
});

it('opens for words that were still being recognized at Stop', async () => {
  controls.recognizer.behavior.textAtStop = GREETING;
  controls.recognizer.behavior.stopDelayMs = 500;
  await pressControl('Stop');
  await advanceTime(1000);
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

it('shows the time used', async () => {
  await reviewGreeting();
  expect(screen.getByText('00:02')).toBeOnTheScreen();
});

it('removes the favorite when Save is toggled off', async () => {
  await reviewGreeting();
  await pressControl('Save', 'checkbox');
  await pressControl('Saved', 'checkbox');
  await pressControl('Done');
  await openTab('Saved');
  expect(screen.queryByText(TRANSLATION)).toBeNull();
});

it('saves all phrases in one write', async () => {
  await reviewPhrases(3);
  const { writeCount } = controls.storage;
  await pressControl('Save all');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(controls.storage.writeCount).toBe(writeCount + 1);
});

it('reports a failed save and keeps the phrase', async () => {
  await reviewGreeting();
  controls.storage.behavior.failingWrites = ['userData'];
  await pressControl('Save', 'checkbox');
  expect(screen.getByText(/^Couldn’t save the change/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Save' })).not.toBeChecked();
});

it('restores a removed favorite on Undo', async () => {
  await reviewGreeting();
  await pressControl('Save', 'checkbox');
  await pressControl('Saved', 'checkbox');
  await pressControl('Undo');
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('stays open while a save is in progress', async () => {
  await reviewGreeting();
  controls.storage.behavior.writeDelayMs = 1000;
  await pressControl('Save all');
  await pressControl('Close');
  expect(queryReviewTitle()).toBeOnTheScreen();
});

it('asks before more than ten failed phrases are discarded', async () => {
  controls.translationEngine.behavior.errorCode = 'failed';
  await reviewPhrases(11);
  await pressControl('Done');
  expect(screen.getByText('Discard 11 phrases?')).toBeOnTheScreen();
});

it('keeps the phrases on Continue', async () => {
  await reviewGreeting();
  await pressControl('Continue');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

it('returns with the phrases when Continue fails to start', async () => {
  await reviewGreeting();
  controls.recognizer.behavior.startErrorCode = 'failed';
  await pressControl('Continue');
  await advanceTime(1000);
  expect(queryReviewTitle()).toBeOnTheScreen();
  expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
});

describe('after the earphones disconnect', () => {
  beforeEach(async () => {
    await speakPhrase(app, GREETING);
    await runAction(() => controls.routeMonitor.setOutput(OUTPUTS.speaker));
  });

  it('says why Continue is blocked', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(
      screen.getByText('Connect and select earphones to start.'),
    ).toBeOnTheScreen();
  });

  it('does not replay on the loudspeaker', async () => {
    await pressControl('Replay');
    await advanceTime(500);
    expect(
      screen.getByText('Connect earphones to hear this.'),
    ).toBeOnTheScreen();
    expect(controls.voiceEngine.utterances).toHaveLength(1);
  });
});

it('searches a long list, ignoring case and accents', async () => {
  await reviewPhrases(9);
  await typeText('Search phrases', 'CAFE 7');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

it('closes without a confirmation for ten unsaved phrases', async () => {
  await reviewPhrases(10);
  await pressControl('Close');
  expect(queryReviewTitle()).toBeNull();
});

describe('closing with more than ten unsaved phrases', () => {
  beforeEach(async () => {
    await reviewPhrases(11);
    await pressControl('Close');
  });

  it('keeps them on Cancel', async () => {
    await pressControl('Cancel');
    expect(screen.getByText('[en] Café 1.')).toBeOnTheScreen();
  });

  it('closes on Discard', async () => {
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('closes after Save all', async () => {
    await pressControl('Save all');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('stays open when Save all fails', async () => {
    controls.storage.behavior.failingWrites = ['userData'];
    await pressControl('Save all');
    expect(queryReviewTitle()).toBeOnTheScreen();
  });
});

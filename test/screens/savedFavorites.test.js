import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  advanceTime,
  openTab,
  pressControl,
  pressElement,
  relaunchApp,
  renderApp,
  typeText,
  getTab,
} from '../renderApp';
import { deleteFirstFavorite, renderSaved } from '../savedSteps';
import { createPhrase, createPhrases } from '../testData';

const PHRASES = [
  createPhrase('Buenos días', 'Good morning'),
  createPhrase('Un Café, por favor', 'A coffee, please'),
  createPhrase('Hasta luego', 'See you later'),
];

function getShownSourceTexts() {
  return screen
    .queryAllByText(/^(Buenos|Un Café|Hasta)/)
    .map(text => text.props.children);
}

it('leads from the empty state to Translate', async () => {
  await renderSaved();
  expect(
    screen.getByText(
      'No favorites yet — save phrases after a session or from Translate.',
    ),
  ).toBeOnTheScreen();

  await pressControl('Translate a phrase');
  expect(getTab('Translate')).toBeSelected();
});

it('shows the storage error instead of the empty state when favorites cannot be read', async () => {
  const fake = createFakePlatform();
  fake.controls.storage.behavior.failingReads = ['userData'];
  await renderApp(fake);
  await openTab('Saved');

  expect(
    screen.getByText(/^Some saved data couldn’t be opened/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^No favorites yet/)).toBeNull();
});

it.each([
  ['Newest', ['Hasta luego', 'Un Café, por favor', 'Buenos días']],
  ['Oldest', ['Buenos días', 'Un Café, por favor', 'Hasta luego']],
  ['A–Z', ['Buenos días', 'Hasta luego', 'Un Café, por favor']],
])('sorts by %s', async (orderName, expectedTexts) => {
  await renderSaved({ phrases: PHRASES });
  await pressControl('Sort by: Newest');
  await pressControl(new RegExp(`^${orderName}`), 'radio');

  expect(getShownSourceTexts()).toEqual(expectedTexts);
});

it.each(['cafe', 'CAFÉ ', 'coffee'])('finds "Café" by "%s"', async query => {
  await renderSaved({ phrases: PHRASES });
  await typeText('Search favorites', query);

  expect(getShownSourceTexts()).toEqual(['Un Café, por favor']);
});

it('says when no favorite matches', async () => {
  await renderSaved({ phrases: PHRASES });
  await typeText('Search favorites', 'airport');

  expect(screen.getByText(/^No favorite matches/)).toBeOnTheScreen();
});

it.each(['{{count}}', '$t(x)', '<b>', '"a" \'b\'', '(.*'])(
  'shows and searches %s as typed',
  async text => {
    await renderSaved({ phrases: [...PHRASES, createPhrase(text, 'Literal')] });
    await typeText('Search favorites', text);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getShownSourceTexts()).toEqual([]);
  },
);

describe('with 10,000 favorites', () => {
  beforeEach(() => renderSaved({ phrases: createPhrases(10000) }));

  it('mounts fewer than 30 rows', () => {
    expect(
      screen.getAllByRole('button', { name: 'Speak' }).length,
    ).toBeLessThan(30);
  });

  it('finds the oldest', async () => {
    await typeText('Search favorites', 'frase 0');

    expect(screen.getByText('Frase 0')).toBeOnTheScreen();
  });
});

it('speaks the translation of a tapped favorite', async () => {
  const { controls } = await renderSaved({ phrases: PHRASES });
  await pressElement(screen.getByText('Buenos días'));

  expect(controls.voiceEngine.getActiveUtterance()).toMatchObject({
    text: 'Good morning',
  });
});

it('expands a long favorite', async () => {
  const longText = 'Palabra '.repeat(100);
  await renderSaved({ phrases: [createPhrase(longText)] });
  expect(screen.getByText(longText)).toHaveProp('numberOfLines');

  await pressControl('Show all');
  expect(screen.getByText(longText).props.numberOfLines).toBeUndefined();
});

it('changes "Today" to "Yesterday" at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59));
  await renderSaved({ phrases: [PHRASES[0]] });
  expect(screen.getByText('Spanish → English · Today')).toBeOnTheScreen();

  await advanceTime(60000);
  expect(screen.getByText('Spanish → English · Yesterday')).toBeOnTheScreen();
});

describe('deletion', () => {
  it('persists across a relaunch', async () => {
    const fake = await renderSaved({ phrases: PHRASES });
    await deleteFirstFavorite();
    await relaunchApp(fake);
    await openTab('Saved');

    expect(getShownSourceTexts()).toEqual([
      'Un Café, por favor',
      'Buenos días',
    ]);
  });

  it('is undone, also for the last favorite', async () => {
    await renderSaved({ phrases: [PHRASES[0]] });
    await deleteFirstFavorite();
    expect(getShownSourceTexts()).toEqual([]);

    await pressControl('Undo');
    expect(getShownSourceTexts()).toEqual(['Buenos días']);
  });

  it('stops the favorite that is playing', async () => {
    const { controls } = await renderSaved({ phrases: [PHRASES[0]] });
    await pressControl('Speak');
    await deleteFirstFavorite();

    expect(controls.voiceEngine.getActiveUtterance()).toBeNull();
  });

  it('keeps the favorite when the write fails', async () => {
    const { controls } = await renderSaved({ phrases: [PHRASES[0]] });
    controls.storage.behavior.failingWrites = ['userData'];
    await deleteFirstFavorite();

    expect(screen.getByText(/^Couldn’t save the change/)).toBeOnTheScreen();
    expect(getShownSourceTexts()).toEqual(['Buenos días']);
  });
});

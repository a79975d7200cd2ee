import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/constants/languages';
import { resources } from '../../src/i18n/resources';
import { speakPhrase } from '../liveSteps';
import { advanceTime, openTab, pressControl, renderApp } from '../renderApp';

function listStrings(value) {
  return typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(listStrings);
}

// The picker also shows each language's own name.
const EXPECTED_STRINGS = new Set([
  ...listStrings(resources.nl),
  LANGUAGES.en.nativeName,
]);
const ENGLISH_ONLY_STRINGS = new Set(
  listStrings(resources.en).filter(text => !EXPECTED_STRINGS.has(text)),
);

/** Returns the visible texts and accessibility labels that are English strings of the app. */
function findEnglishLabels() {
  const texts = screen
    .queryAllByText(/./)
    .map(element => element.props.children);
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels].filter(text => ENGLISH_ONLY_STRINGS.has(text));
}

async function openSetupEditor() {
  await pressControl(/Geen profiel/);
  await pressControl('Nieuw profiel');
}

async function openReview(app) {
  await openTab('Tolk');
  await pressControl('Starten');
  await advanceTime(1000);
  await speakPhrase(app, 'Bienvenidos a la Alhambra.');
  await pressControl('Stoppen');
}

async function openLanguagePicker() {
  await openTab('Vertalen');
  await pressControl(/^Vertalen uit/);
}

it.each([
  ['Settings', () => openTab('Instellingen'), 'Taal van de app'],
  ['Interpreter', () => openTab('Tolk'), 'Luisteren via'],
  ['Conversation', () => openTab('Gesprek'), 'Starten'],
  ['Translate', () => openTab('Vertalen'), 'Plakken'],
  ['Saved', () => openTab('Bewaard'), /^Nog geen favorieten/],
  ['Minutes', () => pressControl(/^Resterende minuten/), 'Inbegrepen minuten'],
  ['the language picker', openLanguagePicker, 'Vertalen uit'],
  ['the setup editor', openSetupEditor, 'Profiel bewaren'],
  ['Review', openReview, 'Overzicht'],
])(
  'check 12: shows Dutch labels in %s',
  async (_, openScreen, expectedText) => {
    const app = await renderApp();
    await openTab('Settings');
    await pressControl(/^Interface language/);
    await pressControl(/^Nederlands/, 'radio');
    await openScreen(app);
    await advanceTime(1000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(findEnglishLabels()).toEqual([]);
  },
);

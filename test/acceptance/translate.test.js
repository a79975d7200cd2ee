import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../renderApp';
import {
  ENGLISH_TEXT,
  GERMAN_TEXT,
  openTranslate,
  translateInput,
} from '../translateSteps';

it('check 8: detects German, translates it, and saves it to Favorites', async () => {
  await openTranslate();
  await translateInput(GERMAN_TEXT);

  expect(
    screen.getByRole('button', { name: 'Detected: German' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();

  await pressControl('Save', 'checkbox');
  await openTab('Saved');

  expect(screen.getByText(GERMAN_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(ENGLISH_TEXT)).toBeOnTheScreen();
});

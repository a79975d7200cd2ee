import { searchFavorites } from '../../src/services/favorites/searchFavorites';
import { launchDataStores } from '../storage/launchDataStores';
import { createPhrase, createPhrases } from '../testData';

function listAlphabetically({ getFavorites }) {
  return searchFavorites(getFavorites().favorites, '', 'alphabetical');
}

function listSourceTexts(app) {
  return listAlphabetically(app).map(favorite => favorite.sourceText);
}

function saveTexts({ getFavorites }, texts) {
  return getFavorites().saveFavorites(texts.map(text => createPhrase(text)));
}

async function launchSorted(texts) {
  const app = await launchDataStores();
  await saveTexts(app, texts);
  listAlphabetically(app);
  return app;
}

it('inserts saved favorites into the sorted list', async () => {
  const app = await launchSorted(['Sol', 'Café']);
  await saveTexts(app, ['Zumo', '¿Dónde?', 'árbol']);
  expect(listSourceTexts(app)).toEqual([
    'árbol',
    'Café',
    '¿Dónde?',
    'Sol',
    'Zumo',
  ]);
});

it('removes a deleted favorite from the sorted list', async () => {
  const app = await launchSorted(['Sol', 'Café', 'Mar']);
  await app.getFavorites().deleteFavorite(listAlphabetically(app)[1].id);
  expect(listSourceTexts(app)).toEqual(['Café', 'Sol']);
});

it('collates a save with at most 12 of 2,000 favorites', async () => {
  const app = await launchSorted(
    createPhrases(2000).map(phrase => phrase.sourceText),
  );
  const getCompare = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
  await saveTexts(app, ['Frase 1000 y media']);
  listAlphabetically(app);
  const comparisonCount = getCompare.mock.calls.length;
  getCompare.mockRestore();
  expect(comparisonCount).toBeGreaterThan(0);
  expect(comparisonCount).toBeLessThanOrEqual(12);
});

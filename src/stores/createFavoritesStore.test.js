import {
  getSourceTexts,
  launchDataStores,
  relaunchDataStores,
  startDataStores,
} from '../../test/storage/launchDataStores';
import {
  MAX_FAVORITE_COUNT,
  MAX_FAVORITE_TEXT_LENGTH,
} from '../constants/limits';
import { createPhrase, createPhrases } from '../../test/testData';

let app;

beforeEach(async () => {
  app = await launchDataStores();
});

function saveTexts(...texts) {
  return app
    .getFavorites()
    .saveFavorites(texts.map(text => createPhrase(text)));
}

it('keeps the newest-first order of one batch across a relaunch', async () => {
  await saveTexts('uno', 'dos', 'tres');
  expect(getSourceTexts(app)).toEqual(['tres', 'dos', 'uno']);
  const relaunched = await relaunchDataStores(app);
  expect(getSourceTexts(relaunched)).toEqual(['tres', 'dos', 'uno']);
});

it('stores only the fields of a favorite', async () => {
  const phrase = createPhrase('uno');
  await app.getFavorites().saveFavorites([{ ...phrase, sessionId: 'one' }]);
  expect(app.getFavorites().favorites).toEqual([
    { ...phrase, id: expect.any(String), createdAt: new Date().toISOString() },
  ]);
});

it('stores one favorite for a double tap', async () => {
  await Promise.all([saveTexts('uno'), saveTexts('uno')]);
  expect(getSourceTexts(await relaunchDataStores(app))).toEqual(['uno']);
});

it('stores one favorite for texts that read the same', async () => {
  await saveTexts('Café\nsolo', 'Cafe\u0301\r\nsolo ');
  expect(getSourceTexts(app)).toEqual(['Café\nsolo']);
});

it('finds a stored duplicate when a save precedes the load', async () => {
  await saveTexts('uno');
  app = startDataStores(app);
  await saveTexts('uno', 'dos');
  expect(getSourceTexts(app)).toEqual(['dos', 'uno']);
});

it('finds a favorite by content, including its languages', async () => {
  await saveTexts('uno');
  const { findFavorite, favorites } = app.getFavorites();
  const phrase = createPhrase('uno');
  expect(findFavorite(phrase)).toBe(favorites[0]);
  expect(findFavorite({ ...phrase, sourceLang: 'it' })).toBeUndefined();
});

it('finds nothing for a phrase without a translation', () => {
  const phrase = createPhrase('uno', null);
  expect(app.getFavorites().findFavorite(phrase)).toBeUndefined();
});

it('deletes a favorite permanently', async () => {
  await saveTexts('uno', 'dos');
  await app.getFavorites().deleteFavorite(app.getFavorites().favorites[0].id);
  expect(app.getFavorites().findFavorite(createPhrase('dos'))).toBeUndefined();
  expect(getSourceTexts(await relaunchDataStores(app))).toEqual(['uno']);
});

it('restores a deleted favorite at its index', async () => {
  await saveTexts('uno', 'dos', 'tres');
  const { favorites, deleteFavorite, restoreFavorite } = app.getFavorites();
  await Promise.all([
    deleteFavorite(favorites[1].id),
    restoreFavorite(favorites[1]),
  ]);
  expect(app.getFavorites().favorites).toEqual(favorites);
  const relaunched = await relaunchDataStores(app);
  expect(relaunched.getFavorites().favorites).toEqual(favorites);
});

describe('a failed write', () => {
  let favorites;

  beforeEach(async () => {
    await saveTexts('uno');
    ({ favorites } = app.getFavorites());
    app.controls.storage.behavior.failingWrites = ['userData'];
  });

  it('rejects a save and changes nothing', async () => {
    await expect(saveTexts('dos')).rejects.toMatchObject({
      code: 'writeFailed',
    });

    expect(app.getFavorites().favorites).toBe(favorites);
    expect(
      app.getFavorites().findFavorite(createPhrase('dos')),
    ).toBeUndefined();
  });

  it('rejects a delete and changes nothing', async () => {
    await expect(
      app.getFavorites().deleteFavorite(favorites[0].id),
    ).rejects.toMatchObject({ code: 'writeFailed' });

    expect(app.getFavorites().favorites).toBe(favorites);
  });
});

it('never runs a save that timed out behind a slow write', async () => {
  app.controls.storage.behavior.writeDelayMs = 60000;
  app.getPreferences().updatePreferences({ appearance: 'dark' });
  const result = saveTexts('uno').catch(error => error.code);
  await jest.advanceTimersByTimeAsync(180000);
  expect(await result).toBe('writeFailed');
  expect(getSourceTexts(await relaunchDataStores(app))).toEqual([]);
});

it('refuses a whole batch that passes the count limit', async () => {
  await app.getFavorites().saveFavorites(createPhrases(MAX_FAVORITE_COUNT - 1));
  await expect(saveTexts('uno', 'dos')).rejects.toMatchObject({
    code: 'limitReached',
  });
  await saveTexts('uno');
  expect(app.getFavorites().favorites).toHaveLength(MAX_FAVORITE_COUNT);
});

it('refuses text above the length limit', async () => {
  const phrase = createPhrase('a'.repeat(MAX_FAVORITE_TEXT_LENGTH), 'b');
  await expect(
    app.getFavorites().saveFavorites([phrase]),
  ).rejects.toMatchObject({ code: 'tooLong' });
});

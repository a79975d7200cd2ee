import {
  flushPromises,
  getSourceTexts,
  launchDataStores,
  recordUsage,
  relaunchDataStores,
  startDataStores,
} from './launchDataStores';
import { createDraft, createPhrase, createPhrases } from '../testData';

const FAILED = { loadStatus: 'failed', loadErrorCode: 'unreadable' };

let app;
let behavior;
let entries;

beforeEach(async () => {
  app = await launchDataStores();
  ({ behavior, entries } = app.controls.storage);
  await app.getFavorites().saveFavorites(createPhrases(3));
  await app.getSetups().saveSetup(createDraft());
  recordUsage(app, 200);
  await flushPromises();
});

describe('an unreadable ledger', () => {
  it.each([
    ['credits.0', '{"index":'],
    ['credits.0', '{"index":0,"secondsBefore":0,"entries":[null]}'],
    ['usage.0', 'null'],
    ['usage.head', '7'],
    ['credits.head', undefined],
    ['formatVersion', ''],
  ])('is not overwritten or granted again for %s=%p', async (key, value) => {
    entries.userData.clear();
    entries.ledger.delete(key);
    if (value !== undefined) {
      entries.ledger.set(key, value);
    }
    const expectedEntries = new Map(entries.ledger);
    app.controls.billing.addTransaction('minutes_60');
    app = await relaunchDataStores(app);
    recordUsage(app, 5);
    await app.getData().retryStorage();
    await flushPromises();
    expect(app.getMinutes()).toMatchObject({ ...FAILED, balanceSeconds: 0 });
    expect(entries.ledger).toEqual(expectedEntries);
  });

  it('does not hide the other data', async () => {
    behavior.failingReads = ['ledger'];
    app = await relaunchDataStores(app);
    expect(getSourceTexts(app)).toHaveLength(3);
  });

  it('opens after Retry, and credits the waiting purchase', async () => {
    behavior.failingReads = ['ledger'];
    app.controls.billing.addTransaction('minutes_60');
    app = await relaunchDataStores(app);
    behavior.failingReads = [];
    await app.getData().retryStorage();
    await flushPromises();
    expect(app.getMinutes()).toMatchObject({
      loadStatus: 'ready',
      loadErrorCode: null,
      balanceSeconds: 4600,
    });
  });
});

describe('unreadable preferences', () => {
  beforeEach(async () => {
    entries.userData.set('preferences', '{"appearance');
    app = await relaunchDataStores(app);
  });

  it('are not overwritten by a change', async () => {
    app.getPreferences().updatePreferences({ appearance: 'dark' });
    await app.getData().retryStorage();
    expect(app.getPreferences()).toMatchObject({
      ...FAILED,
      appearance: 'dark',
    });
    expect(entries.userData.get('preferences')).toBe('{"appearance');
  });

  it('leave the balance and the favorites usable', () => {
    expect(app.getMinutes().balanceSeconds).toBe(1000);
    expect(getSourceTexts(app)).toHaveLength(3);
  });

  it('are removed by Delete all', async () => {
    await app.getData().deleteAllData();
    expect(app.getPreferences().loadErrorCode).toBeNull();
    expect(entries.userData.has('preferences')).toBe(false);
  });
});

describe('one unreadable record', () => {
  it.each([
    ['malformed JSON', '{'],
    ['a missing field', '{"id":"one"}'],
    ['a value above 2 MB', `"${'a'.repeat(3000000)}"`],
  ])('does not hide the other favorites with %s', async (_, value) => {
    const key = `favorite.${app.getFavorites().favorites[1].id}`;
    entries.userData.set(key, value);
    app = await relaunchDataStores(app);
    await app.getFavorites().saveFavorites([createPhrase('Nueva')]);
    expect(getSourceTexts(app)).toEqual(['Nueva', 'Frase 2', 'Frase 0']);
    expect(app.getFavorites().loadErrorCode).toBe('unreadable');
    expect(entries.userData.get(key)).toBe(value);
  });

  it('appears after Retry once it can be read', async () => {
    const key = `setup.${app.getSetups().setups[0].id}`;
    const value = entries.userData.get(key);
    entries.userData.set(key, '{');
    app = await relaunchDataStores(app);
    entries.userData.set(key, value);
    await app.getData().retryStorage();
    expect(app.getSetups()).toMatchObject({
      loadErrorCode: null,
      setups: [{ name: 'Museum tour' }],
    });
  });
});

describe('reads that never settle', () => {
  beforeEach(async () => {
    behavior.readDelayMs = Infinity;
    app = startDataStores(app);
    await jest.advanceTimersByTimeAsync(15000);
    await app.loading;
  });

  it('fail every store after a timeout', () => {
    const { preferences, minutes, favorites, setups } = app.stores;
    for (const store of [preferences, minutes, favorites, setups]) {
      expect(store.getState()).toMatchObject(FAILED);
    }
  });

  it('do not block Retry', async () => {
    behavior.readDelayMs = 0;
    await app.getData().retryStorage();
    expect(app.getMinutes().balanceSeconds).toBe(1000);
    expect(getSourceTexts(app)).toHaveLength(3);
  });
});

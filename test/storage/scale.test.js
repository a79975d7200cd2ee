import { countBytes } from '../../dev/fakes/createFakeStorage';
import { MAX_FAVORITE_TEXT_LENGTH } from '../../src/constants/limits';
import {
  flushPromises,
  launchDataStores,
  recordUsageEntries,
  relaunchDataStores,
} from './launchDataStores';
import { createPhrase, createPhrases } from '../testData';

const MAX_VALUE_BYTES = 256 * 1000;

function getLargestValueBytes(app) {
  const { ledger, userData } = app.controls.storage.entries;
  return Math.max(
    ...[...ledger.values(), ...userData.values()].map(countBytes),
  );
}

async function relaunchWithUsageEntries(entryCount) {
  const app = await launchDataStores();
  app.controls.billing.addTransaction('minutes_600', 3);
  await app.getData().refreshPurchases();
  for (let count = 0; count < entryCount; count += 1000) {
    await recordUsageEntries(app, 1000, `session-${count + 100000}`);
  }
  return relaunchDataStores(app, storage => {
    storage.readByteCount = 0;
  });
}

async function measureSaveAndDeleteBytes(favoriteCount) {
  const { getFavorites, controls } = await launchDataStores();
  await getFavorites().saveFavorites(createPhrases(favoriteCount));
  controls.storage.writtenByteCount = 0;
  await getFavorites().saveFavorites([createPhrase('Hola')]);
  await getFavorites().deleteFavorite(getFavorites().favorites[0].id);
  return controls.storage.writtenByteCount;
}

describe('100,000 usage entries', () => {
  let app;

  beforeAll(async () => {
    app = await relaunchWithUsageEntries(100000);
  });

  it('give the right balance', () => {
    expect(app.getMinutes().balanceSeconds).toBe(1200 + 3 * 36000 - 100000);
  });

  it('cost a launch as many bytes as 1,000 do', async () => {
    const smallApp = await relaunchWithUsageEntries(1000);
    expect(app.controls.storage.readByteCount).toBeLessThan(
      smallApp.controls.storage.readByteCount * 1.01,
    );
  });

  it('keep every value below 256 KB', () => {
    expect(getLargestValueBytes(app)).toBeLessThan(MAX_VALUE_BYTES);
  });
});

describe('2,000 purchases', () => {
  let app;

  beforeAll(async () => {
    app = await launchDataStores();
    for (let count = 0; count < 2000; count += 1) {
      await app.getMinutes().buyPack('minutes_60');
    }
  });

  it('keep every value below 256 KB', () => {
    expect(getLargestValueBytes(app)).toBeLessThan(MAX_VALUE_BYTES);
  });

  it('are credited once when the oldest is delivered again', async () => {
    app.controls.billing.replayTransaction(
      app.controls.billing.transactions[0],
    );
    await flushPromises();

    expect(app.getMinutes().balanceSeconds).toBe(1200 + 2000 * 3600);
  });
});

it('keeps the longest favorite below 256 KB', async () => {
  const app = await launchDataStores();
  const text = '\u0001'.repeat(MAX_FAVORITE_TEXT_LENGTH / 2);
  await app.getFavorites().saveFavorites([createPhrase(text, text)]);
  expect(getLargestValueBytes(app)).toBeLessThan(MAX_VALUE_BYTES);
});

it('writes as many bytes per save and delete at 10,000 favorites as at 10', async () => {
  expect(await measureSaveAndDeleteBytes(10000)).toBe(
    await measureSaveAndDeleteBytes(10),
  );
});

it('stores Save all of 5,000 phrases in one write', async () => {
  const app = await launchDataStores();
  app.controls.storage.writeCount = 0;
  await app.getFavorites().saveFavorites(createPhrases(5000));
  expect(app.controls.storage.writeCount).toBe(1);
  const relaunched = await relaunchDataStores(app);
  expect(relaunched.getFavorites().favorites).toHaveLength(5000);
});

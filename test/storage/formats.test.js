import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import format1 from './fixtures/format1.json';
import {
  flushPromises,
  launchDataStores,
  recordUsage,
} from './launchDataStores';
import { createDraft, createPhrase } from '../testData';

/** Launches on the fixture, which holds the parsed value of each stored key. */
function launchWithFixture(formatVersion = 1) {
  const fake = createFakePlatform();
  for (const [name, entries] of Object.entries(fake.controls.storage.entries)) {
    const values = { ...format1[name], formatVersion };
    for (const [key, value] of Object.entries(values)) {
      entries.set(key, JSON.stringify(value));
    }
  }
  return launchDataStores(fake);
}

// Every release must open this fixture unchanged. A new format gets a fixture of its own.
describe('format 1', () => {
  it('opens the ledger', async () => {
    const app = await launchWithFixture();
    await app.getMinutes().loadLog();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 4693,
      logRows: [
        { kind: 'usage', mode: 'conversation', seconds: -6 },
        { kind: 'purchase', seconds: 3600 },
        { kind: 'usage', mode: 'interpreter', seconds: -101 },
        { kind: 'starter', seconds: 1200 },
      ],
    });
  });

  it('recognizes a credited transaction', async () => {
    const app = await launchWithFixture();
    app.controls.billing.replayTransaction({
      transactionId: '2000000123456789',
      productId: 'minutes_60',
      quantity: 1,
    });
    await flushPromises();
    expect(app.getMinutes().balanceSeconds).toBe(4693);
  });

  it('opens favorites, setups and preferences', async () => {
    const app = await launchWithFixture();
    expect(app.getFavorites().favorites).toMatchObject([
      createPhrase('Un café, por favor.', 'A coffee, please.'),
      createPhrase('¿Dónde está la estación?', 'Where is the station?'),
    ]);
    expect(app.getSetups().setups).toMatchObject([createDraft()]);
    expect(app.getPreferences()).toMatchObject(format1.userData.preferences);
  });
});

describe('a newer format', () => {
  it('is reported by every store', async () => {
    const { stores } = await launchWithFixture(2);
    for (const name of ['preferences', 'minutes', 'favorites', 'setups']) {
      expect(stores[name].getState()).toMatchObject({
        loadStatus: 'failed',
        loadErrorCode: 'newerFormat',
      });
    }
  });

  it('is left untouched by every action', async () => {
    const app = await launchWithFixture(2);
    app.controls.billing.addTransaction('minutes_60');
    recordUsage(app, 5);
    app.getPreferences().updatePreferences({ appearance: 'light' });
    const results = await Promise.allSettled([
      app.getFavorites().saveFavorites([createPhrase('Hola')]),
      app.getSetups().saveSetup(createDraft()),
      app.getSetups().deleteSetup('one'),
      app.getData().deleteAllData(),
    ]);
    await app.getData().retryStorage();
    await flushPromises();
    expect(results.map(result => result.reason.code)).toEqual(
      Array(4).fill('newerFormat'),
    );
    expect(app.controls.storage.writeCount).toBe(0);
    expect(app.controls.billing.unfinishedTransactions.size).toBe(1);
  });
});

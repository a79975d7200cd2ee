import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { SEGMENT_ENTRY_COUNT } from '../../src/services/ledger/segments';
import {
  flushPromises,
  launchDataStores,
  recordUsage,
  recordUsageEntries,
  relaunchDataStores,
} from './launchDataStores';
import { createDraft, createPhrases } from '../testData';

const INITIAL_STATE = {
  balanceSeconds: 1200,
  favoriteCount: 0,
  setupCount: 0,
  activeSetupCount: 0,
  unfinishedCount: 0,
};

/** Returns the balance and record counts, after checking that every store loaded and the log sums to the balance. */
async function getStoredTotals(app) {
  await app.getMinutes().loadLog();
  const { balanceSeconds, logRows } = app.getMinutes();
  const { preferences, minutes, favorites, setups } = app.stores;
  for (const store of [preferences, minutes, favorites, setups]) {
    expect(store.getState().loadErrorCode).toBeNull();
  }
  expect(logRows.reduce((sum, row) => sum + row.seconds, 0)).toBe(
    balanceSeconds,
  );
  return {
    balanceSeconds,
    favoriteCount: app.getFavorites().favorites.length,
    setupCount: app.getSetups().setups.length,
    activeSetupCount: app.getPreferences().activeSetupId ? 1 : 0,
    unfinishedCount: app.controls.billing.unfinishedTransactions.size,
  };
}

async function addUserData(app) {
  await app.getFavorites().saveFavorites(createPhrases(3));
  app
    .getPreferences()
    .applySetup(await app.getSetups().saveSetup(createDraft()));
}

const USER_DATA = { favoriteCount: 3, setupCount: 1, activeSetupCount: 1 };

// After a kill at any write of `run`, the relaunch must show the state from
// `before` it or from `after` it, each given as changes to INITIAL_STATE.
const OPERATIONS = [
  { name: 'the first launch', isFirstLaunch: true },
  {
    name: 'usage',
    run: app => recordUsage(app, 6),
    after: { balanceSeconds: 1194 },
  },
  {
    name: 'usage that starts a segment',
    prepare: app => recordUsageEntries(app, SEGMENT_ENTRY_COUNT - 1),
    run: app => recordUsageEntries(app, 2),
    before: { balanceSeconds: 1101 },
    after: { balanceSeconds: 1099 },
  },
  {
    name: 'a purchase',
    run: app => app.getMinutes().buyPack('minutes_60'),
    before: { balanceSeconds: 4800 },
    after: { balanceSeconds: 4800 },
  },
  {
    name: 'Save all',
    run: app => app.getFavorites().saveFavorites(createPhrases(600)),
    after: { favoriteCount: 600 },
  },
  {
    name: 'deleting the active setup',
    prepare: addUserData,
    run: app => app.getSetups().deleteSetup(app.getSetups().setups[0].id),
    before: USER_DATA,
    after: { favoriteCount: 3 },
  },
  {
    name: 'Delete all',
    prepare: addUserData,
    run: app => app.getData().deleteAllData(),
    before: USER_DATA,
  },
];

/** Runs `operation` with a kill at its write `writeNumber`, which it may never reach. */
async function runWithKill(operation, writeNumber, commitsBeforeKill) {
  const fake = createFakePlatform();
  const { storage } = fake.controls;
  function scheduleKill() {
    storage.behavior.killAtWriteCount = storage.writeCount + writeNumber;
    storage.behavior.commitsBeforeKill = commitsBeforeKill;
  }

  if (operation.isFirstLaunch) {
    scheduleKill();
  }
  const app = await launchDataStores(fake);
  if (!operation.isFirstLaunch) {
    await operation.prepare?.(app);
    await flushPromises();
    scheduleKill();
    operation.run(app);
    await flushPromises();
  }
  const wasKilled = storage.isKilled;
  storage.behavior.killAtWriteCount = null;
  return {
    wasKilled,
    state: await getStoredTotals(await relaunchDataStores(app)),
  };
}

describe.each([false, true])('with commitsBeforeKill=%p', commitsBeforeKill => {
  it.each(OPERATIONS)(
    'survives a kill at each write of $name',
    async operation => {
      const before = { ...INITIAL_STATE, ...operation.before };
      const after = { ...INITIAL_STATE, ...operation.after };
      let writeNumber = 0;
      let result;
      do {
        writeNumber += 1;
        result = await runWithKill(operation, writeNumber, commitsBeforeKill);
        expect([before, after]).toContainEqual(result.state);
      } while (result.wasKilled);

      expect(writeNumber).toBeGreaterThan(1);
      expect(result.state).toEqual(after);
    },
  );
});

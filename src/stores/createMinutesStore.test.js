import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  flushPromises,
  launchDataStores,
  recordUsage,
  recordUsageEntries,
  relaunchDataStores,
} from '../../test/storage/launchDataStores';
import { SEGMENT_ENTRY_COUNT } from '../services/ledger/segments';
import { WRITE_RETRY_DELAY_MS } from '../services/storage/createBackgroundWriter';
import { LOG_PAGE_ROW_COUNT } from './createMinutesStore';

function getLogSeconds(app) {
  return app.getMinutes().logRows.map(row => row.seconds);
}

describe('starter minutes', () => {
  it('grants 1,200 seconds in one entry at the first launch', async () => {
    const app = await launchDataStores();
    await app.getMinutes().loadLog();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 1200,
      logRows: [{ kind: 'starter', seconds: 1200 }],
    });
    expect(app.getPreferences().starterGranted).toBe(true);
  });

  it('grants nothing when starterGranted is true', async () => {
    const app = await relaunchDataStores(await launchDataStores(), storage =>
      storage.entries.ledger.clear(),
    );
    expect(app.getMinutes().balanceSeconds).toBe(0);
  });

  it('grants nothing when a backup restores only the ledger', async () => {
    const app = await relaunchDataStores(await launchDataStores(), storage =>
      storage.entries.userData.clear(),
    );
    expect(app.getMinutes().balanceSeconds).toBe(1200);
  });

  it('grants at the next launch when the first write failed', async () => {
    const fake = createFakePlatform();
    fake.controls.storage.behavior.failingWrites = ['ledger'];
    const app = await relaunchDataStores(
      await launchDataStores(fake),
      storage => {
        storage.behavior.failingWrites = [];
      },
    );
    expect(app.getMinutes().balanceSeconds).toBe(1200);
  });
});

describe('usage', () => {
  it('bills the rounded seconds synchronously', async () => {
    const app = await launchDataStores();
    expect(recordUsage(app, 5.6)).toBe(6);
    expect(app.getMinutes().balanceSeconds).toBe(1194);
  });

  it('clamps the last entry to the balance', async () => {
    const app = await launchDataStores();
    recordUsage(app, 1198);
    expect([recordUsage(app, 6), recordUsage(app, 6)]).toEqual([2, 0]);
    expect((await relaunchDataStores(app)).getMinutes().balanceSeconds).toBe(0);
  });

  it.each([0, 0.4, -3, NaN, Infinity, undefined])(
    'writes nothing for seconds=%p',
    async seconds => {
      const app = await launchDataStores();
      const { writeCount } = app.controls.storage;
      expect(recordUsage(app, seconds)).toBe(0);
      await flushPromises();
      expect(app.controls.storage.writeCount).toBe(writeCount);
    },
  );

  it('keeps usage that is recorded during a slow write', async () => {
    const app = await launchDataStores();
    app.controls.storage.behavior.writeDelayMs = 100;
    recordUsage(app, 5);
    await jest.advanceTimersByTimeAsync(50);
    recordUsage(app, 7);
    await jest.advanceTimersByTimeAsync(200);
    const relaunched = await relaunchDataStores(app);
    expect(relaunched.getMinutes().balanceSeconds).toBe(1188);
  });

  it('reports a failed write and retries it', async () => {
    const app = await launchDataStores();
    app.controls.storage.behavior.failingWrites = ['ledger'];
    await recordUsageEntries(app, 250);
    expect(app.getData().hasWriteError).toBe(true);

    app.controls.storage.behavior.failingWrites = [];
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(app.getData().hasWriteError).toBe(false);
    const relaunched = await relaunchDataStores(app);
    expect(relaunched.getMinutes().balanceSeconds).toBe(950);
  });

  it('bills once when a write completes after its timeout', async () => {
    const app = await launchDataStores();
    app.controls.storage.behavior.writeDelayMs = 60000;
    recordUsage(app, 5);
    await jest.advanceTimersByTimeAsync(30000);
    expect(app.getData().hasWriteError).toBe(true);

    app.controls.storage.behavior.writeDelayMs = 0;
    recordUsage(app, 7);
    await jest.advanceTimersByTimeAsync(60000);
    expect(app.getData().hasWriteError).toBe(false);
    const relaunched = await relaunchDataStores(app);
    expect(relaunched.getMinutes().balanceSeconds).toBe(1188);
  });

  it('leaves no timer after a successful write', async () => {
    await recordUsageEntries(await launchDataStores(), 3);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('log', () => {
  it('shows one row per session or credit, newest first', async () => {
    const app = await launchDataStores();
    await recordUsageEntries(app, SEGMENT_ENTRY_COUNT * 2 + 50, 'first');
    await app.getMinutes().buyPack('minutes_60');
    await recordUsageEntries(app, 70, 'second');
    const relaunched = await relaunchDataStores(app);
    await relaunched.getMinutes().loadLog();
    expect(getLogSeconds(relaunched)).toEqual([-70, 3600, -250, 1200]);
  });

  it('adds pages of complete rows until the starter entry', async () => {
    const app = await launchDataStores();
    for (let index = 0; index < 30; index += 1) {
      await recordUsageEntries(app, 33, `session-${index}`);
    }
    await app.getMinutes().loadLog();
    expect(getLogSeconds(app)).toEqual(Array(LOG_PAGE_ROW_COUNT).fill(-33));
    expect(app.getMinutes().hasMoreLogRows).toBe(true);

    await app.getMinutes().loadMoreLogRows();
    expect(getLogSeconds(app)).toEqual([...Array(30).fill(-33), 1200]);
    expect(app.getMinutes().hasMoreLogRows).toBe(false);
  });

  it('follows usage and purchases once it is loaded', async () => {
    const app = await launchDataStores();
    await app.getMinutes().loadLog();
    await recordUsageEntries(app, 4);
    await app.getMinutes().buyPack('minutes_60');
    await flushPromises();
    expect(getLogSeconds(app)).toEqual([3600, -4, 1200]);
  });

  it('includes usage that is recorded while it loads', async () => {
    const app = await launchDataStores();
    await recordUsageEntries(app, SEGMENT_ENTRY_COUNT + 1);
    app.controls.storage.behavior.readDelayMs = 100;
    app.getMinutes().loadLog();
    await jest.advanceTimersByTimeAsync(50);
    recordUsage(app, 9);
    await jest.advanceTimersByTimeAsync(200);
    expect(getLogSeconds(app)).toEqual([-110, 1200]);
  });

  it('keeps the balance when an old segment is unreadable', async () => {
    const first = await launchDataStores();
    await recordUsageEntries(first, SEGMENT_ENTRY_COUNT + 1);
    const app = await relaunchDataStores(first, storage =>
      storage.entries.ledger.set('usage.0', '{'),
    );
    await app.getMinutes().loadLog();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 1099,
      logStatus: 'failed',
    });
  });
});

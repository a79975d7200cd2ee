import {
  flushPromises,
  launchDataStores,
  recordUsage,
  relaunchDataStores,
} from '../../test/storage/launchDataStores';
import { WRITE_RETRY_DELAY_MS } from '../services/storage/createBackgroundWriter';

let app;
let billing;
let storage;

beforeEach(async () => {
  app = await launchDataStores();
  ({ billing, storage } = app.controls);
});

async function buyPack() {
  app.getMinutes().buyPack('minutes_60');
  await flushPromises();
}

async function getBalanceAfterRelaunch() {
  app = await relaunchDataStores(app);
  return app.getMinutes().balanceSeconds;
}

describe('packs', () => {
  it("lists each pack with its seconds and the store's price", async () => {
    await app.getMinutes().loadPacks();
    expect(app.getMinutes()).toMatchObject({
      packsStatus: 'ready',
      packs: [
        { id: 'minutes_60', seconds: 3600, price: '$2.99' },
        { id: 'minutes_180', seconds: 10800, price: '$6.99' },
        { id: 'minutes_600', seconds: 36000, price: '$17.99' },
      ],
    });
  });

  it.each([{ isUnreachable: true }, { productsDelayMs: Infinity }])(
    'fails without affecting the balance for %p',
    async fault => {
      Object.assign(billing.behavior, fault);
      app = await relaunchDataStores(app);
      app.getMinutes().loadPacks();
      await jest.advanceTimersByTimeAsync(60000);
      expect(app.getMinutes()).toMatchObject({
        packsStatus: 'failed',
        balanceSeconds: 1200,
      });
    },
  );
});

describe('buying', () => {
  it('credits the pack and finishes the transaction', async () => {
    await buyPack();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 4800,
      purchase: { status: 'credited', productId: 'minutes_60', seconds: 3600 },
    });
    expect(billing.unfinishedTransactions.size).toBe(0);
  });

  it.each([
    ['cancelled', 'idle'],
    ['failed', 'failed'],
    ['pending', 'pending'],
  ])('credits nothing for outcome=%s', async (outcome, status) => {
    billing.behavior.outcome = outcome;
    await buyPack();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 1200,
      purchase: { status },
    });
  });

  it('fails when the store is unreachable', async () => {
    billing.behavior.isUnreachable = true;
    await buyPack();
    expect(app.getMinutes().purchase.status).toBe('failed');
  });

  it('charges once for a double tap', async () => {
    billing.behavior.purchaseDelayMs = 120000;
    await buyPack();
    await buyPack();
    await jest.advanceTimersByTimeAsync(120000);
    expect(billing.transactions).toHaveLength(1);
  });

  it('takes no payment while the ledger is unreadable', async () => {
    storage.behavior.failingReads = ['ledger'];
    app = await relaunchDataStores(app);
    await buyPack();
    expect(billing.transactions).toEqual([]);
    expect(app.getMinutes().purchase.status).toBe('failed');
  });

  it('neither counts nor finishes a purchase before it is stored', async () => {
    storage.behavior.writeDelayMs = 1000;
    await buyPack();
    expect(app.getMinutes().balanceSeconds).toBe(1200);
    expect(billing.unfinishedTransactions.size).toBe(1);
  });

  it('returns to idle when the result is dismissed', async () => {
    await buyPack();
    app.getMinutes().dismissPurchase();
    expect(app.getMinutes().purchase.status).toBe('idle');
  });
});

it('credits a pack by the automatic retry after a failed ledger read', async () => {
  storage.behavior.failingReads = ['ledger'];
  await buyPack();
  storage.behavior.failingReads = [];
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  expect(app.getMinutes().balanceSeconds).toBe(4800);
});

describe('delivered transactions', () => {
  it('keeps the ledger readable after a transaction with an invalid quantity', async () => {
    billing.addTransaction('minutes_60', NaN);
    await app.getData().refreshPurchases();
    expect(await getBalanceAfterRelaunch()).toBe(1200);
  });

  it('credits once for 20 deliveries at once and one after a relaunch', async () => {
    billing.addTransaction('minutes_60');
    for (let index = 0; index < 20; index += 1) {
      billing.replayTransaction();
    }
    expect(await getBalanceAfterRelaunch()).toBe(4800);

    billing.replayTransaction();
    await flushPromises();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 4800,
      purchase: { status: 'idle' },
    });
  });

  it('credits a pending purchase that is approved after a relaunch', async () => {
    billing.behavior.outcome = 'pending';
    await buyPack();
    expect(await getBalanceAfterRelaunch()).toBe(1200);

    billing.approvePendingPurchases();
    await flushPromises();
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 4800,
      purchase: { status: 'credited' },
    });
  });

  it('credits each unit of a transaction on refresh', async () => {
    billing.addTransaction('minutes_60', 3);
    await app.getData().refreshPurchases();
    expect(app.getMinutes().balanceSeconds).toBe(1200 + 3 * 3600);
  });

  it('leaves an unknown product unfinished', async () => {
    billing.addTransaction('minutes_9000');
    expect(await getBalanceAfterRelaunch()).toBe(1200);
    expect(billing.unfinishedTransactions.size).toBe(1);
  });

  it('finishes at the next launch, without a second credit, after a failed finish', async () => {
    billing.behavior.shouldFailFinish = true;
    await buyPack();
    billing.behavior.shouldFailFinish = false;
    expect(await getBalanceAfterRelaunch()).toBe(4800);
    expect(billing.unfinishedTransactions.size).toBe(0);
  });
});

describe('a failed ledger write after payment', () => {
  beforeEach(async () => {
    storage.behavior.failingWrites = ['ledger'];
    await buyPack();
    storage.behavior.failingWrites = [];
  });

  it('leaves the transaction unfinished and the balance unchanged', () => {
    expect(billing.unfinishedTransactions.size).toBe(1);
    expect(app.getMinutes()).toMatchObject({
      balanceSeconds: 1200,
      purchase: { status: 'creditFailed' },
    });
  });

  it('is credited at the next launch', async () => {
    expect(await getBalanceAfterRelaunch()).toBe(4800);
    expect(billing.unfinishedTransactions.size).toBe(0);
  });

  it('is credited by the automatic retry', async () => {
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(app.getMinutes().purchase.status).toBe('credited');
    expect(billing.unfinishedTransactions.size).toBe(0);
  });

  it('is credited once when usage, a replay and Retry coincide', async () => {
    recordUsage(app, 10);
    billing.replayTransaction();
    await app.getData().retryStorage();
    expect(await getBalanceAfterRelaunch()).toBe(4790);
  });
});

import { v4 as createId } from 'uuid';
import { createCodedError } from '../../src/utils/createCodedError';
import { createEmitter } from '../../src/utils/createEmitter';
import { waitForDelay } from './waitForDelay';

const PRICE_BY_PRODUCT_ID = {
  minutes_60: '$2.99',
  minutes_180: '$6.99',
  minutes_600: '$17.99',
};

export function createFakeBilling({ network }) {
  const emitter = createEmitter(['transactionUpdated']);
  const behavior = {
    /** `purchased`, `pending`, `cancelled` or `failed`. */
    outcome: 'purchased',
    isUnreachable: false,
    /** Infinity simulates a call that never settles. */
    productsDelayMs: 0,
    purchaseDelayMs: 0,
    shouldFailFinish: false,
  };
  /** Every paid transaction, oldest first. */
  const transactions = [];
  const unfinishedTransactions = new Map();
  const pendingProductIds = [];

  function checkReachable() {
    if (behavior.isUnreachable || !network.isAvailable) {
      throw createCodedError('failed', 'The store is unreachable');
    }
  }

  /** Records a payment without telling the app, and returns its transaction. */
  function addTransaction(productId, quantity = 1) {
    // Random, because the preview's ledger outlives this fake.
    const transaction = { transactionId: createId(), productId, quantity };
    transactions.push(transaction);
    unfinishedTransactions.set(transaction.transactionId, transaction);
    return transaction;
  }

  /** Delivers `transaction` as an event; by default the newest, if there is one. */
  function replayTransaction(transaction = transactions.at(-1)) {
    if (transaction) {
      emitter.emitEvent('transactionUpdated', transaction);
    }
  }

  const billing = {
    async getProducts(productIds) {
      await waitForDelay(behavior.productsDelayMs);
      checkReachable();
      return productIds.map(id => ({ id, price: PRICE_BY_PRODUCT_ID[id] }));
    },
    async buyProduct(productId) {
      checkReachable();
      await waitForDelay(behavior.purchaseDelayMs);
      const status = behavior.outcome;
      if (status === 'pending') {
        pendingProductIds.push(productId);
      }
      return status === 'purchased'
        ? { status, transaction: addTransaction(productId) }
        : { status };
    },
    async getUnfinishedTransactions() {
      checkReachable();
      return [...unfinishedTransactions.values()];
    },
    async finishTransaction(transactionId) {
      checkReachable();
      if (behavior.shouldFailFinish) {
        throw createCodedError('failed', 'Simulated failure');
      }
      unfinishedTransactions.delete(transactionId);
    },
    addListener: emitter.addListener,
  };

  const controls = {
    behavior,
    transactions,
    unfinishedTransactions,
    addTransaction,
    replayTransaction,
    getListenerCount: emitter.getListenerCount,
    approvePendingPurchases() {
      for (const productId of pendingProductIds.splice(0)) {
        replayTransaction(addTransaction(productId));
      }
    },
  };

  return { billing, controls };
}

import { createCodedError } from '../../src/utils/createCodedError';
import { createEmitter } from '../../src/utils/createEmitter';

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
  };
  const unfinishedTransactions = new Map();
  let transactionCount = 0;

  const billing = {
    async getProducts(productIds) {
      if (!network.isAvailable) {
        throw createCodedError('failed', 'The store is unreachable');
      }
      return productIds.map(id => ({ id, price: PRICE_BY_PRODUCT_ID[id] }));
    },
    async buyProduct(productId) {
      if (behavior.outcome !== 'purchased') {
        return { status: behavior.outcome };
      }
      const transactionId = `transaction-${++transactionCount}`;
      const transaction = { transactionId, productId, quantity: 1 };
      unfinishedTransactions.set(transactionId, transaction);
      return { status: 'purchased', transaction };
    },
    async getUnfinishedTransactions() {
      return [...unfinishedTransactions.values()];
    },
    async finishTransaction(transactionId) {
      unfinishedTransactions.delete(transactionId);
    },
    addListener: emitter.addListener,
  };

  return { billing, controls: { behavior, unfinishedTransactions } };
}

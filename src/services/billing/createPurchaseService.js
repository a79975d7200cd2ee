import { PACK_SECONDS_BY_PRODUCT_ID } from '../../constants/minutes';
import { createCodedError } from '../../utils/createCodedError';
import { runWithTimeout } from '../../utils/runWithTimeout';

const STORE_TIMEOUT_MS = 15000;
const PRODUCT_IDS = Object.keys(PACK_SECONDS_BY_PRODUCT_ID);

export const IDLE_PURCHASE = { status: 'idle', productId: null, seconds: 0 };

/** An unknown product stays unfinished for the release that sells it. */
function isCreditable({ transactionId, productId, quantity }) {
  return (
    PRODUCT_IDS.includes(productId) &&
    Boolean(transactionId) &&
    Number.isInteger(quantity) &&
    quantity > 0
  );
}

/**
 * Buys and credits packs in the order that loses none: the store verifies,
 * `storeCredit` stores, and only then is the transaction finished.
 * `storeCredit` resolves with false for a transaction that it stored before.
 */
export function createPurchaseService({
  billing,
  storeCredit,
  isLedgerReady,
  onPurchaseChange,
}) {
  // Transactions whose credit failed; their later success is reported too.
  const failedTransactionIds = new Set();
  let isBuying = false;

  /** Resolves with `fallback` when the store fails, for calls that the next refresh repeats. */
  function tryStoreCall(operation, fallback) {
    return runWithTimeout(operation, STORE_TIMEOUT_MS).catch(() => fallback);
  }

  /** Resolves with `{purchase, isDuplicate}`. */
  async function creditTransaction({ transactionId, productId, quantity }) {
    const seconds = PACK_SECONDS_BY_PRODUCT_ID[productId] * quantity;
    try {
      const isNew = await storeCredit({ transactionId, seconds });
      const hadFailed = failedTransactionIds.delete(transactionId);
      tryStoreCall(() => billing.finishTransaction(transactionId));
      const purchase = { status: 'credited', productId, seconds };
      return { purchase, isDuplicate: !isNew && !hadFailed };
    } catch {
      failedTransactionIds.add(transactionId);
      const purchase = { status: 'creditFailed', productId, seconds };
      return { purchase, isDuplicate: false };
    }
  }

  async function handleTransaction(transaction) {
    if (!isCreditable(transaction)) {
      return;
    }
    const { purchase, isDuplicate } = await creditTransaction(transaction);
    if (!isDuplicate && !isBuying) {
      onPurchaseChange(purchase);
    }
  }

  async function requestPurchase(productId) {
    const seconds = PACK_SECONDS_BY_PRODUCT_ID[productId];
    onPurchaseChange({ status: 'buying', productId, seconds });
    // No payment is taken while its credit could not be stored.
    if (!PRODUCT_IDS.includes(productId) || !isLedgerReady()) {
      return { status: 'failed', productId, seconds };
    }
    // No timeout: the store's sheet stays open for as long as the user needs.
    const { status, transaction } = await billing
      .buyProduct(productId)
      .catch(() => ({ status: 'failed' }));
    if (status === 'purchased') {
      return isCreditable(transaction)
        ? (await creditTransaction(transaction)).purchase
        : { status: 'failed', productId, seconds };
    }
    return status === 'cancelled'
      ? IDLE_PURCHASE
      : { status, productId, seconds };
  }

  return {
    handleTransaction,

    hasFailedCredits: () => failedTransactionIds.size > 0,

    /** Resolves with `[{id, seconds, price}]`, smallest first; rejects when there is none. */
    async getPacks() {
      const products = await runWithTimeout(
        () => billing.getProducts(PRODUCT_IDS),
        STORE_TIMEOUT_MS,
      );
      if (products.length === 0) {
        throw createCodedError('failed', 'The store returned no products');
      }
      return products
        .map(({ id, price }) => {
          return { id, seconds: PACK_SECONDS_BY_PRODUCT_ID[id], price };
        })
        .sort((first, second) => first.seconds - second.seconds);
    },

    /** Reports each step through `onPurchaseChange`, and never rejects. */
    async buyPack(productId) {
      if (isBuying) {
        return;
      }
      isBuying = true;
      const purchase = await requestPurchase(productId);
      isBuying = false;
      onPurchaseChange(purchase);
    },

    async creditUnfinishedTransactions() {
      const transactions = await tryStoreCall(
        () => billing.getUnfinishedTransactions(),
        [],
      );
      await Promise.all(transactions.map(handleTransaction));
    },
  };
}

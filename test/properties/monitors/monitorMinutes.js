import { PACK_SECONDS_BY_PRODUCT_ID } from '../../../src/constants/minutes';
import { readLedgerEntries } from '../readLedgerEntries';
import { findWords } from '../words';

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

function readSeconds(controls, listName) {
  return readLedgerEntries(controls, listName).map(entry => entry.seconds);
}

/** Returns a live array of the amounts by which the balance falls. */
function recordDebits(stores) {
  const debits = [];
  stores.minutes.subscribe((minutes, previous) => {
    if (minutes.balanceSeconds < previous.balanceSeconds) {
      debits.push(previous.balanceSeconds - minutes.balanceSeconds);
    }
  });
  return debits;
}

/** The balance equals the ledger's sum, counting usage that awaits its write, and is never negative. */
export function monitorBalance({ controls, stores, checkInvariant }) {
  const initialUsageCount = readSeconds(controls, 'usage').length;
  const debits = recordDebits(stores);

  return {
    checkStep({ isSettled }) {
      const { balanceSeconds } = stores.minutes.getState();
      const usage = readSeconds(controls, 'usage');
      const storedSum = sumValues([
        ...readSeconds(controls, 'credits'),
        ...usage,
      ]);
      const unsavedDebits = debits.slice(usage.length - initialUsageCount);
      checkInvariant(
        balanceSeconds >= 0 && storedSum >= 0,
        `storedSum=${storedSum}`,
      );
      checkInvariant(
        balanceSeconds === storedSum - sumValues(unsavedDebits),
        `balanceSeconds=${balanceSeconds}, storedSum=${storedSum}, unsavedDebits=[${unsavedDebits}]`,
      );
      checkInvariant(
        !isSettled || unsavedDebits.length === 0,
        'usage is never stored',
      );
    },
  };
}

/** Only successfully translated speech is billed, once. */
export function monitorBilling({ stores, observer, history, checkInvariant }) {
  const debits = recordDebits(stores);
  const translatedTexts = new Set();
  const settledPhraseIds = new Set();
  const billedWords = new Set();
  const charges = [];

  observer.addCallListener('translateText', ({ args: [text], result }) =>
    result.then(
      translatedText => translatedText && translatedTexts.add(text),
      () => translatedTexts.delete(text),
    ),
  );

  function checkCharge({ sourceText, speechSeconds, billedSeconds }) {
    const isClamped =
      billedSeconds < Math.round(speechSeconds) &&
      stores.minutes.getState().balanceSeconds === 0;
    checkInvariant(
      translatedTexts.has(sourceText),
      'the translation did not succeed',
    );
    checkInvariant(
      billedSeconds === Math.round(speechSeconds) || isClamped,
      `billedSeconds=${billedSeconds}, speechSeconds=${speechSeconds}`,
    );
    for (const word of findWords(sourceText)) {
      checkInvariant(!billedWords.has(word), `word "${word}" is billed twice`);
      billedWords.add(word);
    }
  }

  stores.session.subscribe(({ phrases }) => {
    for (const phrase of phrases) {
      if (phrase.status === 'translated' && !settledPhraseIds.has(phrase.id)) {
        settledPhraseIds.add(phrase.id);
        charges.push(phrase.billedSeconds);
        checkCharge(phrase);
      }
    }
  });

  return {
    checkStep() {
      checkInvariant(
        String(debits) === String(charges.filter(seconds => seconds > 0)),
        `debits=[${debits}], charges=[${charges}]`,
      );
      checkInvariant(
        sumValues(debits) <= history.maxBillableSeconds,
        `debits=[${debits}] exceed maxBillableSeconds=${history.maxBillableSeconds}`,
      );
    },
  };
}

/** Each verified transaction is credited exactly once, and finished only after that. */
export function monitorPurchases({ controls, observer, checkInvariant }) {
  function readCredits(transactionId) {
    return readLedgerEntries(controls, 'credits').filter(
      entry => entry.transactionId === transactionId,
    );
  }

  observer.addCallListener('finishTransaction', ({ args: [transactionId] }) =>
    checkInvariant(
      readCredits(transactionId).length > 0,
      'finished before its credit',
    ),
  );

  return {
    checkStep({ isSettled }) {
      const { transactions, unfinishedTransactions } = controls.billing;
      for (const { transactionId, productId } of transactions) {
        const credits = readCredits(transactionId).map(entry => entry.seconds);
        const isCredited =
          String(credits) === String(PACK_SECONDS_BY_PRODUCT_ID[productId]);
        checkInvariant(
          isCredited || (credits.length === 0 && !isSettled),
          `productId=${productId} has credits=[${credits}]`,
        );
      }
      const purchaseCount = readLedgerEntries(controls, 'credits').length - 1;
      checkInvariant(
        purchaseCount <= transactions.length,
        'a credit has no payment',
      );
      checkInvariant(
        !isSettled || unfinishedTransactions.size === 0,
        'never finished',
      );
    },
  };
}

import { createStore } from 'zustand/vanilla';
import {
  createPurchaseService,
  IDLE_PURCHASE,
} from '../services/billing/createPurchaseService';
import { createLedger } from '../services/ledger/createLedger';
import { createLogReader } from '../services/ledger/createLogReader';
import { createBackgroundWriter } from '../services/storage/createBackgroundWriter';
import {
  createLoader,
  INITIAL_LOAD_STATE,
} from '../services/storage/createLoader';

export const LOG_PAGE_ROW_COUNT = 20;

/** Returns the store of the balance, the packs, the current purchase and the log. */
export function createMinutesStore({ database, billing, preferences }) {
  return createStore((setState, getState) => {
    const ledger = createLedger(database);
    const readLogRows = createLogReader(database, ledger);
    let isStarterUnsaved = false;
    let logRowCount = 0;
    let logRequestId = 0;

    const isLedgerReady = () => getState().loadStatus === 'ready';

    const loader = createLoader({
      database,
      getState,
      setState,
      async readState() {
        await Promise.all([
          ledger.loadSegments(),
          preferences.getState().loadPreferences(),
        ]);
        // Delete all resets starterGranted, so any credit also blocks the grant.
        if (
          !preferences.getState().starterGranted &&
          !ledger.hasStoredCredits()
        ) {
          ledger.addStarterEntry();
          isStarterUnsaved = true;
          writer.requestWrite();
        }
        return { balanceSeconds: ledger.getBalanceSeconds() };
      },
    });

    const writer = createBackgroundWriter({
      database,
      onResult: setState,
      async writeChanges() {
        await ledger.writeUnsavedEntries();
        publishLedger();
        if (isStarterUnsaved) {
          isStarterUnsaved = false;
          preferences.getState().updatePreferences({ starterGranted: true });
        }
        if (purchases.hasFailedCredits()) {
          purchases.creditUnfinishedTransactions();
        }
      },
    });

    const purchases = createPurchaseService({
      billing,
      isLedgerReady,
      onPurchaseChange: purchase => setState({ purchase }),
      storeCredit: credit =>
        loader.runWhenLoaded(async () => {
          try {
            const isNew = await ledger.storePurchase(credit);
            publishLedger();
            return isNew;
          } catch (error) {
            if (error.code === 'writeFailed') {
              writer.requestWrite();
            } else {
              // A failed read left nothing to write, but each write also retries failed credits.
              writer.scheduleRetry();
            }
            throw error;
          }
        }),
    });

    function publishLedger() {
      const balanceSeconds = ledger.getBalanceSeconds();
      if (balanceSeconds !== getState().balanceSeconds) {
        setState({ balanceSeconds });
        if (logRowCount > 0 && getState().logStatus !== 'failed') {
          updateLog();
        }
      }
    }

    async function updateLog() {
      const requestId = ++logRequestId;
      await loader.loadState();
      const page = isLedgerReady()
        ? await readLogRows(logRowCount).catch(() => null)
        : null;
      if (requestId !== logRequestId) {
        return;
      }
      if (page) {
        const { rows: logRows, hasMoreRows: hasMoreLogRows } = page;
        setState({ logStatus: 'ready', logRows, hasMoreLogRows });
      } else {
        setState({ logStatus: 'failed' });
      }
    }

    return {
      ...INITIAL_LOAD_STATE,
      hasWriteError: false,
      balanceSeconds: 0,
      packs: [],
      packsStatus: 'loading',
      purchase: IDLE_PURCHASE,
      logRows: [],
      logStatus: 'loading',
      hasMoreLogRows: false,

      loadLedger: loader.loadState,
      retryWrite: writer.requestWrite,
      stopRetries: writer.stopRetries,
      buyPack: purchases.buyPack,
      handleTransaction: purchases.handleTransaction,
      creditUnfinishedTransactions: purchases.creditUnfinishedTransactions,

      /** Bills `{seconds, mode, sessionId}` at once, and returns the seconds billed. */
      recordUsage(usage) {
        const billedSeconds = ledger.addUsageEntry(usage);
        if (billedSeconds > 0) {
          writer.requestWrite();
          publishLedger();
        }
        return billedSeconds;
      },

      async loadPacks() {
        setState({ packsStatus: 'loading' });
        try {
          setState({ packs: await purchases.getPacks(), packsStatus: 'ready' });
        } catch {
          setState({ packsStatus: 'failed' });
        }
      },

      dismissPurchase() {
        if (getState().purchase.status !== 'buying') {
          setState({ purchase: IDLE_PURCHASE });
        }
      },

      loadLog() {
        logRowCount = LOG_PAGE_ROW_COUNT;
        setState({ logStatus: 'loading' });
        return updateLog();
      },

      async loadMoreLogRows() {
        const { hasMoreLogRows, logRows } = getState();
        if (hasMoreLogRows) {
          logRowCount = logRows.length + LOG_PAGE_ROW_COUNT;
          await updateLog();
        }
      },
    };
  });
}

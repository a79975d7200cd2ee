import { createStore } from 'zustand/vanilla';
import { createExportFile } from '../services/export/createExportFile';
import { isSetupApplied } from '../services/preferences/modeSettings';
import { createDatabase } from '../services/storage/createDatabase';
import { createCodedError } from '../utils/createCodedError';
import { runWithTimeout } from '../utils/runWithTimeout';
import { createFavoritesStore } from './createFavoritesStore';
import { createMinutesStore } from './createMinutesStore';
import { createPreferencesStore } from './createPreferencesStore';
import { createSetupsStore } from './createSetupsStore';

const FILE_REMOVAL_TIMEOUT_MS = 5000;

/** Clears `activeSetupId` whenever that setup is gone or differs from the settings in use. */
function trackActiveSetup({ preferences, setups }) {
  function checkActiveSetup() {
    const { activeSetupId, updatePreferences } = preferences.getState();
    if (activeSetupId === null || setups.getState().loadStatus !== 'ready') {
      return;
    }
    const setup = setups
      .getState()
      .setups.find(({ id }) => id === activeSetupId);
    if (!setup || !isSetupApplied(setup, preferences.getState())) {
      updatePreferences({ activeSetupId: null });
    }
  }
  preferences.subscribe(checkActiveSetup);
  setups.subscribe(checkActiveSetup);
}

/** Returns the stores of everything that Sotto keeps on the phone, and `data`, which spans them. */
export function createDataStores({ storage, billing, device, fileSharing }) {
  const database = createDatabase(storage.userData);
  const preferences = createPreferencesStore({ database, device });
  const setups = createSetupsStore({ database });
  const favorites = createFavoritesStore({ database });
  const minutes = createMinutesStore({
    database: createDatabase(storage.ledger),
    billing,
    preferences,
  });
  const writingStores = [preferences, minutes];
  let removeBillingListener = null;

  /** Resolves with whether the export files are gone. */
  function removeExportFiles() {
    return runWithTimeout(
      () => fileSharing.removeSharedFiles(),
      FILE_REMOVAL_TIMEOUT_MS,
    ).then(
      () => true,
      () => false,
    );
  }

  function loadLaunchStores() {
    return Promise.all([
      preferences.getState().loadPreferences(),
      setups.getState().loadSetups(),
      minutes.getState().loadLedger(),
    ]);
  }

  function refreshPurchases() {
    return minutes.getState().creditUnfinishedTransactions();
  }

  async function getExportedData() {
    await Promise.all([
      setups.getState().loadSetups(),
      favorites.getState().loadFavorites(),
    ]);
    for (const store of [favorites, setups]) {
      const { loadStatus, loadErrorCode } = store.getState();
      if (loadStatus !== 'ready') {
        throw createCodedError(loadErrorCode, 'Export needs loaded data');
      }
    }
    return {
      favorites: favorites.getState().favorites,
      setups: setups.getState().setups,
    };
  }

  const data = createStore(() => ({
    hasWriteError: false,
    refreshPurchases,

    async loadData() {
      removeBillingListener?.();
      removeBillingListener = billing.addListener(
        'transactionUpdated',
        minutes.getState().handleTransaction,
      );
      // After a failure, the next launch or Delete all removes the files.
      removeExportFiles();
      await loadLaunchStores();
      favorites.getState().loadFavorites();
      refreshPurchases();
    },

    async retryStorage() {
      await Promise.all([
        loadLaunchStores(),
        favorites.getState().loadFavorites(),
      ]);
      await Promise.all(
        writingStores.map(store => store.getState().retryWrite()),
      );
      refreshPurchases();
    },

    /** Rejects with `nothingToExport`, `exportFailed` or a storage code. */
    async exportData(format, labels) {
      const exported = await getExportedData();
      if (exported.favorites.length + exported.setups.length === 0) {
        throw createCodedError('nothingToExport', 'No favorites or setups');
      }
      const file = createExportFile(exported, format, labels);
      await fileSharing.shareFile(file).catch(() => {
        throw createCodedError('exportFailed', `Cannot share ${file.fileName}`);
      });
    },

    deleteAllData: () =>
      database.runTask(async () => {
        // An unreadable format version is deleted with the rest; only a newer one is protected.
        await database.checkFormat().catch(error => {
          if (error.code === 'newerFormat') {
            throw error;
          }
        });
        if (!(await removeExportFiles())) {
          throw createCodedError('writeFailed', 'Cannot remove export files');
        }
        await database.removeAllValues();
        preferences.getState().resetPreferences();
        setups.getState().resetSetups();
        favorites.getState().resetFavorites();
      }),

    disposeData() {
      removeBillingListener?.();
      removeBillingListener = null;
      writingStores.forEach(store => store.getState().stopRetries());
    },
  }));

  function publishWriteError() {
    const hasWriteError = writingStores.some(
      store => store.getState().hasWriteError,
    );
    if (hasWriteError !== data.getState().hasWriteError) {
      data.setState({ hasWriteError });
    }
  }

  writingStores.forEach(store => store.subscribe(publishWriteError));
  trackActiveSetup({ preferences, setups });

  return { preferences, minutes, favorites, setups, data };
}

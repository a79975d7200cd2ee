import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createDataStores } from '../../src/stores/createDataStores';

/** Lets all work that needs no timer finish. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the data stores on `fake` without waiting for the load. */
export function startDataStores(fake = createFakePlatform()) {
  const stores = createDataStores(fake.platform);
  return {
    ...fake,
    stores,
    loading: stores.data.getState().loadData(),
    getData: stores.data.getState,
    getMinutes: stores.minutes.getState,
    getFavorites: stores.favorites.getState,
    getSetups: stores.setups.getState,
    getPreferences: stores.preferences.getState,
  };
}

export async function launchDataStores(fake) {
  const app = startDataStores(fake);
  await flushPromises();
  return app;
}

/** Ends `app` as a kill does, and launches again on the same storage and store account. */
export async function relaunchDataStores(app, prepareLaunch) {
  await flushPromises();
  app.getData().disposeData();
  jest.clearAllTimers();
  app.controls.storage.isKilled = false;
  prepareLaunch?.(app.controls.storage);
  return launchDataStores(app);
}

export function recordUsage(app, seconds, sessionId = 'session-1') {
  return app
    .getMinutes()
    .recordUsage({ seconds, mode: 'interpreter', sessionId });
}

/** Records `entryCount` usage entries of one second, and waits for the write. */
export async function recordUsageEntries(app, entryCount, sessionId) {
  for (let index = 0; index < entryCount; index += 1) {
    recordUsage(app, 1, sessionId);
  }
  await flushPromises();
}

export function getSourceTexts(app) {
  return app.getFavorites().favorites.map(favorite => favorite.sourceText);
}

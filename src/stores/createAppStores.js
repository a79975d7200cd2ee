import { createStore } from 'zustand/vanilla';
import { connectStores } from './connectStores';
import { createDataStores } from './createDataStores';
import { createDeviceStore } from './createDeviceStore';
import { createLanguagesStore } from './createLanguagesStore';
import { createPlaybackStore } from './createPlaybackStore';
import { createSessionStore } from './createSessionStore';

/** Holds the app's life cycle and the actions that span several stores. */
function createAppStore(platform, stores, playbackQueue) {
  let disconnectStores = null;

  return createStore(set => ({
    isLaunched: false,

    async launchApp() {
      disconnectStores = connectStores(platform, stores, playbackQueue);
      await Promise.all([
        stores.data.getState().loadData(),
        stores.device.getState().refreshDevice(),
      ]);
      set({ isLaunched: true });
    },

    disposeApp() {
      disconnectStores();
      stores.session.getState().discardSession();
      stores.data.getState().disposeData();
    },

    applySetup(setup) {
      stores.session.getState().stopSession();
      stores.preferences.getState().applySetup(setup);
    },

    deleteAllData() {
      stores.session.getState().discardSession();
      return stores.data.getState().deleteAllData();
    },
  }));
}

/** Returns every store of one app instance, by name. */
export function createAppStores(platform) {
  const stores = {
    ...createDataStores(platform),
    device: createDeviceStore(platform),
    languages: createLanguagesStore(platform),
  };
  const { playback, playbackQueue } = createPlaybackStore(platform, stores);
  stores.playback = playback;
  stores.session = createSessionStore(platform, stores, playbackQueue);
  stores.app = createAppStore(platform, stores, playbackQueue);
  return stores;
}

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
    /** Increases with each Delete all, so that screens drop the text they hold. */
    resetCount: 0,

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
      const { activeSetupId, applySetup } = stores.preferences.getState();
      if (setup.id !== activeSetupId) {
        stores.session.getState().stopSession();
        applySetup(setup);
      }
    },

    async deleteAllData() {
      // The session falls silent first, and the phrases go only once the stored data has gone.
      stores.session.getState().setPaused(true);
      playbackQueue.clearQueue();
      await stores.data.getState().deleteAllData();
      stores.session.getState().discardSession();
      set(({ resetCount }) => ({ resetCount: resetCount + 1 }));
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

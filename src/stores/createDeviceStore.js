import { createStore } from 'zustand/vanilla';
import { ENGINE_CALL_TIMEOUT_MS } from '../constants/timeouts';
import { LOUDSPEAKER_ROUTE } from '../services/audio/routes';
import { runWithTimeout } from '../utils/runWithTimeout';

/** Mirrors the phone's audio route, permissions and network state. */
export function createDeviceStore({ routeMonitor, permissions, device }) {
  return createStore((set, get) => {
    // A failed read keeps the previous value; a session checks the actual route at its start.
    function refreshValues(readerByKey) {
      return Promise.allSettled(
        Object.entries(readerByKey).map(async ([key, readValue]) => {
          const value = await runWithTimeout(readValue, ENGINE_CALL_TIMEOUT_MS);
          set({ [key]: value });
        }),
      );
    }

    return {
      route: LOUDSPEAKER_ROUTE,
      availableRoutes: { inputMics: ['phone'], outputs: [] },
      permissions: {},
      isNetworkAvailable: true,
      isScreenReaderEnabled: false,

      handleRouteChanged(route) {
        set({ route });
        refreshValues({
          availableRoutes: () => routeMonitor.getAvailableRoutes(),
        });
      },

      refreshDevice: () =>
        refreshValues({
          route: () => routeMonitor.getCurrentRoute(),
          availableRoutes: () => routeMonitor.getAvailableRoutes(),
          permissions: () => permissions.getPermissionStatuses(),
          isNetworkAvailable: () => device.isNetworkAvailable(),
          isScreenReaderEnabled: () => device.isScreenReaderEnabled(),
        }),

      async requestPermissions() {
        try {
          set({ permissions: await permissions.requestPermissions() });
        } catch {
          set({ permissions: { ...get().permissions, microphone: 'denied' } });
        }
      },
    };
  });
}

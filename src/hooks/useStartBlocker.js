import { useCallback, useSyncExternalStore } from 'react';
import { useStores } from '../context/AppContext';
import { readStartBlocker } from '../stores/readStartBlocker';

/** Returns the code of what prevents Start in `mode`, or null. */
export function useStartBlocker(mode) {
  const stores = useStores();
  const subscribe = useCallback(
    listener => {
      const { preferences, device, session, minutes, languages } = stores;
      const removeListeners = [
        preferences,
        device,
        session,
        minutes,
        languages,
      ].map(store => store.subscribe(listener));
      return () => removeListeners.forEach(removeListener => removeListener());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => readStartBlocker(stores, mode));
}

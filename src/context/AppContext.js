import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{platform, stores}` of one app instance. */
export const AppContext = createContext(null);

export function usePlatform() {
  return useContext(AppContext).platform;
}

export function useStores() {
  return useContext(AppContext).stores;
}

/** Subscribes to the value that `selector` picks from the store `storeName`. */
export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}

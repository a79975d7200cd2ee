import { createContext, useContext, useEffect, useState } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

const CurrentToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timerId = setTimeout(
        () => setToast(null),
        toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that shows `{message, action?: {label, onPress}}`, or hides it for null. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useCurrentToast() {
  return useContext(CurrentToastContext);
}

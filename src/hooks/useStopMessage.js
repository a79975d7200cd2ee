import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/AppContext';

/** Returns why the last session of `mode` stopped, or null when that needs no explanation. */
export function useStopMessage(mode) {
  const { t } = useTranslation();
  const stopReason = useAppStore('session', state =>
    state.mode === mode ? state.stopReason : null,
  );
  const errorCode = useAppStore('session', state => state.errorCode);
  const hasMinutes = useAppStore('minutes', state => state.balanceSeconds > 0);
  const isResolved = stopReason === 'noMinutes' && hasMinutes;
  if (stopReason === null || stopReason === 'user' || isResolved) {
    return null;
  }
  return t(`stopReasons.${stopReason}`, { context: errorCode });
}

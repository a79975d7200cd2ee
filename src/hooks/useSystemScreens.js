import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/AppContext';
import { useShowToast } from '../context/ToastContext';

/** Returns functions that open the system's screens, and report when one does not open. */
export function useSystemScreens() {
  const { t } = useTranslation();
  const { permissions, routeMonitor, voiceEngine } = usePlatform();
  const showToast = useShowToast();
  const showFailure = () =>
    showToast({ message: t('common.systemScreenFailed') });

  return {
    openAppSettings: () => permissions.openSettings().catch(showFailure),
    openRoutePicker: () => routeMonitor.showRoutePicker().catch(showFailure),
    openVoiceSettings: () => voiceEngine.openVoiceSettings().catch(showFailure),
  };
}

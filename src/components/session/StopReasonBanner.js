import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { Banner } from '../common/Banner';

// A stop by the user needs no explanation.
const ICON_BY_STOP_REASON = {
  routeLost: Unplug,
  interruption: PhoneCall,
  background: Smartphone,
  noMinutes: Timer,
  recognizerError: MicOff,
};

/** Says why the last session of `mode` stopped. */
export function StopReasonBanner({ mode, action }) {
  const { t } = useTranslation();
  const stopReason = useAppStore('session', state =>
    state.mode === mode ? state.stopReason : null,
  );
  const errorCode = useAppStore('session', state => state.errorCode);
  const icon = ICON_BY_STOP_REASON[stopReason];
  if (!icon) {
    return null;
  }
  return (
    <Banner
      icon={icon}
      tone={stopReason === 'recognizerError' ? 'danger' : 'warning'}
      message={t(`stopReasons.${stopReason}`, { context: errorCode })}
      action={action}
    />
  );
}

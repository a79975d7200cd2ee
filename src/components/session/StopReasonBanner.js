import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Unplug from 'lucide-react-native/icons/unplug';
import { useAppStore } from '../../context/AppContext';
import { useStopMessage } from '../../hooks/useStopMessage';
import { Banner } from '../common/Banner';

const ICON_BY_STOP_REASON = {
  routeLost: Unplug,
  interruption: PhoneCall,
  background: Smartphone,
  noMinutes: Timer,
  recognizerError: MicOff,
};

/** Says why the last session of `mode` stopped. */
export function StopReasonBanner({ mode, action }) {
  const message = useStopMessage(mode);
  const stopReason = useAppStore('session', state => state.stopReason);
  if (!message) {
    return null;
  }
  return (
    <Banner
      icon={ICON_BY_STOP_REASON[stopReason]}
      tone={stopReason === 'recognizerError' ? 'danger' : 'warning'}
      message={message}
      action={action}
    />
  );
}

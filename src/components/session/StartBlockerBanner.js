import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useSystemScreens } from '../../hooks/useSystemScreens';
import { Banner } from '../common/Banner';
import { PairStatusBanner } from '../language/PairStatusBanner';

/** Explains `blocker`, with the action that removes it. `StorageErrorBanner` explains `ledger`. */
export function StartBlockerBanner({
  blocker,
  pairStatus,
  onChangeLanguage,
  onRequestConsent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openAppSettings, openRoutePicker } = useSystemScreens();
  const stopSession = useAppStore('session', state => state.stopSession);
  const refreshDevice = useAppStore('device', state => state.refreshDevice);
  const isMicrophoneAllowed = useAppStore(
    'device',
    state => state.permissions.microphone === 'granted',
  );

  const banner = {
    otherSession: { labelKey: 'common.stop', onPress: stopSession },
    earphones: {
      icon: Headphones,
      labelKey: 'blockers.select',
      onPress: openRoutePicker,
    },
    minutes: {
      icon: Timer,
      labelKey: 'blockers.addMinutes',
      onPress: () => navigation.navigate('Minutes'),
    },
    sameLanguage: { labelKey: 'common.change', onPress: onChangeLanguage },
    permission: {
      icon: MicOff,
      labelKey: 'common.openSettings',
      onPress: openAppSettings,
    },
    consent: {
      icon: Cloud,
      labelKey: 'blockers.options',
      onPress: onRequestConsent,
    },
    offline: {
      icon: CloudOff,
      labelKey: 'common.retry',
      onPress: refreshDevice,
    },
  }[blocker];

  if (!banner) {
    return (
      <PairStatusBanner
        pairStatus={pairStatus}
        onChangeLanguage={onChangeLanguage}
      />
    );
  }
  // On iOS the microphone can be allowed while speech recognition is not.
  const context = isMicrophoneAllowed ? 'speechRecognition' : undefined;
  const [onlineLanguage] = pairStatus.onlineLanguages;
  const language = onlineLanguage && t(`languages.${onlineLanguage}`);
  return (
    <Banner
      icon={banner.icon}
      message={t(`blockers.${blocker}`, { language, context })}
      action={{ label: t(banner.labelKey), onPress: () => banner.onPress() }}
    />
  );
}

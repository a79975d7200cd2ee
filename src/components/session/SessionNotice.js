import EarOff from 'lucide-react-native/icons/ear-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { Banner } from '../common/Banner';

/** Shows a problem of the running session that does not stop it. */
export function SessionNotice() {
  const { t } = useTranslation();
  const hasUnrecognizedSound = useAppStore(
    'session',
    state => state.hasUnrecognizedSound,
  );
  const hasPlaybackFailed = useAppStore(
    'session',
    state => state.hasPlaybackFailed,
  );

  if (hasUnrecognizedSound) {
    return <Banner icon={EarOff} message={t('session.unrecognizedSound')} />;
  }
  if (hasPlaybackFailed) {
    return <Banner icon={VolumeX} message={t('session.playbackFailed')} />;
  }
  return null;
}

import EarOff from 'lucide-react-native/icons/ear-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { selectIsTranslationFailing } from '../../stores/sessionSelectors';
import { Banner } from '../common/Banner';

/** Shows a problem of the running session that does not stop it. */
export function SessionNotice() {
  const { t } = useTranslation();
  const hasUnrecognizedSound = useAppStore(
    'session',
    state => state.hasUnrecognizedSound,
  );
  const isTranslationFailing = useAppStore(
    'session',
    selectIsTranslationFailing,
  );
  const hasPlaybackFailed = useAppStore(
    'session',
    state => state.hasPlaybackFailed,
  );

  if (hasUnrecognizedSound) {
    return <Banner icon={EarOff} message={t('session.unrecognizedSound')} />;
  }
  if (isTranslationFailing) {
    return (
      <Banner icon={TriangleAlert} message={t('session.translationFailing')} />
    );
  }
  if (hasPlaybackFailed) {
    return <Banner icon={VolumeX} message={t('session.playbackFailed')} />;
  }
  return null;
}

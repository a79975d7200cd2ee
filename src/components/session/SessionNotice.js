import EarOff from 'lucide-react-native/icons/ear-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { Banner } from '../common/Banner';

const REPORTED_FAILURE_COUNT = 3;

function selectIsTranslationFailing({ phrases }) {
  // One more is read, because the newest phrase may still be translating.
  const statuses = phrases
    .slice(-REPORTED_FAILURE_COUNT - 1)
    .map(phrase => phrase.status);
  const failures = statuses
    .slice(statuses.lastIndexOf('translated') + 1)
    .filter(status => status === 'failed');
  return failures.length >= REPORTED_FAILURE_COUNT;
}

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

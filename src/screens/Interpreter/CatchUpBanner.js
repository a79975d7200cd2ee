import FastForward from 'lucide-react-native/icons/fast-forward';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { useAppStore } from '../../context/AppContext';
import { CATCH_UP_WAITING_COUNT } from '../../services/playback/createPlaybackQueue';

/** Offers "Skip to live" while the voice is behind the speaker. */
export function CatchUpBanner() {
  const { t } = useTranslation();
  const { waitingCount, speedIncrease, skipToLive } = useAppStore(
    'playback',
    state => state,
  );
  const isCatchingUp = speedIncrease > 0 && waitingCount > 0;
  if (!isCatchingUp && waitingCount <= CATCH_UP_WAITING_COUNT) {
    return null;
  }
  return (
    <Banner
      icon={FastForward}
      tone="primary"
      message={t(
        isCatchingUp ? 'interpreter.catchingUp' : 'interpreter.behind',
        {
          count: waitingCount,
        },
      )}
      action={{ label: t('interpreter.skipToLive'), onPress: skipToLive }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { selectIsReviewing } from '../../stores/sessionSelectors';
import { StopReasonBanner } from './StopReasonBanner';

/** Shows the stop reason on a live screen when the session left nothing to review. */
export function EndedSessionBanner({ mode }) {
  const { t } = useTranslation();
  const isReviewing = useAppStore('session', selectIsReviewing);
  const discardSession = useAppStore('session', state => state.discardSession);
  if (isReviewing) {
    return null;
  }
  return (
    <StopReasonBanner
      mode={mode}
      action={{ label: t('common.close'), onPress: discardSession }}
    />
  );
}

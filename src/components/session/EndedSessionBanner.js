import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { useStopMessage } from '../../hooks/useStopMessage';
import { selectIsReviewing } from '../../stores/sessionSelectors';
import { StopReasonBanner } from './StopReasonBanner';

/** Shows the stop reason when the session left nothing to review: here, and on another tab as a toast. */
export function EndedSessionBanner({ mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const message = useStopMessage(mode);
  const isReviewing = useAppStore('session', selectIsReviewing);
  const discardSession = useAppStore('session', state => state.discardSession);

  useEffect(() => {
    if (message && !isReviewing && !navigation.isFocused()) {
      showToast({ message });
    }
  }, [isReviewing, message, navigation, showToast]);

  if (isReviewing) {
    return null;
  }
  return (
    <StopReasonBanner
      mode={mode}
      action={{ label: t('common.dismiss'), onPress: discardSession }}
    />
  );
}

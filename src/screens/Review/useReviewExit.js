import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useStores } from '../../context/AppContext';
import { TAB_NAME_BY_MODE } from '../../navigation/tabs';
import { selectIsReviewing } from '../../stores/sessionSelectors';

const MAX_UNCONFIRMED_DISCARD_COUNT = 10;

/**
 * Review is open exactly while the store has an ended session. Every way to leave
 * (Close, Done, Android's back) therefore discards the session, and that closes it.
 */
export function useReviewExit(unsavedCount) {
  const navigation = useNavigation();
  const { discardSession, continueSession } = useStores().session.getState();
  const isReviewing = useAppStore('session', selectIsReviewing);
  const mode = useAppStore('session', state => state.mode);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  usePreventRemove(isReviewing, () => {
    if (unsavedCount > MAX_UNCONFIRMED_DISCARD_COUNT) {
      setIsConfirmingDiscard(true);
    } else {
      discardSession();
    }
  });

  useEffect(() => {
    if (isReviewing) {
      return;
    }
    if (mode) {
      navigation.popTo('Home', { screen: TAB_NAME_BY_MODE[mode] });
    } else {
      navigation.goBack();
    }
  }, [isReviewing, mode, navigation]);

  return {
    isConfirmingDiscard,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    discardSession,
    continueSession,
  };
}

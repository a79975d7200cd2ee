import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useStores } from '../../context/AppContext';
import { TAB_NAME_BY_MODE } from '../../navigation/tabs';
import { selectIsReviewing } from '../../stores/sessionSelectors';

const MAX_UNCONFIRMED_DISCARD_COUNT = 10;

/** Discards the session on every way to leave (Close, Done, Android's back), and leaves on Continue. */
export function useReviewExit(unsavedCount) {
  const navigation = useNavigation();
  const { session, favorites } = useStores();
  const isReviewing = useAppStore('session', selectIsReviewing);
  const mode = useAppStore('session', state => state.mode);
  // The navigation action that waits for the user's confirmation.
  const [pendingAction, setPendingAction] = useState(null);

  function closeReview(action) {
    navigation.dispatch(action);
    session.getState().discardSession();
  }

  usePreventRemove(isReviewing, ({ data }) => {
    // A save in progress may still fail, and its phrases must then be here.
    if (favorites.getState().pendingSaveCount > 0) {
      return;
    }
    if (unsavedCount > MAX_UNCONFIRMED_DISCARD_COUNT) {
      setPendingAction(data.action);
    } else {
      closeReview(data.action);
    }
  });

  useEffect(() => {
    if (isReviewing || !navigation.isFocused()) {
      return;
    }
    if (mode) {
      navigation.popTo('Home', { screen: TAB_NAME_BY_MODE[mode] });
    } else {
      navigation.goBack();
    }
  }, [isReviewing, mode, navigation]);

  return {
    isConfirmingDiscard: pendingAction !== null,
    cancelDiscard: () => setPendingAction(null),
    confirmDiscard: () => closeReview(pendingAction),
  };
}

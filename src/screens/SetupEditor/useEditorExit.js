import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Asks before Close or Android's back discards changes. `closeEditor` leaves without asking. */
export function useEditorExit(hasChanges) {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, () => {
    if (navigation.isFocused()) {
      setIsConfirmingDiscard(true);
    } else {
      // Review, opened above the editor, is returning to the tabs. Only Review closes.
      navigation.popTo('SetupEditor', undefined, { merge: true });
    }
  });

  // The guard above is lifted by a render, so the screen closes after that render.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    isConfirmingDiscard,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    closeEditor: () => setIsClosing(true),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SETUP_COUNT } from '../../constants/limits';
import { usePlatform, useStores } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { selectActiveMode } from '../../stores/sessionSelectors';

/** Returns `saveSetup(draft)`, which resolves with whether it succeeded, and the state of that save. */
export function useSetupSave({ setupId, shouldApply }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { preferences, session, setups } = useStores();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function saveSetup(draft) {
    const wasActive = preferences.getState().activeSetupId === setupId;
    setIsSaving(true);
    setErrorCode(null);
    try {
      const setup = await setups
        .getState()
        .saveSetup({ ...draft, id: setupId });
      // The active setup, or one made from the header's chip, applies unless a session is running.
      if ((wasActive || shouldApply) && !selectActiveMode(session.getState())) {
        preferences.getState().applySetup(setup);
      }
      device.triggerHaptic('light');
      showToast({ message: t('setupEditor.saved') });
      return true;
    } catch (error) {
      setErrorCode(error.code);
      setIsSaving(false);
      return false;
    }
  }

  const errorKey =
    errorCode === 'limitReached'
      ? 'setupEditor.errors.limitReached'
      : `storage.${errorCode}`;
  const errorMessage = errorCode && t(errorKey, { limit: MAX_SETUP_COUNT });
  return { saveSetup, isSaving, errorMessage };
}

import { useTranslation } from 'react-i18next';
import { MAX_FAVORITE_COUNT } from '../constants/limits';
import { usePlatform, useStores } from '../context/AppContext';
import { useShowToast } from '../context/ToastContext';

/** Returns the favorites actions. Each shows its failure, and resolves with whether it succeeded. */
export function useFavoriteActions() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { saveFavorites, deleteFavorite, restoreFavorite } =
    useStores().favorites.getState();
  const showToast = useShowToast();

  async function reportResult(write) {
    try {
      await write;
      device.triggerHaptic('light');
      return true;
    } catch (error) {
      const options = { context: error.code, limit: MAX_FAVORITE_COUNT };
      showToast({ message: t('favoriteErrors.write', options) });
      return false;
    }
  }

  async function deleteFavoriteWithUndo(favorite) {
    const isDeleted = await reportResult(deleteFavorite(favorite.id));
    if (isDeleted) {
      const onPress = () => reportResult(restoreFavorite(favorite));
      showToast({
        message: t('favorites.deleted'),
        action: { label: t('favorites.undo'), onPress },
      });
    }
    return isDeleted;
  }

  return {
    saveFavorites: phrases => reportResult(saveFavorites(phrases)),
    deleteFavorite: deleteFavoriteWithUndo,
  };
}

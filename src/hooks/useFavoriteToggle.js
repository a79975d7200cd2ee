import { useAppStore } from '../context/AppContext';
import { useFavoriteActions } from './useFavoriteActions';

/** Returns whether `phrase` is a favorite, and a function that saves or removes it. */
export function useFavoriteToggle(phrase) {
  const { saveFavorites, deleteFavorite } = useFavoriteActions();
  const favorite = useAppStore('favorites', state =>
    state.findFavorite(phrase),
  );
  return {
    isSaved: Boolean(favorite),
    toggleFavorite: () =>
      favorite ? deleteFavorite(favorite) : saveFavorites([phrase]),
  };
}

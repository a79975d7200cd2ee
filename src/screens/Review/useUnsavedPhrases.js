import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../context/AppContext';

/** Returns the session's phrases that are not favorites, failed ones included. */
export function useUnsavedPhrases() {
  const phrases = useAppStore('session', state => state.phrases);
  return useAppStore(
    'favorites',
    useShallow(({ findFavorite }) =>
      phrases.filter(phrase => !findFavorite(phrase)),
    ),
  );
}

import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../context/AppContext';

/** Returns the session's translated phrases that are not favorites. */
export function useUnsavedPhrases() {
  const phrases = useAppStore('session', state => state.phrases);
  return useAppStore(
    'favorites',
    useShallow(({ findFavorite }) =>
      phrases.filter(
        phrase => phrase.status === 'translated' && !findFavorite(phrase),
      ),
    ),
  );
}

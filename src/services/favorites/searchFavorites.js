import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { sortAlphabetically } from './alphabeticalOrder';

const searchTextsByFavorite = new WeakMap();

/**
 * Returns the cached search text of `favorite`. The store calls this on load
 * and save, so that the first keystroke normalizes nothing.
 */
export function indexFavorite(favorite) {
  let searchText = searchTextsByFavorite.get(favorite);
  if (searchText === undefined) {
    searchText = [favorite.sourceText, favorite.translatedText]
      .map(normalizeSearchText)
      .join('\n');
    searchTextsByFavorite.set(favorite, searchText);
  }
  return searchText;
}

/**
 * Returns those of `favorites` (newest first) whose source or translation contains
 * `query`. `sortOrder` is `newest`, `oldest` or `alphabetical` (by source text).
 */
export function searchFavorites(favorites, query, sortOrder = 'newest') {
  const searchText = normalizeSearchText(query);
  const candidates =
    sortOrder === 'alphabetical' ? sortAlphabetically(favorites) : favorites;
  const matches = candidates.filter(
    favorite =>
      searchText === '' || indexFavorite(favorite).includes(searchText),
  );
  return sortOrder === 'oldest' ? matches.reverse() : matches;
}

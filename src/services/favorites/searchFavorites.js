import { normalizeSearchText } from '../../utils/normalizeSearchText';

const LEADING_PUNCTUATION = /^[\p{P}\s]+/u;

const indexEntriesByFavorite = new WeakMap();
const alphabeticalListsByFavorites = new WeakMap();

/**
 * Returns the cached `{searchText, sortKey}` of `favorite`. The store calls this on
 * load and save, so that the first keystroke normalizes nothing.
 */
export function indexFavorite(favorite) {
  let indexEntry = indexEntriesByFavorite.get(favorite);
  if (!indexEntry) {
    const sourceText = normalizeSearchText(favorite.sourceText);
    const translatedText = normalizeSearchText(favorite.translatedText);
    indexEntry = {
      searchText: [sourceText, translatedText].join('\n'),
      sortKey: sourceText.replace(LEADING_PUNCTUATION, ''),
    };
    indexEntriesByFavorite.set(favorite, indexEntry);
  }
  return indexEntry;
}

function compareSortKeys({ sortKey: first }, { sortKey: second }) {
  return first < second ? -1 : Number(first > second);
}

function sortAlphabetically(favorites) {
  if (!alphabeticalListsByFavorites.has(favorites)) {
    const sortedFavorites = favorites
      .map(favorite => ({ favorite, sortKey: indexFavorite(favorite).sortKey }))
      .sort(compareSortKeys)
      .map(({ favorite }) => favorite);
    alphabeticalListsByFavorites.set(favorites, sortedFavorites);
  }
  return alphabeticalListsByFavorites.get(favorites);
}

/**
 * Returns those of `favorites` (newest first) whose source or translation contains
 * `query`. `sortOrder` is `newest`, `oldest` or `alphabetical` (by source text).
 */
export function searchFavorites(favorites, query, sortOrder = 'newest') {
  const searchText = normalizeSearchText(query);
  const candidates =
    sortOrder === 'alphabetical' ? sortAlphabetically(favorites) : favorites;
  const matches = candidates.filter(favorite =>
    indexFavorite(favorite).searchText.includes(searchText),
  );
  return sortOrder === 'oldest' ? matches.reverse() : matches;
}

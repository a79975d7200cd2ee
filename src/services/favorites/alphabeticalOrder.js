const LEADING_PUNCTUATION = /^[\p{P}\s]+/u;

const collator = new Intl.Collator();
const sortedListsByFavorites = new WeakMap();

function getSortText(favorite) {
  return favorite.sourceText.replace(LEADING_PUNCTUATION, '');
}

/** Returns the first index of `sortedFavorites` whose text does not precede `sortText`. */
function findInsertionIndex(sortedFavorites, sortText) {
  let low = 0;
  let high = sortedFavorites.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (collator.compare(getSortText(sortedFavorites[middle]), sortText) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns `favorites` by source text in the phone's collation. The result is cached. */
export function sortAlphabetically(favorites) {
  if (!sortedListsByFavorites.has(favorites)) {
    const sortedFavorites = favorites
      .map(favorite => ({ favorite, sortText: getSortText(favorite) }))
      .sort((first, second) =>
        collator.compare(first.sortText, second.sortText),
      )
      .map(({ favorite }) => favorite);
    sortedListsByFavorites.set(favorites, sortedFavorites);
  }
  return sortedListsByFavorites.get(favorites);
}

/**
 * Derives the cached order of `favorites` from that of `previousFavorites`, if there
 * is one, so that a save or delete does not collate the whole list again.
 */
export function updateAlphabeticalOrder(
  previousFavorites,
  favorites,
  { addedFavorites = [], removedFavorite },
) {
  const sortedFavorites = sortedListsByFavorites
    .get(previousFavorites)
    ?.filter(favorite => favorite !== removedFavorite);
  if (sortedFavorites) {
    for (const favorite of addedFavorites) {
      const index = findInsertionIndex(sortedFavorites, getSortText(favorite));
      sortedFavorites.splice(index, 0, favorite);
    }
    sortedListsByFavorites.set(favorites, sortedFavorites);
  }
}

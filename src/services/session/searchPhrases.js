import { normalizeSearchText } from '../../utils/normalizeSearchText';

const searchTextsByPhrase = new WeakMap();

/** Cached, and computed at the first search, so that opening Review normalizes nothing. */
function getSearchText(phrase) {
  if (!searchTextsByPhrase.has(phrase)) {
    const text = `${phrase.translatedText} ${phrase.sourceText}`;
    searchTextsByPhrase.set(phrase, normalizeSearchText(text));
  }
  return searchTextsByPhrase.get(phrase);
}

export function searchPhrases(phrases, query) {
  const searchText = normalizeSearchText(query);
  return searchText === ''
    ? phrases
    : phrases.filter(phrase => getSearchText(phrase).includes(searchText));
}

// Han, kana and Thai have no spaces between words.
const HAN_AND_KANA =
  '\\u3005-\\u3007\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const THAI = '\\u0e01-\\u0e3a\\u0e40-\\u0e4e';
const THAI_CLUSTER = `[เ-ไ]?[${THAI}][\\p{M}ะาำๅๆ]*`;
const LETTERS = `(?:(?![${HAN_AND_KANA}${THAI}])[\\p{L}\\p{N}\\p{M}])+`;
// Inner punctuation keeps "3.5", "e.g" and "l'art" in one token.
const WORD = `${LETTERS}(?:['’.,:-]${LETTERS})*`;
const TOKEN = new RegExp(
  `${WORD}|[${HAN_AND_KANA}]\\p{M}*|${THAI_CLUSTER}`,
  'gu',
);
const UNSPACED_CHARACTER = new RegExp(`[${HAN_AND_KANA}${THAI}]`, 'u');
const OPENING_PUNCTUATION = /[([{«„‚¿¡（「『【《〈]/;
const UNSPACED_ENDING = new RegExp(`[${HAN_AND_KANA}。、，！？]$`, 'u');

/**
 * Returns `{key, start, end}` for each word of `text`, and for each character
 * cluster of a script without spaces. `key` is the lowercase word, and
 * `offset` is added to each position.
 */
export function tokenizeText(text, offset = 0) {
  return Array.from(text.matchAll(TOKEN), match => ({
    key: match[0].toLowerCase(),
    start: offset + match.index,
    end: offset + match.index + match[0].length,
  }));
}

export function hasWords(text) {
  return text.search(TOKEN) >= 0;
}

export function isUnspacedScript(text) {
  return UNSPACED_CHARACTER.test(text);
}

/** Returns the offset after the punctuation that closes the word ending at `wordEnd`. */
export function skipClosingPunctuation(text, wordEnd) {
  const remainingText = text.slice(wordEnd);
  const nextStart = remainingText.search(TOKEN);
  if (nextStart < 0) {
    return text.length;
  }
  const separator = remainingText.slice(0, nextStart);
  const offsets = [
    separator.search(OPENING_PUNCTUATION),
    separator.lastIndexOf(' '),
    separator.length,
  ];
  return wordEnd + offsets.find(offset => offset >= 0);
}

/** Joins two utterances, with a space unless the script uses none. */
export function joinTexts(firstText, secondText) {
  const separator = UNSPACED_ENDING.test(firstText.slice(-2)) ? '' : ' ';
  return `${firstText}${separator}${secondText}`.trim();
}

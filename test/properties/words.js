const WORD_PATTERN = /zq[a-z]{7}/g;
const LETTER_COUNT = 7;

/** Returns a word that no other `index` gives, and that resembles no neighbor. */
export function createWord(index) {
  const digits = (((index + 1) * 2654435761) % 26 ** LETTER_COUNT)
    .toString(26)
    .padStart(LETTER_COUNT, '0');
  const letters = [...digits].map(digit =>
    String.fromCharCode(97 + parseInt(digit, 26)),
  );
  return `zq${letters.join('')}`;
}

/** Returns the words from `createWord` that occur in `text`. */
export function findWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

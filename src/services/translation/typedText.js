const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const ZERO_WIDTH_SPACES = /[\u200b\ufeff]/g;

/** Returns `text` in NFC, with LF line breaks, single spaces and no surrounding whitespace. */
export function normalizeTypedText(text) {
  return text
    .replace(ZERO_WIDTH_SPACES, '')
    .normalize('NFC')
    .split(LINE_BREAK)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .trim();
}

/** Text without a letter (digits, symbols, emoji) has no language and is its own translation. */
export function hasLetters(text) {
  return /\p{L}/u.test(text);
}

/** Returns `text` followed by `addedText`, on a new line unless `text` ends in whitespace. */
export function appendText(text, addedText) {
  return /\S$/.test(text) ? `${text}\n${addedText}` : text + addedText;
}

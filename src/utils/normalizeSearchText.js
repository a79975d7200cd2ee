// Latin, Greek and Cyrillic accents, and Arabic vowel marks. Marks in Thai,
// Devanagari and kana distinguish words, so they are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u0652]/g;

/** Returns `text` without case, accents, typographic apostrophes or extra whitespace. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

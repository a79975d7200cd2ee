import { DIALOGUE_SCRIPT } from './dialogueScript';
import { TOUR_SCRIPT } from './tourScript';
import { TYPED_SCRIPT } from './typedScript';

const UNSPACED_LANGUAGES = ['ja', 'th', 'zh-Hans', 'zh-Hant'];
const SEPARATORS = /[\p{P}\s]/gu;

/** Splits `text` into words with their trailing space, or into characters. */
function splitTokens(text, language) {
  const pattern = UNSPACED_LANGUAGES.includes(language)
    ? /\S[\p{M}\p{P}\s]*/gu
    : /\S+(?:\s\?)?\s*/g;
  return text.match(pattern) ?? [];
}

function getTokenKey(token) {
  return token.toLowerCase().replace(SEPARATORS, '');
}

/** Returns the tokens of `lines`, each with its position in its clause. */
function indexTokens(lines, language) {
  const lineSeparator = /^(ja|zh)/.test(language) ? '' : ' ';
  const clauses = lines.join(`${lineSeparator}|`).split('|');
  return clauses.flatMap((clause, clauseIndex) =>
    splitTokens(clause, language).map((text, index, { length }) => ({
      text,
      key: getTokenKey(text),
      // The token's range in the script, where each clause has a length of 1.
      start: clauseIndex + index / length,
      end: clauseIndex + (index + 1) / length,
    })),
  );
}

const INDEXED_SCRIPTS = [TOUR_SCRIPT, DIALOGUE_SCRIPT, TYPED_SCRIPT].map(
  script =>
    Object.fromEntries(
      Object.entries(script).map(([language, lines]) => [
        language,
        indexTokens(lines, language),
      ]),
    ),
);

/** Returns the range of `keys` in `tokens` that starts or ends with a clause. */
function findRange(tokens, keys) {
  for (let offset = 0; offset + keys.length <= tokens.length; offset++) {
    const { start } = tokens[offset];
    const { end } = tokens[offset + keys.length - 1];
    if (
      (Number.isInteger(start) || Number.isInteger(end)) &&
      keys.every((key, index) => key === tokens[offset + index].key)
    ) {
      return { start, end };
    }
  }
  return null;
}

/**
 * Returns the translation of consecutive sample clauses, or undefined for other
 * `text`. A clause that Stop cuts short yields the same share of its translation.
 */
export function findSampleTranslation(text, sourceLang, targetLang) {
  const keys = splitTokens(text, sourceLang).map(getTokenKey).filter(Boolean);
  if (keys.length === 0) {
    return undefined;
  }
  for (const script of INDEXED_SCRIPTS) {
    const range = findRange(script[sourceLang] ?? [], keys);
    // Text that ends its sentence inside a sample clause is a different sentence.
    const isOtherSentence =
      range && !Number.isInteger(range.end) && /[.?!。？！]$/.test(text);
    if (range && !isOtherSentence && script[targetLang]) {
      return script[targetLang]
        .filter(token => token.end > range.start && token.start < range.end)
        .map(token => token.text)
        .join('')
        .trim();
    }
  }
  return undefined;
}

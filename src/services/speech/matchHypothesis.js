import { alignTokens } from './alignTokens';
import { isNewUtterance } from './isNewUtterance';
import { tokenizeText } from './tokenizeText';

// Only the text around the emitted offset is compared, so the cost is constant.
const CONTEXT_LENGTH = 500;
const OLD_CONTEXT_TOKEN_COUNT = 20;
const NEW_CONTEXT_TOKEN_COUNT = 40;
/** The context when the hypothesis is shorter than the emitted text. */
const OVERFLOW_CONTEXT_TOKEN_COUNT = 80;
const PROVISIONAL_PUNCTUATION = /[.,?!。、，？！]$/;

/** Returns the tokens around `offset`, and how many of them start before it. */
function getContext(text, offset, maxBeforeCount, maxAfterCount) {
  const sliceStart = Math.max(0, offset - CONTEXT_LENGTH);
  const slice = text.slice(sliceStart, offset + CONTEXT_LENGTH);
  const tokens = tokenizeText(slice, sliceStart);
  const before = tokens
    .filter(token => token.start < offset)
    .slice(-maxBeforeCount);
  const after = tokens
    .filter(token => token.start >= offset)
    .slice(0, maxAfterCount);
  return { tokens: [...before, ...after], beforeCount: before.length };
}

/**
 * Finds where the first `emittedLength` characters of `oldText` end in
 * `hypothesis.text`. Returns null when the hypothesis begins another utterance.
 * Otherwise returns the new `emittedLength`, and `overflowText`: emitted words
 * that lie past the end of the hypothesis.
 */
export function matchHypothesis(oldText, emittedLength, hypothesis) {
  const { text } = hypothesis;
  const unchangedMatch = { emittedLength, overflowText: '' };
  if (text.startsWith(oldText.replace(PROVISIONAL_PUNCTUATION, ''))) {
    return unchangedMatch;
  }
  const { tokens: oldTokens, beforeCount: emittedCount } = getContext(
    oldText,
    emittedLength,
    text.length < emittedLength
      ? OVERFLOW_CONTEXT_TOKEN_COUNT
      : OLD_CONTEXT_TOKEN_COUNT,
    OLD_CONTEXT_TOKEN_COUNT,
  );
  const { tokens: newTokens, beforeCount } = getContext(
    text,
    Math.min(emittedLength, text.length),
    NEW_CONTEXT_TOKEN_COUNT,
    NEW_CONTEXT_TOKEN_COUNT,
  );
  if (oldTokens.length === 0 || newTokens.length === 0) {
    return null;
  }
  const oldKeys = oldTokens.map(token => token.key);
  const newKeys = newTokens.map(token => token.key);
  const { newCounts, matchCount } = alignTokens(
    oldKeys,
    newKeys,
    Math.max(0, beforeCount - emittedCount),
  );
  const isPrefix = oldText.startsWith(text);
  const isInnerMatch = !isPrefix && newCounts.length < emittedCount;
  if (
    isNewUtterance(hypothesis, { oldKeys, newKeys, matchCount, isInnerMatch })
  ) {
    return null;
  }
  if (text.startsWith(oldText.slice(0, emittedLength))) {
    return unchangedMatch;
  }
  if (isPrefix || isInnerMatch) {
    // A prefix may end within a word.
    const overflowStart = isPrefix
      ? text.length
      : oldTokens[newCounts.length].start;
    return {
      emittedLength: text.length,
      overflowText: oldText.slice(overflowStart, emittedLength).trim(),
    };
  }
  const lastEmittedToken = newTokens[newCounts[emittedCount - 1] - 1];
  return { emittedLength: lastEmittedToken?.end ?? 0, overflowText: '' };
}

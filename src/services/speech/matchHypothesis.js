import { alignTokens } from './alignTokens';
import { tokenizeText } from './tokenizeText';

// Only the text around the emitted offset is compared, so the cost is constant.
const CONTEXT_LENGTH = 400;
const OLD_CONTEXT_TOKEN_COUNT = 20;
const NEW_CONTEXT_TOKEN_COUNT = 40;
/** A recognizer may replace an utterance of this size entirely while it is spoken. */
const VOLATILE_TOKEN_COUNT = 6;
/** Fewer matching tokens can be a coincidence. */
const MIN_OVERLAP_TOKEN_COUNT = 3;

/** Returns up to `tokenCount` tokens on each side of `offset`. */
function getContext(text, offset, tokenCount) {
  const sliceStart = Math.max(0, offset - CONTEXT_LENGTH);
  const tokens = tokenizeText(
    text.slice(sliceStart, offset + CONTEXT_LENGTH),
  ).map(({ key, start, end }) => ({
    key,
    start: start + sliceStart,
    end: end + sliceStart,
  }));
  const before = tokens
    .filter(token => token.start < offset)
    .slice(-tokenCount);
  const after = tokens
    .filter(token => token.start >= offset)
    .slice(0, tokenCount);
  return { tokens: [...before, ...after], beforeCount: before.length };
}

function isNewUtterance({ oldCount, newCount, alignment, hypothesis }) {
  const { matchCount, newCounts } = alignment;
  const isSimilar = matchCount >= Math.min(oldCount, newCount) / 2;
  if (!hypothesis.isAfterPause) {
    return !isSimilar && oldCount > VOLATILE_TOKEN_COUNT;
  }
  if (hypothesis.isFinal) {
    // Number formatting can replace every word of a final.
    return (
      !isSimilar &&
      !(oldCount <= VOLATILE_TOKEN_COUNT && /\d/.test(hypothesis.text))
    );
  }
  const continuesOldText =
    newCounts.length === oldCount && matchCount >= MIN_OVERLAP_TOKEN_COUNT;
  return !isSimilar || (newCount <= oldCount / 2 && !continuesOldText);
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
  if (text.startsWith(oldText)) {
    return unchangedMatch;
  }
  const oldContext = getContext(
    oldText,
    emittedLength,
    OLD_CONTEXT_TOKEN_COUNT,
  );
  const newOffset = Math.min(emittedLength, text.length);
  const newContext = getContext(text, newOffset, NEW_CONTEXT_TOKEN_COUNT);
  const { tokens: oldTokens, beforeCount: emittedCount } = oldContext;
  const { tokens: newTokens } = newContext;
  if (oldTokens.length === 0 || newTokens.length === 0) {
    return emittedLength === 0 ? unchangedMatch : null;
  }
  const alignment = alignTokens(
    oldTokens.map(token => token.key),
    newTokens.map(token => token.key),
    Math.max(0, newContext.beforeCount - emittedCount),
  );
  const counts = { oldCount: oldTokens.length, newCount: newTokens.length };
  if (isNewUtterance({ ...counts, alignment, hypothesis })) {
    return null;
  }
  if (text.startsWith(oldText.slice(0, emittedLength))) {
    return unchangedMatch;
  }
  const { newCounts } = alignment;
  if (newCounts.length < emittedCount) {
    const overflowStart = oldTokens[newCounts.length].start;
    return {
      emittedLength: text.length,
      overflowText: oldText.slice(overflowStart, emittedLength),
    };
  }
  const lastEmittedToken = newTokens[newCounts[emittedCount - 1] - 1];
  return { emittedLength: lastEmittedToken?.end ?? 0, overflowText: '' };
}

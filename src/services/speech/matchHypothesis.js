import { alignTokens } from './alignTokens';
import { tokenizeText } from './tokenizeText';

// Only the text around the emitted offset is compared, so the cost is constant.
const CONTEXT_LENGTH = 500;
const OLD_CONTEXT_TOKEN_COUNT = 20;
const NEW_CONTEXT_TOKEN_COUNT = 40;
/** The context when the hypothesis is shorter than the emitted text. */
const OVERFLOW_CONTEXT_TOKEN_COUNT = 80;
/** An utterance up to this size may be rewritten entirely. */
const SHORT_UTTERANCE_TOKEN_COUNT = 6;
/** A smaller overlap between two hypotheses can be a coincidence. */
const MIN_OVERLAP_TOKEN_COUNT = 4;
const MIN_OVERLAP_SHARE = 0.25;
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

function isNewUtterance({ oldCount, newCount, matchCount, hypothesis }) {
  const matchShare = matchCount / Math.min(oldCount, newCount);
  if (
    matchCount >= MIN_OVERLAP_TOKEN_COUNT &&
    matchShare >= MIN_OVERLAP_SHARE
  ) {
    return false;
  }
  const isSimilar = matchShare >= 0.5;
  const hasShrunk = newCount <= oldCount / 2;
  const wasShort = oldCount <= SHORT_UTTERANCE_TOKEN_COUNT;
  if (hypothesis.isAfterOverflow) {
    return !isSimilar;
  }
  if (!hypothesis.isAfterPause) {
    return !isSimilar && hasShrunk && !wasShort;
  }
  if (hypothesis.isFinal) {
    // Number formatting can replace every word of a final.
    return !isSimilar && !(wasShort && /\d/.test(hypothesis.text));
  }
  return !isSimilar || hasShrunk;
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
  const { newCounts, matchCount } = alignTokens(
    oldTokens.map(token => token.key),
    newTokens.map(token => token.key),
    Math.max(0, beforeCount - emittedCount),
  );
  const counts = { oldCount: oldTokens.length, newCount: newTokens.length };
  if (isNewUtterance({ ...counts, matchCount, hypothesis })) {
    return null;
  }
  if (text.startsWith(oldText.slice(0, emittedLength))) {
    return unchangedMatch;
  }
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

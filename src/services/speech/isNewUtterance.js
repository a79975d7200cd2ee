/** An utterance up to this size may be rewritten entirely. */
const SHORT_UTTERANCE_TOKEN_COUNT = 6;
/** A smaller overlap between two hypotheses can be a coincidence. */
const MIN_OVERLAP_TOKEN_COUNT = 4;
const MIN_OVERLAP_SHARE = 0.25;
const MIN_SIMILAR_SHARE = 0.5;
/** A recognizer may drop its text once it has not changed for this long. */
const UTTERANCE_GAP_MS = 1000;
/** After this long, a recognizer changes a word only along with new ones. */
const REWRITE_TIMEOUT_MS = 5000;
/** Nobody speaks faster than this. */
const MIN_CHARACTER_MS = 30;

/**
 * Returns whether `hypothesis` begins another utterance, instead of rewriting
 * the previous one. `matchCount` of `oldKeys` and `newKeys` align, and
 * `isInnerMatch` is true if the new ones lie inside the emitted text.
 */
export function isNewUtterance(
  { text, isFinal, unchangedMs, isAfterOverflow },
  { oldKeys, newKeys, matchCount, isInnerMatch },
) {
  const matchShare = matchCount / Math.min(oldKeys.length, newKeys.length);
  const hasOverlap =
    matchCount >= MIN_OVERLAP_TOKEN_COUNT && matchShare >= MIN_OVERLAP_SHARE;
  const isSimilar = matchShare >= MIN_SIMILAR_SHARE;
  const hasShrunk = newKeys.length <= oldKeys.length / 2;
  const wasShort = oldKeys.length <= SHORT_UTTERANCE_TOKEN_COUNT;
  const isAfterPause = unchangedMs >= UTTERANCE_GAP_MS;
  const holdsEarlierSpeech =
    newKeys[0] === oldKeys[0] && text.length * MIN_CHARACTER_MS > unchangedMs;

  if (hasOverlap) {
    // A sentence often begins with a term from the one before.
    return isAfterPause && isInnerMatch && hasShrunk && !isFinal;
  }
  if (isAfterOverflow) {
    return !isSimilar;
  }
  if (!isAfterPause || holdsEarlierSpeech) {
    return !isSimilar && hasShrunk && !wasShort;
  }
  if (isFinal) {
    // Number formatting can replace every word of a final.
    return !isSimilar && !(wasShort && /\d/.test(text));
  }
  const isLateChange =
    unchangedMs >= REWRITE_TIMEOUT_MS &&
    newKeys.length <= oldKeys.length &&
    matchCount < newKeys.length;
  return !isSimilar || hasShrunk || isLateChange;
}

import { classifyPunctuation } from './classifyPunctuation';

const T = globalThis.TUNE ?? {};
const PAUSE_MS = 250;
const LONG_PAUSE_MS = T.long ?? 1000;
const MIN_SENTENCE_MS = T.sent ?? 1000;
const MIN_CLAUSE_MS = T.clause ?? 2000;
const OVERDUE_AGE_MS = T.over ?? 4000;
const FORCED_AGE_MS = T.force ?? 6500;
const VERB_FINAL_FORCED_AGE_MS = FORCED_AGE_MS + 2000;
const VERB_FINAL_LANGUAGES = ['de', 'hi', 'ja', 'ko', 'nl', 'tr'];
const IDLE_TEXT_MS = T.idle ?? 2000;
const VOLATILE_TOKEN_COUNT = 2;

/** Emits `speech` in phrases, each as soon as it ends at a natural boundary. */
export function createPhraseSegmenter({
  speech,
  timeline,
  language,
  emitPhrase,
}) {
  const forcedAgeMs = VERB_FINAL_LANGUAGES.includes(language)
    ? VERB_FINAL_FORCED_AGE_MS
    : FORCED_AGE_MS;

  function describeBoundary(token, index, tokens) {
    const isLast = index === tokens.length - 1;
    const separator = speech
      .getText()
      .slice(token.end, tokens[index + 1]?.start);
    // Recognizers put a provisional period on the last word of a partial.
    const isConfirmed = !isLast || speech.isSettled(index);
    return {
      index,
      punctuation: isConfirmed
        ? classifyPunctuation(token.key, separator, language)
        : null,
      pauseMs: speech.getPauseMs(index),
    };
  }

  function isNatural({ punctuation, pauseMs }) {
    return punctuation !== null || pauseMs >= PAUSE_MS;
  }

  function isPhraseEnd(boundary) {
    const { index, punctuation, pauseMs } = boundary;
    const minSpeechMs =
      punctuation === 'sentence' ? MIN_SENTENCE_MS : MIN_CLAUSE_MS;
    return (
      pauseMs >= LONG_PAUSE_MS ||
      (isNatural(boundary) && speech.getSpeechMs(index) >= minSpeechMs)
    );
  }

  function findBoundary() {
    const boundaries = speech.getTokens().map(describeBoundary);
    const last = boundaries.at(-1);
    const hasEnded =
      speech.isSettled(last.index) &&
      (last.punctuation === 'sentence' ||
        timeline.getTrailingSilenceMs() >= PAUSE_MS ||
        timeline.getFrameCount() === 0);
    if (hasEnded || speech.getUnchangedMs() >= IDLE_TEXT_MS) {
      return last;
    }
    const ageMs = speech.getAgeMs();
    return (
      boundaries.findLast(isPhraseEnd) ??
      (ageMs >= OVERDUE_AGE_MS ? boundaries.findLast(isNatural) : null) ??
      (ageMs >= forcedAgeMs ? boundaries.at(-1 - VOLATILE_TOKEN_COUNT) : null)
    );
  }

  return function segmentSpeech() {
    const boundary = findBoundary();
    if (boundary) {
      emitPhrase(boundary.index + 1);
    }
  };
}

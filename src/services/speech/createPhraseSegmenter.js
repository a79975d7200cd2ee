import { listBoundaries } from './listBoundaries';

const PAUSE_MS = 250;
const SHORT_PAUSE_MS = 200;
/** Silence that ends a phrase of any length. */
const LONG_PAUSE_MS = 1200;
/** A final that adds no word for this long marks a pause that noise may hide. */
const ENDPOINT_MS = 1000;
/** Text that stays unchanged this long is emitted whatever the levels show. */
const IDLE_TEXT_MS = 3000;

/** These put the verb or the negation last, so a forced cut loses more meaning. */
const VERB_FINAL_LANGUAGES = ['de', 'hi', 'ja', 'ko', 'nl', 'tr'];
const VERB_FINAL_DELAY_MS = 1500;

const isSentenceEnd = boundary => boundary.punctuation === 'sentence';
const isPunctuationOrPause = boundary =>
  boundary.punctuation !== null || boundary.pauseMs >= PAUSE_MS;
const isShortPause = boundary => boundary.pauseMs >= SHORT_PAUSE_MS;
const isBeforeClause = boundary => boundary.isBeforeClause;
const isWordEnd = boundary => boundary.isWordEnd;
// Chinese and Thai show no word ends, but recognizers add whole words.
const isUpdateEnd = boundary => boundary.isUpdateEnd;

/**
 * The first rule that applies cuts at its last matching boundary. A rule applies
 * once the oldest pending word has waited `minAgeMs`, if the phrase would hold
 * `minSpeechMs` of speech. So the longer the wait, the weaker the accepted boundary.
 */
function createCutRules(language) {
  const delayMs = VERB_FINAL_LANGUAGES.includes(language)
    ? VERB_FINAL_DELAY_MS
    : 0;
  return [
    { isMatch: isSentenceEnd, minAgeMs: 0, minSpeechMs: 1200 },
    { isMatch: isPunctuationOrPause, minAgeMs: 0, minSpeechMs: 1500 },
    { isMatch: isPunctuationOrPause, minAgeMs: 4000, minSpeechMs: 1000 },
    { isMatch: isShortPause, minAgeMs: 4000, minSpeechMs: 2000 },
    { isMatch: isBeforeClause, minAgeMs: 5000, minSpeechMs: 2000 },
    { isMatch: isWordEnd, minAgeMs: 6500 + delayMs, minSpeechMs: 0 },
    { isMatch: isUpdateEnd, minAgeMs: 7500 + delayMs, minSpeechMs: 0 },
  ];
}

/** Returns the function that passes the token count of each complete phrase to `emitPhrase`. */
export function createPhraseSegmenter({
  speech,
  timeline,
  language,
  emitPhrase,
}) {
  const cutRules = createCutRules(language);

  // A final during speech is the recognizer's length limit, and ends no phrase.
  function hasSpeechEnded(lastBoundary) {
    const isEndpoint =
      isSentenceEnd(lastBoundary) ||
      !timeline.isVoiced(timeline.getFrameCount() - 1) ||
      speech.getUnchangedMs() >= ENDPOINT_MS;
    return (
      (speech.isSettled(lastBoundary.index) && isEndpoint) ||
      speech.getSilenceMs() >= LONG_PAUSE_MS ||
      speech.getUnchangedMs() >= IDLE_TEXT_MS
    );
  }

  function findCut() {
    const boundaries = listBoundaries(speech, language);
    const lastBoundary = boundaries.at(-1);
    if (
      lastBoundary &&
      !lastBoundary.hasNextToken &&
      hasSpeechEnded(lastBoundary)
    ) {
      return lastBoundary;
    }
    for (const { isMatch, minAgeMs, minSpeechMs } of cutRules) {
      const boundary =
        speech.getAgeMs() >= minAgeMs && boundaries.findLast(isMatch);
      if (boundary && speech.getSpeechMs(boundary.index) >= minSpeechMs) {
        return boundary;
      }
    }
    return null;
  }

  return function segmentSpeech() {
    const cut = findCut();
    if (cut) {
      emitPhrase(cut.index + 1);
    }
  };
}

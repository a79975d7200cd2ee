import { FRAME_MS } from './createAudioTimeline';
import { createBillingMeter } from './createBillingMeter';
import { createRecognizerProfile } from './createRecognizerProfile';
import { createTranscript } from './createTranscript';
import { estimateSpeechMs, SLOWEST_RATE } from './estimateSpeechMs';
import { tokenizeText } from './tokenizeText';

/** The lag is an estimate, so a word may end this much later than it indicates. */
const LAG_MARGIN_FRAME_COUNT = 2;

/**
 * Holds the words that have not been emitted, and locates them in the audio of
 * `timeline`. A token's `arrivalIndex` is the frame at which it first came, and
 * its `changeIndex` the frame at which it last changed.
 */
export function createPendingSpeech(timeline) {
  const transcript = createTranscript();
  const profile = createRecognizerProfile(timeline);
  const measureBillableMs = createBillingMeter(timeline);
  let text = '';
  let tokens = [];
  let lastChangeIndex = 0;
  /** The frame at which the audio of the emitted text ends. */
  let emittedEndIndex = 0;

  function updateTokens(oldTokens) {
    const frameCount = timeline.getFrameCount();
    text = transcript.getPendingText();
    tokens = tokenizeText(text);
    tokens.forEach((token, index) => {
      const oldToken = oldTokens[index];
      token.arrivalIndex = oldToken?.arrivalIndex ?? frameCount;
      token.changeIndex =
        oldToken?.key === token.key ? oldToken.changeIndex : frameCount;
    });
  }

  function getUnchangedMs() {
    return timeline.getElapsedMs(lastChangeIndex);
  }

  function applyHypothesis(hypothesis) {
    const oldTokens = tokens;
    transcript.applyHypothesis({
      ...hypothesis,
      unchangedMs: getUnchangedMs(),
    });
    updateTokens(oldTokens);
    const replacedToken = oldTokens.find(
      (token, index) => token.key !== tokens[index]?.key,
    );
    const hasGrown = tokens.length > oldTokens.length;
    if (hasGrown) {
      profile.recordWordArrival();
    }
    if (hasGrown || replacedToken) {
      lastChangeIndex = timeline.getFrameCount();
      profile.recordRewrite(
        replacedToken ? timeline.getElapsedMs(replacedToken.changeIndex) : 0,
      );
    }
  }

  /** Returns the frame after token `index`; past the last token, after the recognized audio. */
  function getAudioEndIndex(index) {
    const arrivalIndex =
      tokens[index]?.arrivalIndex ?? timeline.getFrameCount();
    return arrivalIndex - profile.getLagFrameCount();
  }

  // Sound from long before the first words is noise.
  function getAudioStartIndex() {
    const firstTokens = tokens.filter(
      token => token.arrivalIndex === tokens[0].arrivalIndex,
    );
    const maxFrameCount = Math.ceil(
      estimateSpeechMs(firstTokens, SLOWEST_RATE) / FRAME_MS,
    );
    return Math.max(emittedEndIndex, getAudioEndIndex(0) - maxFrameCount);
  }

  /** Returns, for each token, the longest pause between it and the next. */
  function listPauseDurationsMs() {
    const durationsMs = tokens.map(() => 0);
    for (const { startIndex, frameCount } of timeline.listPauses(
      getAudioEndIndex(0),
    )) {
      const innerIndex =
        startIndex + Math.min(frameCount / 2, LAG_MARGIN_FRAME_COUNT);
      const tokenIndex = tokens.findLastIndex(
        (_, index) => getAudioEndIndex(index) <= innerIndex,
      );
      const isRecognized = getAudioEndIndex(tokens.length) >= innerIndex;
      if (tokenIndex >= 0 && isRecognized) {
        durationsMs[tokenIndex] = Math.max(
          durationsMs[tokenIndex],
          frameCount * FRAME_MS,
        );
      }
    }
    return durationsMs;
  }

  /** Returns how long the speaker has been silent. New words reveal speech too quiet for the levels. */
  function getSilenceMs() {
    return Math.min(
      timeline.getTrailingSilenceMs(),
      getUnchangedMs() + profile.getLagFrameCount() * FRAME_MS,
    );
  }

  /** Removes the first `tokenCount` tokens, and returns `{text, voicedMs}`. */
  function takePhrase(tokenCount) {
    const lastToken = tokens[tokenCount - 1];
    // The lag is an estimate, so the last phrase takes all audio up to its arrival.
    const endIndex =
      tokenCount === tokens.length
        ? lastToken.changeIndex
        : getAudioEndIndex(tokenCount - 1);
    const voicedMs = measureBillableMs(
      tokens.slice(0, tokenCount),
      getAudioStartIndex(),
      endIndex,
    );
    const phraseText = transcript.takeText(lastToken.end);
    emittedEndIndex = Math.max(emittedEndIndex, endIndex);
    updateTokens(tokens.slice(tokenCount));
    return { text: phraseText, voicedMs };
  }

  /** Returns whether the recognizer has finalized token `index`. */
  function isSettled(index) {
    return tokens[index].end <= transcript.getSettledLength();
  }

  return {
    applyHypothesis,
    takePhrase,
    listPauseDurationsMs,
    getUnchangedMs,
    isSettled,
    getText: () => text,
    getTokens: () => tokens,
    getSilenceMs,
    /** Returns the time since the first pending word arrived. */
    getAgeMs: () => timeline.getElapsedMs(tokens[0].arrivalIndex),
    /** Returns the voiced time up to and including token `index`. */
    getSpeechMs: index =>
      timeline.getVoicedMs(
        getAudioStartIndex(),
        getAudioEndIndex(index) + LAG_MARGIN_FRAME_COUNT,
      ),
    /** Returns whether token `index` is unlikely to be rewritten. */
    isStable: index =>
      isSettled(index) ||
      timeline.getElapsedMs(tokens[index].changeIndex) >
        profile.getRewriteAgeMs(),
  };
}

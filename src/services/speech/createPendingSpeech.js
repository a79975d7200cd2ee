import { FRAME_MS } from './createAudioTimeline';
import { createLagEstimator } from './createLagEstimator';
import { createTranscript } from './createTranscript';
import { estimateMaxSpeechMs } from './estimateMaxSpeechMs';
import { tokenizeText } from './tokenizeText';

/** A recognizer may drop its text once it has not changed for this long. */
const UTTERANCE_GAP_MS = 1000;

/**
 * Holds the words that have not been emitted, and locates them in the audio of
 * `timeline`. Each token has the `arrivalIndex` of the frame at which it came.
 */
export function createPendingSpeech(timeline) {
  const transcript = createTranscript();
  const lagEstimator = createLagEstimator(timeline);
  let text = '';
  let tokens = [];
  let lastChangeIndex = 0;
  /** The frame at which the audio of the emitted text ends. */
  let emittedEndIndex = 0;

  // A rewritten word keeps its time, but the last word may still have been growing.
  function updateTokens(oldTokens) {
    text = transcript.getPendingText();
    tokens = tokenizeText(text);
    tokens.forEach((token, index) => {
      const oldToken = oldTokens[index];
      const isKnown =
        index < oldTokens.length - 1 || oldToken?.key === token.key;
      token.arrivalIndex = isKnown
        ? oldToken.arrivalIndex
        : timeline.getFrameCount();
    });
  }

  function applyHypothesis(hypothesis) {
    const oldTokens = tokens;
    const isAfterPause = getUnchangedMs() >= UTTERANCE_GAP_MS;
    transcript.applyHypothesis({ ...hypothesis, isAfterPause });
    updateTokens(oldTokens);
    const hasNewWords =
      tokens.length > oldTokens.length ||
      tokens.at(-1)?.key !== oldTokens.at(-1)?.key;
    if (hasNewWords) {
      lastChangeIndex = timeline.getFrameCount();
      lagEstimator.recordTextArrival();
    }
  }

  function getUnchangedMs() {
    return timeline.getElapsedMs(lastChangeIndex);
  }

  /** Returns the frame after token `index`; past the last token, after the recognized audio. */
  function getAudioEndIndex(index) {
    const arrivalIndex =
      tokens[index]?.arrivalIndex ?? timeline.getFrameCount();
    return arrivalIndex - lagEstimator.getLagFrameCount();
  }

  /** Returns the longest silence between token `index` and the next one. */
  function getPauseMs(index) {
    return timeline.getLongestSilenceMs(
      getAudioEndIndex(index) - 1,
      getAudioEndIndex(index + 1) - 1,
    );
  }

  // Sound from long before the first words is noise.
  function getAudioStartIndex() {
    const firstTokens = tokens.filter(
      token => token.arrivalIndex === tokens[0].arrivalIndex,
    );
    const maxFrameCount = Math.ceil(
      estimateMaxSpeechMs(firstTokens) / FRAME_MS,
    );
    return Math.max(emittedEndIndex, getAudioEndIndex(0) - maxFrameCount);
  }

  /** Returns the voiced time up to and including token `index`. */
  function getSpeechMs(index) {
    return timeline.getVoicedMs(getAudioStartIndex(), getAudioEndIndex(index));
  }

  /** Removes the first `tokenCount` tokens, and returns `{text, voicedMs}`. */
  function takePhrase(tokenCount) {
    const lastIndex = tokenCount - 1;
    let endIndex = getAudioEndIndex(lastIndex);
    if (tokenCount === tokens.length) {
      // The lag is an estimate, so the last word may extend to the next silence.
      const limitIndex = tokens[lastIndex].arrivalIndex;
      while (endIndex < limitIndex && timeline.isVoiced(endIndex)) {
        endIndex += 1;
      }
    }
    const voicedMs = Math.min(
      timeline.getVoicedMs(getAudioStartIndex(), endIndex),
      estimateMaxSpeechMs(tokens.slice(0, tokenCount)),
    );
    const phraseText = transcript.takeText(tokens[lastIndex].end);
    emittedEndIndex = Math.max(emittedEndIndex, endIndex);
    updateTokens(tokens.slice(tokenCount));
    return { text: phraseText, voicedMs };
  }

  return {
    applyHypothesis,
    takePhrase,
    getPauseMs,
    getSpeechMs,
    getUnchangedMs,
    getText: () => text,
    getTokens: () => tokens,
    /** Returns the time since the first pending word arrived. */
    getAgeMs: () => timeline.getElapsedMs(tokens[0].arrivalIndex),
    /** Returns whether the recognizer has finalized token `index`. */
    isSettled: index => tokens[index].end <= transcript.getSettledLength(),
  };
}

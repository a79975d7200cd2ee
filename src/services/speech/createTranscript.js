import { matchHypothesis } from './matchHypothesis';
import { hasWords, joinTexts, skipClosingPunctuation } from './tokenizeText';

/** Tracks the recognized text that has not been emitted, across rewrites and utterances. */
export function createTranscript() {
  /** Pending text of utterances that have ended. */
  let settledText = '';
  let utteranceText = '';
  /** The offset in `utteranceText` at which the last emitted word ends. */
  let emittedLength = 0;
  /** True while `utteranceText` holds only emitted words that the last final left out. */
  let isAfterOverflow = false;

  function getVolatileText() {
    const start =
      emittedLength > 0
        ? skipClosingPunctuation(utteranceText, emittedLength)
        : 0;
    return utteranceText.slice(start).trim();
  }

  function getPendingText() {
    return joinTexts(settledText, getVolatileText());
  }

  // A final may cover only the start of a partial, and `overflowText` then reappears.
  function endUtterance(overflowText = '') {
    settledText = getPendingText();
    utteranceText = overflowText;
    emittedLength = overflowText.length;
    isAfterOverflow = overflowText !== '';
  }

  function applyHypothesis({ text: rawText, isFinal, isAfterPause }) {
    const text = rawText.replace(/\s{2,}|[^\S ]/g, ' ').trim();
    if (!hasWords(text)) {
      if (isFinal) {
        endUtterance();
      }
      return;
    }
    const hypothesis = { text, isFinal, isAfterPause, isAfterOverflow };
    const match = matchHypothesis(utteranceText, emittedLength, hypothesis);
    if (!match) {
      endUtterance();
    } else if (
      !isFinal &&
      (match.overflowText || utteranceText.startsWith(text))
    ) {
      // The recognizer retracted words, and usually restores them. Its final decides.
      return;
    } else if (!isFinal && emittedLength > 0 && match.emittedLength === 0) {
      // The hypothesis omits the emitted words, which a later one may restore.
      const emittedText = utteranceText.slice(0, emittedLength);
      utteranceText = joinTexts(emittedText, text);
      return;
    }
    utteranceText = text;
    emittedLength = match?.emittedLength ?? 0;
    isAfterOverflow = false;
    if (isFinal) {
      endUtterance(match?.overflowText);
    }
  }

  /** Removes and returns the pending text up to the word that ends at `wordEnd`. */
  function takeText(wordEnd) {
    const pendingText = getPendingText();
    const phraseEnd = skipClosingPunctuation(pendingText, wordEnd);
    if (wordEnd > settledText.length) {
      emittedLength = utteranceText.length - (pendingText.length - wordEnd);
    }
    settledText = settledText.slice(phraseEnd).trim();
    return pendingText.slice(0, phraseEnd).trim();
  }

  return {
    applyHypothesis,
    takeText,
    getPendingText,
    getSettledLength: () => settledText.length,
  };
}

import { matchHypothesis } from './matchHypothesis';
import { hasWords, joinTexts, skipClosingPunctuation } from './tokenizeText';

/** Punctuation that closes the previous utterance's last word. */
const LEADING_PUNCTUATION = /^([.,;:!?،؟।]+ |[。、，；：！？]+)/;
/** Speech does not add this many characters in one update. */
const RESTORED_LENGTH = 40;

/** Tracks the recognized text that has not been emitted, across rewrites and utterances. */
export function createTranscript() {
  /** Pending text of utterances that have ended. */
  let settledText = '';
  let utteranceText = '';
  /** The offset in `utteranceText` at which the last emitted word ends. */
  let emittedLength = 0;
  /** True while `utteranceText` holds only emitted words that the last final left out. */
  let isAfterOverflow = false;
  /** The previous utterance, if it ended without a final. */
  let droppedText = '';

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
    droppedText = '';
  }

  function dropUtterance() {
    const text = utteranceText;
    endUtterance();
    droppedText = text;
  }

  /** Returns whether `text` brings `droppedText` back at once. Words spoken again return gradually. */
  function restoresDroppedText(text) {
    return (
      text.length - utteranceText.length >= RESTORED_LENGTH &&
      droppedText.startsWith(text.slice(0, RESTORED_LENGTH))
    );
  }

  // The dropped words are already emitted or settled, so they count as emitted.
  function restoreDroppedText() {
    const restoredText = joinTexts(droppedText, utteranceText);
    emittedLength =
      emittedLength > 0
        ? emittedLength + restoredText.length - utteranceText.length
        : droppedText.length;
    utteranceText = restoredText;
    droppedText = '';
  }

  /** Returns whether `text` omits the emitted words, or shortens the last ones to a number. */
  function hidesEmittedWords(text, newEmittedLength) {
    const endsInDigit = /\d/.test(text.charAt(newEmittedLength - 1));
    return (
      newEmittedLength < emittedLength &&
      (newEmittedLength === 0 || endsInDigit)
    );
  }

  function applyHypothesis({ text: rawText, isFinal, unchangedMs }) {
    const text = rawText
      .replace(/\s{2,}|[^\S ]/g, ' ')
      .trim()
      .replace(LEADING_PUNCTUATION, '');
    if (!hasWords(text)) {
      if (isFinal) {
        endUtterance();
      }
      return;
    }
    if (restoresDroppedText(text)) {
      restoreDroppedText();
    }
    const hypothesis = { text, isFinal, unchangedMs, isAfterOverflow };
    const match = matchHypothesis(utteranceText, emittedLength, hypothesis);
    if (!match) {
      dropUtterance();
    } else if (
      !isFinal &&
      (match.overflowText || utteranceText.startsWith(text))
    ) {
      // The recognizer retracted words, and usually restores them. Its final decides.
      return;
    } else if (!isFinal && hidesEmittedWords(text, match.emittedLength)) {
      // A later hypothesis may restore the words, so they are kept as emitted.
      const emittedText = utteranceText.slice(0, emittedLength);
      utteranceText = joinTexts(
        emittedText,
        text.slice(match.emittedLength).trim(),
      );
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

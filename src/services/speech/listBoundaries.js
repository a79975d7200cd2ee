import { classifyPunctuation } from './classifyPunctuation';
import { isClauseOpener } from './isClauseOpener';

const HIRAGANA = /[ぁ-ゖ]/;

// Japanese words end in hiragana particles and inflections, and seldom begin with them.
function isWordEnd(key, separator, nextKey) {
  return (
    separator.includes(' ') || (HIRAGANA.test(key) && !HIRAGANA.test(nextKey))
  );
}

/** Describes the position after each stable token of `speech`. */
export function listBoundaries(speech, language) {
  const tokens = speech.getTokens();
  const pauseDurationsMs = speech.listPauseDurationsMs();
  const boundaries = tokens.map(({ key, end, arrivalIndex }, index) => {
    const nextToken = tokens[index + 1];
    const separator = speech.getText().slice(end, nextToken?.start);
    // Recognizers put a provisional period on the last word of a partial.
    const isConfirmed = nextToken !== undefined || speech.isSettled(index);
    return {
      index,
      punctuation: isConfirmed
        ? classifyPunctuation(key, separator, language)
        : null,
      pauseMs: pauseDurationsMs[index],
      hasNextToken: nextToken !== undefined,
      isUpdateEnd: nextToken?.arrivalIndex > arrivalIndex,
      isWordEnd:
        nextToken !== undefined && isWordEnd(key, separator, nextToken.key),
      isBeforeClause:
        nextToken !== undefined && isClauseOpener(nextToken.key, language),
    };
  });
  return boundaries.filter(({ index }) => speech.isStable(index));
}

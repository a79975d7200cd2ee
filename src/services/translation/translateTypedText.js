import { createCodedError } from '../../utils/createCodedError';
import { translateText } from './translateText';
import { hasLetters } from './typedText';

/** Returns the translations in `phrase` by source line, if it has the pair of `request`. */
function indexLines(phrase, { sourceLang, targetLang }) {
  if (phrase?.sourceLang !== sourceLang || phrase.targetLang !== targetLang) {
    return new Map();
  }
  const translatedLines = phrase.translatedText.split('\n');
  return new Map(
    phrase.sourceText
      .split('\n')
      .map((line, index) => [line, translatedLines[index]]),
  );
}

async function translateLine(
  translationEngine,
  line,
  { sourceLang, targetLang },
) {
  const result = await translationEngine.translateText(
    line,
    sourceLang,
    targetLang,
  );
  const translatedLine = result.trim().replace(/\s*\n\s*/g, ' ');
  if (translatedLine === '') {
    throw createCodedError(
      'failed',
      `Empty translation for line.length=${line.length}`,
    );
  }
  return translatedLine;
}

/**
 * Resolves with the phrase for `request`, `{sourceText, sourceLang, targetLang}`, whose
 * text is normalized. Each line is translated alone, because engines drop line breaks.
 * The lines of `previousPhrase` are reused, and `signal` cancels the remaining lines.
 */
export async function translateTypedText(
  translationEngine,
  request,
  { previousPhrase, signal } = {},
) {
  const { sourceText, sourceLang, targetLang } = request;
  if (!hasLetters(sourceText)) {
    return { ...request, translatedText: sourceText };
  }
  const translationByLine = indexLines(previousPhrase, request);

  async function translateLines(text) {
    const lines = text.split('\n');
    for (const line of lines) {
      if (signal?.aborted) {
        throw createCodedError('cancelled', 'signal was aborted');
      }
      if (hasLetters(line) && !translationByLine.has(line)) {
        translationByLine.set(
          line,
          await translateLine(translationEngine, line, request),
        );
      }
    }
    return lines.map(line => translationByLine.get(line) ?? line).join('\n');
  }

  // The checks apply to the whole text, so that one unchanged line, such as a URL, is no failure.
  const translatedText = await translateText(
    { translateText: translateLines },
    { text: sourceText, sourceLang, targetLang },
  );
  return { ...request, translatedText };
}

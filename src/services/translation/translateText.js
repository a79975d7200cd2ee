import { createCodedError } from '../../utils/createCodedError';
import { runWithTimeout } from '../../utils/runWithTimeout';

const BASE_TIMEOUT_MS = 8000;
const TIMEOUT_MS_PER_CHARACTER = 10;
// Shorter text may be a name or a number, which is the same in both languages.
const MIN_UNCHANGED_LETTER_COUNT = 20;

function isUntranslated({ text, sourceLang, targetLang }, translatedText) {
  const isScriptConversion =
    sourceLang.startsWith('zh') && targetLang.startsWith('zh');
  return (
    !isScriptConversion &&
    translatedText === text.trim() &&
    (text.match(/\p{L}/gu) ?? []).length >= MIN_UNCHANGED_LETTER_COUNT
  );
}

/** Resolves with the translation; rejects on a timeout and on an empty or unchanged result. */
export async function translateText(translationEngine, request) {
  const { text, sourceLang, targetLang } = request;
  const result = await runWithTimeout(
    () => translationEngine.translateText(text, sourceLang, targetLang),
    BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER,
  );
  const translatedText = result.trim();
  if (translatedText === '' || isUntranslated(request, translatedText)) {
    throw createCodedError(
      'failed',
      `Empty or unchanged translation for sourceLang=${sourceLang}, targetLang=${targetLang}`,
    );
  }
  return translatedText;
}

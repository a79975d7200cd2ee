import { ENGINE_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { runWithTimeout } from '../../utils/runWithTimeout';

const MIN_CONFIDENCE = 0.5;

/** Resolves with the language of `text`, or with null when the user has to choose it. */
export async function detectSourceLanguage(translationEngine, text) {
  try {
    const { language, confidence } = await runWithTimeout(
      () => translationEngine.detectLanguage(text),
      ENGINE_CALL_TIMEOUT_MS,
    );
    return confidence >= MIN_CONFIDENCE ? language : null;
  } catch {
    return null;
  }
}

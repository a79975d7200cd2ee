import { ENGINE_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { runWithTimeout } from '../../utils/runWithTimeout';

const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/** Resolves with `ready`, `download`, `onlineOnly`, `unsupported` or `checkFailed`. */
export async function getModelStatus({ recognizer, translationEngine }, model) {
  const readStatus = () =>
    model.type === 'recognition'
      ? recognizer.getRecognizerStatus(model.language)
      : translationEngine.getLanguagePairStatus(
          model.sourceLang,
          model.targetLang,
        );
  try {
    const status = await runWithTimeout(readStatus, ENGINE_CALL_TIMEOUT_MS);
    return status === 'onDevice' ? 'ready' : status;
  } catch {
    return 'checkFailed';
  }
}

/** Rejects with code `offline`, `declined`, `timeout` or `failed`. */
export function downloadModel({ recognizer, translationEngine }, model) {
  const startDownload = () =>
    model.type === 'recognition'
      ? recognizer.downloadRecognizer(model.language)
      : translationEngine.downloadLanguagePair(
          model.sourceLang,
          model.targetLang,
        );
  return runWithTimeout(startDownload, DOWNLOAD_TIMEOUT_MS);
}

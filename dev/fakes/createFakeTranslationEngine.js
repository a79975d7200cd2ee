import { createCodedError } from '../../src/utils/createCodedError';
import { findSampleTranslation } from '../samples/findSampleTranslation';
import { detectSampleLanguage } from './detectSampleLanguage';
import { simulateDownload } from './simulateDownload';
import { waitForDelay } from './waitForDelay';

export function createFakeTranslationEngine({ network }) {
  const behavior = {
    statusByLanguage: { id: 'unsupported', ru: 'download', uk: 'download' },
    /** Infinity simulates a call that never settles. */
    delayMs: 100,
    delayMsByText: {},
    errorCode: null,
    resultByText: {},
    /** Replaces the `{language, confidence}` result of `detectLanguage`. */
    detection: null,
    downloadDelayMs: 1500,
    downloadErrorCode: null,
  };
  let requestCount = 0;

  function getPairStatus(sourceLang, targetLang) {
    const statuses = [sourceLang, targetLang].map(
      language => behavior.statusByLanguage[language],
    );
    return (
      ['unsupported', 'download'].find(status => statuses.includes(status)) ??
      'ready'
    );
  }

  const translationEngine = {
    async getLanguagePairStatus(sourceLang, targetLang) {
      return getPairStatus(sourceLang, targetLang);
    },
    async downloadLanguagePair(sourceLang, targetLang) {
      await simulateDownload(behavior, network);
      delete behavior.statusByLanguage[sourceLang];
      delete behavior.statusByLanguage[targetLang];
    },
    async translateText(text, sourceLang, targetLang) {
      requestCount += 1;
      const { errorCode } = behavior;
      await waitForDelay(behavior.delayMsByText[text] ?? behavior.delayMs);
      if (errorCode || getPairStatus(sourceLang, targetLang) !== 'ready') {
        throw createCodedError(errorCode ?? 'failed', 'Simulated failure');
      }
      return (
        behavior.resultByText[text] ??
        findSampleTranslation(text, sourceLang, targetLang) ??
        `[${targetLang}] ${text}`
      );
    },
    async detectLanguage(text) {
      return behavior.detection ?? detectSampleLanguage(text);
    },
  };

  const controls = { behavior, getRequestCount: () => requestCount };

  return { translationEngine, controls };
}

import { DOWNLOAD_ERROR_CODES, normalizeErrors } from './normalizeErrors';
import { parseLanguageTag } from './parseLanguageTag';

export function createTranslationEngine(nativeModule) {
  return normalizeErrors(
    {
      getLanguagePairStatus: (sourceLang, targetLang) =>
        nativeModule.getLanguagePairStatus(sourceLang, targetLang),
      downloadLanguagePair: (sourceLang, targetLang) =>
        nativeModule.downloadLanguagePair(sourceLang, targetLang),
      translateText: (text, sourceLang, targetLang) =>
        nativeModule.translateText(text, sourceLang, targetLang),
      async detectLanguage(text) {
        const detection = await nativeModule.detectLanguage(text);
        const { language } = parseLanguageTag(detection.language);
        return { language, confidence: language ? detection.confidence : 0 };
      },
    },
    { downloadLanguagePair: DOWNLOAD_ERROR_CODES },
  );
}

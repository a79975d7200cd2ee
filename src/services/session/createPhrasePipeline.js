import { v4 as createUuid } from 'uuid';
import { translateText } from '../translation/translateText';

/**
 * Translates phrases concurrently, and bills and delivers them in spoken order.
 * A phrase's `status` is `translating`, `translated` or `failed`.
 */
export function createPhrasePipeline({
  mode,
  translationEngine,
  ledger,
  onPhraseAdded,
  onPhraseSettled,
}) {
  const sessionId = createUuid();
  let pendingCount = 0;
  let lastSettlement = Promise.resolve();
  let isDiscarded = false;

  function hasMinutes() {
    return ledger.getBalanceSeconds() > 0;
  }

  function translatePhrase({ sourceText, sourceLang, targetLang }) {
    const request = { text: sourceText, sourceLang, targetLang };
    return hasMinutes()
      ? translateText(translationEngine, request).catch(() => null)
      : null;
  }

  function billPhrase(phrase, translatedText) {
    // An earlier phrase may have used the last minutes since this one was requested.
    if (translatedText === null || !hasMinutes()) {
      return { ...phrase, status: 'failed' };
    }
    const seconds = phrase.speechSeconds;
    const billedSeconds = ledger.recordUsage({ seconds, mode, sessionId });
    return { ...phrase, status: 'translated', translatedText, billedSeconds };
  }

  function addPhrase({ sourceText, speechSeconds, sourceLang, targetLang }) {
    if (isDiscarded) {
      return;
    }
    const phrase = {
      id: createUuid(),
      sourceText,
      sourceLang,
      targetLang,
      speechSeconds,
      status: 'translating',
      translatedText: '',
      billedSeconds: 0,
      finalizedTimeMs: Date.now(),
      delayMs: null,
    };
    const translation = translatePhrase(phrase);
    pendingCount += 1;
    lastSettlement = lastSettlement.then(async () => {
      const translatedText = await translation;
      if (isDiscarded) {
        return;
      }
      // Pending while it is billed, so that the phrase that uses the last minutes still plays.
      const settledPhrase = billPhrase(phrase, translatedText);
      pendingCount -= 1;
      onPhraseSettled(settledPhrase);
    });
    onPhraseAdded(phrase);
  }

  return {
    addPhrase,
    isTranslating: () => pendingCount > 0,
    /** Drops the pending phrases unbilled, because the user can no longer see them. */
    discardPhrases() {
      isDiscarded = true;
    },
  };
}

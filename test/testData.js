export function createPhrase(
  sourceText,
  translatedText = `[en] ${sourceText}`,
) {
  return { sourceText, translatedText, sourceLang: 'es', targetLang: 'en' };
}

export function createPhrases(count) {
  return Array.from({ length: count }, (_, index) =>
    createPhrase(`Frase ${index}`),
  );
}

export function createDraft(changes) {
  return {
    name: 'Museum tour',
    mode: 'interpreter',
    sourceLang: 'it',
    targetLang: 'en',
    inputMic: 'phone',
    outputRoute: 'bluetooth',
    voiceId: null,
    speed: 1.25,
    catchUp: true,
    autoTurn: true,
    ...changes,
  };
}

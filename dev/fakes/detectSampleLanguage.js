const PATTERN_BY_LANGUAGE = {
  ar: /\p{Script=Arabic}/u,
  hi: /\p{Script=Devanagari}/u,
  th: /\p{Script=Thai}/u,
  ko: /\p{Script=Hangul}/u,
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  'zh-Hans': /\p{Script=Han}/u,
  ru: /\p{Script=Cyrillic}/u,
  de: /\b(der|das|und|ist|ich|nicht|zum|oder|wo|guten)\b/i,
  nl: /\b(het|een|ik|niet|waar|mag)\b/i,
  fr: /\b(le|les|est|je|vous|pour|une|bonjour|merci)\b/i,
  es: /[¿¡ñ]|\b(el|los|las|por|una|hola|gracias|soy)\b/i,
  en: /\b(the|is|are|you|where|can|hello|thank)\b/i,
};

/** Returns `{language, confidence}` from the script or common words of `text`. */
export function detectSampleLanguage(text) {
  const language = Object.keys(PATTERN_BY_LANGUAGE).find(code =>
    PATTERN_BY_LANGUAGE[code].test(text),
  );
  return language
    ? { language, confidence: 0.95 }
    : { language: null, confidence: 0 };
}

/** The languages that Sotto offers, by BCP-47 code. `usesSystemFont` marks scripts that Inter lacks. */
export const LANGUAGES = {
  ar: { nativeName: 'العربية', usesSystemFont: true, isRightToLeft: true },
  'zh-Hans': {
    nativeName: '简体中文',
    usesSystemFont: true,
    abbreviation: '简',
  },
  'zh-Hant': {
    nativeName: '繁體中文',
    usesSystemFont: true,
    abbreviation: '繁',
  },
  nl: { nativeName: 'Nederlands' },
  en: { nativeName: 'English' },
  fr: { nativeName: 'Français' },
  de: { nativeName: 'Deutsch' },
  hi: { nativeName: 'हिन्दी', usesSystemFont: true },
  id: { nativeName: 'Indonesia' },
  it: { nativeName: 'Italiano' },
  ja: { nativeName: '日本語', usesSystemFont: true },
  ko: { nativeName: '한국어', usesSystemFont: true },
  pl: { nativeName: 'Polski' },
  pt: { nativeName: 'Português' },
  ru: { nativeName: 'Русский' },
  es: { nativeName: 'Español' },
  th: { nativeName: 'ไทย', usesSystemFont: true },
  tr: { nativeName: 'Türkçe' },
  uk: { nativeName: 'Українська' },
  vi: { nativeName: 'Tiếng Việt' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** The `sourceLang` value that makes Translate detect the language. */
export const DETECT_LANGUAGE = 'detect';

export const UI_LANGUAGE_CODES = ['en', 'es', 'nl'];

import { LANGUAGE_CODES } from '../constants/languages';

/** Android reports `cmn`, the legacy code `in`, and ISO 639-2 codes from some voice engines. */
const BASE_LANGUAGE_BY_ALIAS = {
  ara: 'ar',
  cmn: 'zh',
  deu: 'de',
  eng: 'en',
  fra: 'fr',
  hin: 'hi',
  in: 'id',
  ind: 'id',
  ita: 'it',
  jpn: 'ja',
  kor: 'ko',
  nld: 'nl',
  pol: 'pl',
  por: 'pt',
  rus: 'ru',
  spa: 'es',
  tha: 'th',
  tur: 'tr',
  ukr: 'uk',
  vie: 'vi',
  zho: 'zh',
};
const NON_LATIN_BASE_LANGUAGES = [
  'ar',
  'hi',
  'ja',
  'ko',
  'ru',
  'th',
  'uk',
  'zh',
];
const TRADITIONAL_CHINESE_REGIONS = ['HK', 'MO', 'TW'];
const TAG_PATTERN = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}))?(?:-|$)/;

function resolveLanguage(baseLanguage, script, region) {
  // The engines can neither translate nor speak romanized text.
  if (script === 'latn' && NON_LATIN_BASE_LANGUAGES.includes(baseLanguage)) {
    return null;
  }
  if (baseLanguage === 'zh') {
    const isTraditional = script
      ? script === 'hant'
      : TRADITIONAL_CHINESE_REGIONS.includes(region);
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_CODES.includes(baseLanguage) ? baseLanguage : null;
}

/**
 * Returns `{language, region}` for a platform's language `tag`: the app's language
 * code and a two-letter region, each null when `tag` has none.
 */
export function parseLanguageTag(tag) {
  const subtags = tag?.toLowerCase().replaceAll('_', '-').match(TAG_PATTERN);
  if (!subtags) {
    return { language: null, region: null };
  }
  const [, base, script, regionSubtag] = subtags;
  const baseLanguage = BASE_LANGUAGE_BY_ALIAS[base] ?? base;
  const region = regionSubtag?.toUpperCase() ?? null;
  return { language: resolveLanguage(baseLanguage, script, region), region };
}

import { LANGUAGES } from '../constants/languages';
import { parseLanguageTag } from './parseLanguageTag';

const DEFAULT_REGION_BY_LANGUAGE = {
  ar: 'SA',
  de: 'DE',
  en: 'US',
  es: 'ES',
  fr: 'FR',
  hi: 'IN',
  id: 'ID',
  it: 'IT',
  ja: 'JP',
  ko: 'KR',
  nl: 'NL',
  pl: 'PL',
  pt: 'BR',
  ru: 'RU',
  th: 'TH',
  tr: 'TR',
  uk: 'UA',
  vi: 'VN',
  'zh-Hans': 'CN',
  'zh-Hant': 'TW',
};

// iOS tags its Cantonese voices `zh-HK`, and both Chinese languages are Mandarin.
function isCantonese({ language, region }) {
  return language === 'zh-Hant' && region === 'HK';
}

// An Android voice has no name but its identifier, such as `en-us-x-tpf-local`.
function getReadableName({ id, name, language }, index) {
  return name === id ? `${LANGUAGES[language].nativeName} ${index + 1}` : name;
}

/**
 * Returns the `nativeVoices` that speak `language`, its default region first. Other
 * regions are named, because iOS reuses a voice's name across regions.
 */
export function selectVoices(nativeVoices, language) {
  const voices = nativeVoices
    .map(voice => ({ ...voice, ...parseLanguageTag(voice.language) }))
    .filter(voice => voice.language === language && !isCantonese(voice))
    // Android returns an unordered set, and the numbers in names must be stable.
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const hasDefaultRegion = ({ region }) =>
    region === null || region === DEFAULT_REGION_BY_LANGUAGE[language];

  return [
    ...voices.filter(hasDefaultRegion),
    ...voices.filter(voice => !hasDefaultRegion(voice)),
  ].map((voice, index) => {
    const name = getReadableName(voice, index);
    return {
      id: voice.id,
      name: hasDefaultRegion(voice) ? name : `${name} (${voice.region})`,
      language,
      quality: voice.quality,
    };
  });
}

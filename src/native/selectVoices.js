import { parseLanguageTag } from './parseLanguageTag';

const USUAL_REGION_BY_LANGUAGE = {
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

// iOS reuses a name across regions. The Android module builds unique names itself.
function getDistinctName(voice, voices) {
  const isAmbiguous = voices.some(
    other => other.name === voice.name && other.region !== voice.region,
  );
  return isAmbiguous && voice.region
    ? `${voice.name} (${voice.region})`
    : voice.name;
}

/** Returns the `nativeVoices` that speak `language`, its usual region first. */
export function selectVoices(nativeVoices, language) {
  const voices = nativeVoices
    .map(voice => ({ ...voice, ...parseLanguageTag(voice.language) }))
    .filter(voice => voice.language === language && !isCantonese(voice));
  const hasUsualRegion = ({ region }) =>
    region === USUAL_REGION_BY_LANGUAGE[language];

  return [
    ...voices.filter(hasUsualRegion),
    ...voices.filter(voice => !hasUsualRegion(voice)),
  ].map(voice => ({
    id: voice.id,
    name: getDistinctName(voice, voices),
    language,
    quality: voice.quality,
  }));
}

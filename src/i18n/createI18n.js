import { createInstance } from 'i18next';
import { UI_LANGUAGE_CODES } from '../constants/languages';
import { formatNumber } from './formatNumber';
import { resources } from './resources';

const FALLBACK_LANGUAGE = 'en';

/** Returns the interface language for the `uiLanguage` preference and the phone's languages. */
export function resolveUiLanguage(uiLanguage, preferredLanguages) {
  const candidates =
    uiLanguage === 'system' ? preferredLanguages : [uiLanguage];
  return (
    candidates.find(code => UI_LANGUAGE_CODES.includes(code)) ??
    FALLBACK_LANGUAGE
  );
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would garble users' text.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', formatNumber);
  // Spanish writes language names in lowercase inside a sentence.
  i18n.services.formatter.add('lowercase', value => value.toLowerCase());
  return i18n;
}

import { LANGUAGES } from '../constants/languages';

export function getLanguageAbbreviation(language) {
  return LANGUAGES[language].abbreviation ?? language.toUpperCase();
}

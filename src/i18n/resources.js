import en from './locales/en.json';
import es from './locales/es.json';
import nl from './locales/nl.json';

export const resources = {
  en: { translation: en },
  es: { translation: es },
  nl: { translation: nl },
};

import en from './locales/en';
import es from './locales/es';
import nl from './locales/nl';

export const resources = {
  en: { translation: en },
  es: { translation: es },
  nl: { translation: nl },
};

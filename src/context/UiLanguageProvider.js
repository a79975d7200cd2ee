import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, resolveUiLanguage } from '../i18n/createI18n';
import { useAppStore, usePlatform } from './AppContext';

/** Provides an i18next instance that follows the interface language preference. */
export function UiLanguageProvider({ children }) {
  const { device } = usePlatform();
  const uiLanguage = useAppStore('preferences', state => state.uiLanguage);
  const language = resolveUiLanguage(
    uiLanguage,
    device.getPreferredLanguages(),
  );
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

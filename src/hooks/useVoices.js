import { useEffect } from 'react';
import { useAppStore } from '../context/AppContext';

/** Returns the installed voices of `language`, or undefined while they load. */
export function useVoices(language) {
  const loadVoices = useAppStore('languages', state => state.loadVoices);
  const revision = useAppStore('languages', state => state.revision);

  useEffect(() => {
    loadVoices(language);
  }, [language, loadVoices, revision]);

  return useAppStore('languages', state => state.voicesByLanguage[language]);
}

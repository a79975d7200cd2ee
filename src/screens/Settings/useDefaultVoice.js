import { useEffect } from 'react';
import { LANGUAGE_CODES } from '../../constants/languages';
import { useAppStore } from '../../context/AppContext';

/** Returns the default voice's `{name, language}`, or null when none is chosen or it is gone. */
export function useDefaultVoice() {
  const voiceId = useAppStore('preferences', state => state.defaultVoiceId);
  const loadVoices = useAppStore('languages', state => state.loadVoices);
  const revision = useAppStore('languages', state => state.revision);
  const voicesByLanguage = useAppStore(
    'languages',
    state => state.voicesByLanguage,
  );

  // Only the id is stored, so the voice may belong to any language.
  useEffect(() => {
    if (voiceId) {
      LANGUAGE_CODES.forEach(language => loadVoices(language));
    }
  }, [loadVoices, revision, voiceId]);

  for (const [language, voices] of Object.entries(voicesByLanguage)) {
    const voice = voices.find(candidate => candidate.id === voiceId);
    if (voice) {
      return { name: voice.name, language };
    }
  }
  return null;
}

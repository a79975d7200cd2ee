import { useAppStore } from '../context/AppContext';
import { useTextPlayback } from './useTextPlayback';

/** Replays a phrase of the current session. `isPlaying` is also true during its live playback. */
export function usePhrasePlayback(phrase) {
  const mode = useAppStore('session', state => state.mode);
  return useTextPlayback({
    id: phrase.id,
    text: phrase.translatedText,
    language: phrase.targetLang,
    mode,
  });
}

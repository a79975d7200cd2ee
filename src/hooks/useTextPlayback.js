import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../context/AppContext';
import { useShowToast } from '../context/ToastContext';

const REPORTED_OUTCOMES = ['earphones', 'noVoice', 'failed'];

/**
 * Plays `item` (`{id, text, language, mode, voiceSettings?}`) through the app's
 * playback queue, and shows why when it cannot be played.
 */
export function useTextPlayback(item) {
  const { t } = useTranslation();
  const { playback } = useStores();
  const showToast = useShowToast();
  const isPlaying = useAppStore(
    'playback',
    state => state.currentItemId === item.id,
  );

  async function playText() {
    const outcome = await playback.getState().playText(item);
    if (REPORTED_OUTCOMES.includes(outcome)) {
      const language = t(`languages.${item.language}`);
      showToast({ message: t(`playback.${outcome}`, { language }) });
    }
  }

  function togglePlayback() {
    return isPlaying ? playback.getState().stopText(item.id) : playText();
  }

  return { isPlaying, playText, togglePlayback };
}

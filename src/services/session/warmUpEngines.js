import { LANGUAGES } from '../../constants/languages';
import { selectVoice } from '../playback/selectVoice';

/**
 * Loads the translation model and the voice of each direction before the first
 * phrase needs them. A failure here recurs, and is reported, with that phrase.
 */
export function warmUpEngines({
  platform,
  directions,
  loadVoices,
  preferredVoiceIds,
}) {
  async function warmUpVoice(language) {
    const voice = selectVoice(await loadVoices(language), preferredVoiceIds);
    if (voice) {
      await platform.voiceEngine.prepareVoice(voice.id);
    }
  }

  Promise.allSettled(
    directions.flatMap(({ sourceLang, targetLang }) => [
      platform.translationEngine.translateText(
        LANGUAGES[sourceLang].nativeName,
        sourceLang,
        targetLang,
      ),
      warmUpVoice(targetLang),
    ]),
  );
}

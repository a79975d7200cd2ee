import { OUTPUT_ROUTES_BY_MODE } from '../../constants/audio';
import { DETECT_LANGUAGE, LANGUAGE_CODES } from '../../constants/languages';

/** Returns the defaults for a phone with `preferredLanguages`. */
export function createDefaultPreferences(preferredLanguages) {
  const ownLang =
    preferredLanguages.find(code => LANGUAGE_CODES.includes(code)) ?? 'en';
  const otherLang = ownLang === 'en' ? 'es' : 'en';
  const defaultVoice = { voiceId: null, speed: null };

  return {
    uiLanguage: 'system',
    appearance: 'system',
    allowOnlineRecognition: false,
    defaultVoiceId: null,
    defaultSpeed: 1,
    starterGranted: false,
    activeSetupId: null,
    isFarPanelRotated: true,
    interpreter: {
      sourceLang: otherLang,
      targetLang: ownLang,
      inputMic: 'phone',
      outputRoute: OUTPUT_ROUTES_BY_MODE.interpreter[0],
      ...defaultVoice,
      catchUp: false,
    },
    conversation: {
      sourceLang: ownLang,
      targetLang: otherLang,
      inputMic: 'phone',
      outputRoute: OUTPUT_ROUTES_BY_MODE.conversation[0],
      ...defaultVoice,
      autoTurn: true,
    },
    translate: {
      sourceLang: DETECT_LANGUAGE,
      targetLang: ownLang,
      ...defaultVoice,
    },
  };
}

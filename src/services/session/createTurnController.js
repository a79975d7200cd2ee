const MICROPHONE_RESUME_DELAY_MS = 300;
// A screen reader confirms a tap aloud, which must not be translated and billed.
const SCREEN_READER_FEEDBACK_MS = 1500;

/** Decides whose turn it is in Conversation, and when the microphone may be open. */
export function createTurnController({
  initialLanguage,
  isAutoTurnEnabled,
  isTapRequired,
  onChange,
}) {
  let turnLang = initialLanguage;
  // True from a tap on a panel until that panel's speaker has finished a phrase.
  let isTurnSelected = false;
  let isVoiceAudible = false;
  let resumeTimerId = null;

  function isAwaitingTap() {
    return isTapRequired() && !isTurnSelected;
  }

  function resumeAfter(delayMs) {
    clearTimeout(resumeTimerId);
    isVoiceAudible = true;
    resumeTimerId = setTimeout(() => {
      resumeTimerId = null;
      isVoiceAudible = false;
      onChange();
    }, delayMs);
  }

  return {
    getTurnState: () => ({ turnLang, isAwaitingTap: isAwaitingTap() }),
    /** Returns the language to listen in, or null while the microphone must stay closed. */
    getListeningLanguage: () =>
      isVoiceAudible || isAwaitingTap() ? null : turnLang,
    selectTurn(language) {
      turnLang = language;
      isTurnSelected = true;
      const isPlaying = isVoiceAudible && resumeTimerId === null;
      if (isTapRequired() && !isPlaying) {
        resumeAfter(SCREEN_READER_FEEDBACK_MS);
      }
    },
    handlePhraseSpoken({ sourceLang }) {
      if (sourceLang === turnLang) {
        isTurnSelected = false;
      }
    },
    handlePhraseDelivered({ targetLang }) {
      if (isAutoTurnEnabled() && !isTurnSelected) {
        turnLang = targetLang;
      }
    },
    handlePlaybackChange(isPlaying) {
      if (isPlaying) {
        clearTimeout(resumeTimerId);
        resumeTimerId = null;
        isVoiceAudible = true;
      } else if (isVoiceAudible && resumeTimerId === null) {
        resumeAfter(MICROPHONE_RESUME_DELAY_MS);
      }
    },
    cancelResume: () => clearTimeout(resumeTimerId),
  };
}

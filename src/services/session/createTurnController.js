const MICROPHONE_RESUME_DELAY_MS = 300;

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

  return {
    getTurnState: () => ({ turnLang, isAwaitingTap: isAwaitingTap() }),
    /** Returns the language to listen in, or null while the microphone must stay closed. */
    getListeningLanguage: () =>
      isVoiceAudible || isAwaitingTap() ? null : turnLang,
    selectTurn(language) {
      turnLang = language;
      isTurnSelected = true;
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
        resumeTimerId = setTimeout(() => {
          resumeTimerId = null;
          isVoiceAudible = false;
          onChange();
        }, MICROPHONE_RESUME_DELAY_MS);
      }
    },
    cancelResume: () => clearTimeout(resumeTimerId),
  };
}

/**
 * Opens and closes `speechEngine` strictly in turn, so that each `final` belongs
 * to a known language. `status` is `closed`, `opening`, `open` or `closing`.
 */
export function createMicrophone({
  speechEngine,
  segmentation,
  onlineLanguages,
  onChange,
  onError,
}) {
  let status = 'closed';
  let language = null;
  let isOnline = false;
  let openCount = 0;
  let closePromise = Promise.resolve();

  async function openMicrophone(nextLanguage) {
    const openIndex = ++openCount;
    const isCurrent = () => openIndex === openCount && status === 'opening';
    status = 'opening';
    language = nextLanguage;
    try {
      const result = await speechEngine.startRecognition({
        language,
        allowOnline: onlineLanguages.includes(language),
        segmentation,
      });
      if (isCurrent()) {
        status = 'open';
        isOnline = result.isOnline;
        onChange();
      }
    } catch (error) {
      if (isCurrent()) {
        onError(error);
      }
    }
  }

  /** Resolves after the last words have been emitted. */
  function closeMicrophone() {
    if (status === 'opening' || status === 'open') {
      status = 'closing';
      closePromise = speechEngine.stopRecognition().then(() => {
        status = 'closed';
        onChange();
      });
    }
    return closePromise;
  }

  return {
    closeMicrophone,
    getMicrophoneState: () => ({ status, language, isOnline }),
    /** Takes one step toward listening in `expectedLanguage`; null means closed. */
    synchronizeMicrophone(expectedLanguage) {
      if (status === 'closed' && expectedLanguage) {
        openMicrophone(expectedLanguage);
      } else if (language !== expectedLanguage) {
        closeMicrophone();
      }
    },
  };
}

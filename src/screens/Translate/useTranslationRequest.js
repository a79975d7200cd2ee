import { useEffect, useState } from 'react';
import { usePlatform } from '../../context/AppContext';
import { translateTypedText } from '../../services/translation/translateTypedText';

/**
 * Translates the memoized `request` once `isReady`. `phrase` is the latest translation,
 * which may belong to an earlier request; blank text discards it.
 */
export function useTranslationRequest(request, isReady) {
  const { translationEngine } = usePlatform();
  const [phrase, setPhrase] = useState(null);
  const [failedRequest, setFailedRequest] = useState(null);
  const hasFailed = failedRequest === request;
  const isCurrent =
    phrase !== null &&
    Object.keys(request).every(field => phrase[field] === request[field]);
  const shouldTranslate = isReady && !isCurrent && !hasFailed;

  useEffect(() => {
    if (request.sourceText === '') {
      setPhrase(null);
      setFailedRequest(null);
    } else if (shouldTranslate) {
      const abortController = new AbortController();
      const { signal } = abortController;
      const options = { previousPhrase: phrase, signal };
      translateTypedText(translationEngine, request, options).then(
        result => !signal.aborted && setPhrase(result),
        () => !signal.aborted && setFailedRequest(request),
      );
      return () => abortController.abort();
    }
  }, [phrase, request, shouldTranslate, translationEngine]);

  return {
    phrase,
    isCurrent,
    hasFailed,
    retryTranslation: () => setFailedRequest(null),
  };
}

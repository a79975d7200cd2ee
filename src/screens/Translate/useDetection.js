import { useEffect, useState } from 'react';
import { usePlatform } from '../../context/AppContext';
import { detectSourceLanguage } from '../../services/translation/detectSourceLanguage';

/**
 * Returns the latest `{text, language}` that was detected, which is null before the
 * first one and while `isEnabled` is false. No detection starts while `isTyping`.
 */
export function useDetection(text, { isEnabled, isTyping }) {
  const { translationEngine } = usePlatform();
  const [detection, setDetection] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (!isEnabled) {
      setDetection(null);
    } else if (!isTyping) {
      detectSourceLanguage(translationEngine, text).then(language => {
        if (isCurrent) {
          setDetection({ text, language });
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, isTyping, text, translationEngine]);

  return isEnabled ? detection : null;
}

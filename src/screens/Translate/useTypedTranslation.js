import { useMemo } from 'react';
import { DETECT_LANGUAGE } from '../../constants/languages';
import { usePairStatus } from '../../hooks/usePairStatus';
import {
  hasLetters,
  normalizeTypedText,
} from '../../services/translation/typedText';
import { useDebouncedValue } from './useDebouncedValue';
import { useDetection } from './useDetection';
import { useTranslationRequest } from './useTranslationRequest';

const TYPING_DEBOUNCE_MS = 300;

/** Returns the status that prevents the translation of `request`, or null. */
function getBlockingStatus(request, detection, pairStatus) {
  if (request.sourceText === '') {
    return 'empty';
  }
  if (!hasLetters(request.sourceText)) {
    return null;
  }
  if (detection?.language === null) {
    return 'undetected';
  }
  if (request.sourceLang === request.targetLang) {
    return 'sameLanguage';
  }
  return ['ready', 'checking'].includes(pairStatus) ? null : 'pairUnavailable';
}

/**
 * Translates `text` as it is typed. `status` is `empty`, `undetected`, `sameLanguage`,
 * `pairUnavailable`, `translating`, `translated` or `failed`. `sourceLang` is the chosen or
 * detected language, or null. While translating, `phrase` is the previous result, or null.
 */
export function useTypedTranslation(text, settings) {
  const { targetLang } = settings;
  const sourceText = useMemo(() => normalizeTypedText(text), [text]);
  const isTyping =
    useDebouncedValue(sourceText, TYPING_DEBOUNCE_MS) !== sourceText;
  const needsEngine = hasLetters(sourceText);
  const needsDetection = needsEngine && settings.sourceLang === DETECT_LANGUAGE;
  const detection = useDetection(sourceText, {
    isEnabled: needsDetection,
    isTyping,
  });
  const sourceLang = detection?.language ?? settings.sourceLang;
  const pairStatus = usePairStatus({
    mode: 'translate',
    sourceLang,
    targetLang,
  });

  const request = useMemo(
    () => ({ sourceText, sourceLang, targetLang }),
    [sourceLang, sourceText, targetLang],
  );
  const blockingStatus = getBlockingStatus(
    request,
    detection,
    pairStatus.status,
  );
  const isWaiting =
    isTyping ||
    (needsDetection && detection?.text !== sourceText) ||
    (needsEngine && pairStatus.status === 'checking');
  const { phrase, isCurrent, hasFailed, retryTranslation } =
    useTranslationRequest(request, !blockingStatus && !isWaiting);
  const pendingStatus = hasFailed ? 'failed' : 'translating';

  return {
    status: blockingStatus ?? (isCurrent ? 'translated' : pendingStatus),
    sourceLang: sourceLang === DETECT_LANGUAGE ? null : sourceLang,
    isDetected: Boolean(detection?.language),
    phrase,
    pairStatus,
    retryTranslation,
  };
}

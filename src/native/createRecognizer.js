import { createEmitter } from '../utils/createEmitter';
import {
  DOWNLOAD_ERROR_CODES,
  normalizeErrorCode,
  normalizeErrors,
} from './normalizeErrors';
import { subscribeToNativeEvents } from './subscribeToNativeEvents';

const EVENT_NAMES = ['hypothesis', 'audioLevel', 'error'];
const RECOGNITION_ERROR_CODES = ['offline', 'permission', 'unavailable'];

function normalizePayload(eventName, payload) {
  return eventName === 'error'
    ? { code: normalizeErrorCode(payload.code, RECOGNITION_ERROR_CODES) }
    : payload;
}

export function createRecognizer(nativeModule) {
  const { addListener, emitEvent } = createEmitter(EVENT_NAMES);
  subscribeToNativeEvents({
    nativeModule,
    moduleName: 'SottoRecognizer',
    eventNames: EVENT_NAMES,
    onEvent: (eventName, payload) =>
      emitEvent(eventName, normalizePayload(eventName, payload)),
  });

  const methods = normalizeErrors(
    {
      getRecognizerStatus: language =>
        nativeModule.getRecognizerStatus(language),
      downloadRecognizer: language => nativeModule.downloadRecognizer(language),
      startRecognition: ({ language, allowOnline }) =>
        nativeModule.startRecognition(language, allowOnline === true),
      stopRecognition: () => nativeModule.stopRecognition(),
    },
    {
      downloadRecognizer: DOWNLOAD_ERROR_CODES,
      startRecognition: [...RECOGNITION_ERROR_CODES, 'cancelled'],
    },
  );

  return { ...methods, addListener };
}

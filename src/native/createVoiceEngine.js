import { createEmitter } from '../utils/createEmitter';
import { normalizeErrors } from './normalizeErrors';
import { selectVoices } from './selectVoices';
import { subscribeToNativeEvents } from './subscribeToNativeEvents';

const EVENT_NAMES = ['started', 'finished', 'failed'];

export function createVoiceEngine(nativeModule) {
  const { addListener, emitEvent } = createEmitter(EVENT_NAMES);
  subscribeToNativeEvents({
    nativeModule,
    moduleName: 'SottoVoiceEngine',
    eventNames: EVENT_NAMES,
    onEvent: emitEvent,
  });

  const methods = normalizeErrors({
    getVoices: async language =>
      selectVoices(await nativeModule.getVoices(), language),
    prepareVoice: voiceId => nativeModule.prepareVoice(voiceId),
    // Android throws on `undefined` for a Boolean parameter, hence the default.
    speakText: ({ utteranceId, text, voiceId, speed, earphonesOnly = false }) =>
      nativeModule.speakText(utteranceId, text, voiceId, speed, earphonesOnly),
    cancelSpeech: () => nativeModule.cancelSpeech(),
    openVoiceSettings: () => nativeModule.openVoiceSettings(),
  });

  return { ...methods, addListener };
}

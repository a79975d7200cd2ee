import { EARPHONE_OUTPUT_TYPES } from '../../src/constants/audio';
import { createCodedError } from '../../src/utils/createCodedError';
import { createEmitter } from '../../src/utils/createEmitter';
import { waitForDelay } from './waitForDelay';

const ANDROID_TEXT_LENGTH_LIMIT = 4000;
const FAKE_TRANSLATION_PREFIX = /^\[[\w-]+\] /;
const VOICES = [
  { name: 'Sam', quality: 'default' },
  { name: 'Ava', quality: 'enhanced' },
];

export function createFakeVoiceEngine({ routeControls }) {
  const emitter = createEmitter(['started', 'finished', 'failed']);
  const behavior = {
    languagesWithoutVoice: [],
    voicesDelayMs: 0,
    startDelayMs: 100,
    charactersPerSecond: 15,
    /** Event names that are never emitted, such as `['finished']`. */
    droppedEvents: [],
    shouldFail: false,
  };
  /** Each utterance that became audible, with its times and output type. */
  const utterances = [];
  let activeUtterance = null;
  let timerId = null;

  function emitUtteranceEvent(eventName, utteranceId) {
    if (!behavior.droppedEvents.includes(eventName)) {
      emitter.emitEvent(eventName, { utteranceId });
    }
  }

  function endUtterance(eventName) {
    clearTimeout(timerId);
    const utterance = activeUtterance;
    activeUtterance = null;
    if (utterance) {
      utterance.endTimeMs = Date.now();
      emitUtteranceEvent(eventName, utterance.utteranceId);
    }
  }

  function isOutputForbidden() {
    return (
      activeUtterance?.earphonesOnly &&
      !EARPHONE_OUTPUT_TYPES.includes(routeControls.getRoute().output.type)
    );
  }

  function startUtterance() {
    if (behavior.shouldFail || isOutputForbidden()) {
      endUtterance('failed');
      return;
    }
    const { text, speed, utteranceId } = activeUtterance;
    const characterCount = text.replace(FAKE_TRANSLATION_PREFIX, '').length;
    const seconds = characterCount / behavior.charactersPerSecond / speed;
    activeUtterance.startTimeMs = Date.now();
    activeUtterance.outputType = routeControls.getRoute().output.type;
    utterances.push(activeUtterance);
    timerId = setTimeout(() => endUtterance('finished'), seconds * 1000);
    emitUtteranceEvent('started', utteranceId);
  }

  // The native modules cut speech before JavaScript receives `routeChanged`.
  routeControls.addHardwareListener(() => {
    if (isOutputForbidden()) {
      endUtterance('failed');
    }
  });

  const voiceEngine = {
    async getVoices(language) {
      await waitForDelay(behavior.voicesDelayMs);
      if (behavior.languagesWithoutVoice.includes(language)) {
        return [];
      }
      return VOICES.map(voice => ({
        ...voice,
        id: `${language}.${voice.name.toLowerCase()}`,
        language,
      }));
    },
    async prepareVoice(voiceId) {
      controls.preparedVoiceId = voiceId;
    },
    async speakText(request) {
      if (request.text.length >= ANDROID_TEXT_LENGTH_LIMIT) {
        throw createCodedError('failed', `text.length=${request.text.length}`);
      }
      if (activeUtterance) {
        controls.overlapCount += 1;
        endUtterance('finished');
      }
      activeUtterance = { ...request };
      timerId = setTimeout(startUtterance, behavior.startDelayMs);
    },
    async cancelSpeech() {
      endUtterance('finished');
    },
    async openVoiceSettings() {
      controls.voiceSettingsOpenCount += 1;
    },
    addListener: emitter.addListener,
  };

  const controls = {
    behavior,
    utterances,
    preparedVoiceId: null,
    voiceSettingsOpenCount: 0,
    /** The number of `speakText` calls that arrived during another utterance. */
    overlapCount: 0,
    emitUtteranceEvent,
    getListenerCount: emitter.getListenerCount,
    getActiveUtterance: () => activeUtterance,
  };

  return { voiceEngine, controls };
}

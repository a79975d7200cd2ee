import { createCodedError } from '../../utils/createCodedError';
import { createEmitter } from '../../utils/createEmitter';
import { createPhraseSegmenter } from './createPhraseSegmenter';
import { createRecognizerConnection } from './createRecognizerConnection';
import { createSpeechProcessor } from './createSpeechProcessor';
import { createTurnSegmenter } from './createTurnSegmenter';

export const SPEECH_EVENT_NAMES = [
  'partial',
  'final',
  'audioLevel',
  'unrecognizedSound',
  'turnEnded',
  'error',
];
const SEGMENTER_FACTORIES = {
  phrase: createPhraseSegmenter,
  turn: createTurnSegmenter,
};

/** Turns the platform `recognizer` into phrases or turns. See docs/speech.md. */
export function createSpeechEngine(recognizer) {
  const { addListener, emitEvent } = createEmitter(SPEECH_EVENT_NAMES);
  let activeRecognition = null;
  let pendingStop = Promise.resolve();
  let roundingRemainderMs = 0;

  // The remainder carries over, so that rounding errors do not accumulate.
  function emitFinal({ text, voicedMs }) {
    const totalMs = roundingRemainderMs + voicedMs;
    const voicedSeconds = Math.max(0, Math.round(totalMs / 1000));
    roundingRemainderMs = totalMs - voicedSeconds * 1000;
    emitEvent('final', { text, voicedSeconds });
  }

  // The error does not wait for the last words, so that the session falls silent at once.
  function stopWithError(code) {
    stopRecognition();
    emitEvent('error', { code });
  }

  async function startRecognition({ language, allowOnline, segmentation }) {
    const createSegmenter = SEGMENTER_FACTORIES[segmentation];
    if (!createSegmenter) {
      const message = `Unknown segmentation "${segmentation}"; expected phrase or turn`;
      throw createCodedError('failed', message);
    }
    const previousStop = stopRecognition();
    const processor = createSpeechProcessor({
      language,
      createSegmenter,
      emitEvent,
      emitFinal,
    });
    const connection = createRecognizerConnection(recognizer, {
      onHypothesis: processor.processHypothesis,
      onAudioLevel: processor.processAudioLevel,
      onError: stopWithError,
    });
    const recognition = { processor, connection };
    activeRecognition = recognition;
    await previousStop;
    try {
      return await connection.openConnection({ language, allowOnline });
    } catch (error) {
      if (activeRecognition === recognition) {
        stopRecognition();
      }
      throw error;
    }
  }

  function stopRecognition() {
    if (activeRecognition) {
      const { processor, connection } = activeRecognition;
      activeRecognition = null;
      processor.suspendSegmentation();
      pendingStop = Promise.all([
        pendingStop,
        connection.closeConnection(),
      ]).then(processor.flushText);
    }
    return pendingStop;
  }

  async function isOnDeviceAvailable(language) {
    return (await recognizer.getRecognizerStatus(language)) === 'onDevice';
  }

  return {
    isOnDeviceAvailable,
    startRecognition,
    stopRecognition,
    addListener,
  };
}

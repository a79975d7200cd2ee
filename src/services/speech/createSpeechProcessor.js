import { createAudioTimeline } from './createAudioTimeline';
import { createPendingSpeech } from './createPendingSpeech';
import { createSoundMonitor } from './createSoundMonitor';

/** The level above the voice threshold that fills the level bars. */
const FULL_LEVEL_DECIBELS = 25;

/** Turns the levels and hypotheses of one recognition into the engine's events. */
export function createSpeechProcessor({
  language,
  createSegmenter,
  emitEvent,
  emitFinal,
}) {
  const timeline = createAudioTimeline();
  const speech = createPendingSpeech(timeline);
  const soundMonitor = createSoundMonitor(isActive =>
    emitEvent('unrecognizedSound', { isActive }),
  );
  const segmentSpeech = createSegmenter({
    speech,
    timeline,
    language,
    emitPhrase,
    emitEvent,
  });
  let isSuspended = false;
  let captionText = '';

  function emitPhrase(tokenCount) {
    emitFinal(speech.takePhrase(tokenCount));
  }

  function updateCaption() {
    if (speech.getText() !== captionText) {
      captionText = speech.getText();
      emitEvent('partial', { text: captionText });
    }
  }

  function processPendingSpeech() {
    if (!isSuspended && speech.getTokens().length > 0) {
      segmentSpeech();
    }
    updateCaption();
  }

  function processHypothesis(hypothesis) {
    speech.applyHypothesis(hypothesis);
    if (speech.getText() !== captionText) {
      soundMonitor.resetSound();
    }
    processPendingSpeech();
  }

  function processAudioLevel(decibels) {
    timeline.addLevel(decibels);
    const level = (decibels - timeline.getThreshold()) / FULL_LEVEL_DECIBELS;
    emitEvent('audioLevel', { level: Math.min(1, Math.max(0, level)) });
    soundMonitor.addLevel(decibels, level > 0);
    processPendingSpeech();
  }

  /** Keeps all further text pending, for `flushText`. */
  function suspendSegmentation() {
    isSuspended = true;
  }

  function flushText() {
    const tokenCount = speech.getTokens().length;
    if (tokenCount > 0) {
      emitPhrase(tokenCount);
    }
    updateCaption();
    soundMonitor.resetSound();
  }

  return {
    processHypothesis,
    processAudioLevel,
    suspendSegmentation,
    flushText,
  };
}

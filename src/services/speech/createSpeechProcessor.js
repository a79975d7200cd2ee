import { createAudioTimeline, FRAME_MS } from './createAudioTimeline';
import { createPendingSpeech } from './createPendingSpeech';

/** The level above the voice threshold that fills the level bars. */
const FULL_LEVEL_DECIBELS = 25;
const UNRECOGNIZED_SOUND_MS = 20000;
/** Quieter sound is not reported as unrecognized. */
const AUDIBLE_DECIBELS = -50;
/** A silence this long ends the sound that is being timed. */
const SOUND_GAP_MS = 5000;

/** Turns the levels and hypotheses of one recognition into the engine's events. */
export function createSpeechProcessor({
  language,
  createSegmenter,
  emitEvent,
  emitFinal,
}) {
  const timeline = createAudioTimeline();
  const speech = createPendingSpeech(timeline);
  const segmentSpeech = createSegmenter({
    speech,
    timeline,
    language,
    emitPhrase,
    emitEvent,
  });
  let isSuspended = false;
  let captionText = '';
  let soundMs = 0;
  let isSoundUnrecognized = false;

  function emitPhrase(tokenCount) {
    emitFinal(speech.takePhrase(tokenCount));
  }

  function updateCaption() {
    if (speech.getText() !== captionText) {
      captionText = speech.getText();
      emitEvent('partial', { text: captionText });
    }
  }

  function setSoundMs(durationMs) {
    soundMs = durationMs;
    const isActive = soundMs >= UNRECOGNIZED_SOUND_MS;
    if (isActive !== isSoundUnrecognized) {
      isSoundUnrecognized = isActive;
      emitEvent('unrecognizedSound', { isActive });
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
    if (speech.getText() && speech.getText() !== captionText) {
      setSoundMs(0);
    }
    processPendingSpeech();
  }

  function processAudioLevel(decibels) {
    timeline.addLevel(decibels);
    const level = (decibels - timeline.getThreshold()) / FULL_LEVEL_DECIBELS;
    emitEvent('audioLevel', { level: Math.min(1, Math.max(0, level)) });
    if (
      timeline.getTrailingSilenceMs() >= SOUND_GAP_MS &&
      !isSoundUnrecognized
    ) {
      setSoundMs(0);
    } else if (decibels > AUDIBLE_DECIBELS && level > 0) {
      setSoundMs(soundMs + FRAME_MS);
    }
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
    setSoundMs(0);
  }

  return {
    processHypothesis,
    processAudioLevel,
    suspendSegmentation,
    flushText,
  };
}

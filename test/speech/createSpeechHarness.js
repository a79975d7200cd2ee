import { createFakeRecognizer } from '../../dev/fakes/createFakeRecognizer';
import { FRAME_MS } from '../../src/services/speech/createAudioTimeline';
import {
  createSpeechEngine,
  SPEECH_EVENT_NAMES,
} from '../../src/services/speech/createSpeechEngine';

const SPEECH_VARIATION_DECIBELS = [4, -2, 2, -5, 5, 0, 3];
const NOISE_VARIATION_DECIBELS = [-1, 1, 0, 2];
const SCRIPT_PAUSE_MS = 500;

/** Returns, for each frame of `script`, whether it is voiced and the text spoken by its end. */
function listFrames(script, wordMs, separator) {
  const words = [];
  return script.split(' ').flatMap(item => {
    const isVoiced = item !== '|';
    const frame = { isVoiced, text: words.join(separator) };
    const frames = new Array(
      (isVoiced ? wordMs : SCRIPT_PAUSE_MS) / FRAME_MS,
    ).fill(frame);
    if (isVoiced) {
      words.push(item);
      frames[frames.length - 1] = { isVoiced, text: words.join(separator) };
    }
    return frames;
  });
}

/**
 * Returns a SpeechEngine over a fake recognizer with `behavior`, its recorded
 * `events` by name, and functions that send it audio without advancing timers.
 */
export function createSpeechHarness({
  behavior,
  speechDecibels = -28,
  noiseDecibels = -57,
} = {}) {
  const { recognizer, controls } = createFakeRecognizer({
    network: { isAvailable: true },
  });
  Object.assign(controls.behavior, behavior);
  const engine = createSpeechEngine(recognizer);
  const events = Object.fromEntries(SPEECH_EVENT_NAMES.map(name => [name, []]));
  SPEECH_EVENT_NAMES.forEach(name =>
    engine.addListener(name, payload => events[name].push(payload)),
  );
  let frameIndex = 0;

  function sendLevels(durationMs, isVoiced) {
    const baseDecibels = isVoiced ? speechDecibels : noiseDecibels;
    const variations = isVoiced
      ? SPEECH_VARIATION_DECIBELS
      : NOISE_VARIATION_DECIBELS;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
      controls.emitAudioLevel(
        baseDecibels + variations[frameIndex++ % variations.length],
      );
    }
  }

  /**
   * Sends the levels and partials of `script`, in which `|` is a pause. Returns
   * after the last word has arrived, and sends no final.
   */
  function speakScript(
    script,
    {
      wordMs = 400,
      lagMs = 0,
      updateIntervalMs = FRAME_MS,
      separator = ' ',
    } = {},
  ) {
    const frames = listFrames(script, wordMs, separator);
    const wholeText = frames.at(-1).text;
    let sentText = '';
    for (
      let index = 0;
      index < frames.length || sentText !== wholeText;
      index += 1
    ) {
      sendLevels(FRAME_MS, frames[index]?.isVoiced);
      const recognizedIndex = Math.min(
        index - lagMs / FRAME_MS,
        frames.length - 1,
      );
      const text = frames[recognizedIndex]?.text ?? '';
      if (
        text !== sentText &&
        ((index + 1) * FRAME_MS) % updateIntervalMs === 0
      ) {
        sentText = text;
        controls.emitHypothesis(text);
      }
    }
  }

  return {
    engine,
    controls,
    events,
    speakScript,
    sendSound: durationMs => sendLevels(durationMs, true),
    sendSilence: durationMs => sendLevels(durationMs, false),
    sendPartial: text => controls.emitHypothesis(text),
    sendFinal: text => controls.emitHypothesis(text, true),
    startRecognition: options =>
      engine.startRecognition({
        language: 'en',
        allowOnline: false,
        segmentation: 'phrase',
        ...options,
      }),
    getPhrases: () => events.final.map(final => final.text),
    getVoicedSeconds: () =>
      events.final.reduce((sum, final) => sum + final.voicedSeconds, 0),
  };
}

/** Returns a started harness with every language on the device. `options` go to both the harness and `startRecognition`. */
export async function startSpeechHarness(options) {
  const harness = createSpeechHarness({
    ...options,
    behavior: { statusByLanguage: {} },
  });
  await harness.startRecognition(options);
  return harness;
}

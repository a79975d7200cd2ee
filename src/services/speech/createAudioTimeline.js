import { calculatePercentile } from './calculatePercentile';

/** The audio that one level covers. Frame indices are the clock of segmentation. */
export const FRAME_MS = 100;

const HISTORY_FRAME_COUNT = 900;
const CALIBRATION_FRAME_COUNT = 200;
const NOISE_PERCENTILE = 0.05;
/** Unlike the peak, this level ignores a cough near the microphone. */
const SPEECH_PERCENTILE = 0.8;
const PEAK_PERCENTILE = 0.99;
/** A muted or starting microphone reports this, which is not the room's noise. */
const DIGITAL_SILENCE_DECIBELS = -95;
/** Levels within this range are steady noise. */
const STEADY_RANGE_DECIBELS = 6;
/** Levels within this range hold no contrast between speech and pauses. */
const MIN_CONTRAST_DECIBELS = 12;
const MAX_VOICE_MARGIN_DECIBELS = 10;
/** Sound further below the speech level is breath or echo. */
const SPEECH_RANGE_DECIBELS = 20;
/** Unless most unvoiced frames are this far below the threshold, the noise crosses it too. */
const SILENCE_MARGIN_DECIBELS = 2;
const MIN_SILENT_SHARE = 0.8;
/** A frame this far below its neighbor holds at most a fifth as much speech. */
const PARTIAL_FRAME_DECIBELS = 7;
/** A word as short as one frame rises further above the threshold than this. */
const NOISE_SPIKE_DECIBELS = 6;
const MAX_BRIDGED_GAP_MS = 250;

function isAboveDigitalSilence(level) {
  return level > DIGITAL_SILENCE_DECIBELS;
}

function calculateVoiceThreshold(levels) {
  const signalLevels = levels.filter(isAboveDigitalSilence);
  if (signalLevels.length === 0) {
    return DIGITAL_SILENCE_DECIBELS;
  }
  const noiseFloor = calculatePercentile(signalLevels, NOISE_PERCENTILE);
  const peak = calculatePercentile(signalLevels, PEAK_PERCENTILE);
  const range = peak - noiseFloor;
  if (range < STEADY_RANGE_DECIBELS) {
    return noiseFloor + STEADY_RANGE_DECIBELS;
  }
  if (range < MIN_CONTRAST_DECIBELS) {
    return peak - MIN_CONTRAST_DECIBELS;
  }
  const speechLevel = calculatePercentile(signalLevels, SPEECH_PERCENTILE);
  return Math.max(
    noiseFloor + Math.min(range / 3, MAX_VOICE_MARGIN_DECIBELS),
    speechLevel - SPEECH_RANGE_DECIBELS,
  );
}

/**
 * Keeps the recent audio levels. Queries classify past frames with the current
 * threshold, so speech that precedes the first pause is measured correctly.
 */
export function createAudioTimeline() {
  const levels = [];
  let frameCount = 0;
  let threshold = DIGITAL_SILENCE_DECIBELS;

  function addLevel(decibels) {
    frameCount += 1;
    levels.push(decibels);
    if (levels.length > HISTORY_FRAME_COUNT) {
      levels.shift();
    }
    threshold = calculateVoiceThreshold(levels.slice(-CALIBRATION_FRAME_COUNT));
  }

  function getLevel(frameIndex) {
    return levels[frameIndex - frameCount + levels.length];
  }

  /** Returns false for a `frameIndex` outside the history. */
  function isVoiced(frameIndex) {
    return getLevel(frameIndex) > threshold;
  }

  /** Returns whether `frameIndex` borders on a pause and is mostly part of it. */
  function isPartlyVoiced(frameIndex) {
    const neighborLevels = [getLevel(frameIndex - 1), getLevel(frameIndex + 1)];
    return (
      Math.min(...neighborLevels) <= threshold &&
      Math.max(...neighborLevels) - getLevel(frameIndex) >
        PARTIAL_FRAME_DECIBELS
    );
  }

  /** Returns whether `frameIndex` is a lone frame just above the threshold, which is noise. */
  function isNoiseSpike(frameIndex) {
    return (
      !isVoiced(frameIndex - 1) &&
      !isVoiced(frameIndex + 1) &&
      getLevel(frameIndex) < threshold + NOISE_SPIKE_DECIBELS
    );
  }

  function containsPauses(windowLevels) {
    const countLevels = maxLevel =>
      windowLevels.filter(level => level <= maxLevel).length;
    const silentCount = countLevels(threshold - SILENCE_MARGIN_DECIBELS);
    return (
      silentCount * FRAME_MS >= MAX_BRIDGED_GAP_MS &&
      silentCount >= countLevels(threshold) * MIN_SILENT_SHARE
    );
  }

  /** Returns whether the levels tell pauses from speech, both lately and over the history. */
  function hasContrast() {
    // Digital silence is a pause only once the microphone has started.
    const startedLevels = levels.slice(levels.findIndex(isAboveDigitalSilence));
    return (
      containsPauses(startedLevels) &&
      containsPauses(startedLevels.slice(-CALIBRATION_FRAME_COUNT))
    );
  }

  /** Returns the first frame of the silence that ends at `endIndex`. */
  function findSilenceStart(endIndex) {
    const firstIndex = frameCount - levels.length;
    let startIndex = endIndex;
    while (startIndex > firstIndex && !isVoiced(startIndex - 1)) {
      startIndex -= 1;
    }
    return startIndex;
  }

  /** Returns `{startIndex, frameCount}` for each silence that reaches past `fromIndex`. */
  function listPauses(fromIndex) {
    const pauses = [];
    let endIndex = frameCount;
    while (endIndex > fromIndex) {
      const startIndex = findSilenceStart(endIndex);
      if (startIndex < endIndex) {
        pauses.unshift({ startIndex, frameCount: endIndex - startIndex });
      }
      endIndex = startIndex - 1;
    }
    return pauses;
  }

  /** Returns the voiced time in `[startIndex, endIndex)`, with short gaps bridged. */
  function getVoicedMs(startIndex, endIndex) {
    let voicedMs = 0;
    let gapMs = isVoiced(startIndex - 1) ? 0 : Infinity;
    for (let index = startIndex; index < endIndex; index += 1) {
      if (isVoiced(index) && !isPartlyVoiced(index) && !isNoiseSpike(index)) {
        voicedMs += FRAME_MS + (gapMs < MAX_BRIDGED_GAP_MS ? gapMs : 0);
        gapMs = 0;
      } else {
        gapMs += FRAME_MS;
      }
    }
    return voicedMs;
  }

  return {
    addLevel,
    isVoiced,
    hasContrast,
    listPauses,
    getVoicedMs,
    getFrameCount: () => frameCount,
    getThreshold: () => threshold,
    getElapsedMs: frameIndex => (frameCount - frameIndex) * FRAME_MS,
    getTrailingSilenceMs: () =>
      (frameCount - findSilenceStart(frameCount)) * FRAME_MS,
  };
}

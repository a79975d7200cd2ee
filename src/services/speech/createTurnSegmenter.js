const TURN_SILENCE_MS = 1500;
/** Ends the turn where noise hides the silence. */
const IDLE_TEXT_MS = 3500;
const LONG_TURN_MS = 30000;
const LONG_TURN_PAUSE_MS = 400;
/** Ends a turn in which no pause can be detected. */
const MAX_TURN_MS = 60000;

/** Emits `turnEnded` once, when the speaker has finished. The text stays pending. */
export function createTurnSegmenter({ speech, timeline, emitEvent }) {
  let hasEnded = false;

  function isTurnComplete() {
    const ageMs = speech.getAgeMs();
    const silenceMs = timeline.getTrailingSilenceMs();
    const unchangedMs = speech.getUnchangedMs();
    // Words that still arrive show speech too quiet for the levels.
    const isPausedFor = durationMs =>
      silenceMs >= durationMs && unchangedMs >= durationMs / 2;
    return (
      isPausedFor(
        ageMs >= LONG_TURN_MS ? LONG_TURN_PAUSE_MS : TURN_SILENCE_MS,
      ) ||
      unchangedMs >= IDLE_TEXT_MS ||
      ageMs >= MAX_TURN_MS
    );
  }

  return function segmentSpeech() {
    if (!hasEnded && isTurnComplete()) {
      hasEnded = true;
      emitEvent('turnEnded');
    }
  };
}

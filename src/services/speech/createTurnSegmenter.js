const TURN_SILENCE_MS = 1500;
/** Ends the turn where noise hides the silence. */
const IDLE_TEXT_MS = 3500;
const LONG_TURN_MS = 30000;
const LONG_TURN_SILENCE_MS = 400;
/** Ends a turn in which no pause can be detected. */
const MAX_TURN_MS = 60000;

/** Returns the function that emits `turnEnded` once. The text stays pending until the stop. */
export function createTurnSegmenter({ speech, emitEvent }) {
  let hasEnded = false;

  function isTurnComplete() {
    const ageMs = speech.getAgeMs();
    const minSilenceMs =
      ageMs >= LONG_TURN_MS ? LONG_TURN_SILENCE_MS : TURN_SILENCE_MS;
    return (
      speech.getSilenceMs() >= minSilenceMs ||
      speech.getUnchangedMs() >= IDLE_TEXT_MS ||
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

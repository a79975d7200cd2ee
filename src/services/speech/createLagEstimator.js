const MAX_LAG_FRAME_COUNT = 20;
/** The weight that earlier observations keep at each new one. */
const SCORE_DECAY = 0.99;

/**
 * Estimates how far the recognizer's text trails the audio. New text follows
 * speech, so the lag is the shift that moves most arrivals onto voiced frames.
 */
export function createLagEstimator(timeline) {
  let scores = new Array(MAX_LAG_FRAME_COUNT + 1).fill(0);

  function recordTextArrival() {
    const lastIndex = timeline.getFrameCount() - 1;
    scores = scores.map(
      (score, lag) =>
        score * SCORE_DECAY + (timeline.isVoiced(lastIndex - lag) ? 1 : 0),
    );
  }

  /** Returns the longest of the best lags, because waiting loses no word. */
  function getLagFrameCount() {
    const bestScore = Math.max(...scores);
    return bestScore > 0 ? scores.lastIndexOf(bestScore) : 0;
  }

  return { recordTextArrival, getLagFrameCount };
}

import { calculatePercentile } from './calculatePercentile';

const MAX_LAG_FRAME_COUNT = 20;
/** The weight that earlier arrivals keep at each new one. */
const LAG_SCORE_DECAY = 0.99;
const REWRITE_HISTORY_COUNT = 50;
const REWRITE_PERCENTILE = 0.9;
const MIN_REWRITE_AGE_MS = 200;
const MAX_REWRITE_AGE_MS = 1500;

/** Learns how far the recognizer trails the audio of `timeline`, and how late it rewrites words. */
export function createRecognizerProfile(timeline) {
  let lagScores = new Array(MAX_LAG_FRAME_COUNT + 1).fill(0);
  let lagFrameCount = 0;
  let rewriteAgesMs = [];
  let rewriteAgeMs = MIN_REWRITE_AGE_MS;

  // New words follow speech, so the lag is the shift that moves most arrivals onto voiced frames.
  function recordWordArrival() {
    const lastIndex = timeline.getFrameCount() - 1;
    lagScores = lagScores.map(
      (score, lag) =>
        score * LAG_SCORE_DECAY + (timeline.isVoiced(lastIndex - lag) ? 1 : 0),
    );
    const bestScore = Math.max(...lagScores);
    // The longest of equal lags is chosen, because waiting loses no word.
    lagFrameCount = bestScore > 0 ? lagScores.lastIndexOf(bestScore) : 0;
  }

  /** `ageMs` is the age of the first word that a hypothesis replaced, or 0 for none. */
  function recordRewrite(ageMs) {
    rewriteAgesMs = [...rewriteAgesMs, ageMs].slice(-REWRITE_HISTORY_COUNT);
    const typicalAgeMs = calculatePercentile(rewriteAgesMs, REWRITE_PERCENTILE);
    rewriteAgeMs = Math.min(
      Math.max(typicalAgeMs, MIN_REWRITE_AGE_MS),
      MAX_REWRITE_AGE_MS,
    );
  }

  return {
    recordWordArrival,
    recordRewrite,
    getLagFrameCount: () => lagFrameCount,
    /** Returns the age after which the recognizer seldom changes a word. */
    getRewriteAgeMs: () => rewriteAgeMs,
  };
}

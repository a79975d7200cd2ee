/** Returns the billed total and the median delay (null when nothing has played). */
export function summarizePhrases(phrases) {
  const delaysMs = phrases
    .map(phrase => phrase.delayMs)
    .filter(delayMs => delayMs !== null)
    .sort((first, second) => first - second);
  return {
    billedSeconds: phrases.reduce(
      (sum, phrase) => sum + phrase.billedSeconds,
      0,
    ),
    medianDelayMs: delaysMs[Math.floor(delaysMs.length / 2)] ?? null,
  };
}

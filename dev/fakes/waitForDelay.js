/** Resolves after `delayMs`: without a timer for 0, and never for Infinity. */
export function waitForDelay(delayMs) {
  return new Promise(resolve => {
    if (delayMs === 0) {
      resolve();
    } else if (delayMs !== Infinity) {
      setTimeout(resolve, delayMs);
    }
  });
}

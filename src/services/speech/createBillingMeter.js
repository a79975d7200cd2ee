import { estimateSpeechMs, FAST_RATE, SLOWEST_RATE } from './estimateSpeechMs';

/** Returns the function that measures each phrase's billable time in `timeline`, in spoken order. */
export function createBillingMeter(timeline) {
  /** The previous phrase's time that may have been pauses, and was not billed. */
  let uncertainMs = 0;

  return function measureBillableMs(tokens, startIndex, endIndex) {
    const voicedMs = Math.min(
      timeline.getVoicedMs(startIndex, endIndex),
      estimateSpeechMs(tokens, SLOWEST_RATE),
    );
    if (timeline.hasContrast()) {
      // Recognition that starts during speech has no contrast until the first pause.
      const billableMs = voicedMs + uncertainMs;
      uncertainMs = 0;
      return billableMs;
    }
    const billableMs = Math.min(voicedMs, estimateSpeechMs(tokens, FAST_RATE));
    uncertainMs = voicedMs - billableMs;
    return billableMs;
  };
}

import { isUnspacedScript } from './tokenizeText';

/** About a third of the usual speaking rate, after a hesitation. */
export const SLOWEST_RATE = {
  letterMs: 200,
  syllableMs: 600,
  digitMs: 800,
  hesitationMs: 1000,
};
/** Faster than most speakers. */
export const FAST_RATE = {
  letterMs: 55,
  syllableMs: 110,
  digitMs: 200,
  hesitationMs: 0,
};

function estimateTokenMs({ key }, { letterMs, syllableMs, digitMs }) {
  if (/\d/.test(key)) {
    return key.length * digitMs;
  }
  if (isUnspacedScript(key)) {
    return syllableMs;
  }
  return key.length * (/[가-힣]/.test(key) ? syllableMs : letterMs);
}

/** Returns the time that saying `tokens` takes at `rate`. */
export function estimateSpeechMs(tokens, rate) {
  return tokens.reduce(
    (sum, token) => sum + estimateTokenMs(token, rate),
    rate.hesitationMs,
  );
}

import { isUnspacedScript } from './tokenizeText';

// About a third of the usual speaking rate.
const LETTER_MS = 200;
const SYLLABLE_MS = 600;
const DIGIT_MS = 800;
const HESITATION_MS = 1000;

function estimateTokenMs({ key }) {
  if (/\d/.test(key)) {
    return key.length * DIGIT_MS;
  }
  if (isUnspacedScript(key)) {
    return SYLLABLE_MS;
  }
  return key.length * (/[가-힣]/.test(key) ? SYLLABLE_MS : LETTER_MS);
}

/** Returns the longest time that saying `tokens` could plausibly take. */
export function estimateMaxSpeechMs(tokens) {
  return tokens.reduce(
    (sum, token) => sum + estimateTokenMs(token),
    HESITATION_MS,
  );
}

// Android's TextToSpeech rejects 4,000 characters or more.
const MAX_CHUNK_LENGTH = 3000;
// In order of preference: a sentence end, whitespace, any whole code point.
const CHUNK_PATTERNS = [
  /^[\s\S]*(?:[.!?؟।]\s|[。！？\n])/,
  /^[\s\S]*\s/,
  /^[\s\S]*[^\uD800-\uDBFF]/,
];

/** Splits `text` into chunks that the voice engine accepts and that join to `text`. */
export function splitSpeechText(text) {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  const prefix = text.slice(0, MAX_CHUNK_LENGTH);
  const pattern = CHUNK_PATTERNS.find(candidate => candidate.test(prefix));
  const chunk = pattern ? prefix.match(pattern)[0] : prefix;
  return [chunk, ...splitSpeechText(text.slice(chunk.length))];
}

// Hermes has no Intl.Segmenter. A character is a flag, or a code point with its marks,
// skin tone, tags and Thai SARA AM, continued across a joiner or a Devanagari virama.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200d.|\u094d\p{L}|\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u0e33)*/gsu;

/** Returns the user-perceived characters of `text`, in NFC. */
export function splitCharacters(text) {
  return text.normalize('NFC').match(CHARACTER) ?? [];
}

const SAMPLE_LINES = [
  { es: 'Bienvenidos a la Alhambra.', en: 'Welcome to the Alhambra.' },
];

/** Returns the translation of a sample line, or undefined for other text. */
export function findSampleTranslation(text, sourceLang, targetLang) {
  return SAMPLE_LINES.find(line => line[sourceLang] === text)?.[targetLang];
}

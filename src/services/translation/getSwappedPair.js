/**
 * Returns the pair after a swap. `sourceLang` is null when it is not detected; then, or
 * when it equals `targetLang`, the new target is the first other one of `fallbackLanguages`.
 */
export function getSwappedPair({ sourceLang, targetLang }, fallbackLanguages) {
  return {
    sourceLang: targetLang,
    targetLang: [sourceLang, ...fallbackLanguages].find(
      language => language && language !== targetLang,
    ),
  };
}

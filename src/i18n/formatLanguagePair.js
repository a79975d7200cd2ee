/** Returns the pair's names with an arrow, which points both ways in Conversation. */
export function formatLanguagePair(t, { mode, sourceLang, targetLang }) {
  // U+FE0E selects the text form of the two-way arrow, which is otherwise an emoji.
  const arrow = mode === 'conversation' ? '↔\uFE0E' : '→';
  return `${t(`languages.${sourceLang}`)} ${arrow} ${t(`languages.${targetLang}`)}`;
}

const QUALITIES = ['premium', 'enhanced', 'default'];

/**
 * Returns the first of `preferredVoiceIds` that is in `voices`, otherwise the
 * voice of the best quality, or undefined when `voices` is empty.
 */
export function selectVoice(voices, preferredVoiceIds) {
  const candidates = [
    ...preferredVoiceIds.map(id => voices.find(voice => voice.id === id)),
    ...QUALITIES.map(name => voices.find(voice => voice.quality === name)),
  ];
  return candidates.find(Boolean);
}

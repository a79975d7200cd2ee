/** Returns the voice preferences and speed of `mode`, with the defaults applied. */
export function getVoiceSettings(preferences, mode) {
  const { voiceId, speed, catchUp = false } = preferences[mode];
  return {
    preferredVoiceIds: [voiceId, preferences.defaultVoiceId],
    speed: speed ?? preferences.defaultSpeed,
    catchUp,
  };
}

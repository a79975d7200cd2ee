import {
  SETTING_FIELDS_BY_MODE,
  SETTING_VALIDATORS,
} from '../preferences/modeSettings';

/**
 * Returns the draft for `choices`: a `name`, a `mode` and any settings. A setting that
 * is missing, or invalid in that mode, takes the mode's current value. `choices` is
 * kept whole by the caller, so a change of mode and back loses nothing.
 */
export function resolveSetupDraft(choices, preferences, voicesByLanguage) {
  const { name, mode } = choices;
  const draft = { name, mode };
  for (const field of SETTING_FIELDS_BY_MODE[mode]) {
    const isValid = SETTING_VALIDATORS[field](choices[field], mode);
    draft[field] = isValid ? choices[field] : preferences[mode][field];
  }
  // A mode's current voice can belong to a language that the mode used earlier.
  const isVoiceInstalled = voicesByLanguage[draft.targetLang]?.some(
    voice => voice.id === draft.voiceId,
  );
  if (choices.voiceId === undefined && !isVoiceInstalled) {
    draft.voiceId = null;
  }
  return draft;
}

import { UI_LANGUAGE_CODES } from '../../constants/languages';
import { MODES } from '../../constants/modes';
import {
  isBoolean,
  isOptionalId,
  isSpeed,
  SETTING_VALIDATORS,
} from './modeSettings';

const VALIDATORS = {
  ...SETTING_VALIDATORS,
  uiLanguage: value => ['system', ...UI_LANGUAGE_CODES].includes(value),
  appearance: value => ['system', 'light', 'dark'].includes(value),
  allowOnlineRecognition: isBoolean,
  defaultVoiceId: isOptionalId,
  defaultSpeed: isSpeed,
  starterGranted: isBoolean,
  activeSetupId: isOptionalId,
  isFarPanelRotated: isBoolean,
};

/** Returns `defaults` with each valid value of `stored`. `mode` is set within a mode's settings. */
export function mergePreferences(defaults, stored, mode) {
  const preferences = { ...defaults };
  for (const field of Object.keys(defaults)) {
    const value = stored?.[field];
    if (MODES.includes(field)) {
      preferences[field] = mergePreferences(defaults[field], value, field);
    } else if (VALIDATORS[field](value, mode)) {
      preferences[field] = value;
    }
  }
  return preferences;
}

import {
  INPUT_MICS,
  MAX_SPEED,
  MIN_SPEED,
  OUTPUT_ROUTES_BY_MODE,
} from '../../constants/audio';
import { DETECT_LANGUAGE, LANGUAGE_CODES } from '../../constants/languages';

const COMMON_FIELDS = ['sourceLang', 'targetLang', 'voiceId', 'speed'];
const LIVE_FIELDS = [...COMMON_FIELDS, 'inputMic', 'outputRoute'];

/** The settings that each mode uses, in preferences and in setups. */
export const SETTING_FIELDS_BY_MODE = {
  interpreter: [...LIVE_FIELDS, 'catchUp'],
  conversation: [...LIVE_FIELDS, 'autoTurn'],
  translate: COMMON_FIELDS,
};

export const isBoolean = value => typeof value === 'boolean';
export const isOptionalId = value =>
  value === null || typeof value === 'string';
export const isSpeed = value =>
  Number.isFinite(value) && value >= MIN_SPEED && value <= MAX_SPEED;

/** The predicate `(value, mode)` of each setting. A null voice or speed means the default. */
export const SETTING_VALIDATORS = {
  sourceLang: (value, mode) =>
    LANGUAGE_CODES.includes(value) ||
    (mode === 'translate' && value === DETECT_LANGUAGE),
  targetLang: value => LANGUAGE_CODES.includes(value),
  voiceId: isOptionalId,
  speed: value => value === null || isSpeed(value),
  inputMic: value => INPUT_MICS.includes(value),
  outputRoute: (value, mode) => OUTPUT_ROUTES_BY_MODE[mode].includes(value),
  catchUp: isBoolean,
  autoTurn: isBoolean,
};

/** Returns the settings of `setup` that its mode uses. */
export function getModeSettings(setup) {
  const fields = SETTING_FIELDS_BY_MODE[setup.mode];
  return Object.fromEntries(fields.map(field => [field, setup[field]]));
}

/** Returns whether `preferences` holds every setting of `setup`. */
export function isSetupApplied(setup, preferences) {
  return SETTING_FIELDS_BY_MODE[setup.mode].every(
    field => setup[field] === preferences[setup.mode][field],
  );
}

import { MAX_SETUP_NAME_LENGTH } from '../../constants/limits';
import { MODES } from '../../constants/modes';
import {
  SETTING_FIELDS_BY_MODE,
  SETTING_VALIDATORS,
} from '../preferences/modeSettings';
import { splitCharacters } from '../../utils/splitCharacters';

// One character can carry any number of marks; the longest emoji has 15 code units.
const MAX_NAME_CODE_UNITS = MAX_SETUP_NAME_LENGTH * 16;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

function getNameErrorCode(name) {
  if (typeof name !== 'string' || !VISIBLE_CHARACTER.test(name)) {
    return 'required';
  }
  const trimmedName = name.trim();
  const isTooLong =
    trimmedName.length > MAX_NAME_CODE_UNITS ||
    splitCharacters(trimmedName).length > MAX_SETUP_NAME_LENGTH;
  return isTooLong ? 'tooLong' : null;
}

/**
 * Returns an error code for each invalid field of `draft`, or `{}`: `required` or
 * `tooLong` for `name`, `sameLanguage` for `targetLang`, `outOfRange` for `speed`,
 * and otherwise `invalid`. Fields that the mode does not use are ignored.
 */
export function validateSetup(draft) {
  const errors = {};
  const nameErrorCode = getNameErrorCode(draft.name);
  if (nameErrorCode) {
    errors.name = nameErrorCode;
  }
  if (!MODES.includes(draft.mode)) {
    return { ...errors, mode: 'invalid' };
  }
  for (const field of SETTING_FIELDS_BY_MODE[draft.mode]) {
    if (!SETTING_VALIDATORS[field](draft[field], draft.mode)) {
      errors[field] = field === 'speed' ? 'outOfRange' : 'invalid';
    }
  }
  if (!errors.targetLang && draft.sourceLang === draft.targetLang) {
    errors.targetLang = 'sameLanguage';
  }
  return errors;
}

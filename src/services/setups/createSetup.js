import { createCodedError } from '../../utils/createCodedError';
import { getModeSettings } from '../preferences/modeSettings';
import { createRecord, isRecord } from '../storage/createRecord';
import { validateSetup } from './validateSetup';

export const SETUP_KEY_PREFIX = 'setup.';

/** The values of the fields that a setup's mode does not use. */
const UNUSED_SETTINGS = {
  inputMic: 'phone',
  outputRoute: 'automatic',
  catchUp: false,
  autoTurn: true,
};

export function isSetup(value) {
  return isRecord(value) && Object.keys(validateSetup(value)).length === 0;
}

/** Returns the setup to store for `draft`, with the identity of `previousSetup` if given. */
export function createSetup(draft, previousSetup) {
  const invalidFields = Object.keys(validateSetup(draft));
  if (invalidFields.length > 0) {
    const message = `draft has invalid fields: ${invalidFields.join(', ')}`;
    throw createCodedError('invalid', message);
  }
  const setup = createRecord({
    name: draft.name.trim(),
    mode: draft.mode,
    ...UNUSED_SETTINGS,
    ...getModeSettings(draft),
  });
  const { id, createdAt } = previousSetup ?? setup;
  return { ...setup, id, createdAt, updatedAt: setup.createdAt };
}

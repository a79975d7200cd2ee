import {
  MAX_FAVORITE_COUNT,
  MAX_FAVORITE_TEXT_LENGTH,
} from '../../constants/limits';
import { createCodedError } from '../../utils/createCodedError';
import { createRecord, isRecord } from '../storage/createRecord';

export const FAVORITE_KEY_PREFIX = 'favorite.';

const CONTENT_FIELDS = [
  'sourceText',
  'translatedText',
  'sourceLang',
  'targetLang',
];

export function hasContent(phrase) {
  return CONTENT_FIELDS.every(field => typeof phrase?.[field] === 'string');
}

export function isFavorite(value) {
  return isRecord(value) && hasContent(value);
}

/** Returns a key that is equal for phrases that read the same. */
export function getContentKey(phrase) {
  return CONTENT_FIELDS.map(field => phrase[field].trim())
    .join('\0')
    .replace(/\r\n/g, '\n')
    .normalize('NFC');
}

/** Returns a new favorite with only the content of `phrase`. */
export function createFavorite(phrase) {
  if (!hasContent(phrase)) {
    const message = `phrase needs the strings ${CONTENT_FIELDS.join(', ')}`;
    throw createCodedError('invalid', message);
  }
  const { sourceText, translatedText, sourceLang, targetLang } = phrase;
  const textLength = sourceText.length + translatedText.length;
  if (textLength > MAX_FAVORITE_TEXT_LENGTH) {
    const message = `textLength=${textLength} exceeds ${MAX_FAVORITE_TEXT_LENGTH}`;
    throw createCodedError('tooLong', message);
  }
  return createRecord({ sourceText, translatedText, sourceLang, targetLang });
}

export function checkFavoriteCount(favoriteCount) {
  if (favoriteCount > MAX_FAVORITE_COUNT) {
    const message = `favoriteCount=${favoriteCount} exceeds ${MAX_FAVORITE_COUNT}`;
    throw createCodedError('limitReached', message);
  }
}

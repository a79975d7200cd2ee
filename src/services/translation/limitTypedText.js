import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { splitCharacters } from '../../utils/splitCharacters';

/** An edit with more UTF-16 code units than this is refused without being read. */
export const MAX_EDIT_CODE_UNITS = 4 * MAX_TEXT_LENGTH;

function countCommonPrefix(previousCharacters, characters) {
  const index = previousCharacters.findIndex(
    (character, offset) => character !== characters[offset],
  );
  return index === -1 ? previousCharacters.length : index;
}

/** Returns the index in `characters` at which the text that an edit inserted ends. */
function findInsertionEnd(previousCharacters, characters) {
  const prefixLength = countCommonPrefix(previousCharacters, characters);
  const suffixLength = countCommonPrefix(
    previousCharacters.slice(prefixLength).reverse(),
    characters.slice(prefixLength).reverse(),
  );
  return characters.length - suffixLength;
}

/**
 * Returns the field's `text` after an edit, and `overflow`: null, `truncated` or
 * `refused`. Only inserted text is removed, so an edit in the middle keeps the end.
 */
export function limitTypedText(previousText, editedText) {
  if (editedText.length > MAX_EDIT_CODE_UNITS) {
    return { text: previousText, overflow: 'refused' };
  }
  const text = editedText.replace(/\r\n/g, '\n');
  const characters = splitCharacters(text);
  const excessCount = characters.length - MAX_TEXT_LENGTH;
  if (excessCount <= 0) {
    return { text, overflow: null };
  }
  const insertionEnd = findInsertionEnd(
    splitCharacters(previousText),
    characters,
  );
  characters.splice(insertionEnd - excessCount, excessCount);
  return { text: characters.join(''), overflow: 'truncated' };
}

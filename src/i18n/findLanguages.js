import {
  DETECT_LANGUAGE,
  LANGUAGE_CODES,
  LANGUAGES,
} from '../constants/languages';
import { normalizeSearchText } from '../utils/normalizeSearchText';

/** Returns the codes whose translated or native name contains `query`, sorted by translated name. */
export function findLanguages({ t, uiLanguage, query, includesDetect }) {
  const getName = code => t(`languages.${code}`);
  const collator = new Intl.Collator(uiLanguage);
  const sortedCodes = [...LANGUAGE_CODES].sort((first, second) =>
    collator.compare(getName(first), getName(second)),
  );
  const searchText = normalizeSearchText(query);

  return [...(includesDetect ? [DETECT_LANGUAGE] : []), ...sortedCodes].filter(
    code =>
      [getName(code), LANGUAGES[code]?.nativeName ?? ''].some(name =>
        normalizeSearchText(name).includes(searchText),
      ),
  );
}

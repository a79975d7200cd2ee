export const MAX_FAVORITE_COUNT = 20000;

/**
 * UTF-16 code units in a favorite's two texts together. JSON needs at most
 * 6 bytes for each, so a stored favorite stays below 256 KB.
 */
export const MAX_FAVORITE_TEXT_LENGTH = 40000;

export const MAX_SETUP_COUNT = 200;

/** User-perceived characters in a setup's trimmed name. */
export const MAX_SETUP_NAME_LENGTH = 40;

/** Characters in Translate's text field. */
export const MAX_TEXT_LENGTH = 5000;

const i18next = require('i18next');

// The app's source files are ES modules without the extensions that Node requires.
require('@babel/register')({ only: [/[\\/]src[\\/]i18n[\\/]/] });
const { resources } = require('../../src/i18n/resources');

/** Returns `t(key, options)` for `language`. It throws on an unknown key. */
function createTranslator(language) {
  const i18n = i18next.createInstance();
  i18n.init({
    resources,
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`No string for key "${key}" in language "${language}"`);
    },
  });
  return i18n.t;
}

module.exports = { createTranslator };

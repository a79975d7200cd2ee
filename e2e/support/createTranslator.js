// The app's source files are ES modules without the extensions that Node requires.
require('@babel/register')({
  only: [/[\\/]src[\\/](constants|i18n|utils)[\\/]/],
});
const { createI18n } = require('../../src/i18n/createI18n');

/** Returns the app's `t(key, options)` for `language`. It throws on an unknown key. */
function createTranslator(language) {
  const i18n = createI18n(language);
  return (key, options) => {
    if (!i18n.exists(key, options)) {
      throw new Error(`No string for key "${key}" in language "${language}"`);
    }
    return i18n.t(key, options);
  };
}

module.exports = { createTranslator };

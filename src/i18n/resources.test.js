import { LANGUAGE_CODES } from '../constants/languages';
import { createI18n, resolveUiLanguage } from './createI18n';
import { PANEL_PROMPTS } from './panelPrompts';
import { resources } from './resources';

function getEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : getEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    getEntries(resources[language].translation).map(([key, text]) => [
      key,
      (text.match(/{{\w+/g) ?? []).sort(),
    ]),
  );
}

it.each(['es', 'nl'])(
  'has the English keys and placeholders in %s',
  language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);

it.each(LANGUAGE_CODES)('names the language %s', language => {
  expect(resources.en.translation.languages[language]).toEqual(
    expect.any(String),
  );
});

it.each(LANGUAGE_CODES)('has every panel prompt in %s', language => {
  expect(Object.keys(PANEL_PROMPTS[language])).toEqual(
    Object.keys(PANEL_PROMPTS.en),
  );
});

it("uses the first of the phone's languages that the interface has", () => {
  expect(resolveUiLanguage('system', ['fr', 'nl', 'en'])).toBe('nl');
});

it("uses English when the interface has none of the phone's languages", () => {
  expect(resolveUiLanguage('system', ['ja'])).toBe('en');
});

it("inserts users' text literally", () => {
  const name = '{{count}} $t(common.close) <b> $&';
  expect(createI18n('en').t('header.activeSetup', { name })).toBe(
    `Setup: ${name}`,
  );
});

it('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.replaceProperty(global, 'Intl', { NumberFormat: Intl.NumberFormat });
  const { t } = createI18n('nl');
  const labels = [1, 2].map(count => t('review.phrases', { count }));
  jest.restoreAllMocks();
  expect(labels).toEqual(['zin', 'zinnen']);
});

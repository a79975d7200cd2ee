import { LANGUAGE_CODES } from '../constants/languages';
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

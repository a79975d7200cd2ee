import { createI18n, resolveUiLanguage } from './createI18n';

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

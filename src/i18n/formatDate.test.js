import { createI18n } from './createI18n';
import { formatDate, formatDateTime } from './formatDate';

const TODAY = new Date(2027, 2, 1, 0, 5);

it.each([
  ['en', new Date(2027, 2, 1, 23, 59), 'Today'],
  ['es', new Date(2027, 1, 28, 23, 59), 'Ayer'],
  ['en', new Date(2027, 0, 9), 'Jan 9'],
  ['es', new Date(2027, 0, 9), '9 ene'],
  ['en', new Date(2026, 2, 1), 'Mar 1, 2026'],
])('in %s formats %s as "%s"', (language, date, expectedText) => {
  expect(formatDate(createI18n(language), date.toISOString(), TODAY)).toBe(
    expectedText,
  );
});

it('adds the time in the notation of the interface language', () => {
  const isoTime = new Date(2027, 2, 1, 16, 2).toISOString();

  expect(formatDateTime(createI18n('nl'), isoTime, TODAY)).toBe(
    'Vandaag, 16:02',
  );
});

import { LANGUAGE_CODES } from '../../src/constants/languages';
import { findSampleTranslation } from './findSampleTranslation';
import { getSampleLines, SAMPLE_TALKS } from './talks';

it.each(LANGUAGE_CODES)('translates every sample line into %s', targetLang => {
  for (const { kind, language, lines } of SAMPLE_TALKS) {
    expect(
      lines.map(line => findSampleTranslation(line, language, targetLang)),
    ).toEqual(getSampleLines(kind, targetLang));
  }
});

it('translates consecutive clauses of different lines', () => {
  expect(
    findSampleTranslation(
      'Bienvenidos a la Alhambra. Me llamo Carmen,',
      'es',
      'en',
    ),
  ).toBe('Welcome to the Alhambra. My name is Carmen,');
});

it('translates the start of a clause', () => {
  expect(findSampleTranslation('Los sultanes vivieron', 'es', 'en')).toBe(
    'The sultans lived',
  );
});

it('returns undefined for text outside the samples', () => {
  expect(findSampleTranslation('Hola', 'es', 'en')).toBeUndefined();
});

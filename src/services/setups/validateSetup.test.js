import { validateSetup } from './validateSetup';
import { createDraft } from '../../../test/testData';

it.each([
  'a',
  'e\u0301',
  '😀',
  '👍🏽',
  '👨‍👩‍👧‍👦',
  '🇳🇱',
  '1️⃣',
  'น้ำ',
  'क्षि',
  '\u1112\u1161\u11ab',
])('counts %p as one character of the name', character => {
  const validateName = count =>
    validateSetup(createDraft({ name: ` ${character.repeat(count)} ` }));
  expect(validateName(40)).toEqual({});
  expect(validateName(41)).toEqual({ name: 'tooLong' });
});

it.each([
  [{ name: '' }, { name: 'required' }],
  [{ name: ' \t\u200b' }, { name: 'required' }],
  [{ targetLang: 'it' }, { targetLang: 'sameLanguage' }],
  [{ targetLang: 'xx' }, { targetLang: 'invalid' }],
  [{ sourceLang: 'detect' }, { sourceLang: 'invalid' }],
  [{ speed: 0.45 }, { speed: 'outOfRange' }],
  [{ speed: 2.05 }, { speed: 'outOfRange' }],
  [{ speed: NaN }, { speed: 'outOfRange' }],
  [{ outputRoute: 'speaker' }, { outputRoute: 'invalid' }],
  [{ mode: 'other' }, { mode: 'invalid' }],
])('rejects %p with %p', (changes, expected) => {
  expect(validateSetup(createDraft(changes))).toEqual(expected);
});

it('rejects one character with 100,000 marks', () => {
  const name = `a${'\u0301'.repeat(100000)}`;
  expect(validateSetup(createDraft({ name }))).toEqual({ name: 'tooLong' });
});

it.each([
  { speed: 0.5 },
  { speed: 2 },
  { speed: null },
  { mode: 'conversation', outputRoute: 'speaker' },
  { mode: 'translate', sourceLang: 'detect', outputRoute: undefined },
])('accepts %p', changes => {
  expect(validateSetup(createDraft(changes))).toEqual({});
});

import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { limitTypedText } from './limitTypedText';

const ALMOST_FULL_TEXT = 'a'.repeat(MAX_TEXT_LENGTH - 1);

it.each([
  ['an emoji', '😀'],
  ['a joined emoji', '👩🏽‍🚀'],
  ['a flag', '🇳🇱'],
  ['a letter with a combining mark', 'x\u0301'],
  ['a Thai syllable', 'น้ำ'],
  ['a Devanagari conjunct', 'क्षि'],
])('keeps %s whole as the last character', (_, character) => {
  expect(limitTypedText('', ALMOST_FULL_TEXT + character.repeat(2))).toEqual({
    text: ALMOST_FULL_TEXT + character,
    overflow: 'truncated',
  });
});

it('counts CRLF as one character', () => {
  expect(limitTypedText('', `${ALMOST_FULL_TEXT}\r\n`).overflow).toBeNull();
});

it('keeps the end of the text when an insertion in the middle exceeds the limit', () => {
  const { text } = limitTypedText('<>', `<${'b'.repeat(6000)}>`);

  expect(text).toBe(`<${'b'.repeat(MAX_TEXT_LENGTH - 2)}>`);
});

it('leaves a full text unchanged by a keystroke at its start', () => {
  const fullText = `${ALMOST_FULL_TEXT}.`;

  expect(limitTypedText(fullText, `b${fullText}`).text).toBe(fullText);
});

it('refuses one character with an unbounded number of marks', () => {
  expect(limitTypedText('a', `a${'\u0301'.repeat(100000)}`)).toEqual({
    text: 'a',
    overflow: 'refused',
  });
});

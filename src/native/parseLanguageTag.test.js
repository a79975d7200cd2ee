import { LANGUAGE_CODES } from '../constants/languages';
import { parseLanguageTag } from './parseLanguageTag';

it('maps each language code of the app to itself', () => {
  const languages = LANGUAGE_CODES.map(code => parseLanguageTag(code).language);
  expect(languages).toEqual(LANGUAGE_CODES);
});

it.each([
  ['en-GB', 'en', 'GB'],
  ['pt_BR', 'pt', 'BR'],
  ['en-Latn-US', 'en', 'US'],
  ['en-us-x-tpf-local', 'en', 'US'],
  ['ar-001', 'ar', null],
  ['in-ID', 'id', 'ID'],
  ['deu-DEU', 'de', null],
  ['eng-x-lvariant-f00', 'en', null],
  ['zh', 'zh-Hans', null],
  ['zh-CN', 'zh-Hans', 'CN'],
  ['zh-SG', 'zh-Hans', 'SG'],
  ['zh-TW', 'zh-Hant', 'TW'],
  ['zh-HK', 'zh-Hant', 'HK'],
  ['zh-Hans-HK', 'zh-Hans', 'HK'],
  ['cmn-Hans-CN', 'zh-Hans', 'CN'],
  ['cmn-Hant-TW', 'zh-Hant', 'TW'],
  ['cmn-TW', 'zh-Hant', 'TW'],
])('maps %s to language %s and region %s', (tag, language, region) => {
  expect(parseLanguageTag(tag)).toEqual({ language, region });
});

it.each(['zh-Latn', 'ar-Latn', 'hi-Latn', 'ja-Latn', 'ru-Latn'])(
  'has no language for the romanized tag %s',
  tag => {
    expect(parseLanguageTag(tag).language).toBeNull();
  },
);

it.each(['yue', 'yue-Hant-HK', 'sv-SE', 'fil-PH', 'und', '', null, undefined])(
  'has no language for the unsupported tag %p',
  tag => {
    expect(parseLanguageTag(tag).language).toBeNull();
  },
);

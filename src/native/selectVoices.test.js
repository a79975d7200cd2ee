import { selectVoices } from './selectVoices';

function createVoice(name, language) {
  return { id: `${language}.${name}`, name, language, quality: 'enhanced' };
}

function selectNames(nativeVoices, language) {
  return selectVoices(nativeVoices, language).map(voice => voice.name);
}

it('returns only the voices of the language, with its app code', () => {
  const xander = createVoice('Xander', 'nl-NL');
  const voices = selectVoices([createVoice('Anna', 'de-DE'), xander], 'nl');
  expect(voices).toEqual([{ ...xander, language: 'nl' }]);
});

it('lists the usual region first', () => {
  const voices = [createVoice('Daniel', 'en-GB'), createVoice('Ava', 'en-US')];
  expect(selectNames(voices, 'en')).toEqual(['Ava', 'Daniel']);
});

it('adds the region to a name that two regions share', () => {
  const voices = [createVoice('Eddy', 'en-US'), createVoice('Eddy', 'en-GB')];
  expect(selectNames(voices, 'en')).toEqual(['Eddy (US)', 'Eddy (GB)']);
});

it('separates the two Chinese scripts', () => {
  const voices = [
    createVoice('Tingting', 'zh-CN'),
    createVoice('Meijia', 'cmn-Hant-TW'),
  ];
  expect(selectNames(voices, 'zh-Hans')).toEqual(['Tingting']);
  expect(selectNames(voices, 'zh-Hant')).toEqual(['Meijia']);
});

it.each(['zh-HK', 'yue-HK'])(
  'offers no Cantonese voice (%s) for Traditional Chinese',
  tag => {
    expect(selectVoices([createVoice('Sinji', tag)], 'zh-Hant')).toEqual([]);
  },
);

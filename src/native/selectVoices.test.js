import { selectVoices } from './selectVoices';

function createIosVoice(name, language) {
  return {
    id: `com.apple.voice.${language}.${name}`,
    name,
    language,
    quality: 'default',
  };
}

function createAndroidVoice(id, language) {
  return { id, name: id, language, quality: 'default' };
}

function selectNames(nativeVoices, language) {
  return selectVoices(nativeVoices, language).map(voice => voice.name);
}

it('returns only the voices of the language, with its app code', () => {
  const xander = { ...createIosVoice('Xander', 'nl-NL'), quality: 'enhanced' };
  const voices = selectVoices([createIosVoice('Anna', 'de-DE'), xander], 'nl');
  expect(voices).toEqual([{ ...xander, language: 'nl' }]);
});

it('lists the default region first and names the other regions', () => {
  const voices = [
    createIosVoice('Eddy', 'en-GB'),
    createIosVoice('Eddy', 'en-US'),
  ];
  expect(selectNames(voices, 'en')).toEqual(['Eddy', 'Eddy (GB)']);
});

it('numbers Android voices in the order of their identifiers', () => {
  const voices = [
    createAndroidVoice('es-us-x-sfb-local', 'es-US'),
    createAndroidVoice('es-es-x-eed-local', 'es-ES'),
    createAndroidVoice('es-es-x-eea-local', 'es-ES'),
  ];
  expect(selectVoices(voices, 'es')).toMatchObject([
    { id: 'es-es-x-eea-local', name: 'Español 1' },
    { id: 'es-es-x-eed-local', name: 'Español 2' },
    { id: 'es-us-x-sfb-local', name: 'Español 3 (US)' },
  ]);
});

it('separates the two Chinese scripts', () => {
  const voices = [
    createIosVoice('Tingting', 'zh-CN'),
    createIosVoice('Meijia', 'zh-TW'),
  ];
  expect(selectNames(voices, 'zh-Hans')).toEqual(['Tingting']);
  expect(selectNames(voices, 'zh-Hant')).toEqual(['Meijia']);
});

it('offers no Cantonese voice for Traditional Chinese', () => {
  const voices = [
    createIosVoice('Sinji', 'zh-HK'),
    createAndroidVoice('yue-hk-x-jar-local', 'yue-HK'),
  ];
  expect(selectVoices(voices, 'zh-Hant')).toEqual([]);
});

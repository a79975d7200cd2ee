import { DeviceEventEmitter } from 'react-native';
import { createNativeModuleMock } from '../../test/contract/createNativeModuleMock';
import { createVoiceEngine } from './createVoiceEngine';

const REQUEST = {
  utteranceId: '7',
  text: 'Hallo',
  voiceId: 'anna',
  speed: 1.25,
};

function createWrapper(methods) {
  return createVoiceEngine(createNativeModuleMock(methods));
}

it('filters the native voices by language', async () => {
  const anna = {
    id: 'anna',
    name: 'Anna',
    language: 'de-DE',
    quality: 'premium',
  };
  const ava = { id: 'ava', name: 'Ava', language: 'en-US', quality: 'default' };
  const engine = createWrapper({ getVoices: async () => [anna, ava] });
  await expect(engine.getVoices('de')).resolves.toEqual([
    { ...anna, language: 'de' },
  ]);
});

it('speaks with positional arguments', async () => {
  const speakText = jest.fn();
  await createWrapper({ speakText }).speakText({
    ...REQUEST,
    earphonesOnly: true,
  });
  expect(speakText).toHaveBeenCalledWith('7', 'Hallo', 'anna', 1.25, true);
});

it('passes false for an omitted earphonesOnly', async () => {
  const speakText = jest.fn();
  await createWrapper({ speakText }).speakText(REQUEST);
  expect(speakText).toHaveBeenCalledWith('7', 'Hallo', 'anna', 1.25, false);
});

it('maps a speech error to failed', async () => {
  const speakText = jest.fn().mockRejectedValue({ code: 'EUNSPECIFIED' });
  await expect(
    createWrapper({ speakText }).speakText(REQUEST),
  ).rejects.toMatchObject({ code: 'failed' });
});

it.each(['started', 'finished', 'failed'])(
  'forwards the %s event',
  eventName => {
    const listener = jest.fn();
    createWrapper().addListener(eventName, listener);
    DeviceEventEmitter.emit(`SottoVoiceEngine.${eventName}`, {
      utteranceId: '7',
    });
    expect(listener.mock.calls).toEqual([[{ utteranceId: '7' }]]);
  },
);

import { DeviceEventEmitter } from 'react-native';
import { createNativeModuleMock } from '../../test/contract/createNativeModuleMock';
import { createRecognizer } from './createRecognizer';

function createWrapper(methods) {
  return createRecognizer(createNativeModuleMock(methods));
}

function addListenerMock(eventName) {
  const listener = jest.fn();
  const removeListener = createWrapper().addListener(eventName, listener);
  return { listener, removeListener };
}

it('starts recognition with positional arguments', async () => {
  const startRecognition = jest.fn().mockResolvedValue({ isOnline: true });
  const result = await createWrapper({ startRecognition }).startRecognition({
    language: 'zh-Hant',
    allowOnline: true,
  });
  expect(startRecognition).toHaveBeenCalledWith('zh-Hant', true);
  expect(result).toEqual({ isOnline: true });
});

it('forbids online recognition when allowOnline is omitted', async () => {
  const startRecognition = jest.fn();
  await createWrapper({ startRecognition }).startRecognition({
    language: 'nl',
  });
  expect(startRecognition).toHaveBeenCalledWith('nl', false);
});

it.each([
  ['unavailable', 'unavailable'],
  ['permission', 'permission'],
  ['offline', 'offline'],
  ['cancelled', 'cancelled'],
  ['EUNSPECIFIED', 'failed'],
])('maps the start error %s to %s', async (nativeCode, code) => {
  const startRecognition = jest.fn().mockRejectedValue({ code: nativeCode });
  const recognizer = createWrapper({ startRecognition });
  await expect(
    recognizer.startRecognition({ language: 'en' }),
  ).rejects.toMatchObject({ code });
});

it.each(['offline', 'declined', 'timeout'])(
  'keeps the download error %s',
  async code => {
    const downloadRecognizer = jest.fn().mockRejectedValue({ code });
    const recognizer = createWrapper({ downloadRecognizer });
    await expect(recognizer.downloadRecognizer('ru')).rejects.toMatchObject({
      code,
    });
  },
);

it('resolves a stop with the last words', async () => {
  const recognizer = createWrapper({
    stopRecognition: async () => 'thank you',
  });
  await expect(recognizer.stopRecognition()).resolves.toBe('thank you');
});

it.each([
  ['hypothesis', { text: 'hello', isFinal: false }],
  ['audioLevel', { decibels: -31.5 }],
  ['error', { code: 'permission' }],
])('forwards the %s event', (eventName, payload) => {
  const { listener } = addListenerMock(eventName);
  DeviceEventEmitter.emit(`SottoRecognizer.${eventName}`, payload);
  expect(listener.mock.calls).toEqual([[payload]]);
});

it('maps an unlisted error event code to failed', () => {
  const { listener } = addListenerMock('error');
  DeviceEventEmitter.emit('SottoRecognizer.error', { code: 'busy' });
  expect(listener).toHaveBeenCalledWith({ code: 'failed' });
});

it('does not call a removed listener', () => {
  const { listener, removeListener } = addListenerMock('audioLevel');
  removeListener();
  DeviceEventEmitter.emit('SottoRecognizer.audioLevel', { decibels: -20 });
  expect(listener).not.toHaveBeenCalled();
});

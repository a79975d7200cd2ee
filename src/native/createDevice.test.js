import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { createDevice } from './createDevice';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

function createDeviceOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createDevice({});
}

it.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('maps %s to the vendor %s', (os, vendor) => {
  expect(createDeviceOn(os).vendor).toBe(vendor);
});

it('lists each preferred base language once, in order', () => {
  getLocales.mockReturnValue([
    { languageCode: 'nl', languageTag: 'nl-BE' },
    { languageCode: 'en', languageTag: 'en-GB' },
    { languageCode: 'nl', languageTag: 'nl-NL' },
  ]);
  expect(createDeviceOn('ios').getPreferredLanguages()).toEqual(['nl', 'en']);
});

it('keeps the script of a Chinese phone', () => {
  getLocales.mockReturnValue([{ languageCode: 'zh', languageTag: 'zh-TW' }]);
  expect(createDeviceOn('ios').getPreferredLanguages()).toEqual(['zh-Hant']);
});

it.each([
  ['light', 'impactLight'],
  ['warning', 'notificationWarning'],
])('maps the haptic %s to %s', (type, hapticMethod) => {
  createDeviceOn('ios').triggerHaptic(type);
  expect(trigger).toHaveBeenLastCalledWith(hapticMethod);
});

it.each([
  ['android', 'Guten Tag', 'Guten Tag'],
  ['android', 'null', ''],
  ['ios', 'null', 'null'],
])('on %s, reads the clip %p as %p', async (os, clip, expectedText) => {
  Clipboard.getString.mockResolvedValue(clip);
  await expect(createDeviceOn(os).getClipboardText()).resolves.toBe(
    expectedText,
  );
});

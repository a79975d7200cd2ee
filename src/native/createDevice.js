import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { normalizeErrors } from './normalizeErrors';
import { parseLanguageTag } from './parseLanguageTag';

const HAPTIC_METHOD_BY_TYPE = {
  light: 'impactLight',
  warning: 'notificationWarning',
};

async function getClipboardText() {
  const text = await Clipboard.getString();
  // On Android the library returns "null" for a clip without text, such as an image.
  return Platform.OS === 'android' && text === 'null' ? '' : text;
}

function getPreferredLanguages() {
  const languages = getLocales().map(
    locale => parseLanguageTag(locale.languageTag).language,
  );
  // The library lists a language once per region, such as en-US and en-GB.
  return [...new Set(languages.filter(Boolean))];
}

export function createDevice(nativeModule) {
  const methods = normalizeErrors({
    getAppVersion: () => nativeModule.getAppVersion(),
    isNetworkAvailable: () => nativeModule.isNetworkAvailable(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    getClipboardText,
  });

  return {
    ...methods,
    vendor: Platform.OS === 'ios' ? 'apple' : 'google',
    getPreferredLanguages,
    setAppearance(appearance) {
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    },
    announceMessage(message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    },
    moveScreenReaderFocus(element) {
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    },
    setKeepAwake(isEnabled) {
      nativeModule.setKeepAwake(isEnabled);
    },
    triggerHaptic: type => trigger(HAPTIC_METHOD_BY_TYPE[type]),
    setClipboardText: text => Clipboard.setString(text),
  };
}

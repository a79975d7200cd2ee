import { version } from '../../package.json';

export function createFakeDevice({ network }) {
  const controls = {
    behavior: { preferredLanguages: ['en'], isScreenReaderEnabled: false },
    appearance: 'system',
    announcements: [],
    focusedElement: null,
    clipboardText: '',
    haptics: [],
    isKeptAwake: false,
  };

  const device = {
    vendor: 'apple',
    getPreferredLanguages: () => controls.behavior.preferredLanguages,
    async getAppVersion() {
      return version;
    },
    async isNetworkAvailable() {
      return network.isAvailable;
    },
    async isScreenReaderEnabled() {
      return controls.behavior.isScreenReaderEnabled;
    },
    setAppearance(appearance) {
      controls.appearance = appearance;
    },
    announceMessage(message) {
      controls.announcements.push(message);
    },
    moveScreenReaderFocus(element) {
      controls.focusedElement = element;
    },
    setKeepAwake(isEnabled) {
      controls.isKeptAwake = isEnabled;
    },
    triggerHaptic(type) {
      controls.haptics.push(type);
    },
    async getClipboardText() {
      return controls.clipboardText;
    },
    setClipboardText(text) {
      controls.clipboardText = text;
    },
  };

  return { device, controls };
}

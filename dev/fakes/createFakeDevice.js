import { version } from '../../package.json';

export function createFakeDevice({ network }) {
  const controls = {
    behavior: { preferredLanguages: ['en'], isScreenReaderEnabled: false },
    appearance: 'system',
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

import { createCodedError } from '../../src/utils/createCodedError';
import { createEmitter } from '../../src/utils/createEmitter';
import { waitForDelay } from './waitForDelay';

export const OUTPUTS = {
  speaker: { type: 'speaker', name: 'Speaker' },
  bluetoothEarphones: { type: 'bluetooth', name: 'Pocket Buds' },
  wiredEarphones: { type: 'wired', name: 'Headphones' },
  car: { type: 'bluetooth', name: 'Car Audio' },
};

export function createFakeRouteMonitor() {
  const emitter = createEmitter([
    'routeChanged',
    'interruption',
    'background',
    'foreground',
  ]);
  const behavior = {
    /** True keeps the phone microphone in use when the headset's is selected. */
    ignoresInputSelection: false,
    selectErrorCode: null,
    selectDelayMs: 0,
  };
  const hardwareListeners = [];
  let systemOutput = OUTPUTS.bluetoothEarphones;
  let selection = null;
  let isForeground = true;

  function isHeadsetMicAvailable() {
    return systemOutput.type !== 'speaker';
  }

  function getRoute() {
    const isSpeakerForced = selection?.outputRoute === 'speaker';
    const usesHeadsetMic =
      selection?.inputMic === 'headset' &&
      isHeadsetMicAvailable() &&
      !isSpeakerForced &&
      !behavior.ignoresInputSelection;
    return {
      inputMic: usesHeadsetMic ? 'headset' : 'phone',
      output: isSpeakerForced ? OUTPUTS.speaker : systemOutput,
    };
  }

  function emitRouteChanged() {
    hardwareListeners.forEach(listener => listener());
    emitter.emitEvent('routeChanged', getRoute());
  }

  const routeMonitor = {
    async getCurrentRoute() {
      return getRoute();
    },
    async getAvailableRoutes() {
      return {
        inputMics: isHeadsetMicAvailable() ? ['phone', 'headset'] : ['phone'],
        outputs: [...new Set([OUTPUTS.speaker, systemOutput])],
      };
    },
    async selectRoute({ inputMic, outputRoute }) {
      if (behavior.selectErrorCode) {
        throw createCodedError(behavior.selectErrorCode, 'Simulated failure');
      }
      selection = { inputMic, outputRoute };
      emitRouteChanged();
      await waitForDelay(behavior.selectDelayMs);
      return getRoute();
    },
    async releaseRoute() {
      selection = null;
      emitRouteChanged();
    },
    async showRoutePicker() {
      controls.routePickerOpenCount += 1;
    },
    isForeground: () => isForeground,
    addListener: emitter.addListener,
  };

  const controls = {
    behavior,
    routePickerOpenCount: 0,
    getRoute,
    getListenerCount: emitter.getListenerCount,
    isRouteSelected: () => selection !== null,
    addHardwareListener: listener => hardwareListeners.push(listener),
    setOutput(output) {
      systemOutput = output;
      emitRouteChanged();
    },
    emitInterruption: () => emitter.emitEvent('interruption'),
    setForeground(value) {
      isForeground = value;
      emitter.emitEvent(value ? 'foreground' : 'background');
    },
  };

  return { routeMonitor, controls };
}

import { format } from 'node:util';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createAppStores } from '../../src/stores/createAppStores';
import {
  monitorConsent,
  monitorEarphones,
  monitorHalfDuplex,
  monitorPlaybackOrder,
} from './monitors/monitorAudio';
import {
  monitorBalance,
  monitorBilling,
  monitorPurchases,
} from './monitors/monitorMinutes';
import {
  monitorMicrophone,
  monitorPrivacy,
  monitorRelease,
  monitorTranscript,
} from './monitors/monitorSession';
import { observePlatform } from './observePlatform';

const LOG_METHOD_NAMES = ['debug', 'info', 'log', 'warn', 'error'];
// Exceeds the longest chain of timeouts, retries and simulated delays.
const SETTLE_DURATION_MS = 120000;

/**
 * A monitor returns `{checkEvent?, checkStep?}`. Both run after each step, and
 * `checkEvent` also at each audio event within a step.
 */
const MONITOR_BY_INVARIANT = {
  balance: monitorBalance,
  billing: monitorBilling,
  purchases: monitorPurchases,
  playbackOrder: monitorPlaybackOrder,
  halfDuplex: monitorHalfDuplex,
  earphones: monitorEarphones,
  consent: monitorConsent,
  microphone: monitorMicrophone,
  transcript: monitorTranscript,
  privacy: monitorPrivacy,
  // Last, because it counts the listeners of the monitors above as idle ones.
  release: monitorRelease,
};

/** Returns one fake phone on which the app's stores run, with every invariant monitored. */
export function createSimulation() {
  const { platform, controls } = createFakePlatform();
  const history = {
    spokenWords: [],
    modeByWord: new Map(),
    savedWords: new Set(),
    maxBillableSeconds: 0,
    logText: '',
  };
  // Collected instead of thrown, because the app would catch an error from a fake.
  const violations = new Set();
  const defaultBehaviors = new Map();
  let observer = null;
  let monitors = [];

  function checkEvent() {
    monitors.forEach(monitor => monitor.checkEvent?.());
  }

  function checkStep({ isSettled }) {
    checkEvent();
    monitors.forEach(monitor => monitor.checkStep?.({ isSettled }));
    if (violations.size > 0) {
      throw new Error([...violations].join('\n'));
    }
  }

  function startMonitors(stores) {
    monitors = Object.entries(MONITOR_BY_INVARIANT).map(([name, monitor]) => {
      const checkInvariant = (isSatisfied, detail) =>
        isSatisfied || violations.add(`Invariant "${name}" failed: ${detail}`);
      return monitor({
        platform,
        controls,
        stores,
        observer,
        history,
        checkInvariant,
      });
    });
    observer.addCallListener('speakText', checkEvent);
  }

  async function launchApp() {
    observer = observePlatform(platform);
    simulation.stores = createAppStores(observer.platform);
    simulation.stores.app.getState().launchApp();
    await jest.advanceTimersByTimeAsync(0);
  }

  async function relaunchApp() {
    // Promises cannot be cancelled, so those that are ready run before the kill.
    await jest.advanceTimersByTimeAsync(0);
    monitors = [];
    await observer.killProcess();
    controls.storage.isKilled = false;
    controls.storage.behavior.killAtWriteCount = null;
    controls.routeMonitor.setForeground(true);
    await launchApp();
    startMonitors(simulation.stores);
  }

  async function advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    if (controls.storage.isKilled) {
      await relaunchApp();
    }
    checkStep({ isSettled: false });
  }

  /** Changes the `behavior` of the fake `memberName` until `clearFaults`. */
  function injectFault(memberName, changes) {
    const { behavior } = controls[memberName];
    if (!defaultBehaviors.has(behavior)) {
      defaultBehaviors.set(behavior, { ...behavior });
    }
    Object.assign(behavior, changes);
  }

  function clearFaults() {
    defaultBehaviors.forEach((values, behavior) =>
      Object.assign(behavior, values),
    );
    defaultBehaviors.clear();
    controls.network.isAvailable = true;
  }

  const simulation = {
    controls,
    history,
    stores: null,
    advanceTime,
    relaunchApp,
    injectFault,
    clearFaults,

    /** Stores what `prepareStores` does in an earlier launch, and launches with the monitors. */
    async startSimulation(prepareStores) {
      for (const methodName of LOG_METHOD_NAMES) {
        jest.spyOn(console, methodName).mockImplementation((...values) => {
          history.logText += format(...values);
        });
      }
      controls.recognizer.behavior.onStart = checkEvent;
      platform.recognizer.addListener('audioLevel', checkEvent);
      platform.voiceEngine.addListener('started', checkEvent);
      await launchApp();
      prepareStores(simulation.stores);
      await jest.advanceTimersByTimeAsync(0);
      await relaunchApp();
    },

    /** Ends every fault and the session, and checks that all pending work completes. */
    async settleSimulation() {
      clearFaults();
      simulation.stores.session.getState().stopSession();
      await advanceTime(SETTLE_DURATION_MS);
      controls.routeMonitor.setForeground(true);
      await advanceTime(0);
      checkStep({ isSettled: true });
    },

    disposeSimulation() {
      jest.clearAllTimers();
      jest.restoreAllMocks();
    },
  };
  return simulation;
}

import { OUTPUTS } from '../fakes/createFakeRouteMonitor';

const DATABASE_NAMES = ['ledger', 'userData'];

function createAction(label, onPress) {
  return { label, onPress };
}

/** Returns one button for each value that `target[key]` can take. */
function createChoices(target, key, valueByLabel) {
  return Object.entries(valueByLabel).map(([label, value]) => ({
    label,
    isSelected: target[key] === value,
    onPress() {
      target[key] = value;
    },
  }));
}

/** Returns a button that switches `target[key]` between `onValue` and `offValue`. */
function createToggle(label, target, key, onValue, offValue) {
  const isSelected = target[key] === onValue;
  return {
    label,
    isSelected,
    onPress() {
      target[key] = isSelected ? offValue : onValue;
    },
  };
}

/** Returns `[{title, buttons}]`, where a button is `{label, isSelected, onPress}`. */
export function getPanelSections(controls, onReset) {
  const {
    billing,
    network,
    permissions,
    recognizer,
    routeMonitor,
    samplePlayer,
    translationEngine,
    voiceEngine,
  } = controls;

  function cycleAppState() {
    routeMonitor.setForeground(false);
    routeMonitor.setForeground(true);
  }

  // The user changes a permission in system settings, outside the app.
  function changePermissions(status) {
    permissions.setStatuses(status);
    cycleAppState();
  }

  return [
    {
      title: 'Audio output',
      buttons: [
        createAction('Connect earbuds', () =>
          routeMonitor.setOutput(OUTPUTS.bluetoothEarphones),
        ),
        createAction('Plug in wired', () =>
          routeMonitor.setOutput(OUTPUTS.wiredEarphones),
        ),
        createAction('Connect car', () => routeMonitor.setOutput(OUTPUTS.car)),
        createAction('Disconnect', () =>
          routeMonitor.setOutput(OUTPUTS.speaker),
        ),
      ],
    },
    {
      title: 'Sample talk',
      buttons: createChoices(samplePlayer.behavior, 'autoplay', {
        Automatic: 'automatic',
        Tour: 'tour',
        Dialogue: 'dialogue',
        Off: 'off',
      }),
    },
    {
      title: 'Speech',
      buttons: [
        createAction('Speak next line', samplePlayer.speakNextLine),
        createAction('Noise without words', samplePlayer.playNoise),
      ],
    },
    {
      title: 'Phone',
      buttons: [
        createAction('Incoming call', routeMonitor.emitInterruption),
        createAction('Background and return', cycleAppState),
        createToggle('Offline', network, 'isAvailable', false, true),
      ],
    },
    {
      title: 'Permissions',
      buttons: [
        createAction('Grant', () => changePermissions('granted')),
        createAction('Deny', () => changePermissions('denied')),
        createAction('Ask again', () => changePermissions('undetermined')),
        createToggle(
          'Refuse when asked',
          permissions.behavior,
          'answer',
          'denied',
          'granted',
        ),
      ],
    },
    {
      title: 'Failures',
      buttons: [
        createAction('Recognizer error', () => recognizer.emitError()),
        createToggle(
          'Translation fails',
          translationEngine.behavior,
          'errorCode',
          'failed',
          null,
        ),
        createToggle(
          'Download declined',
          translationEngine.behavior,
          'downloadErrorCode',
          'declined',
          null,
        ),
        createToggle(
          'Voice fails',
          voiceEngine.behavior,
          'shouldFail',
          true,
          false,
        ),
        createToggle(
          'Export fails',
          controls.fileSharing.behavior,
          'shouldFail',
          true,
          false,
        ),
      ],
    },
    {
      title: 'Next purchase',
      buttons: createChoices(billing.behavior, 'outcome', {
        Purchased: 'purchased',
        Pending: 'pending',
        Cancelled: 'cancelled',
        Failed: 'failed',
      }),
    },
    {
      title: 'Store',
      buttons: [
        createAction('Approve pending', billing.approvePendingPurchases),
        createAction('Replay last transaction', () =>
          billing.replayTransaction(),
        ),
        createToggle(
          'Unreachable',
          billing.behavior,
          'isUnreachable',
          true,
          false,
        ),
      ],
    },
    {
      title: 'Data',
      buttons: [
        createToggle(
          'Writes fail',
          controls.storage.behavior,
          'failingWrites',
          DATABASE_NAMES,
          [],
        ),
        createAction('Reset to a fresh install', onReset),
      ],
    },
  ];
}

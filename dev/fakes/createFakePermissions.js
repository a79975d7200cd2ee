import { waitForDelay } from './waitForDelay';

export function createFakePermissions({ routeControls }) {
  const behavior = {
    statuses: { microphone: 'undetermined', speechRecognition: 'undetermined' },
    /** The user's answer to the system dialog: `granted` or `denied`. */
    answer: 'granted',
    /** Above 0, the dialog reports `background` for this long, as on Android. */
    dialogBackgroundMs: 0,
    statusDelayMs: 0,
  };

  const permissions = {
    async getPermissionStatuses() {
      await waitForDelay(behavior.statusDelayMs);
      return { ...behavior.statuses };
    },
    async requestPermissions() {
      const { statuses, answer, dialogBackgroundMs } = behavior;
      const names = Object.keys(statuses).filter(
        name => statuses[name] === 'undetermined',
      );
      if (names.length > 0 && dialogBackgroundMs > 0) {
        routeControls.setForeground(false);
        waitForDelay(dialogBackgroundMs).then(() =>
          routeControls.setForeground(true),
        );
      }
      names.forEach(name => {
        statuses[name] = answer;
      });
      return { ...statuses };
    },
    async openSettings() {
      controls.settingsOpenCount += 1;
    },
  };

  const controls = {
    behavior,
    settingsOpenCount: 0,
    setStatuses(status) {
      behavior.statuses = { microphone: status, speechRecognition: status };
    },
  };

  return { permissions, controls };
}

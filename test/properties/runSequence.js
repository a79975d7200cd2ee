import { STARTER_SECONDS } from '../../src/constants/minutes';
import { createSimulation } from './createSimulation';
import { ACTION_BY_STEP_TYPE } from './steps';

function prepareStores(stores, { balanceSeconds, sourceLang }) {
  const { updateModeSettings, updatePreferences } =
    stores.preferences.getState();
  for (const mode of ['interpreter', 'conversation']) {
    updateModeSettings(mode, { sourceLang, targetLang: 'en' });
  }
  updatePreferences({ allowOnlineRecognition: sourceLang === 'pl' });
  stores.minutes.getState().recordUsage({
    seconds: STARTER_SECONDS - balanceSeconds,
    mode: 'interpreter',
    sessionId: 'earlier-session',
  });
}

/** Starts a session and runs `sequence.steps`. Rejects with the invariants that fail. */
export async function runSequence(sequence) {
  const { mode, isScreenReaderEnabled, dialogBackgroundMs, steps } = sequence;
  const simulation = createSimulation();
  const { device, permissions } = simulation.controls;
  device.behavior.isScreenReaderEnabled = isScreenReaderEnabled;
  permissions.behavior.dialogBackgroundMs = dialogBackgroundMs;
  const firstStep = { type: 'startSession', mode, delayMs: 1000 };
  try {
    await simulation.startSimulation(stores => prepareStores(stores, sequence));
    for (const step of [firstStep, ...steps]) {
      const pendingAction = ACTION_BY_STEP_TYPE[step.type](simulation, step);
      if (pendingAction) {
        await pendingAction;
      }
      if (step.delayMs !== null) {
        await simulation.advanceTime(step.delayMs);
      }
    }
    await simulation.settleSimulation();
  } finally {
    simulation.disposeSimulation();
  }
}

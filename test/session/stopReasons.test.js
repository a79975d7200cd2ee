import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import {
  advanceTime,
  advanceUntil,
  launchStores,
  queuePhrases,
  SPANISH_TEXTS,
  speakText,
  speakUntilPlaying,
  startInterpreter,
  startSession,
} from './launchStores';

const [FIRST_TEXT] = SPANISH_TEXTS;

const TRIGGER_BY_STOP_REASON = {
  user: app => app.getSession().stopSession(),
  routeLost: app => app.controls.routeMonitor.setOutput(OUTPUTS.speaker),
  interruption: app => app.controls.routeMonitor.emitInterruption(),
  background: app => app.controls.routeMonitor.setForeground(false),
  recognizerError: app => app.controls.recognizer.emitError(),
  noMinutes: app => speakText(app, 'Y con esto terminamos la visita.', 4000),
};

function countListeners({ controls }) {
  return ['recognizer', 'voiceEngine', 'routeMonitor'].map(name =>
    controls[name].getListenerCount(),
  );
}

/** Runs a session of `mode` until it has stopped with `stopReason`. */
async function runUntilStopped(mode, stopReason) {
  const app = await launchStores({ balanceSeconds: 3 });
  const idleListenerCounts = countListeners(app);
  await startSession(app, mode);
  await TRIGGER_BY_STOP_REASON[stopReason](app);
  await advanceUntil(() => app.getSession().stopReason !== null);
  await advanceTime(0);
  return { ...app, idleListenerCounts };
}

const STOP_REASONS = Object.keys(TRIGGER_BY_STOP_REASON);

describe.each([
  ...STOP_REASONS.map(stopReason => ['interpreter', stopReason]),
  ...STOP_REASONS.filter(stopReason => stopReason !== 'routeLost').map(
    stopReason => ['conversation', stopReason],
  ),
])('%s, stopped by %s', (mode, stopReason) => {
  it('reports the reason', async () => {
    const app = await runUntilStopped(mode, stopReason);
    const state = stopReason === 'recognizerError' ? 'error' : 'stopped';
    expect(app.getSession()).toMatchObject({ state, stopReason });
  });

  it('releases the microphone, the route and the screen', async () => {
    const app = await runUntilStopped(mode, stopReason);
    expect(app.getMicrophone()).toBeNull();
    expect(app.controls.routeMonitor.isRouteSelected()).toBe(false);
    expect(app.controls.device.isKeptAwake).toBe(false);
  });

  it('leaves no listener and no timer', async () => {
    const app = await runUntilStopped(mode, stopReason);
    expect(countListeners(app)).toEqual(app.idleListenerCounts);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('gives a warning haptic unless the user asked for the stop', async () => {
    const app = await runUntilStopped(mode, stopReason);
    const expectedHaptic = stopReason === 'user' ? 'light' : 'warning';
    expect(app.controls.device.haptics.at(-1)).toBe(expectedHaptic);
  });
});

it.each(STOP_REASONS.filter(stopReason => stopReason !== 'noMinutes'))(
  'silences the voice at once when stopped by %s',
  async stopReason => {
    const app = await startInterpreter();
    await queuePhrases(app, 1);
    TRIGGER_BY_STOP_REASON[stopReason](app);
    await advanceTime(0);
    expect(app.getUtterance()).toBeNull();
  },
);

it('keeps the first reason when a second one follows', async () => {
  const app = await startInterpreter();
  await speakUntilPlaying(app, FIRST_TEXT);
  app.controls.routeMonitor.emitInterruption();
  app.controls.routeMonitor.setForeground(false);
  expect(app.getSession().stopReason).toBe('interruption');
});

it('stops with interruption when Start is tapped during a call', async () => {
  const app = await startInterpreter({
    behaviors: { routeMonitor: { selectErrorCode: 'interruption' } },
  });
  expect(app.getSession().stopReason).toBe('interruption');
});

it('stays stopped after the return from the background', async () => {
  const app = await runUntilStopped('conversation', 'background');
  app.controls.routeMonitor.setForeground(true);
  await advanceTime(1000);
  expect(app.getSession().stopReason).toBe('background');
});

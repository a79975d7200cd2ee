import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import {
  advanceTime,
  advanceUntil,
  continueSession,
  ENGINE_TIMEOUT_MS,
  launchStores,
  playTypedText,
  queuePhrases,
  replayPhrase,
  SPANISH_TEXTS,
  speakUntilPlaying,
  startConversation,
  startInterpreter,
  startSession,
  stopSession,
} from './launchStores';

const [FIRST_TEXT] = SPANISH_TEXTS;

const getRoute = app => app.stores.device.getState().route;

describe('Interpreter', () => {
  it('does not start without earphones', async () => {
    const app = await launchStores();
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    await startSession(app, 'interpreter');
    expect(app.getBlocker('interpreter')).toBe('earphones');
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('opens no microphone when the earphones drop while it starts', async () => {
    const app = await startInterpreter({
      behaviors: { routeMonitor: { selectDelayMs: 2000 } },
    });
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    await advanceTime(2000);
    expect(app.getSession().stopReason).toBe('routeLost');
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('uses the headset microphone when it is chosen', async () => {
    const app = await startInterpreter({
      interpreter: { inputMic: 'headset' },
    });
    expect(getRoute(app).inputMic).toBe('headset');
  });

  it('reports the phone microphone when the system ignores the choice', async () => {
    const app = await startInterpreter({
      interpreter: { inputMic: 'headset' },
      behaviors: { routeMonitor: { ignoresInputSelection: true } },
    });
    expect(getRoute(app).inputMic).toBe('phone');
  });

  it('continues when the same earphones change profile', async () => {
    const app = await startInterpreter();
    app.controls.routeMonitor.setOutput({ ...OUTPUTS.bluetoothEarphones });
    expect(app.getSession().state).toBe('listening');
  });

  it('continues on the new input when the microphone is changed', async () => {
    const app = await startInterpreter();
    app
      .getPreferences()
      .updateModeSettings('interpreter', { inputMic: 'headset' });
    await advanceTime(0);
    expect(getRoute(app).inputMic).toBe('headset');
    expect(app.getSession().state).toBe('listening');
  });

  it.each(['speaker', 'car', 'wiredEarphones'])(
    'stops with routeLost when the output moves to %s',
    async outputName => {
      const app = await startInterpreter();
      app.controls.routeMonitor.setOutput(OUTPUTS[outputName]);
      expect(app.getSession().stopReason).toBe('routeLost');
    },
  );

  it.each(['speaker', 'car'])(
    'plays none of three queued phrases when the output moves to %s',
    async outputName => {
      const app = await startInterpreter();
      await queuePhrases(app, 3);
      app.controls.routeMonitor.setOutput(OUTPUTS[outputName]);
      expect(app.getUtterance()).toBeNull();
      await advanceTime(ENGINE_TIMEOUT_MS);
      expect(app.getSpokenTexts()).toHaveLength(1);
    },
  );

  it('does not move earlier typed text to the loudspeaker while Continue starts', async () => {
    const app = await startInterpreter();
    await stopSession(app);
    app.controls.permissions.behavior.statusDelayMs = 2000;
    playTypedText(app);
    await continueSession(app);
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    expect(app.getUtterance()).toBeNull();
  });

  it('refuses a replay without earphones', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    await expect(replayPhrase(app)).resolves.toBe('earphones');
  });

  it('cuts a replay in Review when the earphones drop', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    await stopSession(app);
    replayPhrase(app);
    await advanceUntil(() => app.getSpokenTexts().length === 2);
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    expect(app.getUtterance()).toBeNull();
  });
});

describe('Conversation', () => {
  it('uses the loudspeaker and the phone microphone by default', async () => {
    const app = await startConversation();
    expect(getRoute(app)).toEqual({
      inputMic: 'phone',
      output: OUTPUTS.speaker,
    });
  });

  it('continues when the earphones drop', async () => {
    const app = await startConversation({
      conversation: { outputRoute: 'automatic' },
    });
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    expect(app.getSession().state).toBe('listening');
  });

  it('gives the earphones back for an Interpreter session that starts at once', async () => {
    const app = await startConversation({
      behaviors: { recognizer: { stopDelayMs: 500 } },
    });
    app.getSession().stopSession();
    await startSession(app, 'interpreter');
    expect(app.getSession()).toMatchObject({
      mode: 'interpreter',
      state: 'listening',
    });
  });
});

import {
  advanceTime,
  advanceUntil,
  ENGINE_TIMEOUT_MS,
  launchStores,
  PHRASE_DELIVERY_MS,
  SPANISH_TEXTS,
  speakText,
  speakUntilPlaying,
  startInterpreter,
  startSession,
  stopSession,
} from './launchStores';

const [FIRST_TEXT, SECOND_TEXT] = SPANISH_TEXTS;
const WITHOUT_FINALS = { behaviors: { recognizer: { emitsFinals: false } } };

describe('a recognizer that withholds its final', () => {
  it('has its text translated after the pause', async () => {
    const app = await startInterpreter(WITHOUT_FINALS);
    await speakText(app, FIRST_TEXT);
    await advanceTime(3000);
    expect(app.getSpokenTexts()).toEqual([`[en] ${FIRST_TEXT}`]);
  });

  it('does not repeat the phrase when the final comes at the stop', async () => {
    const app = await startInterpreter(WITHOUT_FINALS);
    await speakUntilPlaying(app, FIRST_TEXT);
    await stopSession(app);
    expect(app.getSourceTexts()).toEqual([FIRST_TEXT]);
  });

  it('keeps both texts when a new partial replaces the old one after a pause', async () => {
    const app = await startInterpreter({
      ...WITHOUT_FINALS,
      interpreter: { sourceLang: 'en', targetLang: 'es' },
    });
    await speakText(app, 'the train is late');
    await advanceTime(2000);
    app.controls.recognizer.emitHypothesis('we');
    await stopSession(app);
    expect(app.getSourceTexts()).toEqual(['the train is late', 'we']);
  });
});

it('keeps listening, free of charge, through 60 s of silence with restarts', async () => {
  const app = await startInterpreter();
  for (let restartCount = 0; restartCount < 12; restartCount += 1) {
    await advanceTime(5000);
    app.controls.recognizer.emitHypothesis('', true);
  }
  expect(app.getSession()).toMatchObject({ state: 'listening', phrases: [] });
  expect(app.getBalance()).toBe(1200);
});

describe('a recognizer that stops sending levels', () => {
  it('restarts and hears the next phrase', async () => {
    const app = await startInterpreter();
    const { behavior, startRequests } = app.controls.recognizer;
    behavior.emitsAudioLevels = false;
    await advanceUntil(() => startRequests.length === 2);
    behavior.emitsAudioLevels = true;
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getSourceTexts()).toEqual([FIRST_TEXT]);
  });

  it('ends in recognizerError after repeated failed restarts', async () => {
    const app = await startInterpreter();
    app.controls.recognizer.behavior.emitsAudioLevels = false;
    app.controls.recognizer.behavior.startErrorCode = 'failed';
    await advanceTime(30000);
    expect(app.getSession().stopReason).toBe('recognizerError');
  });
});

describe('the last words', () => {
  it('become a phrase when Stop comes before they are recognized', async () => {
    const app = await startInterpreter({
      behaviors: { recognizer: { stopDelayMs: 1000, textAtStop: FIRST_TEXT } },
    });
    app.controls.recognizer.emitHypothesis('El tren');
    await stopSession(app);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSession().phrases).toMatchObject([
      { sourceText: FIRST_TEXT, status: 'translated' },
    ]);
  });

  it('become a phrase when the stop call never settles', async () => {
    const app = await startInterpreter({
      behaviors: { recognizer: { stopDelayMs: Infinity } },
    });
    app.controls.recognizer.emitHypothesis('El tren');
    await stopSession(app);
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.getSourceTexts()).toEqual(['El tren']);
  });

  it('are not spoken after Stop', async () => {
    const app = await startInterpreter();
    app.controls.recognizer.emitHypothesis('El tren');
    await stopSession(app);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  it('are translated and spoken after Pause', async () => {
    const app = await startInterpreter();
    app.controls.recognizer.emitHypothesis('El tren');
    app.getSession().setPaused(true);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSpokenTexts()).toEqual(['[en] El tren']);
  });
});

describe('an event after the stop has completed', () => {
  it('leaves the stop reason at user', async () => {
    const app = await startInterpreter();
    await stopSession(app);
    app.controls.recognizer.emitError();
    await advanceTime(0);
    expect(app.getSession().stopReason).toBe('user');
  });

  it('does not reach the next session', async () => {
    const app = await startInterpreter();
    await stopSession(app);
    app.controls.recognizer.emitHypothesis(FIRST_TEXT, true);
    await startSession(app, 'interpreter');
    await speakUntilPlaying(app, SECOND_TEXT);
    expect(app.getSourceTexts()).toEqual([SECOND_TEXT]);
  });
});

describe('starting', () => {
  it('opens one recognizer when Start is tapped twice', async () => {
    const app = await launchStores();
    app.getSession().startSession('interpreter');
    await startSession(app, 'interpreter');
    expect(app.controls.recognizer.startRequests).toHaveLength(1);
  });

  it.each([
    ['permissions', { statusDelayMs: 2000 }],
    ['routeMonitor', { selectDelayMs: 2000 }],
    ['recognizer', { startDelayMs: 2000 }],
  ])(
    'opens no recognizer when Stop comes while %s is slow',
    async (name, changes) => {
      const app = await launchStores();
      Object.assign(app.controls[name].behavior, changes);
      await startSession(app, 'interpreter');
      await stopSession(app);
      await advanceTime(ENGINE_TIMEOUT_MS);
      expect(app.controls.recognizer.startRequests).toEqual([]);
      expect(app.controls.routeMonitor.isRouteSelected()).toBe(false);
    },
  );

  it.each([
    ['routeMonitor', { selectDelayMs: Infinity }],
    ['recognizer', { startDelayMs: Infinity }],
  ])('ends in recognizerError when %s never answers', async (name, changes) => {
    const app = await startInterpreter({ behaviors: { [name]: changes } });
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.getSession().stopReason).toBe('recognizerError');
  });
});

describe('Pause', () => {
  it('closes the microphone', async () => {
    const app = await startInterpreter();
    app.getSession().setPaused(true);
    expect(app.getMicrophone()).toBeNull();
    expect(app.getSession().state).toBe('paused');
  });

  it('listens again when Resume comes while the microphone is closing', async () => {
    const app = await startInterpreter({
      behaviors: { recognizer: { stopDelayMs: 1000 } },
    });
    app.getSession().setPaused(true);
    app.getSession().setPaused(false);
    await advanceTime(2000);
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getSourceTexts()).toEqual([FIRST_TEXT]);
  });
});

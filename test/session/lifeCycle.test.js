import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import { readLedgerEntries } from '../properties/readLedgerEntries';
import {
  advanceTime,
  continueSession,
  ENGINE_TIMEOUT_MS,
  launchStores,
  PHRASE_DELIVERY_MS,
  SPANISH_TEXTS,
  speakUntilPlaying,
  startConversation,
  startInterpreter,
  startSession,
  stopSession,
} from './launchStores';
import { createDraft } from '../testData';

const [FIRST_TEXT, SECOND_TEXT] = SPANISH_TEXTS;
const SETUP = createDraft({ id: 'setup-1', outputRoute: 'automatic' });

describe('permissions', () => {
  const DENIED = { behaviors: { permissions: { answer: 'denied' } } };

  it('starts once permission is granted in a dialog that reports background', async () => {
    const app = await startInterpreter({
      behaviors: { permissions: { dialogBackgroundMs: 500 } },
    });
    expect(app.getSession().state).toBe('listening');
  });

  it('does not start when permission is denied', async () => {
    const app = await startInterpreter(DENIED);
    expect(app.getBlocker('interpreter')).toBe('permission');
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('allows Start on the return from granting it in the system settings', async () => {
    const app = await startInterpreter(DENIED);
    app.controls.routeMonitor.setForeground(false);
    app.controls.permissions.setStatuses('granted');
    app.controls.routeMonitor.setForeground(true);
    await advanceTime(0);
    expect(app.getBlocker('interpreter')).toBeNull();
  });

  it('is requested when its status could never be read', async () => {
    const app = await launchStores();
    app.stores.device.setState(app.stores.device.getInitialState());
    app.controls.permissions.behavior.statusDelayMs = Infinity;
    await startSession(app, 'interpreter');
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.controls.permissions.behavior.statuses.microphone).toBe(
      'granted',
    );
  });

  it('is not requested after Stop has cancelled the start', async () => {
    const app = await launchStores();
    app.controls.permissions.behavior.statusDelayMs = 2000;
    await startSession(app, 'interpreter');
    await stopSession(app);
    await advanceTime(2000);
    expect(app.controls.permissions.behavior.statuses.microphone).toBe(
      'undetermined',
    );
  });
});

it('opens no microphone when the app is left while starting', async () => {
  const app = await launchStores();
  app.getSession().startSession('interpreter');
  app.controls.routeMonitor.setForeground(false);
  await advanceTime(ENGINE_TIMEOUT_MS);
  expect(app.getSession().stopReason).toBe('background');
  expect(app.controls.recognizer.startRequests).toEqual([]);
});

it('keeps the screen on through 10 minutes without a touch', async () => {
  const app = await startInterpreter();
  await advanceTime(10 * 60 * 1000);
  expect(app.controls.device.isKeptAwake).toBe(true);
});

it('runs one session at a time', async () => {
  const app = await startInterpreter();
  await startSession(app, 'conversation');
  expect(app.getBlocker('conversation')).toBe('otherSession');
  expect(app.getSession().mode).toBe('interpreter');
});

describe('after an interruption', () => {
  async function interruptSession(options) {
    const app = await startInterpreter(options);
    await speakUntilPlaying(app, FIRST_TEXT);
    app.controls.routeMonitor.emitInterruption();
    await advanceTime(0);
    return app;
  }

  it('keeps the phrases with Continue', async () => {
    const app = await interruptSession();
    await continueSession(app);
    await speakUntilPlaying(app, SECOND_TEXT);
    expect(app.getSourceTexts()).toEqual([FIRST_TEXT, SECOND_TEXT]);
  });

  it('continues in a language that was chosen since the stop', async () => {
    const app = await interruptSession();
    app
      .getPreferences()
      .updateModeSettings('interpreter', { sourceLang: 'it' });
    await continueSession(app);
    expect(app.getMicrophone().language).toBe('it');
  });

  it('keeps the phrases and the reason when Continue is blocked', async () => {
    const app = await interruptSession();
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    await continueSession(app);
    expect(app.getSession()).toMatchObject({
      stopReason: 'interruption',
      phrases: [{ sourceText: FIRST_TEXT }],
    });
  });

  it('logs the continued session as a new one', async () => {
    const app = await interruptSession();
    await continueSession(app);
    await speakUntilPlaying(app, SECOND_TEXT);
    const [first, second] = readLedgerEntries(app.controls, 'usage');
    expect(second.sessionId).not.toBe(first.sessionId);
  });

  it('forgets the phrases with Start', async () => {
    const app = await interruptSession();
    await startSession(app, 'interpreter');
    expect(app.getSourceTexts()).toEqual([]);
  });
});

describe('applying a setup', () => {
  it('stops the session and keeps its phrases for Review', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    app.stores.app.getState().applySetup(SETUP);
    expect(app.getSession()).toMatchObject({
      stopReason: 'user',
      phrases: [{ sourceText: FIRST_TEXT }],
    });
  });

  it('translates the last words in the languages of the stopped session', async () => {
    const app = await startInterpreter();
    app.controls.recognizer.emitHypothesis('El tren');
    app.stores.app.getState().applySetup(SETUP);
    await advanceTime(0);
    expect(app.getSession().phrases).toMatchObject([{ sourceLang: 'es' }]);
  });

  it('gives its settings to the next session', async () => {
    const app = await startInterpreter();
    app.stores.app.getState().applySetup(SETUP);
    await startSession(app, 'interpreter');
    expect(app.getMicrophone().language).toBe('it');
  });
});

describe('Delete all', () => {
  it('stops the microphone and the voice', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    app.stores.app.getState().deleteAllData();
    expect(app.getMicrophone()).toBeNull();
    expect(app.getUtterance()).toBeNull();
  });

  it('forgets the phrases, including words that arrive afterwards', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    app.controls.recognizer.emitHypothesis('Vamos al');
    app.stores.app.getState().deleteAllData();
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSession()).toMatchObject({
      state: 'idle',
      phrases: [],
      caption: '',
    });
  });
});

describe('haptics', () => {
  it('gives a light one at Start', async () => {
    const app = await startConversation();
    expect(app.controls.device.haptics).toEqual(['light']);
  });

  it('gives a light one at a turn change', async () => {
    const app = await startConversation();
    app.getSession().selectTurn('es');
    expect(app.controls.device.haptics).toEqual(['light', 'light']);
  });

  it('gives one warning when the balance falls below 2:00', async () => {
    const app = await startInterpreter({ balanceSeconds: 121 });
    await speakUntilPlaying(app, FIRST_TEXT);
    await speakUntilPlaying(app, SECOND_TEXT);
    expect(app.controls.device.haptics).toEqual(['light', 'warning']);
  });
});

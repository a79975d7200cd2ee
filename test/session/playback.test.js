import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import {
  advanceTime,
  advanceUntil,
  launchStores,
  PHRASE_DELIVERY_MS,
  playTypedText,
  queuePhrases,
  replayPhrase,
  SPANISH_TEXTS,
  speakText,
  speakUntilPlaying,
  startInterpreter,
  waitForEmptyQueue,
} from './launchStores';

const [FIRST_TEXT, SECOND_TEXT] = SPANISH_TEXTS;

function getTranslations(...textIndices) {
  return textIndices.map(index => `[en] ${SPANISH_TEXTS[index]}`);
}

describe('catch-up', () => {
  async function playBacklog(waitingCount, interpreter) {
    const app = await startInterpreter({ interpreter });
    await queuePhrases(app, waitingCount);
    await waitForEmptyQueue(app);
    return app;
  }

  it('keeps the set speed when no phrase starts with more than two waiting', async () => {
    const app = await playBacklog(3, { catchUp: true });
    expect(app.getSpeeds()).toEqual([1, 1, 1, 1]);
  });

  it('adds 0.25 for each phrase that starts with more than two waiting, and holds it', async () => {
    const app = await playBacklog(5, { catchUp: true });
    expect(app.getSpeeds()).toEqual([1, 1.25, 1.5, 1.5, 1.5, 1.5]);
  });

  it('is capped at 2', async () => {
    const app = await startInterpreter({ interpreter: { catchUp: true } });
    await queuePhrases(app, 5);
    app.getPreferences().updateModeSettings('interpreter', { speed: 1.7 });
    await waitForEmptyQueue(app);
    expect(app.getSpeeds()).toEqual([1, 1.95, 2, 2, 2, 2]);
  });

  it('returns to the set speed once the queue is empty', async () => {
    const app = await playBacklog(4, { catchUp: true });
    await speakUntilPlaying(app, SPANISH_TEXTS[7]);
    expect(app.getUtterance().speed).toBe(1);
  });

  it('changes nothing when it is off', async () => {
    const app = await playBacklog(4, { catchUp: false });
    expect(app.getSpeeds()).toEqual([1, 1, 1, 1, 1]);
  });

  it.each([
    ['typed text', playTypedText],
    ['a replay', replayPhrase],
  ])(
    'plays %s at the set speed, and then holds the raised one',
    async (_, requestItem) => {
      const app = await startInterpreter({ interpreter: { catchUp: true } });
      await queuePhrases(app, 4);
      await advanceUntil(() => app.getSpeeds().length === 2);
      requestItem(app);
      await waitForEmptyQueue(app);
      expect(app.getSpeeds()).toEqual([1, 1.25, 1, 1.25, 1.25, 1.25]);
    },
  );
});

describe('Skip to live', () => {
  it('plays only the newest phrase', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 3);
    app.getPlayback().skipToLive();
    await advanceTime(200);
    expect(app.getSpokenTexts()).toEqual(getTranslations(0, 3));
  });

  it('keeps the skipped phrases in the list', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 3);
    app.getPlayback().skipToLive();
    expect(app.getSourceTexts()).toEqual(SPANISH_TEXTS.slice(0, 4));
  });
});

describe('mute', () => {
  it('silences the current and the waiting phrases', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 2);
    app.getSession().setMuted(true);
    await advanceTime(200);
    expect(app.getUtterance()).toBeNull();
  });

  it('translates without speaking', async () => {
    const app = await startInterpreter();
    app.getSession().setMuted(true);
    await speakText(app, FIRST_TEXT);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getStatuses()).toEqual(['translated']);
    expect(app.getSpokenTexts()).toEqual([]);
  });

  it('speaks only new phrases after it is turned off', async () => {
    const app = await startInterpreter();
    app.getSession().setMuted(true);
    await speakText(app, FIRST_TEXT);
    await advanceTime(PHRASE_DELIVERY_MS);
    app.getSession().setMuted(false);
    await speakUntilPlaying(app, SECOND_TEXT);
    expect(app.getSpokenTexts()).toEqual(getTranslations(1));
  });
});

describe('replay and Speak', () => {
  it('plays a replay after the current phrase, before the waiting ones', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 2);
    replayPhrase(app, 0);
    await waitForEmptyQueue(app);
    expect(app.getSpokenTexts()).toEqual(getTranslations(0, 0, 1, 2));
  });

  it('replaces a waiting replay with a newer one', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 1);
    replayPhrase(app, 0);
    replayPhrase(app, 1);
    await waitForEmptyQueue(app);
    expect(app.getSpokenTexts()).toEqual(getTranslations(0, 1, 1));
  });

  it('plays typed text in the queue of a running session', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    playTypedText(app, 'Typed.');
    await waitForEmptyQueue(app);
    expect(app.getSpokenTexts()).toEqual([...getTranslations(0), 'Typed.']);
    expect(app.controls.voiceEngine.overlapCount).toBe(0);
  });

  it('plays typed text from the loudspeaker outside Interpreter', async () => {
    const app = await launchStores();
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    playTypedText(app);
    await advanceTime(200);
    expect(app.getUtterance().outputType).toBe('speaker');
  });

  it.each([
    ['the background', route => route.setForeground(false)],
    ['an interruption', route => route.emitInterruption()],
  ])('silences typed text at %s', async (_, emitEvent) => {
    const app = await launchStores();
    playTypedText(app);
    await advanceTime(200);
    emitEvent(app.controls.routeMonitor);
    expect(app.getUtterance()).toBeNull();
  });
});

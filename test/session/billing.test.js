import { readLedgerEntries } from '../properties/readLedgerEntries';
import {
  advanceTime,
  advanceUntil,
  continueSession,
  ENGINE_TIMEOUT_MS,
  PHRASE_DELIVERY_MS,
  playTypedText,
  queuePhrases,
  replayPhrase,
  SPANISH_TEXTS,
  speakText,
  speakUntilPlaying,
  startConversation,
  startInterpreter,
  stopSession,
  waitForEmptyQueue,
} from './launchStores';

const [FIRST_TEXT, SECOND_TEXT] = SPANISH_TEXTS;
const LONG_TEXT =
  'La catedral fue construida por los mejores artesanos del reino.';

describe('billing', () => {
  it('stores one usage entry of the voiced seconds', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT, 2000);
    expect(readLedgerEntries(app.controls, 'usage')).toMatchObject([
      { kind: 'usage', seconds: -2, mode: 'interpreter' },
    ]);
  });

  it('bills 6 s for 6 s of speech that is split into phrases', async () => {
    const app = await startInterpreter();
    await speakText(app, SPANISH_TEXTS.slice(0, 3).join(' '), 6000);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSourceTexts().length).toBeGreaterThan(1);
    expect(app.getBalance()).toBe(1194);
  });

  it('bills nothing until the translation succeeds', async () => {
    const app = await startInterpreter({
      behaviors: { translationEngine: { delayMs: 5000 } },
    });
    await speakText(app, FIRST_TEXT);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getStatuses()).toEqual(['translating']);
    expect(app.getBalance()).toBe(1200);
  });

  it('does not bill sound without words', async () => {
    const app = await startInterpreter();
    await speakText(app, '', 30000);
    await stopSession(app);
    expect(app.getBalance()).toBe(1200);
  });

  it('does not bill a replay or typed text', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT, 2000);
    replayPhrase(app);
    await waitForEmptyQueue(app);
    playTypedText(app);
    await waitForEmptyQueue(app);
    expect(app.getBalance()).toBe(1198);
  });

  it('does not bill the silence or the playback of a Conversation turn', async () => {
    const app = await startConversation();
    await speakText(app, 'Good evening to you all.', 2000);
    await advanceTime(10000);
    expect(app.getBalance()).toBe(1198);
  });

  it('does not bill a phrase that is discarded before its translation', async () => {
    const app = await startInterpreter();
    await speakText(app, FIRST_TEXT);
    app.getSession().discardSession();
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getBalance()).toBe(1200);
  });

  it('keeps interpreting while the ledger cannot be written', async () => {
    const app = await startInterpreter();
    app.controls.storage.behavior.failingWrites = ['ledger'];
    await speakUntilPlaying(app, FIRST_TEXT, 2000);
    await speakUntilPlaying(app, SECOND_TEXT, 2000);
    expect(app.getBalance()).toBe(1196);
  });
});

describe('running out', () => {
  it('does not start with a balance of 0', async () => {
    const app = await startInterpreter({ balanceSeconds: 0 });
    expect(app.getBlocker('interpreter')).toBe('minutes');
    expect(app.controls.recognizer.startRequests).toEqual([]);
  });

  it('clamps the last usage entry to the balance', async () => {
    const app = await startInterpreter({ balanceSeconds: 1 });
    await speakUntilPlaying(app, LONG_TEXT, 3000);
    expect(readLedgerEntries(app.controls, 'usage').at(-1).seconds).toBe(-1);
  });

  it('closes the microphone while the paid phrase plays', async () => {
    const app = await startInterpreter({ balanceSeconds: 1 });
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getMicrophone()).toBeNull();
    expect(app.getSession().state).toBe('speaking');
  });

  it('plays every paid phrase before it stops', async () => {
    const app = await startInterpreter({ balanceSeconds: 3 });
    await queuePhrases(app, 1);
    expect(app.getBalance()).toBe(0);
    await advanceUntil(() => app.getSession().stopReason === 'noMinutes');
    expect(app.getSpokenTexts()).toHaveLength(2);
  });

  it('keeps the text of a later phrase, untranslated and free', async () => {
    const app = await startInterpreter({
      balanceSeconds: 1,
      behaviors: { translationEngine: { delayMs: 4000 } },
    });
    await speakText(app, FIRST_TEXT);
    await speakText(app, SECOND_TEXT);
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.getSession().phrases).toMatchObject([
      { status: 'translated', billedSeconds: 1 },
      { status: 'failed', billedSeconds: 0, translatedText: '' },
    ]);
  });

  it('listens again when a purchase arrives while the last phrase plays', async () => {
    const app = await startInterpreter({ balanceSeconds: 1 });
    await speakUntilPlaying(app, FIRST_TEXT);
    await app.stores.minutes.getState().buyPack('minutes_60');
    await advanceTime(0);
    expect(app.getMicrophone()).not.toBeNull();
  });

  it('stops when a phrase from before Continue uses the last minutes', async () => {
    const app = await startInterpreter({
      balanceSeconds: 1,
      behaviors: { translationEngine: { delayMs: 4000 } },
    });
    await speakText(app, FIRST_TEXT);
    await stopSession(app);
    await continueSession(app);
    await advanceTime(4000);
    expect(app.getSession().stopReason).toBe('noMinutes');
  });

  it('continues after a purchase', async () => {
    const app = await startInterpreter({ balanceSeconds: 1 });
    await speakUntilPlaying(app, FIRST_TEXT);
    await waitForEmptyQueue(app);
    await app.stores.minutes.getState().buyPack('minutes_60');
    await continueSession(app);
    expect(app.getSession().state).toBe('listening');
  });
});

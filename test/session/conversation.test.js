import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';
import {
  advanceTime,
  launchStores,
  PHRASE_DELIVERY_MS,
  playTypedText,
  replayPhrase,
  speakText,
  speakUntilPlaying,
  startConversation,
  startSession,
  stopSession,
  waitForEmptyQueue,
} from './launchStores';

const GREETING = 'Good evening to you all.';
const MANUAL_TURNS = { conversation: { autoTurn: false } };

/** Speaks one turn, and waits until the microphone could have opened again. */
async function completeTurn(app, text = GREETING) {
  await speakText(app, text);
  await advanceTime(6000);
}

describe('timing', () => {
  it('has the microphone closed while the translation plays', async () => {
    const app = await startConversation();
    await speakUntilPlaying(app, GREETING);
    expect(app.getMicrophone()).toBeNull();
    expect(app.getSession()).toMatchObject({
      state: 'speaking',
      isMicrophoneOpen: false,
    });
  });

  it('opens the microphone 300 ms after the voice ends', async () => {
    const app = await startConversation();
    await speakUntilPlaying(app, GREETING);
    const utterance = app.getUtterance();
    const onStart = jest.fn(() => Date.now());
    app.controls.recognizer.behavior.onStart = onStart;
    await advanceTime(5000);
    expect(onStart).toHaveNthReturnedWith(1, utterance.endTimeMs + 300);
  });

  it.each([
    ['a replay', replayPhrase],
    ['typed text', playTypedText],
  ])('closes the microphone before %s plays', async (_, requestItem) => {
    const app = await startConversation();
    await completeTurn(app);
    requestItem(app);
    expect(app.getMicrophone()).toBeNull();
  });

  it('leaves no timer when Stop comes just after the voice', async () => {
    const app = await startConversation();
    await speakUntilPlaying(app, GREETING);
    await waitForEmptyQueue(app);
    await stopSession(app);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the end of a turn', () => {
  it('comes after 1.5 s of silence', async () => {
    const app = await startConversation();
    await speakText(app, GREETING);
    await advanceTime(1400);
    expect(app.getSourceTexts()).toEqual([]);
    await advanceTime(200);
    expect(app.getSourceTexts()).toEqual([GREETING]);
  });

  it('does not come before a word is recognized', async () => {
    const app = await startConversation();
    await advanceTime(60000);
    expect(app.controls.recognizer.startRequests).toHaveLength(1);
  });

  it('comes at a Done tap', async () => {
    const app = await startConversation();
    await speakText(app, GREETING);
    app.getSession().finishTurn();
    await advanceTime(0);
    expect(app.getSourceTexts()).toEqual([GREETING]);
  });

  it('does not come at a final result in the middle of the turn', async () => {
    const app = await startConversation();
    await speakText(app, GREETING);
    await advanceTime(500);
    await completeTurn(app, 'Please follow me.');
    expect(app.getSourceTexts()).toEqual([`${GREETING} Please follow me.`]);
  });

  it('comes at the next pause after 30 s', async () => {
    const app = await startConversation();
    const words = Array.from({ length: 80 }, (_, index) => `word${index}`);
    await speakText(app, words.join(' '), 32000);
    await advanceTime(600);
    expect(app.getSourceTexts()).toEqual([words.join(' ')]);
  });
});

describe('whose turn it is', () => {
  it('alternates the languages with Auto-turn', async () => {
    const app = await startConversation();
    await completeTurn(app);
    await completeTurn(app, 'Vamos al museo ahora.');
    expect(app.getSpokenTexts()).toEqual([
      `[es] ${GREETING}`,
      '[en] Vamos al museo ahora.',
    ]);
  });

  it('flips the turn while muted', async () => {
    const app = await startConversation();
    app.getSession().setMuted(true);
    await completeTurn(app);
    expect(app.getMicrophone().language).toBe('es');
  });

  it('keeps the turn without Auto-turn', async () => {
    const app = await startConversation(MANUAL_TURNS);
    await completeTurn(app);
    expect(app.getMicrophone().language).toBe('en');
  });

  it('keeps the turn after a failed translation', async () => {
    const app = await startConversation({
      behaviors: { translationEngine: { errorCode: 'failed' } },
    });
    await completeTurn(app);
    expect(app.getMicrophone().language).toBe('en');
  });

  it('keeps the turn after a replay', async () => {
    const app = await startConversation();
    await completeTurn(app);
    replayPhrase(app);
    await advanceTime(5000);
    expect(app.getMicrophone().language).toBe('es');
  });

  it('gives the turn to a tapped panel', async () => {
    const app = await startConversation(MANUAL_TURNS);
    app.getSession().selectTurn('es');
    await advanceTime(0);
    expect(app.getMicrophone().language).toBe('es');
  });

  it('lets a tap during playback override Auto-turn', async () => {
    const app = await startConversation();
    await speakUntilPlaying(app, GREETING);
    app.getSession().selectTurn('en');
    await advanceTime(5000);
    expect(app.getMicrophone().language).toBe('en');
  });

  it('translates interrupted words from the language that they were spoken in', async () => {
    const app = await startConversation();
    app.controls.recognizer.emitHypothesis('Good evening');
    app.getSession().selectTurn('es');
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSpokenTexts()).toEqual(['[es] Good evening']);
  });
});

describe('with a screen reader', () => {
  const behaviors = { device: { isScreenReaderEnabled: true } };
  const conversation = { outputRoute: 'automatic' };

  it('waits for a tap on the loudspeaker', async () => {
    const app = await startConversation({ behaviors });
    expect(app.getMicrophone()).toBeNull();
    expect(app.getSession().isAwaitingTap).toBe(true);
  });

  it('keeps the microphone closed while the screen reader confirms a tap', async () => {
    const app = await startConversation({ behaviors });
    app.getSession().selectTurn('en');
    await advanceTime(1000);
    expect(app.getMicrophone()).toBeNull();
  });

  it('opens the microphone for one turn at a tap', async () => {
    const app = await startConversation({ behaviors });
    app.getSession().selectTurn('en');
    await advanceTime(2500);
    await completeTurn(app);
    expect(app.getSourceTexts()).toEqual([GREETING]);
    expect(app.getMicrophone()).toBeNull();
  });

  it('needs no tap on earphones', async () => {
    const app = await startConversation({ behaviors, conversation });
    expect(app.getMicrophone().language).toBe('en');
  });

  it('closes the microphone when the earphones drop', async () => {
    const app = await startConversation({ behaviors, conversation });
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    expect(app.getMicrophone()).toBeNull();
  });

  it('opens the microphone when earphones are connected', async () => {
    const app = await launchStores({ behaviors, conversation });
    app.controls.routeMonitor.setOutput(OUTPUTS.speaker);
    await startSession(app, 'conversation');
    app.controls.routeMonitor.setOutput(OUTPUTS.wiredEarphones);
    await advanceTime(0);
    expect(app.getMicrophone().language).toBe('en');
  });
});

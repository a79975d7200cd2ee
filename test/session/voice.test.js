import {
  advanceTime,
  ENGINE_TIMEOUT_MS,
  launchStores,
  PHRASE_DELIVERY_MS,
  playTypedText,
  queuePhrases,
  replayPhrase,
  SPANISH_TEXTS,
  speakText,
  speakUntilPlaying,
  startConversation,
  startInterpreter,
  waitForEmptyQueue,
} from './launchStores';

const [FIRST_TEXT] = SPANISH_TEXTS;
const GREETING = 'Good evening to you all.';

function startWithVoiceBehavior(voiceEngine) {
  return startConversation({ behaviors: { voiceEngine } });
}

describe('without a voice for the target language', () => {
  const NO_VOICE = { languagesWithoutVoice: ['es'] };

  it('reports the missing voice for the notice', async () => {
    const app = await startWithVoiceBehavior(NO_VOICE);
    expect(app.getLanguages().voicesByLanguage.es).toEqual([]);
  });

  it('shows the text and flips the turn', async () => {
    const app = await startWithVoiceBehavior(NO_VOICE);
    await speakText(app, GREETING);
    await advanceTime(3000);
    expect(app.getStatuses()).toEqual(['translated']);
    expect(app.getMicrophone().language).toBe('es');
  });
});

describe('when the voice list cannot be read', () => {
  it('reports a missing voice for the notice', async () => {
    const app = await startWithVoiceBehavior({ voicesDelayMs: Infinity });
    await advanceTime(ENGINE_TIMEOUT_MS);
    expect(app.getLanguages().voicesByLanguage.es).toEqual([]);
  });

  it('speaks with the list that was read before', async () => {
    const app = await startInterpreter();
    app.platform.voiceEngine.getVoices = () => Promise.reject(new Error());
    app.getLanguages().refreshLanguages();
    await speakText(app, FIRST_TEXT);
    await advanceTime(PHRASE_DELIVERY_MS);
    expect(app.getSpokenTexts()).toEqual([`[en] ${FIRST_TEXT}`]);
  });
});

it('ignores a late finished event of a cancelled utterance', async () => {
  const app = await startConversation();
  playTypedText(app, 'The first of two texts.');
  await advanceTime(200);
  const { utteranceId } = app.getUtterance();
  playTypedText(app, 'The second of two texts.');
  await advanceTime(200);
  app.controls.voiceEngine.emitUtteranceEvent('finished', utteranceId);
  await advanceTime(500);
  expect(app.getUtterance().text).toBe('The second of two texts.');
  expect(app.getMicrophone()).toBeNull();
});

it.each([
  ['started never comes', { startDelayMs: 600000 }],
  ['finished never comes', { droppedEvents: ['finished'] }],
  ['no event comes', { droppedEvents: ['started', 'finished'] }],
  ['the utterance fails', { shouldFail: true }],
])('releases the queue and the microphone when %s', async (_, behavior) => {
  const app = await startWithVoiceBehavior(behavior);
  await speakText(app, GREETING);
  await advanceTime(PHRASE_DELIVERY_MS + ENGINE_TIMEOUT_MS);
  expect(app.getUtterance()).toBeNull();
  expect(app.getMicrophone().language).toBe('es');
});

it('reports a phrase that could not be spoken', async () => {
  const app = await startWithVoiceBehavior({ shouldFail: true });
  await speakText(app, GREETING);
  await advanceTime(PHRASE_DELIVERY_MS);
  expect(app.getSession().hasPlaybackFailed).toBe(true);
});

it.each([
  ['sentences', 'A sentence of 25 chars.  '.repeat(200)],
  ['Thai without spaces', 'รถไฟมาช้าๆ'.repeat(500)],
  ['surrogate pairs', `a${'𠮷'.repeat(2499)}`],
])('speaks all of a 5,000-character text of %s', async (_, text) => {
  const app = await launchStores();
  playTypedText(app, text);
  await advanceTime(400000);
  expect(app.getSpokenTexts().join('')).toBe(text);
  expect(app.getSpokenTexts().filter(chunk => /\p{Cs}/u.test(chunk))).toEqual(
    [],
  );
});

describe('the choice of voice', () => {
  it.each([
    ['the chosen voice', { voiceId: 'en.sam' }, null, 'en.sam'],
    ['the default voice', {}, 'en.sam', 'en.sam'],
    [
      'the best voice for a choice in another language',
      { voiceId: 'fr.sam' },
      null,
      'en.ava',
    ],
  ])('uses %s', async (_, interpreter, defaultVoiceId, expectedVoiceId) => {
    const preferences = { defaultVoiceId };
    const app = await startInterpreter({ interpreter, preferences });
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getUtterance().voiceId).toBe(expectedVoiceId);
  });

  it('applies a change of voice and speed to the next phrase', async () => {
    const app = await startInterpreter();
    const changes = { voiceId: 'en.sam', speed: 1.5 };
    app.getPreferences().updateModeSettings('interpreter', changes);
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getUtterance()).toMatchObject(changes);
  });
});

describe('phrase delay', () => {
  it('runs from the final result to the start of the voice', async () => {
    const app = await startInterpreter({
      behaviors: {
        translationEngine: { delayMs: 700 },
        voiceEngine: { startDelayMs: 250 },
      },
    });
    await speakUntilPlaying(app, FIRST_TEXT);
    expect(app.getSession()).toMatchObject({
      lastDelayMs: 950,
      phrases: [{ delayMs: 950 }],
    });
  });

  it('includes the time in the queue', async () => {
    const app = await startInterpreter();
    await queuePhrases(app, 1);
    await waitForEmptyQueue(app);
    const { delayMs, finalizedTimeMs } = app.getSession().phrases[1];
    const { startTimeMs } = app.controls.voiceEngine.utterances[1];
    expect(delayMs).toBe(startTimeMs - finalizedTimeMs);
  });

  it('does not change with a replay', async () => {
    const app = await startInterpreter();
    await speakUntilPlaying(app, FIRST_TEXT);
    replayPhrase(app);
    await waitForEmptyQueue(app);
    expect(app.getSession().phrases[0].delayMs).toBe(200);
  });
});

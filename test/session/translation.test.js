import {
  advanceTime,
  ENGINE_TIMEOUT_MS,
  queuePhrases,
  SPANISH_TEXTS,
  speakText,
  startInterpreter,
} from './launchStores';

const [FIRST_TEXT, SECOND_TEXT] = SPANISH_TEXTS;
const LONG_TEXT = 'La catedral fue construida por artesanos.';

/** Interprets `texts` with the translator's `behavior`, until every phrase has settled. */
async function interpretTexts(texts, behavior, interpreter) {
  const app = await startInterpreter({
    behaviors: { translationEngine: behavior },
    interpreter,
  });
  for (const text of texts) {
    await speakText(app, text);
    await advanceTime(300);
  }
  await advanceTime(ENGINE_TIMEOUT_MS);
  return app;
}

it.each([
  ['rejects', { errorCode: 'failed' }],
  ['never settles', { delayMs: Infinity }],
  ['answers after the timeout', { delayMs: 12000 }],
  ['returns only whitespace', { resultByText: { [LONG_TEXT]: ' \n' } }],
  [
    'returns the sentence unchanged',
    { resultByText: { [LONG_TEXT]: LONG_TEXT } },
  ],
])(
  'shows a phrase as failed and free when the call %s',
  async (_, behavior) => {
    const app = await interpretTexts([LONG_TEXT], behavior);
    expect(app.getStatuses()).toEqual(['failed']);
    expect(app.getSpokenTexts()).toEqual([]);
    expect(app.getBalance()).toBe(1200);
  },
);

it('plays later phrases after a call that never settles', async () => {
  const app = await interpretTexts([FIRST_TEXT, SECOND_TEXT], {
    delayMsByText: { [FIRST_TEXT]: Infinity },
  });
  expect(app.getSpokenTexts()).toEqual([`[en] ${SECOND_TEXT}`]);
});

it('plays phrases in spoken order when the second translation ends first', async () => {
  const app = await interpretTexts([FIRST_TEXT, SECOND_TEXT], {
    delayMsByText: { [FIRST_TEXT]: 3000, [SECOND_TEXT]: 100 },
  });
  expect(app.getSpokenTexts()).toEqual([
    `[en] ${FIRST_TEXT}`,
    `[en] ${SECOND_TEXT}`,
  ]);
});

it.each(['Pablo Picasso', '1492'])(
  'accepts "%s" as its own translation',
  async text => {
    const app = await interpretTexts([text], {
      resultByText: { [text]: text },
    });
    expect(app.getSpokenTexts()).toEqual([text]);
  },
);

it('accepts an unchanged sentence between the Chinese scripts', async () => {
  const text = '今天早上我的朋友在山上看日出他也喜欢大海和白云';
  const app = await interpretTexts(
    [text],
    { resultByText: { [text]: text } },
    { sourceLang: 'zh-Hans', targetLang: 'zh-Hant' },
  );
  expect(app.getSpokenTexts()).toEqual([text]);
});

it('translates the next phrase while one is playing', async () => {
  const app = await startInterpreter();
  await queuePhrases(app, 1);
  expect(app.getStatuses()).toEqual(['translated', 'translated']);
  expect(app.getSpokenTexts()).toHaveLength(1);
});

it('warms up the translator and the voice at Start, without sound or charge', async () => {
  const app = await startInterpreter();
  expect(app.controls.translationEngine.getRequestCount()).toBe(1);
  expect(app.controls.voiceEngine.preparedVoiceId).toBe('en.ava');
  expect(app.getSpokenTexts()).toEqual([]);
  expect(app.getBalance()).toBe(1200);
});

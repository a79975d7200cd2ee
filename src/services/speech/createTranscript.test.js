import { startSpeechHarness } from '../../../test/speech/createSpeechHarness';

const LONG_SENTENCE = 'the overnight express from the coast is delayed';

/** Returns a harness that has emitted `text` after a pause of 2 s, without a final. */
async function startAfterPhrase(text) {
  const harness = await startSpeechHarness();
  harness.speakScript(text);
  harness.sendSilence(2000);
  return harness;
}

async function stopAndGetPhrases(harness) {
  await harness.engine.stopRecognition();
  return harness.getPhrases();
}

describe('a final that comes late', () => {
  it('emits the phrase after the pause, and not again at the stop', async () => {
    const harness = await startAfterPhrase('the train is late');
    expect(harness.getPhrases()).toEqual(['the train is late']);
    expect(await stopAndGetPhrases(harness)).toEqual(['the train is late']);
  });

  it.each([
    ['case and punctuation', 'the train is late', 'The train is late.'],
    ['a word', 'the train is light', 'the train is late'],
    ['a whole number', 'twenty five', '25'],
  ])('adds nothing when it rewrites %s', async (_, partialText, finalText) => {
    const harness = await startAfterPhrase(partialText);
    harness.sendFinal(finalText);
    expect(await stopAndGetPhrases(harness)).toEqual([partialText]);
  });

  it('keeps the partial when the final is empty', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('the train');
    harness.sendFinal('');
    expect(await stopAndGetPhrases(harness)).toEqual(['the train']);
  });
});

describe('rewritten words', () => {
  it.each([
    ['an inserted word', 'the train is late', 'the old train is late we wait'],
    ['a removed word', 'the um train is late', 'the train is late we wait'],
    ['a replaced last word', 'the train is light', 'the train is slow we wait'],
    [
      'words that become a number',
      'it costs twenty five',
      'it costs 25 we wait',
    ],
    ['merged words', 'send me an e mail', 'send me an email we wait'],
    [
      'a dropped beginning',
      'well then the train is late',
      'the train is late we wait',
    ],
  ])('emits only the new words after %s', async (_, emittedText, nextText) => {
    const harness = await startAfterPhrase(emittedText);
    harness.sendPartial(nextText);
    expect(await stopAndGetPhrases(harness)).toEqual([emittedText, 'we wait']);
  });

  it('emits the correction of a pending word', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('eye scream');
    harness.sendPartial('ice cream');
    expect(await stopAndGetPhrases(harness)).toEqual(['ice cream']);
  });

  it('takes a long hypothesis with few common words for a rewrite', async () => {
    const harness = await startSpeechHarness();
    harness.sendPartial('a gallop pole fund that most add dolls agree');
    harness.sendPartial('the Gallup poll found that most adults agree');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'the Gallup poll found that most adults agree',
    ]);
  });

  it('does not repeat words that are retracted and restored', async () => {
    const harness = await startAfterPhrase(
      'the night train from the coast is late',
    );
    harness.sendPartial('the night train from');
    harness.sendPartial('the night train from the coast is late again');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'the night train from the coast is late',
      'again',
    ]);
  });

  it('does not repeat words that become a number and then words again', async () => {
    const harness = await startAfterPhrase('it costs twenty five');
    harness.sendPartial('it costs 25 for');
    harness.sendPartial('it costs twenty five euros');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'it costs twenty five',
      'euros',
    ]);
  });

  it('takes more text than its pause could hold for a rewrite', async () => {
    const rewrittenText =
      'gate one one nine closes before the night train leaves';
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    harness.sendPartial('gate B 119');
    harness.sendSound(1100);
    harness.sendPartial(rewrittenText);
    expect(await stopAndGetPhrases(harness)).toEqual([rewrittenText]);
  });

  it('does not repeat a sentence that is omitted and restored', async () => {
    const harness = await startAfterPhrase('all right');
    harness.sendPartial('all right we will wait here');
    harness.sendPartial('we will wait here for');
    harness.sendPartial('all right we will wait here for you');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'all right',
      'we will wait here for you',
    ]);
  });
});

describe('text that the recognizer drops without a final', () => {
  it.each(['we', 'the', 'late'])(
    'keeps both utterances when the next partial is "%s"',
    async text => {
      const harness = await startAfterPhrase('the train is late');
      harness.sendPartial(text);
      expect(await stopAndGetPhrases(harness)).toEqual([
        'the train is late',
        text,
      ]);
    },
  );

  it('does not repeat dropped text that returns at once', async () => {
    const harness = await startAfterPhrase(LONG_SENTENCE);
    harness.sendPartial('t');
    harness.sendPartial(`${LONG_SENTENCE} again`);
    expect(await stopAndGetPhrases(harness)).toEqual([LONG_SENTENCE, 'again']);
  });

  it('keeps dropped text that is spoken again', async () => {
    const harness = await startAfterPhrase(LONG_SENTENCE);
    harness.speakScript(LONG_SENTENCE);
    expect(await stopAndGetPhrases(harness)).toEqual([
      LONG_SENTENCE,
      LONG_SENTENCE,
    ]);
  });

  it('keeps an utterance that begins with a term from the previous one', async () => {
    const harness = await startSpeechHarness({ language: 'ja' });
    harness.sendPartial('これは新しいプラットホームの案内です');
    harness.sendSilence(2000);
    harness.sendPartial('プラット');
    harness.sendPartial('プラットホームは右');
    expect((await stopAndGetPhrases(harness)).at(-1)).toBe(
      'プラットホームは右',
    );
  });

  it('keeps an utterance that begins like a short one from long before', async () => {
    const harness = await startAfterPhrase('well um');
    harness.sendSilence(10000);
    harness.sendPartial('well now');
    expect(await stopAndGetPhrases(harness)).toEqual(['well um', 'well now']);
  });

  it('keeps dropped words that were still pending', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('the night train from the coast is late');
    harness.speakScript('we wait');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'the night train from the coast is late we wait',
    ]);
  });
});

describe('a final that covers only the start of the partial', () => {
  async function startAfterShortFinal() {
    const harness = await startAfterPhrase('It is late. We will wait');
    harness.sendFinal('It is late.');
    return harness;
  }

  it('does not repeat the rest when it reappears', async () => {
    const harness = await startAfterShortFinal();
    harness.speakScript('We will wait here');
    expect((await stopAndGetPhrases(harness)).join(' ')).toBe(
      'It is late. We will wait here',
    );
  });

  it('does not repeat the rest of a word that the final splits', async () => {
    const harness = await startAfterPhrase('기차가 많이 늦었는데');
    harness.sendFinal('기차가 많이 늦었');
    harness.sendPartial('는데 기다려요');
    expect(await stopAndGetPhrases(harness)).toEqual([
      '기차가 많이 늦었는데',
      '기다려요',
    ]);
  });

  it('does not begin a phrase with the punctuation that the final left out', async () => {
    const harness = await startAfterPhrase('It is late');
    harness.sendFinal('It is late');
    harness.sendPartial(', so we wait');
    expect((await stopAndGetPhrases(harness)).at(-1)).toBe('so we wait');
  });

  it('keeps the next words when the rest does not reappear', async () => {
    const harness = await startAfterShortFinal();
    harness.speakScript('Good night');
    expect((await stopAndGetPhrases(harness)).at(-1)).toBe('Good night');
  });
});

describe('repetition', () => {
  it('keeps repeated words on both sides of a cut', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('no no no no | no no no no | no');
    expect(await stopAndGetPhrases(harness)).toEqual([
      'no no no no',
      'no no no no',
      'no',
    ]);
  });

  it('emits a sentence again when it is spoken again', async () => {
    const harness = await startSpeechHarness();
    harness.sendFinal('Thank you.');
    harness.sendFinal('Thank you.');
    expect(harness.getPhrases()).toEqual(['Thank you.', 'Thank you.']);
  });
});

it('emits nothing for a hypothesis without words', async () => {
  const harness = await startSpeechHarness();
  harness.sendFinal(' … ');
  expect(await stopAndGetPhrases(harness)).toEqual([]);
});

it('collapses line breaks and repeated spaces', async () => {
  const harness = await startSpeechHarness();
  harness.sendFinal(' Good\r\n\tmorning. ');
  expect(harness.getPhrases()).toEqual(['Good morning.']);
});

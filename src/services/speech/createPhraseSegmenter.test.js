import { startSpeechHarness } from '../../../test/speech/createSpeechHarness';

describe('punctuation', () => {
  it('emits a sentence while the speaker continues', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('The train is late. We will');
    expect(harness.getPhrases()).toEqual(['The train is late.']);
  });

  it('keeps only the unemitted text in the caption', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('The train is late. We will');
    expect(harness.events.partial.at(-1)).toEqual({ text: 'We will' });
  });

  it('joins a short clause to the next one', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('Well, the train is late, so we');
    expect(harness.getPhrases()).toEqual(['Well, the train is late,']);
  });

  it('ignores a provisional period on the last word', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('we have walked to the old.');
    harness.sendSound(800);
    expect(harness.getPhrases()).toEqual([]);
  });

  it.each([
    ['en', 'We met at noon Dr. Smith and'],
    ['en', 'This speech is by J. F. Kennedy'],
    ['en', 'It was sold in the U.S. last year'],
    ['en', 'The rate rose to 3.5 percent today'],
    ['en', 'The train leaves at 10:30 every day'],
    ['de', 'Wir sehen uns am 3. Mai wieder'],
    ['de', 'Der Preis liegt bei 3,50 Euro heute'],
    ['es', 'Hoy hablamos con la Sra. García aquí'],
    ['ru', 'Мы давно живём на ул. Ленина здесь'],
  ])(
    'does not cut at an abbreviation, ordinal or decimal in %s: %s',
    async (language, script) => {
      const harness = await startSpeechHarness({ language });
      harness.speakScript(script);
      expect(harness.getPhrases()).toEqual([]);
    },
  );

  it.each([
    ['en', 'It was built in 1889. Then it', 'It was built in 1889.'],
    ['en', 'He said "it is late." Then he', 'He said "it is late."'],
    ['es', 'El tren llega tarde. ¿Qué hacemos', 'El tren llega tarde.'],
    ['fr', 'Il dit « entrez donc ! » Puis il', 'Il dit « entrez donc ! »'],
    ['ar', 'هل وصل القطار اليوم؟ نحن هنا', 'هل وصل القطار اليوم؟'],
    ['ar', 'وصل القطار متأخرا اليوم، نحن هنا', 'وصل القطار متأخرا اليوم،'],
    ['hi', 'ट्रेन देर से आई। हम यहाँ', 'ट्रेन देर से आई।'],
    [
      'ko',
      '기차가 오늘 많이 늦었습니다. 우리는 여기서',
      '기차가 오늘 많이 늦었습니다.',
    ],
    [
      'uk',
      'Потяг сьогодні дуже запізнюється! Ми тут',
      'Потяг сьогодні дуже запізнюється!',
    ],
    ['vi', 'Tàu hôm nay trễ. Chúng tôi', 'Tàu hôm nay trễ.'],
  ])(
    'cuts at the punctuation of %s: %s',
    async (language, script, expected) => {
      const harness = await startSpeechHarness({ language });
      harness.speakScript(script);
      expect(harness.getPhrases()).toEqual([expected]);
    },
  );

  it.each([
    ['zh-Hans', '火车 今天 晚点 了。 我们 等', '火车今天晚点了。'],
    ['zh-Hant', '火車 今天 誤點 了， 我們 等', '火車今天誤點了，'],
    ['ja', '電車 が 遅れて います。 「少し 待って', '電車が遅れています。'],
  ])(
    'cuts at the punctuation of %s, which has no spaces',
    async (language, script, expected) => {
      const harness = await startSpeechHarness({ language });
      harness.speakScript(script, { separator: '' });
      expect(harness.getPhrases()).toEqual([expected]);
    },
  );
});

describe('pauses', () => {
  const SCRIPT =
    'the train is late today | we will wait right here | please stay close to me';
  const EXPECTED_PHRASES = [
    'the train is late today',
    'we will wait right here',
    'please stay close to me',
  ];

  it.each([
    ['a quiet room', {}, {}],
    ['a noisy room', { speechDecibels: -22, noiseDecibels: -37 }, {}],
    [
      'a quiet, distant speaker',
      { speechDecibels: -54, noiseDecibels: -67 },
      {},
    ],
    ['a recognizer that lags by a second', {}, { lagMs: 1000 }],
  ])('cuts at each pause with %s', async (_, levelOptions, scriptOptions) => {
    const harness = await startSpeechHarness(levelOptions);
    harness.speakScript(SCRIPT, scriptOptions);
    harness.sendSilence(1000);
    expect(harness.getPhrases()).toEqual(EXPECTED_PHRASES);
  });

  it('emits every word early from a recognizer that updates once a second', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript(SCRIPT, { updateIntervalMs: 1000 });
    expect(harness.getPhrases()).toHaveLength(2);
    harness.sendSilence(1500);
    expect(harness.getPhrases().join(' ')).toBe(EXPECTED_PHRASES.join(' '));
  });

  it('cuts Thai, which has no punctuation, at a pause', async () => {
    const harness = await startSpeechHarness({ language: 'th' });
    harness.speakScript('วันนี้ รถไฟ มา ช้า | เรา จะ', { separator: '' });
    expect(harness.getPhrases()).toEqual(['วันนี้รถไฟมาช้า']);
  });

  it('emits a single word after a long pause', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('welcome');
    harness.sendSilence(1300);
    expect(harness.getPhrases()).toEqual(['welcome']);
  });

  it('emits idle text when noise hides the pause', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('the train is late');
    harness.sendSound(3000);
    expect(harness.getPhrases()).toEqual(['the train is late']);
  });
});

describe('speech without a boundary', () => {
  const createScript = wordCount =>
    Array.from({ length: wordCount }, (_, index) => `word${index}`).join(' ');

  it.each([
    ['en', 16, 0],
    ['en', 18, 1],
    ['de', 18, 0],
    ['de', 22, 1],
  ])(
    'in %s, %i words of 400 ms give %i forced phrases',
    async (language, wordCount, phraseCount) => {
      const harness = await startSpeechHarness({ language });
      harness.speakScript(createScript(wordCount));
      expect(harness.getPhrases()).toHaveLength(phraseCount);
    },
  );

  it('prefers a cut before a conjunction', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript(
      'the old bridge over the river fell because nobody had ever paid for it',
    );
    expect(harness.getPhrases()).toEqual([
      'the old bridge over the river fell',
    ]);
  });

  it('forces a Thai cut between words', async () => {
    const harness = await startSpeechHarness({ language: 'th' });
    harness.speakScript(new Array(20).fill('เรือน้ำแข็ง').join(' '), {
      separator: '',
    });
    expect(harness.getPhrases()).toEqual([
      expect.stringMatching(/^(เรือน้ำแข็ง)+$/),
    ]);
  });
});

describe('finals', () => {
  it('emits a final sentence at once, however short', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('Yes');
    harness.sendFinal('Yes.');
    expect(harness.getPhrases()).toEqual(['Yes.']);
  });

  it('does not cut at a final in the middle of speech', async () => {
    const harness = await startSpeechHarness();
    harness.speakScript('we walk to the');
    harness.sendFinal('we walk to the');
    harness.speakScript('old bridge. It is');
    expect(harness.getPhrases()).toEqual(['we walk to the old bridge.']);
  });
});

import fc from 'fast-check';
import { startSpeechHarness } from '../../../test/speech/createSpeechHarness';

const RUN_OPTIONS = {
  seed: 20,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 150),
};

// Small vocabularies make repeated and similar words frequent.
const VOCABULARIES = [
  ['en', ' ', "no|no,|no.|note|and|Dr.|3.5|it's|late!|(the|train)|U.S."],
  ['de', ' ', 'am|3.|Mai,|und|Straße.|„ja“|z.B.|nicht|1.000'],
  ['es', ' ', '¿qué|tal?|sí,|sí.|y|Sra.|¡no!|niño'],
  ['ar', ' ', 'نعم|نعم،|هل|وصل؟|القطار.|ثُمَّ'],
  ['hi', ' ', 'ट्रेन|देर|से,|आई।|और|हाँ'],
  ['ja', '', 'はい|はい、|電車|です。|「駅」|GPS|3|𠮷'],
  ['zh-Hans', '', '好|好，|火车|了。|吗？|2024'],
  ['th', '', 'รถไฟ|มา|ช้า|น้ำ|เรือ|ครับ |ๆ'],
];

const createUtteranceArbitrary = ([, separator, words]) =>
  fc.record({
    text: fc
      .array(fc.constantFrom(...words.split('|')), {
        minLength: 1,
        maxLength: 40,
        size: 'max',
      })
      .map(chosenWords => chosenWords.join(separator)),
    steps: fc.array(
      fc.record({
        characterCount: fc.integer({ min: 1, max: 15 }),
        soundMs: fc.constantFrom(0, 100, 400, 1000, 3500),
        silenceMs: fc.constantFrom(0, 0, 200, 500, 2000),
        hasFalsePeriod: fc.boolean(),
      }),
      { maxLength: 30, size: 'max' },
    ),
  });

const talkArbitrary = fc.constantFrom(...VOCABULARIES).chain(vocabulary =>
  fc.record({
    language: fc.constant(vocabulary[0]),
    segmentation: fc.constantFrom('phrase', 'phrase', 'phrase', 'turn'),
    utterances: fc.array(createUtteranceArbitrary(vocabulary), {
      minLength: 1,
      maxLength: 3,
    }),
  }),
);

/** Sends `text` in growing partials that may end inside a word. */
function sendPartials(harness, { text, steps }) {
  const characters = [...text];
  let length = 0;
  for (const { characterCount, soundMs, silenceMs, hasFalsePeriod } of steps) {
    length += characterCount;
    harness.sendSound(soundMs);
    harness.sendPartial(
      characters.slice(0, length).join('') + (hasFalsePeriod ? '.' : ''),
    );
    harness.sendSilence(silenceMs);
    if (length >= characters.length) {
      return;
    }
  }
}

async function recognizeTalk({ utterances, ...options }) {
  const harness = await startSpeechHarness(options);
  for (const utterance of utterances) {
    sendPartials(harness, utterance);
    harness.sendFinal(utterance.text);
  }
  await harness.engine.stopRecognition();
  return harness;
}

// Punctuation that arrives after its word was emitted is dropped.
const joinLetters = texts => texts.join('').replace(/[\s\p{P}]/gu, '');

it('emits phrases that join to the text, however it arrives in partials', async () => {
  const property = fc.asyncProperty(talkArbitrary, async talk => {
    const harness = await recognizeTalk(talk);
    expect(joinLetters(harness.getPhrases())).toBe(
      joinLetters(talk.utterances.map(({ text }) => text)),
    );
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('never reports more voiced time than the audio holds', async () => {
  const property = fc.asyncProperty(talkArbitrary, async talk => {
    const harness = await recognizeTalk(talk);
    const audioSeconds = harness.events.audioLevel.length / 10;
    expect(harness.getVoicedSeconds()).toBeLessThanOrEqual(
      Math.round(audioSeconds),
    );
  });
  await fc.assert(property, RUN_OPTIONS);
});

import { startSpeechHarness } from '../../../test/speech/createSpeechHarness';

const startTurn = () => startSpeechHarness({ segmentation: 'turn' });
const createScript = seconds => new Array(seconds * 2.5).fill('word').join(' ');

it('does not end a turn before a word is recognized', async () => {
  const harness = await startTurn();
  harness.sendSound(1000);
  harness.sendSilence(10000);
  expect(harness.events.turnEnded).toHaveLength(0);
});

it('ends the turn after 1.5 s of silence', async () => {
  const harness = await startTurn();
  harness.speakScript('where is the station', { lagMs: 300 });
  harness.sendSilence(1100);
  expect(harness.events.turnEnded).toHaveLength(0);
  harness.sendSilence(100);
  expect(harness.events.turnEnded).toHaveLength(1);
});

it('reports the end of a turn once', async () => {
  const harness = await startTurn();
  harness.speakScript('hello');
  harness.sendSilence(5000);
  expect(harness.events.turnEnded).toHaveLength(1);
});

it('does not cut off a speaker who is too quiet for the levels', async () => {
  const harness = await startTurn();
  for (const text of ['where', 'where is', 'where is it']) {
    harness.sendPartial(text);
    harness.sendSilence(1000);
  }
  expect(harness.events.turnEnded).toHaveLength(0);
});

it('ends the turn when noise continues without new words', async () => {
  const harness = await startTurn();
  harness.speakScript('where is the station');
  harness.sendSound(3500);
  expect(harness.events.turnEnded).toHaveLength(1);
});

it('ends a turn of over 30 s at the next pause', async () => {
  const harness = await startTurn();
  harness.speakScript(`${createScript(20)} | ${createScript(12)}`);
  expect(harness.events.turnEnded).toHaveLength(0);
  harness.sendSilence(500);
  expect(harness.events.turnEnded).toHaveLength(1);
});

it('ends a turn without any pause after 60 s', async () => {
  const harness = await startTurn();
  harness.speakScript(createScript(62));
  expect(harness.events.turnEnded).toHaveLength(1);
});

describe('with a final in the middle of the turn', () => {
  async function speakTwoSentences() {
    const harness = await startTurn();
    harness.speakScript('I am quite lost');
    harness.sendFinal('I am quite lost.');
    harness.speakScript('| Where is the old station?');
    return harness;
  }

  it('shows the whole turn in the caption', async () => {
    const harness = await speakTwoSentences();
    expect(harness.events.partial.at(-1).text).toBe(
      'I am quite lost. Where is the old station?',
    );
  });

  it('emits the whole turn as one final at the stop', async () => {
    const harness = await speakTwoSentences();
    await harness.engine.stopRecognition();
    expect(harness.events.final).toEqual([
      { text: 'I am quite lost. Where is the old station?', voicedSeconds: 4 },
    ]);
  });
});

it('joins Japanese utterances without a space', async () => {
  const harness = await startSpeechHarness({
    segmentation: 'turn',
    language: 'ja',
  });
  harness.sendFinal('すみません。');
  harness.sendFinal('駅はどこですか。');
  await harness.engine.stopRecognition();
  expect(harness.getPhrases()).toEqual(['すみません。駅はどこですか。']);
});

import { startSpeechHarness } from '../../../test/speech/createSpeechHarness';

const SIX_SECOND_SCRIPT =
  'the night train from the coast is late, and we will wait here for it';

function sendFrames(harness, levels) {
  levels.forEach(level => harness.controls.emitAudioLevel(level));
}

describe('voicedSeconds', () => {
  it.each([
    ['a quiet room', {}, {}],
    ['a noisy room', { speechDecibels: -22, noiseDecibels: -37 }, {}],
    [
      'a quiet, distant speaker',
      { speechDecibels: -54, noiseDecibels: -67 },
      {},
    ],
    ['a recognizer that lags by a second', {}, { lagMs: 1000 }],
    ['a recognizer that updates once a second', {}, { updateIntervalMs: 1000 }],
  ])(
    'adds up to 6 over a split utterance with %s',
    async (_, levelOptions, scriptOptions) => {
      const harness = await startSpeechHarness(levelOptions);
      harness.speakScript(SIX_SECOND_SCRIPT, scriptOptions);
      harness.sendSilence(3000);
      expect(harness.getPhrases()).toHaveLength(2);
      expect(harness.getVoicedSeconds()).toBe(6);
    },
  );

  it('excludes silence before and within a phrase', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    harness.sendSilence(10000);
    harness.speakScript('today | | the | | train | | is | | late');
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(2);
  });

  it.each([
    [200, 3],
    [300, 2],
  ])(
    'with gaps of %i ms between five words, is %i',
    async (gapMs, expectedSeconds) => {
      const harness = await startSpeechHarness({ segmentation: 'turn' });
      for (let count = 1; count <= 5; count += 1) {
        harness.sendSilence(gapMs);
        harness.sendSound(400);
        harness.sendPartial('again '.repeat(count));
      }
      await harness.engine.stopRecognition();
      expect(harness.getVoicedSeconds()).toBe(expectedSeconds);
    },
  );

  it('does not drift over many short utterances', async () => {
    const harness = await startSpeechHarness();
    for (let count = 0; count < 50; count += 1) {
      harness.speakScript('Yes');
      harness.sendFinal('Yes.');
      harness.sendSilence(1000);
    }
    expect(harness.getVoicedSeconds()).toBe(20);
  });

  it('does not drift over many short turns', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    for (let count = 0; count < 10; count += 1) {
      harness.sendSilence(500);
      harness.speakScript('yes');
      await harness.engine.stopRecognition();
      await harness.startRecognition({ segmentation: 'turn' });
    }
    expect(harness.getVoicedSeconds()).toBe(4);
  });

  it.each([
    [10000, 2],
    [60000, 0],
  ])(
    'is capped by the text when %i ms of noise precedes one word',
    async (noiseMs, expectedSeconds) => {
      const harness = await startSpeechHarness();
      harness.sendSilence(1000);
      harness.sendSound(noiseMs);
      harness.sendFinal('Hello.');
      expect(harness.getVoicedSeconds()).toBe(expectedSeconds);
    },
  );

  it.each([0, 10])(
    'bills no pause when speech is 3 dB above the noise, after %i muted frames',
    async mutedCount => {
      const harness = await startSpeechHarness({
        segmentation: 'turn',
        noiseDecibels: -31,
      });
      sendFrames(harness, new Array(mutedCount).fill(-100));
      harness.speakScript(
        'tomorrow | | another | | express | | arrives | | early',
      );
      await harness.engine.stopRecognition();
      expect(harness.getVoicedSeconds()).toBe(2);
    },
  );

  it('bills no pause in which noise crosses the threshold', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    for (let count = 1; count <= 5; count += 1) {
      sendFrames(harness, [-44, -37, -35, -41, -36, -39, -43, -35]);
      sendFrames(harness, [-20, -24, -22, -20]);
      harness.sendPartial('express '.repeat(count));
    }
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(2);
  });

  it('bills no pause in which noise crosses the threshold for one frame', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    for (let count = 1; count <= 5; count += 1) {
      sendFrames(harness, [-44, -43, -33, -44, -43, -33, -43, -44]);
      sendFrames(harness, [-20, -24, -22, -20]);
      harness.sendPartial('express '.repeat(count));
    }
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(2);
  });

  it('bills no pause after a quiet room has become as loud as the speaker', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    sendFrames(harness, new Array(300).fill(-60));
    for (let count = 0; count < 55; count += 1) {
      sendFrames(harness, [-33, -28, -31, -26]);
    }
    for (let count = 1; count <= 5; count += 1) {
      sendFrames(harness, [-33, -28, -31, -26, -33, -28, -31, -26]);
      sendFrames(harness, [-24, -27, -25, -24]);
      harness.sendPartial('express '.repeat(count));
    }
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(2);
  });

  it('measures speech whose pauses a noise gate mutes', async () => {
    const harness = await startSpeechHarness({ noiseDecibels: -120 });
    harness.speakScript(SIX_SECOND_SCRIPT);
    harness.sendSilence(3000);
    expect(harness.getVoicedSeconds()).toBe(6);
  });

  it('excludes the frames that are mostly pause around each word', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    for (let count = 1; count <= 10; count += 1) {
      harness.sendSilence(500);
      sendFrames(harness, [-38, -28, -28, -28, -28, -38]);
      harness.sendPartial('again '.repeat(count));
    }
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(4);
  });

  it('excludes breaths in a very quiet room', async () => {
    const harness = await startSpeechHarness({ segmentation: 'turn' });
    for (let count = 1; count <= 5; count += 1) {
      sendFrames(harness, [-75, -75, -55, -55, -55, -55, -75, -75]);
      harness.sendSound(400);
      harness.sendPartial('express '.repeat(count));
    }
    await harness.engine.stopRecognition();
    expect(harness.getVoicedSeconds()).toBe(2);
  });

  it('measures a distant speaker after a cough near the microphone', async () => {
    const harness = await startSpeechHarness({
      speechDecibels: -45,
      noiseDecibels: -65,
    });
    harness.sendSilence(5000);
    sendFrames(harness, [-5, -5, -5, -5]);
    harness.sendSilence(3000);
    harness.speakScript(SIX_SECOND_SCRIPT);
    harness.sendSilence(3000);
    expect(harness.getVoicedSeconds()).toBe(6);
  });

  it('excludes steady noise that begins during the session', async () => {
    const harness = await startSpeechHarness({
      speechDecibels: -20,
      noiseDecibels: -38,
    });
    for (let count = 0; count < 100; count += 1) {
      harness.controls.emitAudioLevel(-60);
    }
    harness.sendSilence(30000);
    harness.speakScript('today | | the | | train | | is | | late');
    harness.sendSilence(2000);
    expect(harness.getVoicedSeconds()).toBe(2);
  });
});

describe('audioLevel', () => {
  it.each([
    [-40, 0],
    [0, 1],
  ])('in a room at -40 dB, maps %i dB to %i', async (decibels, level) => {
    const harness = await startSpeechHarness({ noiseDecibels: -40 });
    harness.sendSilence(2000);
    harness.controls.emitAudioLevel(decibels);
    expect(harness.events.audioLevel.at(-1)).toEqual({ level });
  });
});

describe('unrecognizedSound', () => {
  it('becomes active after 20 s of sound without words', async () => {
    const harness = await startSpeechHarness();
    harness.sendSound(19900);
    expect(harness.events.unrecognizedSound).toEqual([]);
    harness.sendSound(100);
    expect(harness.events.unrecognizedSound).toEqual([{ isActive: true }]);
  });

  it('becomes inactive when words come', async () => {
    const harness = await startSpeechHarness();
    harness.sendSound(21000);
    harness.sendPartial('hello');
    expect(harness.events.unrecognizedSound.at(-1)).toEqual({
      isActive: false,
    });
  });

  it('does not add up sounds that long silences separate', async () => {
    const harness = await startSpeechHarness();
    harness.sendSound(15000);
    harness.sendSilence(60000);
    harness.sendSound(15000);
    expect(harness.events.unrecognizedSound).toEqual([]);
  });
});

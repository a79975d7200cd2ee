import { createSpeechHarness } from '../../../test/speech/createSpeechHarness';

async function startHarness(behavior, options) {
  const harness = createSpeechHarness({ behavior });
  await harness.startRecognition(options);
  return harness;
}

const getErrorCode = promise =>
  promise.then(
    () => null,
    error => error.code,
  );

function expectReleased({ controls }) {
  expect(controls.getActiveRequest()).toBeNull();
  expect(controls.getListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
}

it.each([
  ['en', true],
  ['pl', false],
  ['ru', false],
])('reports on-device availability of %s as %s', async (language, expected) => {
  expect(await createSpeechHarness().engine.isOnDeviceAvailable(language)).toBe(
    expected,
  );
});

describe('startRecognition', () => {
  it('reports online recognition', async () => {
    const started = createSpeechHarness().startRecognition({
      language: 'pl',
      allowOnline: true,
    });
    expect(await started).toEqual({ isOnline: true });
  });

  it('rejects with the code of the recognizer, and releases it', async () => {
    const harness = createSpeechHarness();
    expect(
      await getErrorCode(harness.startRecognition({ language: 'pl' })),
    ).toBe('unavailable');
    await jest.advanceTimersByTimeAsync(0);
    expectReleased(harness);
  });

  it('rejects an unknown segmentation', async () => {
    await expect(
      createSpeechHarness().startRecognition({ segmentation: 'word' }),
    ).rejects.toThrow('"word"');
  });

  it('times out, and a late start opens no microphone', async () => {
    const harness = createSpeechHarness({ behavior: { startDelayMs: 20000 } });
    const errorCode = getErrorCode(harness.startRecognition());
    await jest.advanceTimersByTimeAsync(20000);
    expect(await errorCode).toBe('timeout');
    expectReleased(harness);
  });

  it.each([0, 100])('is cancelled by a stop after %i ms', async delayMs => {
    const harness = createSpeechHarness({
      behavior: { startDelayMs: Infinity },
    });
    const errorCode = getErrorCode(harness.startRecognition());
    if (delayMs > 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await harness.engine.stopRecognition();
    expect(await errorCode).toBe('cancelled');
    expectReleased(harness);
  });

  it('opens one recognizer when it is called twice', async () => {
    const harness = createSpeechHarness();
    await Promise.allSettled([
      harness.startRecognition(),
      harness.startRecognition(),
    ]);
    expect(harness.controls.startRequests).toHaveLength(1);
  });

  it('waits for a pending stop', async () => {
    const harness = await startHarness({ stopDelayMs: 1000 });
    harness.engine.stopRecognition();
    harness.startRecognition({ language: 'fr' });
    await jest.advanceTimersByTimeAsync(999);
    expect(harness.controls.getActiveRequest()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(harness.controls.getActiveRequest().language).toBe('fr');
  });
});

describe('stopRecognition', () => {
  it('resolves when idle', async () => {
    await expect(
      createSpeechHarness().engine.stopRecognition(),
    ).resolves.toBeUndefined();
  });

  it('closes the microphone synchronously', async () => {
    const { engine, controls } = await startHarness({ stopDelayMs: 1000 });
    engine.stopRecognition();
    expect(controls.getActiveRequest()).toBeNull();
  });

  it('emits the words that were still being recognized, once for two calls', async () => {
    const harness = await startHarness({
      stopDelayMs: 500,
      textAtStop: 'the train is late',
    });
    harness.speakScript('the train');
    harness.engine.stopRecognition();
    harness.engine.stopRecognition();
    await jest.advanceTimersByTimeAsync(500);
    expect(harness.getPhrases()).toEqual(['the train is late']);
  });

  it('emits the last partial when the recognizer never answers', async () => {
    const harness = await startHarness({ stopDelayMs: Infinity });
    harness.speakScript('the train');
    const stopped = harness.engine.stopRecognition();
    await jest.advanceTimersByTimeAsync(2000);
    await stopped;
    expect(harness.getPhrases()).toEqual(['the train']);
    expectReleased(harness);
  });

  it('clears the caption', async () => {
    const harness = await startHarness();
    harness.speakScript('the train');
    await harness.engine.stopRecognition();
    expect(harness.events.partial.at(-1)).toEqual({ text: '' });
  });

  it('ignores an error during the stop', async () => {
    const harness = await startHarness();
    const stopped = harness.engine.stopRecognition();
    harness.controls.emitError();
    await stopped;
    expect(harness.events.error).toEqual([]);
  });

  it('passes no late result or error to the next recognition', async () => {
    const harness = await startHarness();
    await harness.engine.stopRecognition();
    harness.sendFinal('Too late.');
    harness.controls.emitError();
    await harness.startRecognition();
    await jest.advanceTimersByTimeAsync(5000);
    expect([...harness.events.final, ...harness.events.error]).toEqual([]);
  });
});

describe('failures', () => {
  it('keeps listening through 60 s of silence', async () => {
    const harness = await startHarness();
    for (let count = 0; count < 12; count += 1) {
      await jest.advanceTimersByTimeAsync(5000);
      harness.sendFinal('');
    }
    expect(harness.controls.startRequests).toHaveLength(1);
    expect([...harness.events.final, ...harness.events.error]).toEqual([]);
  });

  it('emits pending text after an error, and stops', async () => {
    const harness = await startHarness();
    harness.speakScript('the train');
    harness.controls.emitError('offline');
    await jest.advanceTimersByTimeAsync(0);
    expect(harness.getPhrases()).toEqual(['the train']);
    expectReleased(harness);
  });

  it('reports an error without waiting for the recognizer to stop', async () => {
    const harness = await startHarness({ stopDelayMs: 1500 });
    harness.controls.emitError('offline');
    expect(harness.events.error).toEqual([{ code: 'offline' }]);
  });

  it('restarts a stalled recognizer and loses no word', async () => {
    const harness = await startHarness({ emitsAudioLevels: false });
    harness.speakScript('the train');
    await jest.advanceTimersByTimeAsync(3000);
    expect(harness.controls.startRequests).toHaveLength(2);
    harness.sendFinal('is late.');
    expect(harness.getPhrases()).toEqual(['the train is late.']);
  });

  it('survives any number of stalls that a restart resolves', async () => {
    const harness = await startHarness({ emitsAudioLevels: false });
    for (let count = 0; count < 10; count += 1) {
      await jest.advanceTimersByTimeAsync(3000);
      harness.sendSilence(100);
    }
    expect(harness.events.error).toEqual([]);
  });

  it('reports an error after repeated restarts without audio', async () => {
    const harness = await startHarness({ emitsAudioLevels: false });
    await jest.advanceTimersByTimeAsync(12000);
    expect(harness.events.error).toEqual([{ code: 'failed' }]);
    expectReleased(harness);
  });

  it('does not restart an on-device session online', async () => {
    const harness = await startHarness(
      { emitsAudioLevels: false },
      { allowOnline: true },
    );
    harness.controls.behavior.statusByLanguage = { en: 'onlineOnly' };
    await jest.advanceTimersByTimeAsync(12000);
    expect(harness.controls.startRequests).toEqual([
      { language: 'en', isOnline: false },
    ]);
    expect(harness.events.error).toEqual([{ code: 'unavailable' }]);
  });

  it('restarts an online session online', async () => {
    const harness = await startHarness(
      { emitsAudioLevels: false },
      { language: 'pl', allowOnline: true },
    );
    await jest.advanceTimersByTimeAsync(3000);
    expect(harness.controls.startRequests[1]).toEqual({
      language: 'pl',
      isOnline: true,
    });
  });

  it.each(['stopDelayMs', 'startDelayMs'])(
    'abandons a restart that is stopped within %s',
    async delayName => {
      const harness = await startHarness({ emitsAudioLevels: false });
      harness.controls.behavior[delayName] = 1000;
      await jest.advanceTimersByTimeAsync(3500);
      harness.engine.stopRecognition();
      await jest.advanceTimersByTimeAsync(1000);
      expectReleased(harness);
    },
  );
});

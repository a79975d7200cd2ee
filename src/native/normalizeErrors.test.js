import { normalizeErrors } from './normalizeErrors';

function createFailingMethods(cause) {
  return normalizeErrors(
    {
      downloadModel: () => Promise.reject(cause),
      translateText: () => Promise.reject(cause),
    },
    { downloadModel: ['offline'] },
  );
}

it('forwards the arguments and the result', async () => {
  const { addNumbers } = normalizeErrors({
    addNumbers: (first, second) => first + second,
  });
  await expect(addNumbers(2, 3)).resolves.toBe(5);
});

it('keeps a code that the method lists', async () => {
  const { downloadModel } = createFailingMethods({ code: 'offline' });
  await expect(downloadModel()).rejects.toMatchObject({ code: 'offline' });
});

it('maps a code that only another method lists to failed', async () => {
  const { translateText } = createFailingMethods({ code: 'offline' });
  await expect(translateText()).rejects.toMatchObject({ code: 'failed' });
});

it('omits the platform message, which can quote user text', async () => {
  const { translateText } = createFailingMethods(
    new Error('Cannot translate "my diagnosis"'),
  );
  await expect(translateText()).rejects.toThrow(
    /^translateText rejected with code "failed"$/,
  );
});

it('turns a synchronous exception into a rejection with its cause', async () => {
  const cause = new TypeError('undefined is not a function');
  const { speakText } = normalizeErrors({
    speakText() {
      throw cause;
    },
  });
  await expect(speakText()).rejects.toMatchObject({ code: 'failed', cause });
});

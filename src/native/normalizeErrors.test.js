import { normalizeErrors } from './normalizeErrors';

function createFailingMethods(cause) {
  return normalizeErrors(
    {
      download: () => Promise.reject(cause),
      translate: () => Promise.reject(cause),
    },
    { download: ['offline'] },
  );
}

it('forwards the arguments and the result', async () => {
  const { addNumbers } = normalizeErrors({
    addNumbers: (first, second) => first + second,
  });
  await expect(addNumbers(2, 3)).resolves.toBe(5);
});

it('keeps a code that the method lists', async () => {
  const { download } = createFailingMethods({ code: 'offline' });
  await expect(download()).rejects.toMatchObject({ code: 'offline' });
});

it('maps a code that only another method lists to failed', async () => {
  const { translate } = createFailingMethods({ code: 'offline' });
  await expect(translate()).rejects.toMatchObject({ code: 'failed' });
});

it('omits the platform message, which can quote user text', async () => {
  const { translate } = createFailingMethods(
    new Error('Cannot translate "my diagnosis"'),
  );
  await expect(translate()).rejects.toThrow(
    /^translate rejected with code "failed"$/,
  );
});

it('turns a synchronous exception into a rejection with its cause', async () => {
  const cause = new TypeError('undefined is not a function');
  const { speak } = normalizeErrors({
    speak() {
      throw cause;
    },
  });
  await expect(speak()).rejects.toMatchObject({ code: 'failed', cause });
});

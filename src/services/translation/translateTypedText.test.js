import { translateTypedText } from './translateTypedText';

const LONG_URL = 'https://example.com/timetable/airport';

function createEngine(translateLine = line => line.toUpperCase()) {
  return { translateText: jest.fn(async line => translateLine(line)) };
}

function createRequest(sourceText, targetLang = 'en') {
  return { sourceText, sourceLang: 'de', targetLang };
}

it('keeps line breaks with an engine that drops them', async () => {
  const engine = createEngine(text => text.replace(/\n/g, ' ').toUpperCase());
  const phrase = await translateTypedText(engine, createRequest('a\n\n12\nb'));

  expect(phrase.translatedText).toBe('A\n\n12\nB');
});

it('requests only the lines that changed', async () => {
  const previousPhrase = await translateTypedText(
    createEngine(),
    createRequest('a\nb'),
  );
  const engine = createEngine();
  await translateTypedText(engine, createRequest('a\nc\nb'), {
    previousPhrase,
  });

  expect(engine.translateText.mock.calls).toEqual([['c', 'de', 'en']]);
});

it('reuses no line of another pair', async () => {
  const previousPhrase = await translateTypedText(
    createEngine(),
    createRequest('a'),
  );
  const engine = createEngine();
  await translateTypedText(engine, createRequest('a', 'fr'), {
    previousPhrase,
  });

  expect(engine.translateText.mock.calls).toEqual([['a', 'de', 'fr']]);
});

it('requests no further line after an abort', async () => {
  const abortController = new AbortController();
  const engine = createEngine();
  const result = translateTypedText(engine, createRequest('a\nb'), {
    signal: abortController.signal,
  });
  abortController.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(engine.translateText).toHaveBeenCalledTimes(1);
});

it('accepts one unchanged line among translated ones', async () => {
  const engine = createEngine(line => line.replace('Hallo', 'Hello'));
  const phrase = await translateTypedText(
    engine,
    createRequest(`Hallo\n${LONG_URL}`),
  );

  expect(phrase.translatedText).toBe(`Hello\n${LONG_URL}`);
});

it('rejects a sentence that comes back unchanged', async () => {
  const request = createRequest('Fährt dieser Zug direkt zum Flughafen?');

  await expect(
    translateTypedText(
      createEngine(line => line),
      request,
    ),
  ).rejects.toMatchObject({ code: 'failed' });
});

it('rejects a result that lacks a line', async () => {
  const engine = createEngine(line => (line === 'b' ? '' : 'A'));

  await expect(
    translateTypedText(engine, createRequest('a\nb')),
  ).rejects.toMatchObject({ code: 'failed' });
});

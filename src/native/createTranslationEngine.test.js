import { createTranslationEngine } from './createTranslationEngine';

it('translates with the text, the source and the target in that order', async () => {
  const translateText = jest.fn().mockResolvedValue('你好');
  const engine = createTranslationEngine({ translateText });
  await expect(engine.translateText('hello', 'en', 'zh-Hant')).resolves.toBe(
    '你好',
  );
  expect(translateText).toHaveBeenCalledWith('hello', 'en', 'zh-Hant');
});

it.each(['offline', 'declined', 'timeout'])(
  'keeps the download error %s',
  async code => {
    const downloadLanguagePair = jest.fn().mockRejectedValue({ code });
    const engine = createTranslationEngine({ downloadLanguagePair });
    await expect(engine.downloadLanguagePair('en', 'uk')).rejects.toMatchObject(
      { code },
    );
  },
);

it('maps a translation error to failed', async () => {
  const translateText = jest.fn().mockRejectedValue({ code: 'notInstalled' });
  const engine = createTranslationEngine({ translateText });
  await expect(engine.translateText('hello', 'en', 'uk')).rejects.toMatchObject(
    { code: 'failed' },
  );
});

it.each([
  ['nl', { language: 'nl', confidence: 0.9 }],
  ['zh', { language: 'zh-Hans', confidence: 0.9 }],
  ['zh-Hant', { language: 'zh-Hant', confidence: 0.9 }],
  ['zh-Latn', { language: null, confidence: 0 }],
  ['und', { language: null, confidence: 0 }],
  [null, { language: null, confidence: 0 }],
])('maps the detected tag %s to %j', async (tag, expectedDetection) => {
  const engine = createTranslationEngine({
    detectLanguage: async () => ({ language: tag, confidence: 0.9 }),
  });
  await expect(engine.detectLanguage('text')).resolves.toEqual(
    expectedDetection,
  );
});

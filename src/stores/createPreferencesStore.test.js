import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  flushPromises,
  launchDataStores,
  relaunchDataStores,
  startDataStores,
} from '../../test/storage/launchDataStores';

async function launchWithDarkAppearance() {
  const app = await launchDataStores();
  app.getPreferences().updatePreferences({ appearance: 'dark' });
  await flushPromises();
  return app;
}

it.each([
  [['en'], 'en', 'es'],
  [['nl', 'en'], 'nl', 'en'],
  [['sv', 'de'], 'de', 'en'],
  [['zh-Hant'], 'zh-Hant', 'en'],
  [['sv'], 'en', 'es'],
])('derives default languages from %p', (languages, ownLang, otherLang) => {
  const fake = createFakePlatform();
  fake.controls.device.behavior.preferredLanguages = languages;
  expect(startDataStores(fake).getPreferences()).toMatchObject({
    interpreter: { sourceLang: otherLang, targetLang: ownLang },
    conversation: { sourceLang: ownLang, targetLang: otherLang },
    translate: { sourceLang: 'detect', targetLang: ownLang },
  });
});

it('applies a change synchronously', async () => {
  const app = await launchDataStores();
  app.getPreferences().updatePreferences({ uiLanguage: 'nl' });
  expect(app.getPreferences().uiLanguage).toBe('nl');
});

it('keeps preferences and mode settings across a relaunch', async () => {
  const app = await launchWithDarkAppearance();
  app.getPreferences().updateModeSettings('conversation', { targetLang: 'fr' });
  expect((await relaunchDataStores(app)).getPreferences()).toMatchObject({
    appearance: 'dark',
    conversation: { sourceLang: 'en', targetLang: 'fr' },
  });
});

it('combines simultaneous changes into one write', async () => {
  const app = await launchDataStores();
  const { writeCount } = app.controls.storage;
  [1.1, 1.2, 1.3].forEach(defaultSpeed =>
    app.getPreferences().updatePreferences({ defaultSpeed }),
  );
  await flushPromises();
  expect(app.controls.storage.writeCount).toBe(writeCount + 1);
});

it('keeps a change that is made during a slow write', async () => {
  const app = await launchDataStores();
  app.controls.storage.behavior.writeDelayMs = 100;
  app.getPreferences().updatePreferences({ uiLanguage: 'es' });
  await jest.advanceTimersByTimeAsync(50);
  app.getPreferences().updatePreferences({ uiLanguage: 'nl' });
  await jest.advanceTimersByTimeAsync(200);
  const relaunched = await relaunchDataStores(app);
  expect(relaunched.getPreferences().uiLanguage).toBe('nl');
});

it('merges a change made while loading with the stored values', async () => {
  const app = startDataStores(await launchWithDarkAppearance());
  app.getPreferences().updatePreferences({ uiLanguage: 'nl' });
  expect((await relaunchDataStores(app)).getPreferences()).toMatchObject({
    appearance: 'dark',
    uiLanguage: 'nl',
  });
});

it('merges a change made after a failed load once Retry succeeds', async () => {
  const app = await relaunchDataStores(
    await launchWithDarkAppearance(),
    storage => {
      storage.behavior.failingReads = ['userData'];
    },
  );
  app.getPreferences().updatePreferences({ uiLanguage: 'nl' });
  await flushPromises();
  app.controls.storage.behavior.failingReads = [];
  await app.getData().retryStorage();
  expect((await relaunchDataStores(app)).getPreferences()).toMatchObject({
    appearance: 'dark',
    uiLanguage: 'nl',
  });
});

it('reports a failed write until Retry succeeds', async () => {
  const app = await launchDataStores();
  app.controls.storage.behavior.failingWrites = ['userData'];
  app.getPreferences().updatePreferences({ uiLanguage: 'nl' });
  await flushPromises();
  expect(app.getData().hasWriteError).toBe(true);

  app.controls.storage.behavior.failingWrites = [];
  await app.getData().retryStorage();
  expect(app.getData().hasWriteError).toBe(false);
  const relaunched = await relaunchDataStores(app);
  expect(relaunched.getPreferences().uiLanguage).toBe('nl');
});

it('uses the default for a stored field of the wrong type', async () => {
  const app = await relaunchDataStores(await launchDataStores(), storage =>
    storage.entries.userData.set(
      'preferences',
      '{"appearance":"dark","allowOnlineRecognition":"no","translate":7}',
    ),
  );
  expect(app.getPreferences()).toMatchObject({
    appearance: 'dark',
    allowOnlineRecognition: false,
    translate: { sourceLang: 'detect' },
  });
});

it("keeps a mode's other stored settings when one changes before they are readable", async () => {
  const first = await launchDataStores();
  first
    .getPreferences()
    .updateModeSettings('interpreter', { sourceLang: 'ja' });
  await flushPromises();
  const app = await relaunchDataStores(first, storage => {
    storage.behavior.failingReads = ['userData'];
  });
  app
    .getPreferences()
    .updateModeSettings('interpreter', { inputMic: 'headset' });
  app.controls.storage.behavior.failingReads = [];
  await app.getData().retryStorage();
  expect(app.getPreferences().interpreter).toMatchObject({
    sourceLang: 'ja',
    inputMic: 'headset',
  });
});

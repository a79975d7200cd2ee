import {
  flushPromises,
  getSourceTexts,
  launchDataStores,
  recordUsage,
  relaunchDataStores,
  startDataStores,
} from '../../test/storage/launchDataStores';
import { createDraft, createPhrase } from '../../test/testData';

const LITERAL_TEXT = '{{count}} $t(x) <b> "a" (.*\r\n\tمرحبا 👍🏽';
const LABELS = {
  favorites: 'Favorieten',
  setups: 'Profielen',
  modes: { interpreter: 'Tolk' },
  languages: { en: 'Engels', es: 'Spaans', it: 'Italiaans' },
};

let app;

beforeEach(async () => {
  app = await launchDataStores();
  await app.getFavorites().saveFavorites([createPhrase(LITERAL_TEXT, 'Hello')]);
  await app.getSetups().saveSetup(createDraft({ name: '<b>{{count}}' }));
  app.getPreferences().updatePreferences({ allowOnlineRecognition: true });
  await flushPromises();
});

describe('export', () => {
  it('shares only favorites and setups as JSON', async () => {
    await app.getData().exportData('json');
    const [file] = app.controls.fileSharing.files;
    expect(file.fileName).toMatch(/^sotto-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(file.content)).toEqual({
      app: 'Sotto',
      formatVersion: 1,
      exportedAt: new Date().toISOString(),
      favorites: [expect.objectContaining({ sourceText: LITERAL_TEXT })],
      setups: app.getSetups().setups,
    });
  });

  it('shares text as typed, under translated headings', async () => {
    await app.getData().exportData('text', LABELS);
    expect(app.controls.fileSharing.files).toMatchObject([
      {
        mimeType: 'text/plain',
        content: [
          'Favorieten\n==========',
          `Spaans → Engels\n${LITERAL_TEXT}\nHello`,
          'Profielen\n=========',
          '<b>{{count}}\nTolk · Italiaans → Engels\n',
        ].join('\n\n'),
      },
    ]);
  });

  it('waits for the favorites to load', async () => {
    await startDataStores(app).getData().exportData('json');
    const [file] = app.controls.fileSharing.files;
    expect(JSON.parse(file.content).favorites).toHaveLength(1);
  });

  it('rejects when sharing fails', async () => {
    app.controls.fileSharing.behavior.shouldFail = true;
    await expect(app.getData().exportData('json')).rejects.toMatchObject({
      code: 'exportFailed',
    });
  });

  it('rejects when there is nothing to export', async () => {
    const emptyApp = await launchDataStores();
    await expect(emptyApp.getData().exportData('json')).rejects.toMatchObject({
      code: 'nothingToExport',
    });
  });

  it('rejects when the data cannot be read', async () => {
    app.controls.storage.behavior.failingReads = ['userData'];
    app = await relaunchDataStores(app);
    await expect(app.getData().exportData('json')).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('removes the file at the next launch', async () => {
    await app.getData().exportData('json');
    await relaunchDataStores(app);
    expect(app.controls.fileSharing.files).toEqual([]);
  });
});

describe('Delete all', () => {
  it('removes favorites, setups, preferences and export files', async () => {
    await app.getData().exportData('json');
    await app.getData().deleteAllData();
    await flushPromises();
    expect(app.getFavorites().favorites).toEqual([]);
    expect(app.getSetups().setups).toEqual([]);
    expect(app.getPreferences().allowOnlineRecognition).toBe(false);
    expect(app.controls.fileSharing.files).toEqual([]);
    expect(app.controls.storage.entries.userData.size).toBe(0);
  });

  it('leaves the balance unchanged after a relaunch', async () => {
    await app.getMinutes().buyPack('minutes_60');
    recordUsage(app, 100);
    await app.getData().deleteAllData();
    const relaunched = await relaunchDataStores(app);
    expect(relaunched.getMinutes().balanceSeconds).toBe(4700);
  });

  it('is not undone by a load in progress', async () => {
    app = startDataStores(app);
    await app.getData().deleteAllData();
    await flushPromises();
    expect(app.getFavorites().favorites).toEqual([]);
  });

  it('is not undone by a preference write that waits for a retry', async () => {
    const { behavior, entries } = app.controls.storage;
    behavior.failingWrites = ['userData'];
    app.getPreferences().updatePreferences({ appearance: 'dark' });
    await flushPromises();
    behavior.failingWrites = [];
    await app.getData().deleteAllData();
    await jest.advanceTimersByTimeAsync(60000);
    expect(entries.userData.size).toBe(0);
    expect(app.getData().hasWriteError).toBe(false);
  });

  it('allows a deleted phrase to be saved again', async () => {
    await app.getData().deleteAllData();
    await app
      .getFavorites()
      .saveFavorites([createPhrase(LITERAL_TEXT, 'Hello')]);
    expect(getSourceTexts(app)).toEqual([LITERAL_TEXT]);
  });

  it('removes data whose format version is unreadable', async () => {
    app = await relaunchDataStores(app, storage =>
      storage.entries.userData.set('formatVersion', '{'),
    );
    await app.getData().deleteAllData();
    expect(app.getFavorites().loadStatus).toBe('ready');
  });

  it('keeps the data when the write fails', async () => {
    app.controls.storage.behavior.failingWrites = ['userData'];
    await expect(app.getData().deleteAllData()).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(getSourceTexts(app)).toEqual([LITERAL_TEXT]);
  });
});

it('leaves no listener or timer after disposeData', async () => {
  app.controls.storage.behavior.failingWrites = ['ledger', 'userData'];
  recordUsage(app, 5);
  app.getPreferences().updatePreferences({ appearance: 'dark' });
  await flushPromises();
  app.getData().disposeData();
  expect(app.controls.billing.getListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

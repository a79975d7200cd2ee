import {
  launchDataStores,
  relaunchDataStores,
} from '../../test/storage/launchDataStores';
import { MAX_SETUP_COUNT } from '../constants/limits';
import { createDraft } from '../../test/testData';

let app;
let setup;

beforeEach(async () => {
  app = await launchDataStores();
  setup = await app.getSetups().saveSetup(createDraft({ name: ' Tour ' }));
});

describe('saving', () => {
  it('stores a setup with a trimmed name', async () => {
    const relaunched = await relaunchDataStores(app);
    expect(relaunched.getSetups().setups).toMatchObject([
      createDraft({ name: 'Tour' }),
    ]);
  });

  it('keeps the id and createdAt of an edited setup', async () => {
    jest.advanceTimersByTime(1000);
    await app.getSetups().saveSetup({ ...setup, speed: 2 });
    expect(app.getSetups().setups).toEqual([
      { ...setup, speed: 2, updatedAt: new Date().toISOString() },
    ]);
  });

  it('rejects an invalid draft', async () => {
    await expect(
      app.getSetups().saveSetup({ ...setup, name: '' }),
    ).rejects.toMatchObject({ code: 'invalid' });
    expect(app.getSetups().setups).toEqual([setup]);
  });

  it('changes nothing when the write fails', async () => {
    app.controls.storage.behavior.failingWrites = ['userData'];
    await expect(
      app.getSetups().saveSetup({ ...setup, speed: 2 }),
    ).rejects.toMatchObject({ code: 'writeFailed' });
    expect(app.getSetups().setups).toEqual([setup]);
  });
});

it('deletes a setup permanently', async () => {
  await app.getSetups().deleteSetup(setup.id);
  expect((await relaunchDataStores(app)).getSetups().setups).toEqual([]);
});

describe('at the setup limit', () => {
  beforeEach(async () => {
    for (let count = 1; count < MAX_SETUP_COUNT; count += 1) {
      await app.getSetups().saveSetup(createDraft());
    }
  });

  it('refuses a new setup', async () => {
    await expect(
      app.getSetups().saveSetup(createDraft()),
    ).rejects.toMatchObject({ code: 'limitReached' });
  });

  it('allows an edit', async () => {
    await expect(
      app.getSetups().saveSetup({ ...setup, speed: 2 }),
    ).resolves.toMatchObject({ speed: 2 });
  });
});

describe('the active setup', () => {
  beforeEach(() => app.getPreferences().applySetup(setup));

  it('survives a relaunch with its settings', async () => {
    expect((await relaunchDataStores(app)).getPreferences()).toMatchObject({
      activeSetupId: setup.id,
      interpreter: { sourceLang: 'it', speed: 1.25, catchUp: true },
    });
  });

  it('is cleared when a setting of its mode changes', () => {
    app.getPreferences().updateModeSettings('interpreter', { speed: 1 });
    expect(app.getPreferences().activeSetupId).toBeNull();
  });

  it.each([
    ['interpreter', { speed: 1.25 }],
    ['translate', { targetLang: 'de' }],
  ])('stays after updateModeSettings(%p, %p)', (mode, changes) => {
    app.getPreferences().updateModeSettings(mode, changes);
    expect(app.getPreferences().activeSetupId).toBe(setup.id);
  });

  it('stays when it is renamed', async () => {
    await app.getSetups().saveSetup({ ...setup, name: 'Lecture' });
    expect(app.getPreferences().activeSetupId).toBe(setup.id);
  });

  it('is cleared when its settings are edited', async () => {
    await app.getSetups().saveSetup({ ...setup, sourceLang: 'de' });
    expect(app.getPreferences().activeSetupId).toBeNull();
  });

  it('is cleared when it is deleted', async () => {
    await app.getSetups().deleteSetup(setup.id);
    expect(app.getPreferences().activeSetupId).toBeNull();
  });
});

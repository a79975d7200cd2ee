import { screen } from '@testing-library/react-native';
import { expectBalance, pressStart } from '../liveSteps';
import { openTab, pressControl, relaunchApp, renderApp } from '../renderApp';
import {
  chooseMenuItem,
  confirmDeleteAll,
  createFakeWithStoredData,
  renderSaved,
} from '../savedSteps';
import { recordUsage } from '../storage/launchDataStores';
import { createDraft, createPhrase } from '../testData';

const SAVED_DATA = {
  phrases: [createPhrase('Hola', 'Hello')],
  drafts: [createDraft()],
};

describe('Export', () => {
  it('is disabled when nothing is saved', async () => {
    await renderSaved();
    await pressControl('More options');

    expect(
      screen.getByRole('button', { name: /^Export as text/ }),
    ).toBeDisabled();
    expect(
      screen.getByRole('button', { name: /^Export as JSON/ }),
    ).toBeDisabled();
  });

  it('shares favorites and setups as JSON', async () => {
    const { controls } = await renderSaved(SAVED_DATA);
    await chooseMenuItem('Export as JSON');

    expect(JSON.parse(controls.fileSharing.files[0].content)).toMatchObject({
      favorites: [{ sourceText: 'Hola' }],
      setups: [{ name: 'Museum tour' }],
    });
  });

  it('shares a text file in the interface language', async () => {
    const fake = await renderSaved(SAVED_DATA);
    fake.controls.device.behavior.preferredLanguages = ['nl'];
    await relaunchApp(fake);
    await openTab('Bewaard');
    await pressControl('Meer opties');
    await pressControl(/^Exporteren als tekst/);

    const { content } = fake.controls.fileSharing.files[0];
    expect(content).toContain(
      'Favorieten\n==========\n\nSpaans → Engels\nHola\nHello',
    );
    expect(content).toContain(
      'Profielen\n=========\n\nMuseum tour\nTolk · Italiaans → Engels',
    );
  });

  it('retries after a failure', async () => {
    const { controls } = await renderSaved(SAVED_DATA);
    controls.fileSharing.behavior.shouldFail = true;
    await chooseMenuItem('Export as text');
    expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();

    controls.fileSharing.behavior.shouldFail = false;
    await pressControl('Retry');
    expect(controls.fileSharing.files).toHaveLength(1);
  });
});

describe('Delete all', () => {
  it('says what stays, and deletes nothing on Cancel', async () => {
    await renderSaved(SAVED_DATA);
    await chooseMenuItem('Delete all');
    expect(
      screen.getByText(/Your minutes and their history stay/),
    ).toBeOnTheScreen();

    await pressControl('Cancel');
    expect(screen.getByText('Hola')).toBeOnTheScreen();
  });

  it('removes favorites and setups', async () => {
    await renderSaved(SAVED_DATA);
    await confirmDeleteAll();
    expect(screen.getByText(/^No favorites yet/)).toBeOnTheScreen();

    await openTab('Setups');
    expect(screen.getByText(/^Create a setup/)).toBeOnTheScreen();
  });

  it('keeps the balance across a relaunch', async () => {
    const fake = await renderApp(
      await createFakeWithStoredData(app => recordUsage(app, 60)),
    );
    await openTab('Saved');
    await confirmDeleteAll();
    await relaunchApp(fake);

    expectBalance('19:00');
  });

  it('stops a running session', async () => {
    const { controls } = await renderApp();
    await pressStart();
    await openTab('Saved');
    await confirmDeleteAll();

    expect(controls.recognizer.getActiveRequest()).toBeNull();
  });

  it('confirms in the interface language that the reset restores', async () => {
    const fake = await createFakeWithStoredData(app =>
      app.getPreferences().updatePreferences({ uiLanguage: 'nl' }),
    );
    await renderApp(fake);
    await openTab('Bewaard');
    await pressControl('Meer opties');
    await pressControl(/^Alles verwijderen/);
    await pressControl('Alles verwijderen');

    expect(
      screen.getByText('Deleted. Your minutes are still here.'),
    ).toBeOnTheScreen();
  });

  it('keeps everything when the write fails', async () => {
    const { controls } = await renderSaved(SAVED_DATA);
    controls.storage.behavior.failingWrites = ['userData'];
    await confirmDeleteAll();

    expect(screen.getByText(/^Couldn’t delete/)).toBeOnTheScreen();
    expect(screen.getByText('Hola')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { openTab, pressControl, renderApp, runAction } from './renderApp';
import { flushPromises, launchDataStores } from './storage/launchDataStores';

/** Returns a fake phone on which an earlier launch ran `storeData(app)` with the data stores. */
export async function createFakeWithStoredData(storeData) {
  const fake = createFakePlatform();
  const app = await launchDataStores(fake);
  await storeData(app);
  await flushPromises();
  app.getData().disposeData();
  return fake;
}

/** Renders the app with stored `phrases` and setup `drafts`, each oldest first, and opens Saved. */
export async function renderSaved({ phrases = [], drafts = [] } = {}) {
  const fake = await createFakeWithStoredData(async app => {
    await app.getFavorites().saveFavorites(phrases);
    for (const draft of drafts) {
      await app.getSetups().saveSetup(draft);
    }
  });
  await renderApp(fake);
  await openTab('Saved');
  return fake;
}

export async function renderSetups(...drafts) {
  const fake = await renderSaved({ drafts });
  await openTab('Setups');
  return fake;
}

/** Runs the screen reader's Delete action, since Jest cannot swipe. */
export function deleteFirstFavorite() {
  const [button] = screen.getAllByRole('button', { name: /^(Speak|Stop)$/ });
  const event = { nativeEvent: { actionName: 'delete' } };
  return runAction(() => fireEvent(button, 'accessibilityAction', event));
}

export function openMinutes() {
  return pressControl(/^Minutes left/);
}

export function buySmallestPack() {
  return pressControl('Buy 60 minutes for $2.99');
}

export async function chooseMenuItem(title) {
  await pressControl('More options');
  await pressControl(new RegExp(`^${title}`));
}

export async function confirmDeleteAll() {
  await chooseMenuItem('Delete all');
  await pressControl('Delete all');
}

export async function openEditorFromHeader() {
  await pressControl('No setup');
  await pressControl('New setup');
}

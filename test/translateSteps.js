import { advanceTime, openTab, renderApp, typeText } from './renderApp';

export const INPUT_LABEL = 'Text to translate';
export const GERMAN_TEXT =
  'Fährt dieser Zug direkt zum Flughafen, oder muss ich umsteigen?';
export const ENGLISH_TEXT =
  'Does this train go straight to the airport, or do I have to change?';

// Covers the typing debounce. React runs the effects that follow it when this step ends.
const DEBOUNCE_MS = 300;
const TRANSLATION_MS = 500;

/** Renders the app and opens Translate, which detects the source and translates into English. */
export async function openTranslate(fake) {
  const app = await renderApp(fake);
  await openTab('Translate');
  return app;
}

export async function waitForTranslation() {
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(TRANSLATION_MS);
}

export async function translateInput(text) {
  await typeText(INPUT_LABEL, text);
  await waitForTranslation();
}

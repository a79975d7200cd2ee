import { screen } from '@testing-library/react-native';
import { startInterpreter } from '../liveSteps';
import { openTab, pressControl, renderApp, runAction } from '../renderApp';
import {
  launchDataStores,
  recordUsageEntries,
} from '../storage/launchDataStores';
import { createPhrases } from '../testData';
import { openMinutes } from '../savedSteps';

const ITEM_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 25;

function expectVirtualizedRows(text) {
  expect(screen.getAllByText(text).length).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
}

async function startLongSession() {
  const { controls } = await startInterpreter();
  controls.translationEngine.behavior.delayMs = 0;
  await runAction(() =>
    createPhrases(ITEM_COUNT).forEach(({ sourceText }) =>
      controls.recognizer.emitHypothesis(`${sourceText} de la charla.`, true),
    ),
  );
}

it('mounts few rows of a long session', async () => {
  await startLongSession();
  expect(screen.getByText('Frase 199 de la charla.')).toBeOnTheScreen();
  expectVirtualizedRows(/^Frase /);
});

it('mounts few rows of a long review', async () => {
  await startLongSession();
  await pressControl('Stop');
  expect(screen.getByText(String(ITEM_COUNT))).toBeOnTheScreen();
  expectVirtualizedRows(/^Frase /);
});

it('mounts few rows of many favorites', async () => {
  const app = await launchDataStores();
  await app.getFavorites().saveFavorites(createPhrases(ITEM_COUNT));
  await renderApp(app);
  await openTab('Saved');
  expectVirtualizedRows(/^Frase /);
});

it('mounts few rows of a long usage log', async () => {
  const app = await launchDataStores();
  for (let index = 0; index < ITEM_COUNT; index += 1) {
    await recordUsageEntries(app, 1, `session-${index}`);
  }
  await renderApp(app);
  await openMinutes();
  expectVirtualizedRows('−1 s');
});

const assert = require('node:assert/strict');
const { pressControl } = require('./support/pressControl');
const {
  choosePickerValue,
  openMinutes,
  openSetups,
  swipeLeft,
} = require('./support/savedSteps');
const {
  createFavoriteValues,
  createLedgerValues,
  relaunchWithData,
} = require('./support/storedData');
const { testInBrowser } = require('./support/testInBrowser');

async function openFavorites(page) {
  const userData = createFavoriteValues([
    ['es', 'en', 'Un café, por favor.', 'A coffee, please.'],
    ['es', 'en', 'Hasta luego.', 'See you later.'],
  ]);
  await relaunchWithData(page, { userData });
  await pressControl(page, 'Saved', 'tab');
}

testInBrowser(
  'deletes a favorite by a swipe, and restores it with Undo',
  async page => {
    await openFavorites(page);
    await swipeLeft(page, 'A coffee, please.');
    await pressControl(page, 'Delete');
    await page.getByText('A coffee, please.').waitFor({ state: 'detached' });

    await pressControl(page, 'Undo');
    await page.getByText('A coffee, please.').waitFor();
  },
);

testInBrowser('closes the open row when another is swiped', async page => {
  await openFavorites(page);
  await swipeLeft(page, 'A coffee, please.');
  await swipeLeft(page, 'See you later.');
  await page
    .getByRole('button', { name: 'Delete' })
    .nth(1)
    .waitFor({ state: 'detached' });
  await pressControl(page, 'Delete');

  await page.getByText('See you later.').waitFor({ state: 'detached' });
});

testInBrowser('speaks a favorite on a tap, and not on a swipe', async page => {
  await openFavorites(page);
  await swipeLeft(page, 'A coffee, please.');
  await page.getByRole('button', { name: 'Delete' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Stop' }).count(), 0);

  await page.getByText('See you later.').click();
  await page.waitForFunction(
    'controls.voiceEngine.utterances[0]?.text === "See you later."',
  );
});

testInBrowser(
  'builds a setup, applies it and keeps it after a reload',
  async (page, t) => {
    await openSetups(page, t);
    await pressControl(page, 'New setup');
    await page.getByRole('textbox', { name: 'Name' }).fill('Market');
    await choosePickerValue(page, 'Mode', 'conversation');
    await pressControl(page, 'Save setup');
    await pressControl(page, /^Apply Market/);
    await page
      .getByRole('tab', { name: 'Conversation', selected: true })
      .waitFor();

    await page.reload();
    await pressControl(page, 'Conversation', 'tab');
    await page.getByRole('button', { name: 'Setup: Market' }).waitFor();
  },
);

testInBrowser(
  'buys a pack and shows the new balance in the header',
  async (page, t) => {
    await openMinutes(page, t);
    await pressControl(page, 'Buy 180 minutes for $6.99');
    await page.getByText('180 minutes added.').waitFor();
    await pressControl(page, 'Close');

    await page.getByRole('button', { name: 'Minutes left: 200:00' }).waitFor();
  },
);

testInBrowser(
  'pages the log to its oldest row while scrolling',
  async (page, t) => {
    const sessions = Array(70).fill({
      kind: 'usage',
      mode: 'interpreter',
      seconds: -5,
    });
    const ledger = createLedgerValues([
      { kind: 'starter', seconds: 1200 },
      ...sessions,
    ]);
    await relaunchWithData(page, { ledger });
    await openMinutes(page, t);
    await page.getByText('Remaining').hover();

    const oldestRow = page.getByText('Included minutes');
    for (
      let step = 0;
      step < 200 && !(await oldestRow.isVisible());
      step += 1
    ) {
      await page.mouse.wheel(0, 600);
      await page.waitForTimeout(50);
    }
    await oldestRow.waitFor();
  },
);

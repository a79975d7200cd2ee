const assert = require('node:assert/strict');
const {
  chooseLanguage,
  startAndSpeak,
  TOUR_LINES,
} = require('./support/liveSteps');
const { pressControl } = require('./support/pressControl');
const { testInBrowser } = require('./support/testInBrowser');

const MANUAL_SPEECH = { isAutoplayEnabled: false };

testInBrowser('interprets the sample talk on Start', async page => {
  await pressControl(page, 'Start');
  await page.getByText('Welcome to the Alhambra.').waitFor();
  await page.getByText('app-side; excludes Bluetooth').waitFor();
});

testInBrowser(
  'keeps only the phrase saved in Review after a reload',
  async (page, t) => {
    await startAndSpeak(page, t, TOUR_LINES);
    await pressControl(page, 'Stop');
    await page.getByRole('checkbox', { name: 'Save' }).first().click();
    await page.getByRole('checkbox', { name: 'Saved' }).waitFor();
    await pressControl(page, 'Done');
    await page.getByRole('button', { name: 'Start' }).waitFor();
    await page.reload();
    await pressControl(page, 'Saved', 'tab');
    await page.getByText(TOUR_LINES[0]).waitFor();
    assert.equal(await page.getByText(TOUR_LINES[1]).count(), 0);
  },
  MANUAL_SPEECH,
);

testInBrowser('downloads a language from the picker', async (page, t) => {
  await chooseLanguage(page, t, 'languageBar.source', 'ru');
  await page.getByRole('button', { name: 'Translate from: Russian' }).waitFor();
  await page.getByText('Works offline').waitFor();
});

testInBrowser(
  'carries the sample conversation in both directions',
  async (page, t) => {
    await pressControl(page, 'Conversation', 'tab');
    await chooseLanguage(
      page,
      t,
      'conversation.languageLabels.targetLang',
      'fr',
    );
    await pressControl(page, 'Start');
    await page.getByText('Où puis-je acheter un billet pour Lyon ?').waitFor();
    await page
      .getByText('At the machine next to the entrance.')
      .waitFor({ timeout: 30000 });
  },
);

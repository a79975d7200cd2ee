const assert = require('node:assert/strict');
const { pressControl } = require('./support/pressControl');
const { testInBrowser } = require('./support/testInBrowser');

const GERMAN_TEXT =
  'Fährt dieser Zug direkt zum Flughafen, oder muss ich umsteigen?';
const ENGLISH_TEXT =
  'Does this train go straight to the airport, or do I have to change?';
// A 260 pt keyboard on a 320x568 phone, plus the tab bar that the keyboard covers.
const KEYBOARD_VIEWPORT = { width: 320, height: 368 };
const RESULT_LINE_HEIGHT = 28;

async function typeGermanText(page) {
  await pressControl(page, 'Translate', 'tab');
  await page.getByLabel('Text to translate').pressSequentially(GERMAN_TEXT);
  await page.getByText(ENGLISH_TEXT).waitFor();
}

testInBrowser(
  'translates typed text, shows it full screen and saves it',
  async page => {
    await typeGermanText(page);
    await page.getByRole('button', { name: 'Detected: German' }).waitFor();
    await pressControl(page, 'Show full screen');
    await page.getByRole('dialog').getByText(ENGLISH_TEXT).waitFor();
    await pressControl(page, 'Close');
    await pressControl(page, 'Save', 'checkbox');
    await page.getByText('Saved to Favorites').waitFor();

    await page.reload();
    await pressControl(page, 'Saved', 'tab');
    await page.getByText(ENGLISH_TEXT).waitFor();
  },
);

testInBrowser(
  'shows the input and the first line of the result above a keyboard',
  async page => {
    await typeGermanText(page);
    const input = await page.getByLabel('Text to translate').boundingBox();
    const result = await page.getByText(ENGLISH_TEXT).boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    assert.ok(input.y > 0 && input.y + input.height < result.y);
    assert.ok(result.y + RESULT_LINE_HEIGHT <= tabBar.y);
  },
  { size: '320x568', viewport: KEYBOARD_VIEWPORT },
);

testInBrowser('keeps changed settings after a reload', async page => {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Allow online recognition/, 'switch');
  await pressControl(page, /^Default voice/);
  await pressControl(page, /^Sam/, 'radio');
  await pressControl(page, 'Close');
  await pressControl(page, /^Interface language/);
  await pressControl(page, /^Nederlands/, 'radio');

  await page.reload();
  await pressControl(page, 'Instellingen', 'tab');
  await page.getByText('Sam · Engels').waitFor();
  await page.getByRole('switch', { checked: true }).waitFor();
});

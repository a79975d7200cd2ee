const { chooseLanguage } = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');

const GERMAN_TEXT =
  'Fährt dieser Zug direkt zum Flughafen, oder muss ich umsteigen?';
const TEXT_BY_UI_LANGUAGE = {
  en: 'Where is the station?',
  es: 'Hola, busco el museo.',
  nl: 'Waar is het station?',
};
// The height of each phone's keyboard, less that of the tab bar that it covers.
const KEYBOARD_HEIGHT_BY_WIDTH = { 320: 200, 390: 246 };

async function typeText(page, t, text) {
  await page.getByLabel(t('translate.inputLabel')).fill(text);
  await pressControl(page, t('translate.hideKeyboard'));
}

function waitForResult(page, t) {
  return page
    .getByRole('checkbox', { name: t('common.save'), disabled: false })
    .waitFor();
}

async function translateSample(page, t, text = GERMAN_TEXT) {
  await typeText(page, t, text);
  await waitForResult(page, t);
}

function createScene(name, run, options) {
  return {
    name: `translate-${name}`,
    options,
    async run(page, t) {
      await pressControl(page, t('modes.translate'), 'tab');
      await run?.(page, t);
    },
  };
}

/** A scene that types `text` and waits for the string `messageKey`. */
function createMessageScene(name, text, messageKey, onBeforeLaunch) {
  async function run(page, t) {
    await typeText(page, t, text);
    await page.getByText(t(messageKey, { limit: 5000 })).waitFor();
  }
  return createScene(name, run, { onBeforeLaunch });
}

function createActionScene(name, labelKey, role) {
  return createScene(name, async (page, t) => {
    await translateSample(page, t);
    await pressControl(page, t(labelKey), role);
  });
}

const scenes = [
  createScene('empty'),
  createScene('detected', translateSample),
  createMessageScene('loading', GERMAN_TEXT, 'phrase.translating', controls => {
    controls.translationEngine.behavior.delayMs = Infinity;
  }),
  createMessageScene('undetected', 'Taxi', 'translate.undetected'),
  createScene('same-language', async (page, t) => {
    const uiLanguage = await page.evaluate('navigator.language');
    await typeText(page, t, TEXT_BY_UI_LANGUAGE[uiLanguage]);
    await page.getByText(t('translate.changeTarget')).waitFor();
  }),
  createMessageScene('download', 'Где вокзал?', 'pair.downloadNeeded'),
  createMessageScene(
    'unsupported',
    GERMAN_TEXT,
    'pair.unsupported',
    controls => {
      controls.translationEngine.behavior.statusByLanguage.de = 'unsupported';
    },
  ),
  createMessageScene('failed', GERMAN_TEXT, 'translate.failed', controls => {
    controls.translationEngine.behavior.errorCode = 'failed';
  }),
  createScene('limit', (page, t) =>
    translateSample(page, t, `${GERMAN_TEXT}\n`.repeat(95)),
  ),
  createActionScene('saved', 'common.save', 'checkbox'),
  createActionScene('copied', 'translate.copy'),
  createActionScene('speaking', 'translate.speak'),
  createActionScene('full-screen', 'translate.fullScreen'),
  ...['ar', 'th', 'hi', 'ja'].map(language =>
    createScene(`script-${language}`, async (page, t) => {
      await chooseLanguage(page, t, 'languageBar.target', language);
      await translateSample(
        page,
        t,
        'Ahora entramos en el Patio de los Leones.',
      );
    }),
  ),
  createScene('keyboard', async (page, t) => {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: height - KEYBOARD_HEIGHT_BY_WIDTH[width],
    });
    await page.getByLabel(t('translate.inputLabel')).fill(GERMAN_TEXT);
    await waitForResult(page, t);
  }),
];

module.exports = { scenes };

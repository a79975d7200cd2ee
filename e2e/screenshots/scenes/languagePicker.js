const { createScene } = require('../../support/createScene');
const { chooseLanguage, openPicker } = require('../../support/liveSteps');

const chooseRussian = (page, t) =>
  chooseLanguage(page, t, 'languageBar.source', 'ru');

const scenes = [
  createScene('picker-statuses', (page, t) =>
    openPicker(page, t, 'languageBar.source'),
  ),
  createScene(
    'picker-checking',
    (page, t) => openPicker(page, t, 'languageBar.source'),
    ({ recognizer }) => {
      recognizer.behavior.statusDelayMs = Infinity;
    },
  ),
  createScene('picker-downloading', chooseRussian, ({ translationEngine }) => {
    translationEngine.behavior.downloadDelayMs = Infinity;
  }),
  createScene('picker-offline', chooseRussian, ({ network }) => {
    network.isAvailable = false;
  }),
  createScene('picker-no-match', async (page, t) => {
    await openPicker(page, t, 'languageBar.target');
    await page.getByRole('searchbox').fill('Klingon');
  }),
];

module.exports = { scenes };

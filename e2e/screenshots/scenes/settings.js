const { pressControl } = require('../../support/pressControl');

function createScene(name, run, onBeforeLaunch) {
  return {
    name: `settings-${name}`,
    options: { onBeforeLaunch },
    async run(page, t) {
      await pressControl(page, t('tabs.settings'), 'tab');
      await run?.(page, t);
    },
  };
}

function openRow(page, title) {
  return pressControl(page, new RegExp(`^${title}`));
}

function createSheetScene(name, titleKey) {
  return createScene(name, (page, t) => openRow(page, t(titleKey)));
}

function scrollToEnd(page, t) {
  return page.getByText(t('settings.disclaimer')).scrollIntoViewIfNeeded();
}

const scenes = [
  createScene('top'),
  createScene('privacy', (page, t) =>
    page.getByText(t('settings.yourDataSummary')).scrollIntoViewIfNeeded(),
  ),
  createScene('end', scrollToEnd),
  createScene('denied', scrollToEnd, controls =>
    controls.permissions.setStatuses('denied'),
  ),
  createSheetScene('language', 'settings.uiLanguage'),
  createSheetScene('appearance', 'settings.appearance'),
  createScene('voice', async (page, t) => {
    await openRow(page, t('settings.defaultVoice'));
    await pressControl(page, /^Ava/, 'radio');
  }),
  createSheetScene('data', 'settings.yourData'),
  createSheetScene('credits', 'settings.credits'),
];

module.exports = { scenes };

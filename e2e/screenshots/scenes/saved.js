const { pressControl } = require('../../support/pressControl');
const { openSetups, swipeLeft } = require('../../support/savedSteps');
const {
  createFavoriteValues,
  createSetupValues,
  relaunchWithData,
} = require('../../support/storedData');

const SWIPED_TEXT = 'Où est la pharmacie la plus proche ?';
const LONG_NAME = 'Wednesday morning architecture lecture B';
const FAVORITES = [
  ['en', 'es', 'I am allergic to nuts.', 'Soy alérgica a los frutos secos.'],
  ['en', 'fr', 'Where is the nearest pharmacy?', SWIPED_TEXT],
  [
    'es',
    'en',
    'Doce leones de mármol sostienen la fuente.',
    'Twelve marble lions hold up the fountain.',
  ],
  ['en', 'nl', 'Can I have the bill?', 'Mag ik de rekening?'],
];
const SCRIPT_FAVORITES = [
  ['en', 'ar', 'Where is the train station?', 'أين محطة القطار؟'],
  ['en', 'th', 'Not spicy, please.', 'ขอแบบไม่เผ็ดนะครับ'],
  ['en', 'hi', 'How much is this ticket?', 'इस टिकट की कीमत कितनी है?'],
  ['ja', 'zh-Hant', 'この電車は空港に行きますか。', '這班電車會到機場嗎？'],
];
const LONG_FAVORITE = [
  'es',
  'en',
  'El agua llega desde la sierra por una acequia. '.repeat(8),
  'The water comes from the mountains through a channel. '.repeat(8),
];
const SETUPS = [
  { name: LONG_NAME, sourceLang: 'de', speed: 1.25 },
  {
    name: 'Market',
    mode: 'conversation',
    sourceLang: 'en',
    targetLang: 'th',
    outputRoute: 'speaker',
  },
  { name: 'Menus', mode: 'translate', sourceLang: 'detect' },
];

function createFavoritesScene(name, favorites, run) {
  return {
    name: `saved-${name}`,
    async run(page, t) {
      await relaunchWithData(page, {
        userData: createFavoriteValues(favorites),
      });
      await pressControl(page, t('tabs.saved'), 'tab');
      await run?.(page, t);
    },
  };
}

function createSetupsScene(name, setups, run) {
  return {
    name: `saved-setups-${name}`,
    async run(page, t) {
      await relaunchWithData(page, { userData: createSetupValues(setups) });
      await openSetups(page, t);
      await run?.(page, t);
    },
  };
}

const openMenu = (page, t) => pressControl(page, t('saved.menu'));

const scenes = [
  createFavoritesScene('favorites', FAVORITES),
  createFavoritesScene('scripts', SCRIPT_FAVORITES),
  createFavoritesScene('swipe', FAVORITES, page =>
    swipeLeft(page, SWIPED_TEXT),
  ),
  createFavoritesScene('undo', FAVORITES, async (page, t) => {
    await swipeLeft(page, SWIPED_TEXT);
    await pressControl(page, t('common.delete'));
  }),
  createFavoritesScene('speaking', [LONG_FAVORITE, ...FAVORITES], page =>
    page.getByText(LONG_FAVORITE[3]).click(),
  ),
  createFavoritesScene('no-match', FAVORITES, (page, t) =>
    page.getByLabel(t('favorites.search')).fill('airport'),
  ),
  createFavoritesScene('sort', FAVORITES, (page, t) =>
    pressControl(page, new RegExp(`^${t('favorites.sortTitle')}`)),
  ),
  createFavoritesScene('empty', []),
  createFavoritesScene('menu', FAVORITES, openMenu),
  createFavoritesScene('export-disabled', [], openMenu),
  createFavoritesScene('export-failed', FAVORITES, async (page, t) => {
    await page.evaluate('controls.fileSharing.behavior.shouldFail = true');
    await openMenu(page, t);
    await pressControl(page, new RegExp(`^${t('saved.export.text')}`));
  }),
  createFavoritesScene('delete-all', FAVORITES, async (page, t) => {
    await openMenu(page, t);
    await pressControl(page, new RegExp(`^${t('saved.deleteAll.action')}`));
  }),
  createSetupsScene('empty', []),
  createSetupsScene('active', SETUPS, async (page, t) => {
    await page.getByText(LONG_NAME).click();
    await pressControl(page, t('tabs.saved'), 'tab');
  }),
  createSetupsScene('delete', SETUPS, (page, t) =>
    pressControl(page, t('setups.deleteLabel', { name: LONG_NAME })),
  ),
  {
    name: 'saved-unreadable',
    options: {
      onBeforeLaunch: controls => {
        controls.storage.behavior.failingReads = ['userData'];
      },
    },
    run: (page, t) => pressControl(page, t('tabs.saved'), 'tab'),
  },
];

module.exports = { scenes };

const { createScene } = require('../../support/createScene');
const { chooseLanguage, startAndSpeak } = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');

const waitForTabs = page => page.getByRole('tablist').waitFor();
const pressStart = (page, t) => pressControl(page, t('session.start'));

function requireOnlineRecognition({ recognizer }) {
  recognizer.behavior.statusByLanguage = { es: 'onlineOnly', en: 'onlineOnly' };
}

const scenes = [
  createScene('ready-interpreter', waitForTabs),
  createScene('ready-no-earphones', waitForTabs, ({ routeMonitor }) =>
    routeMonitor.setOutput({ type: 'speaker', name: 'Speaker' }),
  ),
  createScene('ready-download', waitForTabs, ({ translationEngine }) => {
    translationEngine.behavior.statusByLanguage.en = 'download';
  }),
  createScene('ready-unsupported', waitForTabs, ({ translationEngine }) => {
    translationEngine.behavior.statusByLanguage.en = 'unsupported';
  }),
  createScene('ready-permission', waitForTabs, ({ permissions }) =>
    permissions.setStatuses('denied'),
  ),
  createScene('ready-no-voice', waitForTabs, ({ voiceEngine }) => {
    voiceEngine.behavior.languagesWithoutVoice = ['en', 'es', 'nl'];
  }),
  createScene('ready-storage-error', waitForTabs, ({ storage }) => {
    storage.behavior.failingReads = ['ledger'];
  }),
  createScene('ready-consent', pressStart, requireOnlineRecognition),
  createScene('ready-long-names', async (page, t) => {
    await chooseLanguage(page, t, 'languageBar.source', 'zh-Hant');
    await chooseLanguage(page, t, 'languageBar.target', 'vi');
  }),
  createScene('ready-voice-sheet', (page, t) =>
    pressControl(page, new RegExp(`^${t('interpreter.voiceAndSpeed')}`)),
  ),
  createScene('ready-microphone-sheet', (page, t) =>
    pressControl(page, new RegExp(`^${t('audio.microphone')}`)),
  ),
  createScene('ready-setup-sheet', (page, t) =>
    pressControl(page, t('header.noSetup')),
  ),
  createScene('ready-other-session', async (page, t) => {
    await startAndSpeak(page, t, []);
    await pressControl(page, t('modes.conversation'), 'tab');
  }),
  createScene('ready-interruption', async (page, t) => {
    await startAndSpeak(page, t, []);
    await page.evaluate('controls.routeMonitor.emitInterruption()');
  }),
  createScene('ready-background', async (page, t) => {
    await startAndSpeak(page, t, []);
    await page.evaluate('controls.routeMonitor.setForeground(false)');
  }),
  createScene('ready-recognizer-error', async (page, t) => {
    await startAndSpeak(page, t, []);
    await page.evaluate('controls.recognizer.emitError()');
  }),
];

module.exports = { scenes };

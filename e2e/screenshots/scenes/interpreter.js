const { chooseLanguage, showCaption, startAndSpeak } = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');

const LINES = [
  'Bienvenidos a la Alhambra.',
  'Ahora entramos en el Patio de los Leones.',
  'Los sultanes vivieron aquí durante más de dos siglos.',
];

function createScene(name, run, onBeforeLaunch) {
  return { name: `interpreter-${name}`, run, options: { isAutoplayEnabled: false, onBeforeLaunch } };
}

function createLaunchScene(name, onBeforeLaunch) {
  return createScene(name, page => page.getByRole('tablist').waitFor(), onBeforeLaunch);
}

const scenes = [
  createLaunchScene('ready'),
  createLaunchScene('no-earphones', controls =>
    controls.routeMonitor.setOutput({ type: 'speaker', name: 'Speaker' }),
  ),
  createLaunchScene('download', controls => {
    controls.recognizer.behavior.statusByLanguage.es = 'download';
  }),
  createLaunchScene('unsupported', controls => {
    controls.translationEngine.behavior.statusByLanguage.es = 'unsupported';
  }),
  createLaunchScene('permission', controls => controls.permissions.setStatuses('denied')),
  createLaunchScene('no-voice', controls => {
    controls.voiceEngine.behavior.languagesWithoutVoice = ['en', 'es', 'nl'];
  }),
  createLaunchScene('storage-error', controls => {
    controls.storage.behavior.failingReads = ['ledger'];
  }),
  createScene(
    'consent',
    (page, t) => pressControl(page, t('session.start')),
    controls => {
      controls.recognizer.behavior.statusByLanguage.es = 'onlineOnly';
      controls.recognizer.behavior.statusByLanguage.en = 'onlineOnly';
    },
  ),
  createScene('voice-sheet', (page, t) =>
    pressControl(page, new RegExp(`^${t('interpreter.voiceAndSpeed')}`)),
  ),
  createScene('microphone-sheet', (page, t) =>
    pressControl(page, new RegExp(`^${t('audio.microphone')}`)),
  ),
  createScene(
    'starting',
    (page, t) => pressControl(page, t('session.start')),
    controls => {
      controls.recognizer.behavior.startDelayMs = Infinity;
    },
  ),
  createScene(
    'listening',
    async (page, t) => {
      await pressControl(page, t('session.start'));
      await page.evaluate(() => {
        window.controls.samplePlayer.isAutoplayEnabled = true;
      });
    },
  ),
];

module.exports = { scenes };

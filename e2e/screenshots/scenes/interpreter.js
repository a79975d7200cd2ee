const { createScene } = require('../../support/createScene');
const {
  chooseLanguage,
  showCaption,
  startAndSpeak,
  speedUpVoice,
  startTour,
  TOUR_LINES,
} = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');
const { simulateSpeech } = require('../../support/simulateSpeech');

function slowDownVoice({ voiceEngine }) {
  voiceEngine.behavior.charactersPerSecond = 1;
}

function createScriptScene(language) {
  return createScene(
    `interpreter-script-${language}`,
    async (page, t) => {
      await chooseLanguage(page, t, 'languageBar.target', language);
      await chooseLanguage(page, t, 'languageBar.source', 'fr');
      await startAndSpeak(page, t, [
        'Où puis-je acheter un billet pour Lyon ?',
        'Au distributeur à côté de l’entrée.',
      ]);
    },
    speedUpVoice,
  );
}

const scenes = [
  createScene(
    'interpreter-starting',
    (page, t) => pressControl(page, t('session.start')),
    ({ recognizer }) => {
      recognizer.behavior.startDelayMs = Infinity;
    },
  ),
  createScene(
    'interpreter-listening',
    async (page, t) => {
      await startTour(page, t, TOUR_LINES);
      await showCaption(
        page,
        'El agua baja de las montañas y mantiene frescas',
      );
    },
    speedUpVoice,
  ),
  createScene(
    'interpreter-paused-failed-phrase',
    async (page, t) => {
      await startTour(page, t, TOUR_LINES.slice(0, 2));
      await page.evaluate(
        "controls.translationEngine.behavior.errorCode = 'failed'",
      );
      await simulateSpeech(page, TOUR_LINES[2]);
      await pressControl(page, t('session.pause'));
    },
    speedUpVoice,
  ),
  createScene(
    'interpreter-behind',
    (page, t) => startTour(page, t, [...TOUR_LINES, TOUR_LINES[1]]),
    slowDownVoice,
  ),
  createScene(
    'interpreter-catching-up',
    async (page, t) => {
      await pressControl(
        page,
        new RegExp(`^${t('interpreter.voiceAndSpeed')}`),
      );
      await pressControl(page, new RegExp(`^${t('voice.catchUp')}`), 'switch');
      await pressControl(page, t('common.close'));
      await startTour(page, t, [...TOUR_LINES, ...TOUR_LINES]);
      await page.getByText(t('voice.speedValue', { speed: 1.25 })).waitFor();
    },
    ({ voiceEngine }) => {
      voiceEngine.behavior.charactersPerSecond = 4;
    },
  ),
  createScene('interpreter-captions-only', async (page, t) => {
    await startTour(page, t, TOUR_LINES.slice(0, 2));
    await pressControl(page, t('interpreter.captionsOnly'), 'switch');
  }),
  createScene('interpreter-no-words', async (page, t) => {
    await startAndSpeak(page, t, []);
    await page.waitForTimeout(1000);
    await page.evaluate('controls.samplePlayer.playNoise()');
    await page
      .getByText(t('session.unrecognizedSound'))
      .waitFor({ timeout: 30000 });
  }),
  ...['ar', 'th', 'hi', 'ja'].map(createScriptScene),
];

module.exports = { scenes };

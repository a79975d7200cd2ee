const { pressControl } = require('./pressControl');
const { simulateSpeech } = require('./simulateSpeech');

const TOUR_LINES = [
  'Bienvenidos a la Alhambra.',
  'Ahora entramos en el Patio de los Leones.',
  'Los sultanes vivieron aquí durante más de dos siglos.',
];

/** Opens the picker through the language button whose label is the string `labelKey`. */
function openPicker(page, t, labelKey) {
  return pressControl(page, new RegExp(`^${t(labelKey, { language: '' })}`));
}

function pressLanguage(page, t, language) {
  const name = t(`languages.${language}`).replace(/[()]/g, '.');
  return pressControl(page, new RegExp(`^${name},`), 'radio');
}

async function chooseLanguage(page, t, labelKey, language) {
  await openPicker(page, t, labelKey);
  await pressLanguage(page, t, language);
}

/** Presses Start and speaks each of `lines`. */
async function startAndSpeak(page, t, lines) {
  await pressControl(page, t('session.start'));
  await page.waitForFunction('controls.recognizer.getActiveRequest()');
  for (const line of lines) {
    await simulateSpeech(page, line);
  }
}

/** Starts Interpreter from Spanish into English, whatever the phone's language, and speaks `lines`. */
async function startTour(page, t, lines) {
  const sourceButton = page.getByRole('button', {
    name: t('languageBar.source', { language: t('languages.es') }),
  });
  await page.getByRole('tablist').waitFor();
  if (!(await sourceButton.isVisible())) {
    await pressControl(page, t('languageBar.swap'));
    await chooseLanguage(page, t, 'languageBar.source', 'es');
  }
  await startAndSpeak(page, t, lines);
}

/** An `onBeforeLaunch` that lets the voice keep up with simulated speech. */
function speedUpVoice({ voiceEngine }) {
  voiceEngine.behavior.charactersPerSecond = 60;
}

/** Shows `text` as words that are still being spoken. */
function showCaption(page, text) {
  return page.evaluate(caption => {
    const { recognizer } = window.controls;
    recognizer.simulateSpeech('', 60000);
    recognizer.emitHypothesis(caption);
  }, text);
}

module.exports = {
  chooseLanguage,
  openPicker,
  pressLanguage,
  showCaption,
  speedUpVoice,
  startAndSpeak,
  startTour,
  TOUR_LINES,
};

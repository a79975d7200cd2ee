const { pressControl } = require('./pressControl');
const { simulateSpeech } = require('./simulateSpeech');

/** Chooses `language` in the picker, through the control named by the string `labelKey`. */
async function chooseLanguage(page, t, labelKey, language) {
  await pressControl(page, new RegExp(`^${t(labelKey, { language: '' })}`));
  const name = new RegExp(
    `^${t(`languages.${language}`).replace(/[().]/g, '.')},`,
  );
  await pressControl(page, name, 'radio');
}

/** Presses Start and speaks each of `lines`. */
async function startAndSpeak(page, t, lines) {
  await pressControl(page, t('session.start'));
  await page.waitForFunction('controls.recognizer.getActiveRequest()');
  for (const line of lines) {
    await simulateSpeech(page, line, 500);
  }
}

/** Shows `text` as words that are still being spoken. */
function showCaption(page, text) {
  return page.evaluate(caption => {
    const { recognizer } = window.controls;
    recognizer.simulateSpeech('', 60000);
    recognizer.emitHypothesis(caption);
  }, text);
}

module.exports = { chooseLanguage, showCaption, startAndSpeak };

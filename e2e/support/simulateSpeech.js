/** Waits for the microphone to open, speaks `text` into it, and resolves when it ends. */
async function simulateSpeech(page, text, durationMs = 1000) {
  await page.waitForFunction('controls.recognizer.getActiveRequest()');
  await page.evaluate(
    speech => window.controls.recognizer.simulateSpeech(...speech),
    [text, durationMs],
  );
  await page.waitForTimeout(durationMs + 100);
}

module.exports = { simulateSpeech };

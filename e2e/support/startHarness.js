const { launchChromium } = require('./launchChromium');
const { startPreview } = require('./startPreview');

/** Starts Chromium and the preview, and returns `{browser, previewUrl, stopHarness}`. */
async function startHarness() {
  const browser = await launchChromium();
  const preview = await startPreview().catch(async error => {
    await browser.close();
    throw error;
  });

  async function stopHarness() {
    await browser.close();
    preview.stopServer();
  }

  return { browser, previewUrl: preview.url, stopHarness };
}

module.exports = { startHarness };

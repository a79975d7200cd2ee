const { createTranslator } = require('./createTranslator');

const ACTION_TIMEOUT_MS = 20000;
const LAUNCH_TIMEOUT_MS = 120000;

/** A phone with a notch and a home bar, and one with only a status bar. */
const PHONES = {
  '390x844': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  '320x568': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
};

async function loadApp(page, previewUrl, options) {
  const { insets, isAutoplayEnabled, onBeforeLaunch } = options;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (onBeforeLaunch) {
    // The source of a shorthand method is no expression without `function`.
    const source = String(onBeforeLaunch).replace(
      /^onBeforeLaunch\(/,
      'function (',
    );
    await page.addInitScript(`window.onBeforeLaunch = ${source};`);
  }
  const query = `?panel=hidden${isAutoplayEnabled ? '' : '&autoplay=off'}`;
  await page.goto(new URL(query, previewUrl).href);
  await page.waitForFunction('window.controls');
  await page.evaluate(
    'Promise.all([...document.fonts].map(font => font.load()))',
  );
}

/**
 * Calls `run(page, t)` on a fresh install of the app and returns its result.
 * Rejects when `run` does, or when the page logs or throws an error.
 */
async function runInApp({ browser, previewUrl }, options, run) {
  const {
    size = '390x844',
    viewport = PHONES[size].viewport,
    theme = 'light',
    language = 'en',
    scale = 1,
    isAutoplayEnabled = true,
    onBeforeLaunch,
  } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme: theme,
    locale: language,
    deviceScaleFactor: scale,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);

  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      pageErrors.push(message.text());
    }
  });

  try {
    const { insets } = PHONES[size];
    await loadApp(page, previewUrl, {
      insets,
      isAutoplayEnabled,
      onBeforeLaunch,
    });
    const result = await run(page, createTranslator(language));
    if (pageErrors.length === 0) {
      return result;
    }
  } catch (error) {
    if (pageErrors.length === 0) {
      throw error;
    }
    // A page error is the likely cause of the failed step, so both are reported.
    pageErrors.push(error.message);
  } finally {
    await context.close();
  }
  throw new Error(`The page reported errors:\n${pageErrors.join('\n')}`);
}

module.exports = { PHONES, runInApp };

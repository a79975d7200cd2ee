const { createScene } = require('../../support/createScene');
const {
  speedUpVoice,
  startTour,
  TOUR_LINES,
} = require('../../support/liveSteps');
const { pressControl } = require('../../support/pressControl');
const { simulateSpeech } = require('../../support/simulateSpeech');
const {
  createLedgerValues,
  relaunchWithData,
} = require('../../support/storedData');

async function reviewLongSession(page, t) {
  await startTour(page, t, [
    ...TOUR_LINES,
    ...TOUR_LINES,
    ...TOUR_LINES,
    ...TOUR_LINES,
  ]);
  await pressControl(page, t('common.stop'));
  await page.getByRole('searchbox').waitFor();
}

const scenes = [
  createScene(
    'review-saved',
    async (page, t) => {
      await startTour(page, t, TOUR_LINES);
      await page.waitForTimeout(500);
      await pressControl(page, t('common.stop'));
      await page.getByRole('checkbox').nth(1).click();
    },
    speedUpVoice,
  ),
  createScene(
    'review-route-lost',
    async (page, t) => {
      await startTour(page, t, TOUR_LINES.slice(0, 1));
      await page.evaluate(
        "controls.translationEngine.behavior.errorCode = 'failed'",
      );
      await simulateSpeech(page, TOUR_LINES[1]);
      await page.evaluate(
        "controls.routeMonitor.setOutput({ type: 'speaker', name: 'Speaker' })",
      );
    },
    speedUpVoice,
  ),
  createScene('review-no-minutes', async (page, t) => {
    const entries = [
      { kind: 'starter', seconds: 1200 },
      { kind: 'usage', mode: 'interpreter', seconds: -1199 },
    ];
    await relaunchWithData(page, { ledger: createLedgerValues(entries) });
    await startTour(page, t, TOUR_LINES.slice(0, 1));
    await page.getByText(t('stopReasons.noMinutes')).waitFor();
  }),
  createScene('review-search', reviewLongSession, speedUpVoice),
  createScene(
    'review-discard',
    async (page, t) => {
      await reviewLongSession(page, t);
      await pressControl(page, t('common.done'));
    },
    speedUpVoice,
  ),
];

module.exports = { scenes };

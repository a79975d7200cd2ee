const { pressControl } = require('../../support/pressControl');
const { openMinutes } = require('../../support/savedSteps');
const {
  createLedgerValues,
  relaunchWithData,
} = require('../../support/storedData');

/** Returns a history of a purchase and three sessions that leaves `balanceSeconds`. */
function createHistory(balanceSeconds) {
  const packSeconds = balanceSeconds > 3600 ? 36000 : 3600;
  const lectureSeconds = 1200 + packSeconds - 24 - 54 - balanceSeconds;
  return createLedgerValues([
    { kind: 'starter', seconds: 1200 },
    { kind: 'usage', mode: 'conversation', seconds: -24 },
    { kind: 'purchase', seconds: packSeconds },
    { kind: 'usage', mode: 'interpreter', seconds: -lectureSeconds },
    { kind: 'usage', mode: 'interpreter', seconds: -54 },
  ]);
}

function createBalanceScene(name, balanceSeconds, run = openMinutes) {
  return {
    name: `minutes-${name}`,
    async run(page, t) {
      await relaunchWithData(page, { ledger: createHistory(balanceSeconds) });
      await run(page, t);
    },
  };
}

function createLaunchScene(name, onBeforeLaunch) {
  return {
    name: `minutes-${name}`,
    options: { onBeforeLaunch },
    run: openMinutes,
  };
}

/** `script` runs in the page before the smallest pack is bought. */
function createPurchaseScene(name, script) {
  return {
    name: `minutes-${name}`,
    async run(page, t) {
      await openMinutes(page, t);
      await page.evaluate('controls.billing.behavior.purchaseDelayMs = 0');
      await page.evaluate(script);
      await pressControl(
        page,
        t('minutes.buyLabel', { minutes: 60, price: '$2.99' }),
      );
    },
  };
}

const scenes = [
  createLaunchScene('starter'),
  createBalanceScene('600', 36000),
  createBalanceScene('low', 95),
  createBalanceScene('zero', 0),
  createBalanceScene('zero-interpreter', 0, (page, t) =>
    page.getByText(t('blockers.minutes')).waitFor(),
  ),
  createLaunchScene('loading-packs', controls => {
    controls.billing.behavior.productsDelayMs = Infinity;
  }),
  createLaunchScene('store-error', controls => {
    controls.billing.behavior.isUnreachable = true;
  }),
  createLaunchScene('unreadable', controls => {
    controls.storage.behavior.failingReads = ['ledger'];
  }),
  createPurchaseScene(
    'buying',
    'controls.billing.behavior.purchaseDelayMs = Infinity',
  ),
  createPurchaseScene(
    'pending',
    'controls.billing.behavior.outcome = "pending"',
  ),
  createPurchaseScene(
    'credited',
    'controls.billing.behavior.outcome = "purchased"',
  ),
  createPurchaseScene('failed', 'controls.billing.behavior.outcome = "failed"'),
  createPurchaseScene(
    'credit-failed',
    'controls.storage.behavior.failingWrites = ["ledger"]',
  ),
];

module.exports = { scenes };

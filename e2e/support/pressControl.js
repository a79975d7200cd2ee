// The app counts two taps at one position as one when they are closer in time than this.
const TAP_INTERVAL_MS = 400;

const lastTapTimeByPage = new WeakMap();

/** Resolves with `tap()`, called late enough after the previous tap on `page` to count. */
async function runSeparateTap(page, tap) {
  const elapsedMs = Date.now() - (lastTapTimeByPage.get(page) ?? 0);
  await page.waitForTimeout(Math.max(0, TAP_INTERVAL_MS - elapsedMs));
  const result = await tap();
  lastTapTimeByPage.set(page, Date.now());
  return result;
}

/** Clicks the visible control with `role` and exactly the accessible `name` (or a RegExp). */
function pressControl(page, name, role = 'button') {
  return runSeparateTap(page, () =>
    page.getByRole(role, { name, exact: true }).click(),
  );
}

module.exports = { pressControl, runSeparateTap };

const { pressControl } = require('./pressControl');

const SWIPE_DISTANCE = 140;
const SWIPE_STEP_COUNT = 10;

async function openSetups(page, t) {
  await pressControl(page, t('tabs.saved'), 'tab');
  await pressControl(page, t('saved.segments.setups'), 'tab');
}

function openMinutes(page, t) {
  return pressControl(
    page,
    new RegExp(`^${t('header.minutesLeft', { balance: '' })}`),
  );
}

/** Chooses `value` in the Setup Editor's picker whose row has `title`. */
function choosePickerValue(page, title, value) {
  return page.getByRole('combobox', { name: title }).selectOption(value);
}

/** Drags a finger leftward from the right end of the element with `text`. */
async function swipeLeft(page, text) {
  const element = page.getByText(text, { exact: true });
  await element.waitFor();
  const box = await element.boundingBox();
  const start = { x: box.x + box.width - 1, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = start.x - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ ...start, x }]);
  }
  await dispatchTouch('touchEnd', []);
}

module.exports = { choosePickerValue, openMinutes, openSetups, swipeLeft };

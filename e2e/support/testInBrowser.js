const { after, before, test } = require('node:test');
const { runInApp } = require('./runInApp');
const { startHarness } = require('./startHarness');

let harness;

before(async () => {
  harness = await startHarness();
});

after(() => harness?.stopHarness());

/** Declares a test that calls `run(page, t)` on a fresh install. `options` are those of `runInApp`. */
function testInBrowser(name, run, options = {}) {
  test(name, () => runInApp(harness, options, run));
}

module.exports = { testInBrowser };

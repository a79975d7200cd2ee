/** Returns a screenshot scene in which the scene, not the sample player, speaks. */
function createScene(name, run, onBeforeLaunch) {
  return { name, run, options: { isAutoplayEnabled: false, onBeforeLaunch } };
}

module.exports = { createScene };

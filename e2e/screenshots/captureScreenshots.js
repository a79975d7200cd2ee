const fs = require('node:fs');
const path = require('node:path');
const { PHONES, runInApp } = require('../support/runInApp');
const { startHarness } = require('../support/startHarness');
const { parseOptions } = require('./parseOptions');
const { writeContactSheets } = require('./writeContactSheets');

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const CONCURRENT_PAGE_COUNT = 2;
const TRANSITION_DURATION_MS = 400;

function loadScenes(sceneFilters) {
  const scenes = fs
    .readdirSync(SCENE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => require(path.join(SCENE_DIRECTORY, fileName)).scenes);
  const matches = scenes.filter(({ name }) =>
    sceneFilters.some(filter => name.includes(filter)),
  );
  if (matches.length === 0) {
    const names = scenes.map(({ name }) => name).join(', ');
    throw new Error(
      `No scene matches --scene=${sceneFilters}. Scenes: ${names}`,
    );
  }
  return matches;
}

function listVariants({ themes, sizes, languages, scale }) {
  return languages.flatMap(language =>
    sizes.flatMap(size =>
      themes.map(theme => ({ theme, size, language, scale })),
    ),
  );
}

/** Returns the screenshot's record. A failed scene is captured as it stands, with its `error`. */
async function captureScene(harness, { scene, variant }, outputDirectory) {
  const variantName = `${variant.theme}.${variant.size}.${variant.language}`;
  const filePath = path.join(
    outputDirectory,
    `${scene.name}.${variantName}.png`,
  );
  const { width } = PHONES[variant.size].viewport;
  const screenshot = { name: scene.name, variantName, filePath, width };
  fs.rmSync(filePath, { force: true });
  try {
    await runInApp(
      harness,
      { ...scene.options, ...variant },
      async (page, t) => {
        try {
          await scene.run(page, t);
          await page.waitForTimeout(TRANSITION_DURATION_MS);
        } finally {
          await page.screenshot({ path: filePath });
        }
      },
    );
    console.log(path.relative('.', filePath));
    return screenshot;
  } catch (error) {
    console.error(`FAILED ${scene.name}.${variantName}: ${error.message}`);
    return { ...screenshot, name: `FAILED ${scene.name}`, error };
  }
}

async function captureScreenshots() {
  const options = parseOptions();
  const jobs = loadScenes(options.sceneFilters).flatMap(scene =>
    listVariants(options).map(variant => ({ scene, variant })),
  );
  const harness = await startHarness();
  try {
    const screenshots = [];
    // The workers share one iterator, so each job runs once.
    const jobIterator = jobs.entries();
    const workers = Array.from({ length: CONCURRENT_PAGE_COUNT }, async () => {
      for (const [index, job] of jobIterator) {
        screenshots[index] = await captureScene(
          harness,
          job,
          options.outputDirectory,
        );
      }
    });
    await Promise.all(workers);

    const sheetPaths = await writeContactSheets(
      harness.browser,
      screenshots.filter(({ filePath }) => fs.existsSync(filePath)),
      options.outputDirectory,
    );
    sheetPaths.forEach(sheetPath =>
      console.log(`Contact sheet: ${path.relative('.', sheetPath)}`),
    );
    process.exitCode = screenshots.some(({ error }) => error) ? 1 : 0;
  } finally {
    await harness.stopHarness();
  }
}

captureScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});

const fs = require('node:fs');
const path = require('node:path');

const PHONES_PER_SHEET = 4;

const SHEET_CSS = `
  body { margin: 0; }
  main { display: inline-flex; gap: 16px; padding: 16px; background: #52525b; }
  figure { width: min-content; margin: 0; }
  figcaption { height: 36px; color: #fff; font: 600 13px/16px sans-serif; }
  img { display: block; }`;

function renderFigure({ name, variantName, filePath, width }) {
  const imageData = fs.readFileSync(filePath, 'base64');
  return `<figure>
    <figcaption>${name}<br>${variantName}</figcaption>
    <img width="${width}" src="data:image/png;base64,${imageData}">
  </figure>`;
}

/** Composes `screenshots` side by side, and returns the sheets' paths. */
async function writeContactSheets(browser, screenshots, outputDirectory) {
  const page = await browser.newPage({
    viewport: { width: 1700, height: 950 },
  });
  const sheetPaths = [];
  for (let index = 0; index < screenshots.length; index += PHONES_PER_SHEET) {
    const group = screenshots.slice(index, index + PHONES_PER_SHEET);
    // A sheet is named after its first screenshot, so runs of other scenes keep theirs.
    const sheetPath = path.join(
      outputDirectory,
      'sheets',
      path.basename(group[0].filePath),
    );
    await page.setContent(
      `<style>${SHEET_CSS}</style><main>${group.map(renderFigure).join('')}</main>`,
    );
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}

module.exports = { writeContactSheets };

const fs = require('node:fs');
const path = require('node:path');
const { BUNDLE_PATH } = require('./fetchBundle');

const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

function getFontFileNames() {
  return fs.readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.ttf'));
}

function renderFontFace(fileName) {
  const family = path.basename(fileName, '.ttf');
  return `@font-face { font-family: '${family}'; src: url('/fonts/${fileName}'); }`;
}

function renderPage() {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Sotto</title>
    <link rel="icon" href="data:,">
    <style>
      ${getFontFileNames().map(renderFontFace).join('\n')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      * { scrollbar-width: none; }
      input, textarea { outline: none; }
      #root { display: flex; }
      #status { margin: auto; padding: 24px; font: 15px sans-serif; }
    </style>
  </head>
  <body>
    <div id="root"><p id="status">Bundling Sotto. The first run takes about a minute.</p></div>
    <script
      async
      src="${BUNDLE_PATH}"
      onerror="document.getElementById('status').textContent = 'Bundling failed. The terminal shows the error.'"
    ></script>
  </body>
</html>`;
}

module.exports = { FONT_DIRECTORY, getFontFileNames, renderPage };

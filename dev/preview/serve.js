const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { fetchBundle } = require('./fetchBundle');
const {
  FONT_DIRECTORY,
  getFontFileNames,
  renderPage,
} = require('./renderPage');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;
const MAX_PORT = 65535;
const PROGRESS_INTERVAL_MS = 3000;
const LOGGED_EVENT_TYPES = ['bundling_error', 'initialize_failed'];

function parsePort(value) {
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new Error(
      `PORT must be an integer from 0 to ${MAX_PORT}, got "${value}".`,
    );
  }
  return Number(value);
}

/** Prints errors, and progress as plain lines that also reach a pipe or a CI log. */
function createReporter() {
  let lastProgressTimeMs = Date.now();
  return {
    update(event) {
      if (event.type === 'bundle_build_started') {
        lastProgressTimeMs = Date.now();
      } else if (LOGGED_EVENT_TYPES.includes(event.type)) {
        console.error(event.error.message);
      } else if (
        event.type === 'bundle_transform_progressed' &&
        Date.now() - lastProgressTimeMs >= PROGRESS_INTERVAL_MS
      ) {
        lastProgressTimeMs = Date.now();
        console.log(
          `Bundling: ${event.transformedFileCount} of ${event.totalFileCount} modules`,
        );
      }
    },
  };
}

function handlePageRequest(request, response, next) {
  const { pathname } = new URL(request.url, `http://${HOST}`);
  const fontFileName = getFontFileNames().find(
    name => pathname === `/fonts/${name}`,
  );
  if (pathname === '/') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage());
  } else if (fontFileName) {
    response.setHeader('Content-Type', 'font/ttf');
    response.end(fs.readFileSync(path.join(FONT_DIRECTORY, fontFileName)));
  } else {
    next();
  }
}

async function servePreview() {
  const port = parsePort(process.env.PORT || DEFAULT_PORT);
  const previewConfig = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const config = Metro.mergeConfig(previewConfig, {
    reporter: createReporter(),
    server: { port },
  });
  const { httpServer } = await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [handlePageRequest],
    watch: true,
  });
  const previewUrl = `http://${HOST}:${httpServer.address().port}`;
  console.log(`Sotto preview: ${previewUrl}`);
  await fetchBundle(previewUrl).then(
    () => console.log(`Ready. Open ${previewUrl}`),
    () => console.error('Bundling failed. Fix the error and reload the page.'),
  );
}

servePreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Choose another with PORT=<number> npm run dev.`
      : error.message,
  );
  process.exit(1);
});

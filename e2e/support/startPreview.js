const { spawn } = require('node:child_process');
const path = require('node:path');
const readline = require('node:readline');
const { fetchBundle } = require('../../dev/preview/fetchBundle');

const SERVER_SCRIPT_PATH = path.join(__dirname, '../../dev/preview/serve.js');

function spawnServer() {
  const server = spawn(process.execPath, [SERVER_SCRIPT_PATH], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopServer = () => server.kill();
  process.once('exit', stopServer);
  return new Promise((resolve, reject) => {
    readline.createInterface({ input: server.stdout }).on('line', line => {
      const url = line.match(/http:\/\/\S+/)?.[0];
      if (url) {
        resolve({ url, stopServer });
      }
    });
    server.once('exit', code =>
      reject(new Error(`The preview server exited with code ${code}`)),
    );
  });
}

/** Returns `{url, stopServer}` for the server at PREVIEW_URL, or else a new one, once it has bundled. */
async function startPreview() {
  const preview = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, stopServer() {} }
    : await spawnServer();
  try {
    await fetchBundle(preview.url);
  } catch (error) {
    preview.stopServer();
    throw new Error(`No preview at ${preview.url}: ${error.message}`);
  }
  return preview;
}

module.exports = { startPreview };

const http = require('node:http');
const { once } = require('node:events');
const { text } = require('node:stream/consumers');

const BUNDLE_PATH = '/dev/preview/browserEntry.bundle?platform=web&dev=true';

/** Resolves when the server at `previewUrl` has built the bundle; rejects with Metro's error. */
async function fetchBundle(previewUrl) {
  // Unlike fetch, http.get has no header timeout for a cold build to exceed.
  const request = http.get(new URL(BUNDLE_PATH, previewUrl));
  const [response] = await once(request, 'response');
  const body = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(
      `Bundling failed with status ${response.statusCode}: ${JSON.parse(body).message}`,
    );
  }
}

module.exports = { BUNDLE_PATH, fetchBundle };

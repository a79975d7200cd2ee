const fs = require('node:fs');
const path = require('node:path');

const GENERATED_DIRECTORIES = [
  '.cxx',
  '.gradle',
  '.idea',
  'build',
  'Pods',
  'xcuserdata',
];

/** Returns the path of each file under `directory`, without build output. */
function listFiles(directory) {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

module.exports = { listFiles };

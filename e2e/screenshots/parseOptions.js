const path = require('node:path');
const { parseArgs } = require('node:util');
const { PHONES } = require('../support/runInApp');

const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Returns the comma-separated values of `--name`, or every choice for `all`. */
function parseChoices(name, value, choices) {
  const values = value === 'all' ? choices : value.split(',');
  if (!values.every(item => choices.includes(item))) {
    throw new Error(
      `--${name} must be ${choices.join(', ')} or all, got "${value}"`,
    );
  }
  return values;
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      theme: { type: 'string', default: 'light' },
      size: { type: 'string', default: '390x844' },
      language: { type: 'string', default: 'en' },
      scale: { type: 'string', default: '1' },
      output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
    },
  });
  return {
    sceneFilters: values.scene.split(','),
    themes: parseChoices('theme', values.theme, ['light', 'dark']),
    sizes: parseChoices('size', values.size, Object.keys(PHONES)),
    languages: parseChoices('language', values.language, ['en', 'es', 'nl']),
    scale: parseScale(values.scale),
    outputDirectory: path.resolve(values.output),
  };
}

function parseScale(value) {
  if (!['1', '2', '3'].includes(value)) {
    throw new Error(`--scale must be 1, 2 or 3, got "${value}"`);
  }
  return Number(value);
}

module.exports = { parseOptions };

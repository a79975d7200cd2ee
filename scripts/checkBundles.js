// Builds the production bundles and the dev entry, and compiles each with hermesc.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 3_300_000;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Returns the size of the minified bundle, and the paths of its modules from dev/. */
function buildBundle({ entryFile, platform, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = path.join(outputDirectory, 'bundle.map');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');

  runCommand(process.execPath, [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_HOST[process.platform],
    ),
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
  );

  const bundleBytes = fs.statSync(bundlePath).size;
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  console.log(
    `${entryFile} for ${platform}: ${formatMegabytes(bundleBytes)} of JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} of bytecode`,
  );
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  return { bundleBytes, devModules };
}

function checkProductionBundle(platform, outputDirectory) {
  const { bundleBytes, devModules } = buildBundle({
    entryFile: 'index.js',
    platform,
    outputDirectory,
  });
  const errors = devModules.map(
    modulePath => `The ${platform} bundle contains ${modulePath}`,
  );
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    errors.push(
      `The ${platform} bundle has ${bundleBytes} bytes; MAX_BUNDLE_BYTES is ${MAX_BUNDLE_BYTES}`,
    );
  }
  return errors;
}

// This bundle also shows that modules from dev/ are detected.
function checkDevBundle(outputDirectory) {
  const { devModules } = buildBundle({
    entryFile: 'dev/index.js',
    platform: 'ios',
    outputDirectory,
  });
  return devModules.length > 0
    ? []
    : [`The source map of dev/index.js lists no module in ${DEV_DIRECTORY}`];
}

function checkBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sotto-'));
  try {
    return [
      ...checkProductionBundle('ios', outputDirectory),
      ...checkProductionBundle('android', outputDirectory),
      ...checkDevBundle(outputDirectory),
    ];
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

const bundleErrors = checkBundles();
bundleErrors.forEach(error => console.error(error));
process.exitCode = bundleErrors.length > 0 ? 1 : 0;

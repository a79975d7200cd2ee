const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-permissions',
];
const DEVICE_APIS = [
  'AppState',
  'NativeEventEmitter',
  'NativeModules',
  'PermissionsAndroid',
  'Share',
  'TurboModuleRegistry',
];
const UI_DIRECTORIES = [
  '**/App',
  '**/components',
  '**/context',
  '**/hooks',
  '**/i18n',
  '**/navigation',
  '**/screens',
  '**/theme',
];

const NO_DEVICE_ACCESS = [
  {
    group: DEVICE_LIBRARIES,
    message: 'Only src/native imports a device library. Use `platform`.',
  },
  {
    group: ['/react-native'],
    importNames: DEVICE_APIS,
    message: 'Only src/native imports a device API. Use `platform`.',
  },
];
const NO_NATIVE = {
  group: ['**/native', '!@react-navigation/native'],
  message: 'Only index.js imports src/native. Use `platform`.',
};
const NO_DEV_CODE = {
  group: ['**/dev', '**/test', '**/bench', '**/e2e', '**/scripts'],
  message: 'Production code imports no development code.',
};
const NO_DEV_CODE_EXCEPT_FAKES = {
  group: ['**/dev/*', '!**/dev/fakes'],
  message: 'From dev/, a unit test imports only dev/fakes.',
};
const NO_REACT = {
  group: [
    '/react',
    '/react-*',
    '/@react-*',
    '/lucide-react-native',
    ...UI_DIRECTORIES,
  ],
  message: 'This layer imports neither React, React Native nor UI code.',
};
const NO_STORES = {
  group: ['**/stores'],
  message: 'Imports run downward: this layer is below src/stores.',
};
const NO_SERVICES = {
  group: ['**/services'],
  message: 'Imports run downward: this layer is below src/services.',
};
const NO_UI = {
  group: UI_DIRECTORIES,
  message: 'src/native imports no UI code.',
};
const NO_LUCIDE_ROOT = {
  name: 'lucide-react-native',
  message: 'The root adds 1.9 MB. Import lucide-react-native/icons/<name>.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_GLOBALS = [
  'crypto',
  'Iterator',
  'structuredClone',
  'TextDecoder',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  ...HERMES_MISSING_GLOBALS.flatMap(property => [
    { object: 'global', property },
    { object: 'globalThis', property },
  ]),
];
const NO_ITERATOR_HELPERS = {
  selector:
    'MemberExpression' +
    '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
    '[object.callee.object.name!="Object"]' +
    '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
};

const NO_EMPTY_CATCH = [
  'CatchClause[body.body.length=0]',
  'CallExpression[callee.property.name="catch"] > :function[body.body.length=0]',
].map(selector => ({ selector, message: 'Handle or rethrow the error.' }));

// The Jest plugin does not recognize the functions imported from node:test.
const NO_SKIPPED_NODE_TESTS = {
  selector:
    'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo)$/]',
  message: 'Every test runs.',
};

/** Returns a rule that `element` sets one of `propNames`. Spread props count as set. */
function requireProp(element, propNames) {
  const attribute = `JSXAttribute[name.name=/^(${propNames.join('|')})$/]`;
  return {
    selector: `JSXOpeningElement[name.name="${element}"]:not(:has(> ${attribute}, > JSXSpreadAttribute))`,
    message: `${element} needs one of these props: ${propNames.join(', ')}.`,
  };
}

const ACCESSIBILITY_RULES = [
  requireProp('Pressable', ['role', 'aria-hidden']),
  requireProp('TextInput', ['aria-label', 'aria-labelledby']),
  requireProp('Switch', ['aria-label', 'aria-labelledby', 'aria-hidden']),
  requireProp('Image', ['alt', 'aria-label', 'aria-hidden']),
  {
    selector: 'JSXOpeningElement[name.name=/^Touchable/]',
    message: 'Use Pressable with a role.',
  },
  {
    selector: 'JSXAttribute[name.name=/^accessibility(State|Value)$/]',
    message: 'Use the aria-* props.',
  },
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [NO_LUCIDE_ROOT], patterns }],
  };
}

/** Returns an override that bans `patterns` in `files`, except in their tests. */
function defineLayer(files, ...patterns) {
  return {
    files,
    excludedFiles: '*.test.js',
    rules: restrictImports(NO_DEV_CODE, ...patterns),
  };
}

const NO_PLATFORM_CODE = [NO_NATIVE, ...NO_DEVICE_ACCESS];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  reportUnusedDisableDirectives: true,
  rules: {
    ...restrictImports(...NO_PLATFORM_CODE),
    'no-restricted-syntax': ['error', ...NO_EMPTY_CATCH],
  },
  // A later override replaces the options that an earlier one gave to a rule.
  overrides: [
    defineLayer(['App.js', 'src/**'], ...NO_PLATFORM_CODE),
    defineLayer(['src/stores/**'], NO_NATIVE, NO_REACT),
    defineLayer(['src/services/**'], NO_NATIVE, NO_REACT, NO_STORES),
    defineLayer(
      ['src/constants/**', 'src/utils/**'],
      NO_NATIVE,
      NO_REACT,
      NO_STORES,
      NO_SERVICES,
    ),
    defineLayer(['src/native/**'], NO_UI, NO_STORES, NO_SERVICES),
    defineLayer(['./index.js'], ...NO_DEVICE_ACCESS),
    {
      files: ['src/**/*.test.js'],
      rules: restrictImports(NO_DEV_CODE_EXCEPT_FAKES, ...NO_PLATFORM_CODE),
    },
    {
      files: ['src/native/**/*.test.js'],
      rules: restrictImports(NO_DEV_CODE_EXCEPT_FAKES),
    },
    { files: ['test/contract/**'], rules: restrictImports() },
    {
      files: ['App.js', './index.js', 'src/**'],
      excludedFiles: '*.test.js',
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(property => ({
            ...property,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          NO_ITERATOR_HELPERS,
          ...NO_EMPTY_CATCH,
          ...ACCESSIBILITY_RULES,
        ],
      },
    },
    {
      files: ['bench/**', 'dev/preview/**', 'e2e/**', 'scripts/**', 'test/**'],
      env: { node: true },
    },
    // These directories also hold code that runs in the page.
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['e2e/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          NO_SKIPPED_NODE_TESTS,
          ...NO_EMPTY_CATCH,
        ],
      },
    },
    {
      files: ['*.test.js', 'test/**'],
      env: { jest: true, node: true },
      rules: {
        'jest/expect-expect': [
          'error',
          {
            assertFunctionNames: [
              'expect*',
              'assert*',
              'assert.*',
              'fc.assert',
            ],
          },
        ],
        'jest/no-commented-out-tests': 'error',
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
        'jest/no-identical-title': 'error',
        'jest/no-restricted-matchers': [
          'error',
          { toMatchInlineSnapshot: null, toMatchSnapshot: null },
        ],
        'jest/valid-expect': 'error',
      },
    },
  ],
};

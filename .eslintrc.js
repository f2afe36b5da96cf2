// Each directory imports only from those before it.
const ENGINE_DIRECTORIES = [
  'runtime',
  'geometry',
  'color',
  'document',
  'text',
  'storage',
  'codecs',
  'render',
  'formats',
  'api',
];
const LIB_DIRECTORIES = [
  ...ENGINE_DIRECTORIES,
  'stores',
  'components',
  'editor',
  'studios',
  'screens',
  'platform',
];
const STUDIOS = ['sketch', 'vector', 'photo', 'layout', 'ai'];

const importZones = [
  ...LIB_DIRECTORIES.slice(0, -1).map((directory, index) => ({
    target: `./lib/${directory}`,
    from: LIB_DIRECTORIES.slice(index + 1).map((name) => `./lib/${name}`),
  })),
  ...STUDIOS.map((studio) => ({
    target: `./lib/studios/${studio}`,
    from: './lib/studios',
    except: [`./${studio}`],
  })),
  {target: './App.js', from: './lib/platform'},
  {target: ['./lib', './App.js', './index.js'], from: './dev'},
];

// The globals that React Native provides on Hermes, after lib/platform/polyfills.js.
const PHONE_GLOBALS = [
  'AbortController',
  'FormData',
  'TextDecoder',
  'TextEncoder',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'crypto',
  'performance',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const MISSING_ON_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'subtle'},
  {property: 'throwIfAborted'},
].map((entry) => ({...entry, message: 'It does not exist on the phone.'}));

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime', 'prettier'],
  parserOptions: {ecmaVersion: 2022},
  env: {es2021: true},
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/lib/api/generated/',
    '/out/',
    '/output/',
    '/public/',
    '/server/',
  ],
  rules: {
    // Some packages export only paths that end in .js.
    'import/extensions': 'off',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: importZones}],
    // The resolver does not read the "exports" field of a package.
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'import/prefer-default-export': 'off',
    'max-classes-per-file': 'off',
    'no-await-in-loop': 'off',
    'no-bitwise': 'off',
    'no-console': ['error', {allow: ['error']}],
    'no-continue': 'off',
    'no-param-reassign': ['error', {props: false}],
    'no-restricted-syntax': [
      'error',
      'ForInStatement',
      'LabeledStatement',
      'WithStatement',
    ],
    // Tree traversals are mutually recursive.
    'no-use-before-define': ['error', {functions: false}],
    'react/jsx-filename-extension': ['error', {extensions: ['.js']}],
    'react/jsx-no-bind': 'off',
    'react/jsx-props-no-spreading': 'off',
    'react/prop-types': 'off',
  },
  settings: {'import/ignore': ['node_modules', 'NativeComponent']},
  overrides: [
    {
      files: ['lib/**', 'App.js', 'index.js'],
      env: {node: false},
      globals: Object.fromEntries(
        PHONE_GLOBALS.map((name) => [name, 'readonly']),
      ),
      rules: {'no-restricted-properties': ['error', ...MISSING_ON_HERMES]},
    },
    {
      // React Native's codegen reads the component's interface from Flow annotations.
      files: ['*NativeComponent.js'],
      parser: 'hermes-eslint',
      globals: {$ReadOnly: 'readonly', $ReadOnlyArray: 'readonly'},
    },
    {
      files: ['dev/**', 'pages/**', '__tests__/**', '*.config.js'],
      env: {browser: true, node: true},
      rules: {
        'import/no-extraneous-dependencies': ['error', {devDependencies: true}],
        'no-console': 'off',
      },
    },
    {
      files: ['__tests__/**'],
      excludedFiles: ['__tests__/e2e/**'],
      extends: ['plugin:jest/recommended'],
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};

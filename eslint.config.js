const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

// Imports point one way. Each entry lists the directories that a layer may not import.
const UI_LAYERS = ['screens', 'hooks', 'widgets', 'slices', 'navigation'];
const FORBIDDEN_IMPORTS_BY_LAYER = {
  screens: [],
  navigation: [],
  hooks: ['screens'],
  slices: ['screens', 'hooks', 'widgets'],
  widgets: ['screens', 'slices', 'database', 'sync', 'api'],
  sync: UI_LAYERS,
  api: [...UI_LAYERS, 'database', 'sync'],
  database: [...UI_LAYERS, 'sync', 'api'],
  importing: [...UI_LAYERS, 'database', 'sync', 'api'],
  parsing: [...UI_LAYERS, 'database', 'sync', 'api'],
  printing: [...UI_LAYERS, 'database', 'sync', 'api'],
  purchasing: [...UI_LAYERS, 'database', 'sync', 'api'],
  scanning: [...UI_LAYERS, 'database', 'sync', 'api'],
  domain: [...UI_LAYERS, 'database', 'sync', 'api', 'localization'],
};

const restrictImports = ([layer, forbiddenLayers]) => ({
  files: [`src/${layer}/**/*.js`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [...forbiddenLayers, 'platform', 'dev', 'test'].map(directory => ({
          regex: `^(\\.\\./)+${directory}(/|$)`,
          message: `src/${layer} may not import ${directory}.`,
        })),
      },
    ],
  },
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'structuredClone', 'Buffer', 'crypto', 'Iterator'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|forEach|take|toArray)$/]' +
  '[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]';

module.exports = [
  { ignores: ['**/build/', 'android/', 'ios/', 'server/', '**/node_modules/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: globals.es2021 },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: 'useLiveQuery|usePagedQuery' }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  ...Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(restrictImports),
  {
    files: ['*.config.*', 'bench/**', 'dev/**', 'test/**', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
];

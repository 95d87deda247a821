const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib'];
const SHIPPED_FILES = ['index.tsx', 'AppRoot.tsx', ...LAYERS.map((layer) => `${layer}/**`)];
const TEST_FILES = ['test/**', '**/__tests__/**'];

const restrictImports = (directories) => [
  'error',
  {
    paths: [
      '@expo/vector-icons',
      '@expo-google-fonts/fredoka',
      '@expo-google-fonts/nunito-sans',
    ].map((name) => ({ name, message: 'The package root bundles every font. Import one file.' })),
    patterns: [
      { regex: '^\\.\\./', message: 'Use the @/ alias, which the layer rules can check.' },
      {
        regex: `^@/(${['dev', 'test', ...directories].join('|')})(/|$)`,
        message: 'This import points against the layer order in docs/architecture.md.',
      },
    ],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/output', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports([]),
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="web"]', message: 'Hand in a stand-in from dev/ instead.' },
      ],
    },
  },
  ...LAYERS.map((layer, index) => ({
    files: [`${layer}/**`],
    ignores: [...TEST_FILES, 'lib/device/**'],
    rules: { 'no-restricted-imports': restrictImports([...LAYERS.slice(0, index), 'lib/device']) },
  })),
]);

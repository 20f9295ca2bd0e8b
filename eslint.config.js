const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from itself and from the layers listed after it.
const LAYERS = [
  ['dev', 'test', 'benchmarks', 'scripts'],
  ['index.ts', 'src/App.tsx', 'src/registerApp.tsx'],
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services'],
  ['src/session'],
  ['src/games'],
  ['src/utils', 'src/constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go one way; see docs/architecture.md.',
}));

const LENGTH_NAME_PATTERN =
  '/^(size|width|height|top|right|bottom|left|gap|fontSize|letterSpacing|(margin|padding).*|.*(Width|Height|Radius|Gap))$/';
const TOKEN_LITERAL_SELECTORS = [
  `Property[key.name=${LENGTH_NAME_PATTERN}] > Literal[value>0]`,
  `JSXAttribute[name.name=${LENGTH_NAME_PATTERN}] > JSXExpressionContainer > Literal[value>0]`,
  'Property[key.name=/^font(Family|Weight)$/] > Literal',
  'Literal[value=/^(#[0-9a-f]{3}|rgb)/i]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'screenshots']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // fraction.js and several React Native libraries export one value under both forms.
      'import/no-named-as-default': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'The package root bundles every icon; import src/icons/<Name>.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/{components,hooks}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: TOKEN_LITERAL_SELECTORS.join(),
          message: 'Use a token from src/constants/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['src/{session,games,utils,constants}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)' }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a RandomSource parameter.' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

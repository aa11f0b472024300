const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// `shell` assembles the other features, so it is the only feature that may import them.
const featureZones = readdirSync(`${__dirname}/src/features`)
  .filter((feature) => feature !== 'shell')
  .map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  }));

const SHARED_LAYERS = ['components', 'constants', 'hooks', 'services', 'utils'].map(
  (layer) => `./src/${layer}`,
);

const layerZones = [
  { target: './domain', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  { target: [...SHARED_LAYERS, './src/adapters'], from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  { target: [...SHARED_LAYERS, './src/features', './src/app'], from: './src/adapters' },
  {
    target: ['./index.ts', './src', './domain', './functions'],
    from: ['./dev', './tests', './bench', './scripts'],
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'dist', 'ios', 'android', '**/.expo']),
  expoConfig,
  prettierConfig,
  { settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'firebase*'] }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon from its own module.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import each function from its own module.' },
      ],
    },
  },
]);

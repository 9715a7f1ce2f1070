const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const globals = require('globals');

// Highest layer first. A directory may import from its own layer and from those after it.
const LAYERS = [
  ['dev', 'e2e', 'test', 'benchmarks'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/styles'],
  ['src/redux'],
  ['src/api', 'src/services'],
  ['src/lib', 'src/constants'],
];

const restrictedImportZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'server/.venv', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedImportZones }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'Import @expo/vector-icons/Ionicons: the package index bundles every font.',
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText', 'SvgText'] }],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'benchmarks/**', 'e2e/**', 'plugins/**', 'scripts/**', 'server/**'],
    languageOptions: { globals: globals.node },
  },
]);

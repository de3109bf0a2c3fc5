const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons by path (lucide-react-native/icons/NAME): the barrel adds 2 MB of bytecode.',
};
const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|e2e)/',
  message: 'Production code must not import from dev/, test/ or e2e/.',
};
const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', '**/*.gen.ts', '**/expo-env.d.ts', '**/test-results/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: [iconBarrel], patterns: [toolingImports] }],
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UNSHIPPED = ['**/dev/**', '**/tests/**'];
const SCREENS = ['@/screens/*'];
const VIEWS = [...SCREENS, '@/components/*', '@/hooks/*', '@/navigation/*'];
const APPLICATION = ['@/services/*', '@/store/*'];
const INPUT_OUTPUT = ['@/database/*', '@/platform/*', '@/api/*', '!@/api/generated'];
const FRAMEWORKS = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

function restrictImports(files, restrictedPaths) {
  const pattern = {
    group: [...UNSHIPPED, ...restrictedPaths],
    message: 'Imports run one way: see docs/architecture.md.',
  };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', '.daymark', 'screenshots']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', '**/*.spec.*', 'tests/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], SCREENS),
  restrictImports(['src/services/**', 'src/store/**'], [...VIEWS, ...FRAMEWORKS]),
  restrictImports(['src/api/**', 'src/database/**'], [...VIEWS, ...APPLICATION, ...FRAMEWORKS]),
  restrictImports(['src/platform/**'], [...VIEWS, ...APPLICATION]),
  restrictImports(['src/domain/**'], [...VIEWS, ...APPLICATION, ...INPUT_OUTPUT, ...FRAMEWORKS]),
]);

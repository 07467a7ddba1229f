const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const APP_LAYERS = ['app', 'components', 'hooks', 'core', 'services'];
const LEAF_LAYERS = ['domain', 'theme', 'locales'];
const NATIVE_PACKAGES = {
  regex: '^(react-native|expo|@expo|@react-native)',
  allowTypeImports: true,
};

/** Forbids imports from `directories`, by alias or by a relative path that leaves the layer. */
function restrictImports(files, directories, ...otherPatterns) {
  const regex = `^(@/|(\\.\\./)+|\\./(?=dev/))(${[...directories, 'dev', 'tests'].join('|')})/`;
  const message = 'Imports point one way; see docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...otherPatterns] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  prettierConfig,
  {
    // These parse every imported package, and the type checker covers them.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { rules: { 'no-empty': 'error', 'prefer-const': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports(['index.ts', 'app/**'], ['server']),
  restrictImports(['components/**'], ['server', 'app']),
  restrictImports(['hooks/**'], ['server', 'app', 'components']),
  restrictImports(['core/**'], ['server', 'app', 'components', 'hooks'], NATIVE_PACKAGES),
  restrictImports(['services/**'], ['server', 'app', 'components', 'hooks', 'core']),
  restrictImports(['server/**'], APP_LAYERS, NATIVE_PACKAGES),
  restrictImports(
    LEAF_LAYERS.map((layer) => `${layer}/**`),
    ['server', ...APP_LAYERS],
    NATIVE_PACKAGES,
  ),
]);

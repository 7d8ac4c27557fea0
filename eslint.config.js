const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_DIRECTORIES = ['components', 'contexts', 'hooks', 'navigation', 'screens'];

/** Returns a rule zone in which `src/<target>` may not import from any `src/<source>`. */
function forbidImports(target, sources) {
  return { target: `./src/${target}`, from: sources.map((source) => `./src/${source}`) };
}

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'ios', 'android', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation's global types are declared by merging an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Playwright requires a fixture's first parameter to be a destructuring pattern.
    files: ['e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src', './modules'], from: ['./dev', './test', './e2e'] },
            forbidImports('domain', [...UI_DIRECTORIES, 'theme', 'store', 'api', 'services']),
            forbidImports('api', [...UI_DIRECTORIES, 'store', 'services']),
            forbidImports('services', [...UI_DIRECTORIES, 'store']),
            forbidImports('store', UI_DIRECTORIES),
            forbidImports('components', ['navigation', 'screens', 'store', 'api']),
          ],
        },
      ],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const phoneRuntimeRules = require('./eslint/phone-runtime-rules');

/** Each directory of `src`, with the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['queries', 'components', 'services', 'theme', 'database', 'formats', 'domain'],
  components: ['services', 'theme', 'domain'],
  queries: ['services', 'database', 'formats', 'domain'],
  native: ['services', 'theme', 'database', 'domain'],
  services: ['database', 'domain'],
  theme: ['domain'],
  database: ['domain'],
  formats: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['index.tsx', '{src,dev,benchmark}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.tsx'], from: ['./dev', './test'] }] },
      ],
    },
  },
  { files: ['index.tsx', 'src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: phoneRuntimeRules },
  {
    files: ['src/{domain,database,formats}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@[^/]+/)?(react|expo)', message: 'This layer is independent of the UI.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@shopify/flash-list',
              importNames: ['FlashList'],
              message: 'Use VirtualList.',
            },
          ],
          patterns: [
            {
              regex: '/database/',
              allowTypeImports: true,
              message: 'Use a hook from src/queries.',
            },
          ],
        },
      ],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'The product must not import from dev/.' };

module.exports = defineConfig([
  globalIgnores(['src/api/generated', 'server', '**/dist', '**/.expo', 'dev/.data']),
  expoConfig,
  {
    // tsc reports these faster, with the compiler's own module resolution.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'The product has no web branch.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEV_IMPORTS,
            {
              regex:
                '^(react|expo|axios|@react)|\\.\\./(components|screens|stores|sync|queries|services|hooks)/',
              message: 'src/domain/ holds pure functions: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);

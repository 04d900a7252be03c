import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '{app,server}/test/**', 'e2e/**'];
const SHIPPED = ['app', 'server', 'contract'];
const TOOLING = ['dev', 'e2e', 'bench'];

/** Expo's configuration already brings the plugin, which may be declared only once. */
const rulesOf = configs => Object.assign({}, ...configs.map(c => c.rules));

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,test-results}/', 'app/{android,ios}/']),
  js.configs.recommended,
  expo,
  {
    settings: {
      'import/resolver': { typescript: true },
      // tsc checks imports from libraries; parsing them again takes minutes.
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...rulesOf(typescript.configs.recommended),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,server,contract,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    files: SHIPPED.map(folder => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: SHIPPED, from: TOOLING },
            { target: ['app', 'contract'], from: 'server' },
            { target: ['server', 'contract'], from: 'app' },
          ],
        },
      ],
    },
  },
  {
    // Playwright's `use` and Nest's `useFactory` are no React hooks.
    files: ['{server,e2e}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
);

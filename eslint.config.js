import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**', 'server/test/**', 'mobile/src/testing/**'];
const UI_AND_DATABASES = ['react', 'react-*', 'expo', 'expo-*', '@shopify/*', 'drizzle-orm', 'pg', 'node:*'];

/** Imports run one way: app and server use packages; packages use neither. */
const forbid = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/storybook-static',
    'bench/out',
    'test-results',
    'playwright-report',
    '.data',
    'mobile/{ios,android}',
  ]),
  js.configs.recommended,
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: { process: 'readonly', console: 'readonly', URL: 'readonly', __dirname: 'readonly' },
    },
  },
  { files: ['mobile/*.js'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['mobile/src/**', 'server/src/**', 'packages/**'], rules: { 'no-console': 'error' } },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbid(
    ['packages/**'],
    [...UI_AND_DATABASES, '**/mobile/**', '**/server/**', '@whiteboard/mobile', '@whiteboard/server'],
  ),
  forbid(['server/src/**'], ['react', 'react-*', 'expo*', '**/mobile/**', '@whiteboard/mobile']),
  forbid(['mobile/src/**'], ['node:*', '**/server/**', '@whiteboard/server']),
);

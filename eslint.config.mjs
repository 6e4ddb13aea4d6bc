import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@siltline/dev', '@siltline/dev/*', '**/dev/*'],
  message: 'Only tests and benchmarks import dev/.',
};
const BACKEND_IMPORTS = {
  group: ['@siltline/backend/*', '**/backend/*'],
  message: 'Reach the backend through @siltline/api-client.',
};
const FRONTEND_IMPORTS = {
  group: ['@siltline/api-client', '@siltline/theme', '@siltline/mobile/*', '**/frontend/*'],
  message: 'The backend imports only @siltline/domain.',
};
const DOMAIN_IO_IMPORTS = {
  group: ['@siltline/*', 'node:*', 'react', 'react-*', 'axios'],
  message: 'domain/ has no I/O and no React, and imports no other workspace.',
};
const SCREEN_IO_IMPORTS = {
  group: ['axios', '@react-native-async-storage/*'],
  message: 'Screens use the store and AppDependencies.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/generated/', 'dev/.data/', 'e2e/test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['domain/src/**'], [DOMAIN_IO_IMPORTS]),
  restrictImports(['backend/src/**'], [DEV_IMPORTS, FRONTEND_IMPORTS]),
  restrictImports(['frontend/**/*.{ts,tsx}'], [DEV_IMPORTS, BACKEND_IMPORTS]),
  restrictImports(
    ['frontend/*/src/{screens,pages,components}/**/*.{ts,tsx}'],
    [DEV_IMPORTS, BACKEND_IMPORTS, SCREEN_IO_IMPORTS],
  ),
);

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

import { hermesRules } from './dev/lint/hermesRules.mjs';
import {
  DEVICE_LIBRARY_PATTERN,
  IMPORT_ZONES,
  OVERSIZED_IMPORTS,
} from './dev/lint/importRules.mjs';
import { TRANSACTION_RESTRICTIONS } from './dev/lint/transactionRules.mjs';

const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/*.spec.ts'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.data',
    'mobile/android',
    'mobile/ios',
    '**/test-results',
  ]),
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'tsconfig.base.json' }),
      ],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            ['external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', 'dev/testing/jest/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{backend,contracts,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Fastify plugins and hooks are async by convention.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['backend/src/services/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...TRANSACTION_RESTRICTIONS] },
  },
  {
    files: ['{contracts,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: OVERSIZED_IMPORTS },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVICE_LIBRARY_PATTERN] },
      ],
    },
  },
);

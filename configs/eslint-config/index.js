import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { BARE_STRINGS } from './bareStrings.js';
import { roomRules } from './rooms.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run downward only: each workspace may import just the ones listed for it. */
const LAYERS = {
  'packages/messages': [],
  'packages/domain': ['messages'],
  'packages/contract': ['messages', 'domain'],
  'packages/client': ['messages', 'domain', 'contract'],
  'packages/exchange': ['messages', 'domain', 'contract'],
  'packages/sample': ['messages', 'domain', 'contract'],
  'packages/offline': ['messages', 'domain', 'contract', 'client'],
  'apps/backend': ['messages', 'domain', 'contract', 'exchange', 'sample'],
  'apps/desk': ['messages', 'domain', 'contract', 'exchange'],
  'apps/seller': ['messages', 'domain', 'contract', 'client', 'offline', 'exchange'],
};

const TAKE_NO_LIBRARY = ['packages/domain'];

const layerRules = Object.entries(LAYERS).map(([workspace, below]) => ({
  files: [`${workspace}/src/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^${TAKE_NO_LIBRARY.includes(workspace) ? '(?!\\.)' : '(?=@sfr/)'}(?!@sfr/(${below.join('|')})(/|$))`,
            message: `${workspace} may not depend on this.`,
          },
        ],
      },
    ],
    'import/no-relative-packages': 'error',
  },
}));

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'apps/seller/{android,ios}/'] },
  js.configs.recommended,
  typescript.configs.strict,
  typescript.configs.stylistic,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/external-module-folders': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'func-style': ['error', 'expression'],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['apps/{seller,desk}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['apps/{seller,desk}/src/**'],
    ignores: [...TESTS, '**/*[wW]ords.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BARE_STRINGS,
        {
          selector: 'JSXAttribute[name.name="selectTextOnFocus"]',
          message: 'Android loses a letter: useSelectOnFocus.',
        },
      ],
    },
  },
  ...layerRules,
  ...roomRules(TESTS),
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // React ignores what a handler returns, and the handlers show their own failures.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Rules are told the time.' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', 'bench/**', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect', 'fc.assert'] }],
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-empty-function': 'off',
    },
  },
);

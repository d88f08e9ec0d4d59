import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run downward only: each workspace may import just the ones listed for it. */
const LAYERS = {
  'packages/domain': [],
  'packages/contract': ['domain'],
  'packages/client': ['domain', 'contract'],
  'packages/exchange': ['domain', 'contract'],
  'packages/sample': ['domain', 'contract'],
  'packages/offline': ['domain', 'contract', 'client'],
  'apps/backend': ['domain', 'contract', 'exchange', 'sample'],
  'apps/desk': ['domain', 'contract', 'exchange'],
  'apps/seller': ['domain', 'contract', 'client', 'offline', 'exchange'],
};

const layerRules = Object.entries(LAYERS).map(([workspace, below]) => ({
  files: [`${workspace}/src/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: below.length === 0 ? '^[^.]' : `^@sfr/(?!(${below.join('|')})(/|$))`,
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
      'import/no-cycle': ['error', { ignoreExternal: true }],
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
  ...layerRules,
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

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** A folder imports only from the rows below its own. */
const rows = {
  'mobile/src': [
    ['navigation'],
    ['library', 'editor', 'settings', 'sync', 'lock'],
    ['labels', 'sharing', 'backup', 'statistics', 'conflicts', 'recovery'],
    ['targets', 'history'],
    ['notes'],
    ['counting', 'preferences'],
    ['components'],
    ['design-system', 'i18n', 'device'],
  ],
  'backend/src': [['api'], ['auth'], ['db'], ['core']],
};

const shipped = [
  'mobile/src',
  'mobile/App.tsx',
  'mobile/index.ts',
  'backend/src',
  'contract/src',
];
const tests = ['**/test/**', 'e2e/**'];

const zones = [
  ...Object.entries(rows).flatMap(([root, layers]) =>
    layers.slice(1).flatMap((row, index) =>
      row.map((folder) => ({
        target: `${root}/${folder}`,
        from: layers
          .slice(0, index + 2)
          .flat()
          .filter((other) => other !== folder)
          .map((other) => `${root}/${other}`),
        message: 'A folder imports only from the rows below its own.',
      })),
    ),
  ),
  {
    target: shipped,
    from: ['dev', 'e2e', 'bench', 'scripts', 'mobile/test', 'backend/test'],
    message: 'Shipped code imports no tooling.',
  },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'mobile/{android,ios}',
    'test-results',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: `${import.meta.dirname}/tsconfig.json`,
        }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['mobile/App.tsx', 'mobile/src/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.config.{js,ts}', 'mobile/plugins/*', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

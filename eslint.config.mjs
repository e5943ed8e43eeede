/** Lint rules for all JavaScript and TypeScript, including the import rules. */
import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const shared = { element: { type: 'shared' } };
const featureIndex = {
  element: { type: 'feature', fileInternalPath: 'index.ts' },
};

function selectElements(...types) {
  return types.map(type => ({ element: { type } }));
}

const importRules = {
  plugins: { boundaries, 'import-x': importX },
  settings: {
    ...importX.flatConfigs.typescript.settings,
    'import/resolver': { typescript: true },
    'boundaries/elements': [
      { type: 'app', pattern: 'src/app', partialMatch: false },
      { type: 'feature', pattern: 'src/features/*', partialMatch: false },
      { type: 'shared', pattern: 'src/{shared,assets}', partialMatch: false },
      { type: 'tooling', pattern: '{dev,scripts}', partialMatch: false },
      { type: 'test', pattern: 'test', partialMatch: false },
    ],
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        policies: [
          {
            from: selectElements('app', 'feature'),
            allow: { to: [shared, featureIndex] },
          },
          { from: shared, allow: { to: shared } },
          {
            from: selectElements('tooling', 'test'),
            allow: {
              to: selectElements('app', 'feature', 'shared', 'tooling'),
            },
          },
        ],
      },
    ],
    'import-x/no-cycle': ['error', { ignoreExternal: true }],
  },
};

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'server',
    'src/shared/api/schema.d.ts',
  ]),
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parser: typescript.parser,
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      typescript.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
      importRules,
    ],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
);

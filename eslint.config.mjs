import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { builtinModules } from 'node:module';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const layer = (name) => `^(@/|(\\.\\./)+)${name}(/|$)`;
const node = `^(node:|(${builtinModules.join('|')}|better-sqlite3)$)`;
const reactOrExpo = '^(@?react|@?expo|zustand|burnt)';
const storage = '^(drizzle-orm|(@/|(\\.\\./)+)core/(db|records)/)';

/** Holds the layers apart: the files may import nothing that matches. */
const forbid = (files, message, patterns, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: {
    'no-restricted-imports': ['error', { patterns: patterns.map((regex) => ({ regex, message })) }],
  },
});

export default defineConfig(
  globalIgnores(['dist', '.expo', 'ios', 'android', 'coverage']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/{ui,app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs}', ...tests],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['src/core/**'], 'The core is plain TypeScript: ask the host through a port.', [
    layer('(ui|app|phone|desktop)'),
    node,
    reactOrExpo,
  ]),
  {
    files: ['src/core/**'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document'] },
  },
  forbid(['src/ui/**', 'src/app/**'], 'Screens reach data only through the core’s API.', [
    layer('(phone|desktop)'),
    node,
    storage,
  ]),
  forbid(['src/phone/**'], 'The phone host has no Node and no screens.', [
    layer('(ui|app|desktop)'),
    node,
  ]),
  forbid(['src/desktop/**'], 'The desktop host has no React and no screens.', [
    layer('(ui|app|phone)'),
    reactOrExpo,
  ]),
);

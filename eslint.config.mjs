import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];
const app = ['App.tsx', '{navigation,screens,components,hooks,contexts}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist', 'android', 'ios', 'coverage', 'test-results', 'playwright-report']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.config.ts'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: app,
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', '.*[tT]itle', 'message', 'placeholder'],
          },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>: the index adds 3 MB.',
              allowTypeImports: true,
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use ConfirmDialog or a toast.',
            },
          ],
        },
      ],
    },
  },
);

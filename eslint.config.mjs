import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/integration/**', '**/e2e/**'];
const VIEWS = 'apps/mobile/src/{navigation,screens,components,hooks,theme}/**';

const noDev = {
  regex: '(^|/)(dev|testing)/',
  message: 'Shipped code takes no stand-in. Entry points hand parts in.',
};
const noAdapters = {
  regex: '^\\..*/native/',
  message: 'Only entry points import native/. Use a port.',
};
const noDeviceLibraries = {
  regex: '^(@notifee/|react-native-(?!reanimated|safe-area-context|svg|qrcode-svg|worklets))',
  message: 'Only native/ imports device libraries.',
};
const noReact = {
  regex: '^(react$|react-native$|@react-navigation/|zustand$)',
  message: 'Logic runs with no screen mounted, so it imports no React.',
};

function forbid(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['**/dist/', 'apps/mobile/ios/', 'apps/mobile/android/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.tsx', VIEWS],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps,packages}/*/src/**', 'apps/mobile/index.js'],
    ignores: TESTS,
    rules: forbid(noDev),
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, 'apps/mobile/src/native/**'],
    rules: forbid(noDev, noAdapters, noDeviceLibraries, noReact),
  },
  {
    files: [VIEWS, 'apps/mobile/src/ports/views/**', 'apps/mobile/App.tsx'],
    ignores: TESTS,
    rules: forbid(noDev, noAdapters, noDeviceLibraries),
  },
);

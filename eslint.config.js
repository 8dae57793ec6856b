import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/fixtures/**'];

const NOT_ON_PHONES = {
  message:
    'Node and Chromium have this, so no test would fail, but Hermes or React Native has it in part or not at all.',
  globals: ['TextDecoder', 'structuredClone', 'crypto', 'Intl', 'URL', 'WebAssembly', 'AbortSignal', 'ReadableStream'],
  methods: ['toSorted', 'groupBy', 'fromAsync', 'withResolvers', 'isWellFormed', 'toWellFormed', 'isSubsetOf'],
};

/** Imports point one way: navigation → screens → components and redux → core. */
const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default [
  { ignores: ['**/build/', '**/dist/', '**/out/', '**/*.generated.js', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-var': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { ignores: ['core/**', 'app/src/**', 'app/assets/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ['app/**/*.test.js', 'app/test/**', 'app/jest.*'], languageOptions: { globals: globals.jest } },
  {
    files: ['app/src/**', 'app/assets/locales/**'],
    languageOptions: { globals: { ...globals['shared-node-browser'], require: 'readonly' } },
  },
  {
    files: ['**/*.web.js', 'app/web/**', 'app/assets/**', 'test/browser/**', 'test/support/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['core/**', 'app/src/**', 'engine/{js,phone}/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_ON_PHONES.globals.map(name => ({ name, message: NOT_ON_PHONES.message })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.methods.map(property => ({ property, message: NOT_ON_PHONES.message })),
      ],
    },
  },
  forbidImports(
    ['core/**'],
    '^node:|^react|^(\\.\\./)+(app|bin|cli|companion|desktop|engine|relay|system)/',
    'core/ has no I/O, no React and nothing else of ours.',
  ),
  forbidImports(
    ['app/src/components/**'],
    '/(redux|screens|navigation)/|^react-redux|^@react-navigation',
    'A component takes props and calls back.',
  ),
  forbidImports(['app/src/redux/**'], '/(components|screens|navigation)/', 'The store knows no view.'),
  forbidImports(
    ['app/src/screens/**'],
    '/navigation/(?!routes)|/redux/services/',
    'A screen knows route names, selectors and actions.',
  ),
];

import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/fixtures/**'];

const NOT_ON_PHONES = {
  message:
    'Node and Chromium have this, so no test would fail, but Hermes or React Native has it in part or not at all.',
  globals: ['TextDecoder', 'structuredClone', 'crypto', 'Intl', 'URL', 'WebAssembly', 'AbortSignal', 'ReadableStream'],
  // Hermes has `with` and `toReversed` on arrays but not on typed arrays, which lint cannot tell apart.
  methods: [
    'toSorted',
    'toReversed',
    'with',
    'groupBy',
    'fromAsync',
    'withResolvers',
    'isWellFormed',
    'toWellFormed',
    'isSubsetOf',
  ],
};

/** Imports point one way: navigation → screens → components and redux → core. */
const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

/** Lowest first. docs/architecture.md draws both. */
const FOLDER_LAYERS = ['core', 'system', 'engine', 'companion', 'relay desktop', 'cli', 'bin'];
const DOMAIN_LAYERS = [
  'services',
  'settings ptt',
  'modem relay log',
  'connection',
  'operator rig',
  'place',
  'decodes',
  'clock',
  'transmit',
  'contact cluster voice',
  'activity',
  'receiver reporter logger background demo data',
];
const REDUX = 'app/src/redux';
const DOMAINS = readdirSync(new URL(REDUX, import.meta.url)).filter(name => !name.endsWith('.js'));

/**
 * A folder imports from lower layers only, so there can be no cycle. One that is in no layer imports no other, and
 * none imports it.
 */
function layered(parent, layers, folders = layers.join(' ').split(' ')) {
  const levelOf = folder => layers.findIndex(layer => layer.split(' ').includes(folder));
  const mayImport = (folder, other) => other === folder || (levelOf(other) >= 0 && levelOf(other) < levelOf(folder));
  return folders.flatMap(folder =>
    folders
      .filter(other => !mayImport(folder, other))
      .map(other => ({
        target: `${parent}/${folder}`,
        from: `${parent}/${other}`,
        message: 'See the layers in eslint.config.js.',
      })),
  );
}

/** Another domain's state is read through its selectors. */
const readsOwnState = domain => ({
  files: [`${REDUX}/${domain}/**`],
  ignores: [...TESTS, '**/slice.js'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[object.name='state'][property.name!='${domain}']`,
        message: "Use that domain's selectors.",
      },
    ],
  },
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
  {
    ignores: TESTS,
    plugins: { 'import-x': importX },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layered('.', FOLDER_LAYERS), ...layered(REDUX, DOMAIN_LAYERS, DOMAINS)],
        },
      ],
    },
  },
  ...DOMAINS.filter(domain => domain !== 'services').map(readsOwnState),
  forbidImports(['core/**'], '^node:|^react|^(\\.\\./)+app/', 'core/ has no I/O, no React and nothing else of ours.'),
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

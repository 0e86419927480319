const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.*', '**/test/**'];
const DEV = ['**/dev/**', '@dockbeam/dev', '**/e2e/**', '**/bench/**'];
const SERVER = ['**/server/**'];
const APP = ['**/app/**', '**/features/**'];
const REACT = ['react', 'react-*', 'expo', 'expo-*', '@react-native*/*'];

/** Imports run one way: app → features → components → lib → core, and server → core. */
const mayNotImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: [...DEV, ...group] }] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'dev/.state/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    // These parse every imported package, and the type checker already covers them.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, which is not a React hook, and must destructure their argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    // Chromium and Node have these, and Hermes, the phone's JavaScript engine, does not.
    files: ['{app,core,src}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]',
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          // Iterator helpers, such as map.values().filter().
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
        ].map((selector) => ({ selector, message: 'Hermes does not implement this API.' })),
      ],
    },
  },
  mayNotImport(['index.ts', 'app/**', 'src/*'], SERVER),
  mayNotImport(['src/features/**'], [...SERVER, '**/app/**']),
  mayNotImport(['src/components/**'], [...SERVER, ...APP]),
  mayNotImport(['src/{lib,theme,locales}/**'], [...SERVER, ...APP, '**/components/**']),
  mayNotImport(['src/lib/{handheld,work}/**'], [...SERVER, ...APP, '**/components/**', ...REACT]),
  mayNotImport(['server/**'], ['**/src/**', ...REACT]),
  mayNotImport(['core/**'], [...SERVER, '**/src/**', 'node:*', ...REACT]),
]);

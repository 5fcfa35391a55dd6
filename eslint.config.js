const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// Each layer of the app may import only from itself and the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context', 'hooks'],
  ['store'],
  ['api', 'auth', 'platform'],
  ['config', 'style'],
].map(folders => folders.map(folder => `./app/${folder}`))

const ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: APP_LAYERS.slice(0, index + 1).flat() })),
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: './domain', from: ['./app', './server'] },
]

// No test in Node or Chromium would notice these.
const NOT_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: 'Hermes, which runs the app on phones, lacks this.' }))

const BROWSER_ONLY = ['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'alert', 'confirm']

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'ios/', 'android/'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules/react-native/', 'node_modules/.*\\.tsx?$'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['App.js', 'app/**', 'domain/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES], 'no-console': 'error' },
  },
  {
    files: ['App.js', 'app/**', 'domain/**'],
    ignores: ['**/*.web.js'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', 'mobx*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "NewExpression[callee.name='Date'][arguments.length=0]",
            "CallExpression[callee.name='moment'][arguments.length=0]",
            "MemberExpression[object.name='Date'][property.name='now']",
          ].join(','),
          message: 'The domain has no clock of its own: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'test/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['public/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
])

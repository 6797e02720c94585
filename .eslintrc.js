const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@sayleaf/*',
  'react-native-audio-api',
  'react-native-get-random-values',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-tts',
  'react-native-zip-archive',
];
const UI_LIBRARIES = [
  'react',
  'react-native',
  'react-native-*',
  '@react-navigation/*',
  '@tanstack/*',
  'nativewind',
];
const UI_DIRECTORIES = [
  'screens',
  'components',
  'hooks',
  'theme',
  'navigation',
];
const UI_FILES = ['App.tsx', `src/{${UI_DIRECTORIES}}/**`];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'Only RangeDownloader may use the network.';

function restrictImports(...patterns) {
  return [
    'error',
    {
      patterns: [
        { group: ['node:*'], message: 'Phones have no Node modules.' },
        ...patterns,
      ],
    },
  ];
}

const phoneOnlyPattern = {
  group: PHONE_ONLY_LIBRARIES,
  message: 'Import phone-only libraries in src/native.',
};
const uiPattern = {
  group: UI_LIBRARIES,
  message: 'Capability directories contain no React.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['build/', 'third_party/', '**/nitrogen/generated/', 'Pods/'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'modules/*/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: ['./index.js', './App.tsx', './src', './modules'],
                from: ['./dev', './test', './bench', './scripts'],
              },
              {
                target: ['./App.tsx', './src/!(native)/**'],
                from: ['./src/native', './modules'],
              },
              {
                target: `./src/!(${UI_DIRECTORIES.join('|')})/**`,
                from: UI_DIRECTORIES.map(name => `./src/${name}`),
              },
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-imports': restrictImports(),
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'Buffer'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
            name => ({ name, message: NETWORK_MESSAGE }),
          ),
          'window',
          'document',
          'navigator',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { object: 'Intl', property: 'Segmenter' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'Locale' },
            { object: 'crypto', property: 'randomUUID' },
            { object: 'Array', property: 'fromAsync' },
            { object: 'AbortSignal' },
            { property: 'throwIfAborted' },
            { property: 'toSorted' },
            { property: 'groupBy' },
          ].map(entry => ({ ...entry, message: HERMES_MESSAGE })),
          { property: 'downloadFile', message: NETWORK_MESSAGE },
          { property: 'uploadFiles', message: NETWORK_MESSAGE },
          { property: 'openURL', message: NETWORK_MESSAGE },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'App source must not depend on running in a browser.',
          },
          {
            selector: 'ExportDefaultDeclaration',
            message: 'Use a named export.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, ...UI_FILES, 'src/{native,device}/**'],
      rules: {
        'no-restricted-imports': restrictImports(phoneOnlyPattern, uiPattern),
      },
    },
    {
      files: UI_FILES,
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': restrictImports(phoneOnlyPattern) },
    },
    {
      files: [...TEST_FILES, 'dev/**', 'bench/**', '**/scripts/**'],
      env: { node: true, browser: true, jest: true },
    },
  ],
};

const { builtinModules } = require('node:module');

const ban = (message, group) => ({ message, group });
const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const nodeModules = ban('This code also runs on a phone.', [
  'node:*',
  ...builtinModules.map(name => `/${name}`),
]);
const userInterface = ban('This code runs outside React.', [
  '/react',
  '/react-native',
  '/react-native-svg',
  '@react-navigation/*',
]);
const deviceLibraries = ban('Reach the device through a port.', [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera',
]);

const needingV8 = ban('It parses dates in a way that Hermes cannot.', ['dayjs/plugin/timezone']);

const app = ['./src', './App.tsx', './index.js'];
const zones = [
  { target: [...app, './core', './server'], from: ['./dev', './test', './bench', './scripts'] },
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: app, from: ['./server', './core/grading'] },
  {
    target: [
      './App.tsx',
      './src/!(services)/**/*',
      './src/services/*',
      './src/services/!(device)/**/*',
    ],
    from: './src/services/device',
  },
  {
    target: './src/services',
    from: ['components', 'context', 'hooks', 'navigation', 'screens'].map(
      folder => `./src/${folder}`,
    ),
  },
];

// Chromium and Node have these, so no test would notice.
const lackingInHermes = 'Hermes lacks this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'TextDecoder',
      'crypto',
      'document',
      'localStorage',
      'process',
      'structuredClone',
      'window',
    ].map(name => ({ name, message: lackingInHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'withResolvers'].map(property => ({
      property,
      message: lackingInHermes,
    })),
    ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
      property => ({ object: 'Intl', property, message: lackingInHermes }),
    ),
  ],
};

const tests = ['*.test.ts', '*.test.tsx', 'test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist/', 'test-results/', '!.eslintrc.js', '!.prettierrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: tests,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: tests,
      rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**', 'core/**'],
      excludedFiles: tests,
      rules: {
        ...hermesRules,
        ...banImports(nodeModules, needingV8, deviceLibraries),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['core/**', 'src/services/**'],
      excludedFiles: tests,
      rules: banImports(nodeModules, needingV8, deviceLibraries, userInterface),
    },
    { files: ['src/services/device/**'], excludedFiles: tests, rules: banImports(nodeModules) },
    {
      files: ['server/src/**'],
      excludedFiles: [...tests, 'server/src/entries/**'],
      rules: { 'no-process-env': 'error' },
    },
  ],
};

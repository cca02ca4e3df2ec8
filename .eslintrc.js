const {readdirSync} = require('node:fs');

const TEST_FILES = ['**/*.test.*', 'server/test/**', 'dev/testing/**', 'e2e/**'];

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-file-access',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const USER_TEXT_ATTRIBUTES = [
  '.*[lL]abel',
  '.*[tT]itle',
  '.*[mM]essage',
  '.*[hH]int',
  'placeholder',
  'description',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/', '*.generated.ts'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/internal-regex': '^@gallihaat/',
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {'import/no-extraneous-dependencies': ['error', {includeTypes: true}]},
  overrides: [
    {files: ['*.cjs', '*.mts'], parser: '@typescript-eslint/parser'},
    {
      // The package.json files in these directories only set the module type.
      files: ['dev/**', 'bench/**'],
      rules: {
        'import/no-extraneous-dependencies': ['error', {includeTypes: true, packageDir: __dirname}],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'models/**', 'server/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          {includeTypes: true, devDependencies: false},
        ],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              {target: '.', from: ['./dev', './e2e', './bench', './server/test']},
              {target: './models', from: ['./src', './server']},
              {target: './src', from: './server'},
              {target: './server', from: './src'},
              {
                target: [
                  'components',
                  'context',
                  'features',
                  'hooks',
                  'services',
                  'sync',
                  'utils',
                ].map(directory => `./src/${directory}`),
                from: './src/screens',
              },
              ...readdirSync(`${__dirname}/src/screens`).map(area => ({
                target: `./src/screens/${area}`,
                from: './src/screens',
                except: [`./${area}`],
                message: 'Move what two areas share to src/components or src/hooks.',
              })),
            ],
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**', 'models/**'],
      excludedFiles: [...TEST_FILES, 'src/platform/**'],
      rules: {
        'i18next/no-literal-string': ['error', {mode: 'jsx-text-only'}],
        'no-restricted-syntax': [
          'error',
          {
            selector: `JSXAttribute[name.name=/^(${USER_TEXT_ATTRIBUTES.join('|')})$/] > Literal[value=/[A-Za-z\\u0900-\\u097F]/]`,
            message: 'User text belongs in the locale files.',
          },
          {
            selector:
              'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z\\u0900-\\u097F]/]',
            message: 'User text belongs in the locale files.',
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              ...DEVICE_LIBRARIES.map(name => ({name, message: 'Use PlatformServices.'})),
              {name: 'react-native-web'},
              {
                name: 'react-native',
                importNames: ['Alert', 'Linking', 'Share', 'Vibration'],
                message: 'Use PlatformServices or ConfirmSheet.',
              },
            ],
          },
        ],
        // Hermes does not implement these.
        'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone'],
        'no-restricted-properties': [
          'error',
          ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(property => ({
            object: 'Intl',
            property,
          })),
          ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({property})),
        ],
      },
    },
  ],
};

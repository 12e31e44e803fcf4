const {readdirSync} = require('node:fs');
const path = require('node:path');
const js = require('@eslint/js');
const {defineConfig} = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

/** Imports point down: app, features, entities, shared. */
const LAYER_ZONES = [
  {target: 'src/shared', from: ['src/entities', 'src/features', 'src/app']},
  {target: 'src/entities', from: ['src/features', 'src/app']},
  {target: ['src/features', 'src/platform'], from: 'src/app'},
  {target: 'src/platform', from: 'src/features'},
  {
    target: ['src/app', 'src/features', 'src/entities', 'src/shared'],
    from: 'src/platform',
    message: 'Only an entry point imports the real adapters.',
  },
  {target: ['src', 'index.js'], from: ['dev', 'test', 'scripts']},
  ...FEATURES.map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [`./${feature}`],
    message: 'A feature never imports another feature.',
  })),
];

const NODE_MODULES = {group: ['node:*'], message: 'A phone has no Node.'};

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'react-native-ble-plx',
    'react-native-bluetooth-classic',
    'react-native-contacts',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-print',
    'react-native-receive-sharing-intent',
    'react-native-vision-camera',
  ],
  message: 'Device libraries belong to an adapter in src/platform.',
};

const NOT_ON_A_PHONE = ['Buffer', 'process', 'window', 'document'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', 'coverage', 'vendor']},
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: 'tsconfig.json'}),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {zones: LAYER_ZONES}],
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    extends: [
      typescript.configs.strictTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE, ...NETWORK],
      'no-restricted-imports': [
        'error',
        {patterns: [NODE_MODULES, DEVICE_LIBRARIES]},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'The app never asks whether it runs in a browser.',
        },
      ],
    },
  },
  {
    files: ['src/platform/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [NODE_MODULES]}]},
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
);

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/training/**'],
  message: 'Release code receives stand-ins from an entry point.',
};
const VISION = {
  group: ['@mintgauge/vision', '**/packages/vision/**'],
  message: 'Only server/, dev/, bench/ and training/ import vision.',
};
const SERVER = {
  group: ['@mintgauge/server', '**/server/**', 'fastify', 'pg'],
  message: 'HTTP and PostgreSQL code belongs to server/.',
};
const NATIVE_LIBRARIES = {
  group: [
    '**/platform/native/**',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-html-to-pdf',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-sqlite-storage',
    'react-native-vision-camera',
  ],
  message: 'Native-only libraries are imported in src/platform/native/ alone.',
};
const APP_RESTRICTIONS = [DEVELOPMENT_CODE, VISION, SERVER];

/** Returns a pattern that forbids imports from the given higher layers. */
function forbidLayers(...group) {
  return {group, message: 'Imports point one way; see docs/architecture.md.'};
}

/** Returns an override that applies the import patterns to non-test files. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const VIEW_LAYERS = ['**/screens/**', '**/components/**'];
const REACT_LAYERS = [...VIEW_LAYERS, '**/hooks/**', '**/context/**'];
const ABOVE_PLATFORM = forbidLayers(...REACT_LAYERS, '**/services/**');

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'dist/',
    'bench/output/',
    'training/output/',
    'playwright-report/',
  ],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
  rules: {
    'no-console': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: [
        'bench/**',
        'dev/**',
        'scripts/**',
        'training/**',
        'server/src/cli/**',
      ],
      rules: {'no-console': 'off'},
    },
    {
      files: ['packages/vision/**', 'dev/**', 'bench/**', 'training/**'],
      rules: {'no-bitwise': 'off'},
    },
    restrictImports(['index.js'], APP_RESTRICTIONS),
    restrictImports(
      ['App.tsx', 'src/**'],
      [...APP_RESTRICTIONS, NATIVE_LIBRARIES],
    ),
    restrictImports(
      ['src/hooks/**'],
      [...APP_RESTRICTIONS, NATIVE_LIBRARIES, forbidLayers(...VIEW_LAYERS)],
    ),
    restrictImports(
      ['src/services/**'],
      [...APP_RESTRICTIONS, NATIVE_LIBRARIES, forbidLayers(...REACT_LAYERS)],
    ),
    restrictImports(
      ['src/platform/**'],
      [...APP_RESTRICTIONS, NATIVE_LIBRARIES, ABOVE_PLATFORM],
    ),
    restrictImports(
      ['src/platform/native/**'],
      [...APP_RESTRICTIONS, ABOVE_PLATFORM],
    ),
    restrictImports(
      ['packages/core/**'],
      [...APP_RESTRICTIONS, forbidLayers('react', 'react-native', 'node:*')],
    ),
    restrictImports(['packages/vision/**'], [DEVELOPMENT_CODE, SERVER]),
    restrictImports(['server/**'], [DEVELOPMENT_CODE]),
    restrictImports(
      ['server/**/*.routes.ts'],
      [DEVELOPMENT_CODE, forbidLayers('**/*.repository')],
    ),
    restrictImports(
      ['server/**/*.service.ts'],
      [DEVELOPMENT_CODE, forbidLayers('**/*.routes')],
    ),
    restrictImports(
      ['server/**/*.repository.ts'],
      [DEVELOPMENT_CODE, forbidLayers('**/*.routes', '**/*.service')],
    ),
  ],
};

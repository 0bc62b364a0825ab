const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-fetch',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-orientation-locker',
  'react-native-share',
  'react-native-webview',
];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'App source must not import dev/.',
};

const NATIVE_IMPORTS = {
  group: ['**/native/**', ...NATIVE_LIBRARIES],
  message: 'Only entry points import src/native/. Use a service interface.',
};

function restrictLayers(layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message: 'Imports run one way: screens, components, store, api, domain.',
  };
}

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns, paths}]},
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build',
    'server',
    'screenshots',
    'test-results',
    'src/api/schema.ts',
  ],
  rules: {
    'no-console': 'error',
    'react-native/no-color-literals': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['scripts/**', 'benchmarks/**', 'dev/api-stub/**'],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
    restrictImports(['src/**', 'App.tsx'], [DEV_IMPORTS, NATIVE_IMPORTS]),
    restrictImports(['src/native/**'], [DEV_IMPORTS]),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [DEV_IMPORTS, NATIVE_IMPORTS, restrictLayers(['screens'])],
    ),
    restrictImports(
      ['src/store/**', 'src/api/**', 'src/services/**'],
      [DEV_IMPORTS, NATIVE_IMPORTS, restrictLayers(UI_LAYERS)],
    ),
    restrictImports(
      ['src/domain/**'],
      [
        DEV_IMPORTS,
        NATIVE_IMPORTS,
        restrictLayers([
          ...UI_LAYERS,
          'store',
          'api',
          'services',
          'theme',
          'i18n',
        ]),
      ],
      ['react', 'react-native'],
    ),
  ],
};

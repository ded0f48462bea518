const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**'];
const TEST_FILES = ['src/__tests__/**'];

/** From the top down. A directory may import from its own layer and from the layers below. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/components', 'src/queries', 'src/stores'],
  ['src/sync'],
  ['src/db'],
  ['src/services'],
  ['src/lib'],
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: `Imports point one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  })),
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'e2e', 'bench', 'src/__tests__'],
    message: 'Shipped code imports no development code.',
  },
];

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB.',
  },
  {
    name: '@expo-google-fonts/manrope',
    message: 'Import one weight at a time: the barrel bundles every weight.',
  },
];

const DIALOG_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'ActionSheetIOS', 'AppState'],
  message: 'Use the service from useServices().',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const restrictedProperties = [
  ...[
    { property: 'toSorted' },
    { property: 'formatToParts' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'crypto', property: 'randomUUID' },
    ...[
      'RelativeTimeFormat',
      'PluralRules',
      'DisplayNames',
      'ListFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map((property) => ({ object: 'Intl', property })),
  ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  {
    object: 'Platform',
    property: 'OS',
    message:
      'The app has one platform. The entry point passes in what differs.',
  },
];

const restrictedSyntax = [
  {
    selector:
      "Property:matches([key.name='signDisplay'], [value.value='narrowSymbol'], [key.name='notation'])",
    message: 'Hermes ignores this Intl.NumberFormat option.',
  },
  {
    selector: 'Identifier[name=/PushToken/]',
    message: 'Push tokens use the network, and reminders are local.',
  },
  {
    selector: "Identifier[name='__DEV__']",
    message: 'Development behaviour belongs in dev/.',
  },
];

const colorLiteralSyntax = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  message: 'Use a token from src/theme.ts.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'coverage', 'ios', 'screenshots']),
  expoConfig,
  {
    rules: {
      // The type checker reports these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: importZones },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, DIALOG_IMPORTS] },
      ],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        colorLiteralSyntax,
      ],
    },
  },
  {
    // A category's colour is data, so its palette and defaults are not theme tokens.
    files: ['src/theme.ts', 'src/lib/*categor*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@tanstack|zustand|lucide|node)|/theme$',
              message: 'src/lib is pure: no React, Expo or SQL.',
            },
          ],
        },
      ],
    },
  },
]);

const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship ES modules or uncompiled source. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus/bytes',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first render in a file compiles every route.
  testTimeout: 300_000,
  // Each file leaves its modules in memory, so a worker restarts once it has grown this large.
  workerIdleMemoryLimit: '1500MB',
  collectCoverageFrom: ['{app,src}/**/*.{ts,tsx}', '!src/__tests__/**'],
  coverageReporters: ['text-summary'],
  coverageThreshold: {
    global: { statements: 96, branches: 92.3, functions: 93.5, lines: 96.5 },
  },
  projects: [
    {
      // *.test.ts: rules, SQL and sync. These run without React Native and start at once.
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    {
      // *.test.tsx: components and routes.
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      // Metro loads this module's source. Its CommonJS build hides the gesture callbacks from the worklets plugin.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      // expo-font imports expo-asset without declaring it; Metro also resolves it from here.
      modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
      transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
      setupFilesAfterEnv: [
        '<rootDir>/src/__tests__/support/setup-app-tests.ts',
      ],
    },
  ],
};

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'standard-navigation',
  'stemmer',
  'uuid',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'test', 'dev', 'scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // Metro resolves this package to its source too.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/setup/setUpTests.ts'],
  globalSetup: './test/setup/compileNativeStyles.js',
};

module.exports = {
  projects: [appProject, '<rootDir>/server'],
  // With an empty cache, the first test of a screen also transforms the modules that it loads.
  testTimeout: 120_000,
};

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Folders whose code needs no React Native, and whose tests run quickest in plain Node. */
const PLAIN_FOLDERS = '{engine,paint,scripts,bench,bin,plugins,test/bundles}';

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('standard-navigation', 'standard-navigation|@shopify|entities|p-limit|yocto-queue'),
  ),
};

function phoneProject({ watchPlugins, ...preset }, displayName, testMatch) {
  return {
    ...preset,
    ...common,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/test/bundles/'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...common.moduleNameMapper },
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Skia's environment is Node's, which would pick each package's server build.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/doubles/nativeModules.ts',
    ],
  };
}

module.exports = {
  // A guard against hangs. No test asserts on time.
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: [`<rootDir>/${PLAIN_FOLDERS}/**/*.test.ts`],
    },
    phoneProject(androidPreset, 'android', ['<rootDir>/{lib,theme,shared,features,test}/**/*.test.ts?(x)']),
    phoneProject(iosPreset, 'ios', ['<rootDir>/lib/device/**/*.test.ts?(x)']),
  ],
};

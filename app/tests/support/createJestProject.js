const { resolve } = require('node:path');
const preset = require('jest-expo/jest-preset');

// Without this, Expo replaces the global fetch with one that needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createJestProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.ts?(x)`),
    // The preset's list, plus a package of font files and two that ship ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|pretendard|@noble|otpauth|'),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = { createJestProject };

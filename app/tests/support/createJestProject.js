const { resolve } = require('node:path');
const preset = require('jest-expo/jest-preset');

// Without this, Expo replaces the global fetch with one that needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Jest keys its transform cache by this object, so every suite uses the same one and selects its files by path. */
function createJestProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    // The preset's list, plus a package of font files and two that ship ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|pretendard|@noble|otpauth|'),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = { createJestProject };

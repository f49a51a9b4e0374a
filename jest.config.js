const standIns = require('./tests/device/modules');

const ES_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|d3-|internmap|p-limit|yocto-queue|@gorhom|country-to-currency';

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.js`),
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { ...standIns, '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULES}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUp.js'],
});

module.exports = {
  // The first screen test also compiles React Native.
  testTimeout: 240_000,
  projects: [
    project('ios', ['domain', 'storage', 'services', 'native', 'screens']),
    project('android', ['screens']),
  ],
};

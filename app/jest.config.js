const { transform } = require('@react-native/jest-preset/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  // core/ lies outside app/, yet needs its Babel configuration and Babel's helpers.
  modulePaths: ['<rootDir>/node_modules'],
  transform: { ...transform, '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|@sayem314|react-redux|immer|@reduxjs))',
  ],
  testTimeout: 30_000,
};

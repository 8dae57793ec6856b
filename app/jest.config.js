const { transform } = require('@react-native/jest-preset/jest-preset');

const common = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // The launch test compiles every screen and library, so test/peers/phone-builds.test.js runs it instead.
  testPathIgnorePatterns: ['/test/services/launch'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  // core/ lies outside app/, yet needs its Babel configuration and Babel's helpers.
  modulePaths: ['<rootDir>/node_modules'],
  transform: { ...transform, '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@exodus|@shopify|@sayem314|react-redux|immer|@reduxjs))',
  ],
};

/** Each project picks files by suffix as Metro does. Only the services differ enough to be tested on both. */
const project = (platform, tests) => ({
  ...common,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: [tests],
});

module.exports = {
  projects: [project('ios', '**/*.test.js'), project('android', '**/test/services/*.test.js')],
  testTimeout: 30_000,
};

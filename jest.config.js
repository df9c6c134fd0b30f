const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|@reduxjs|react-redux|immer';

// These render nothing, and the code that they test is the same on both platforms.
const PLATFORM_NEUTRAL_TESTS = [
  'labels',
  'outbox',
  'releases',
  'selectors',
  'supplies-devices',
  'timeline',
].map((name) => `/${name}.test.js`);

// Reading a global is slow inside Jest's sandbox, and React reads these for every element.
const FREQUENT_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

const createProject = (os) => ({
  preset: `jest-expo/${os}`,
  displayName: os,
  clearMocks: true,
  roots: ['<rootDir>/frontend', '<rootDir>/domain', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/frontend/**/*.test.js'],
  // Its compiled build loads every part of React Native, and some of them need a device.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  resolver: 'react-native-worklets/jest/resolver.js',
  sandboxInjectedGlobals: FREQUENT_GLOBALS,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/frontend/support/setup.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/frontend/support/transformer.cjs', { platform: os }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: PLATFORM_NEUTRAL_TESTS },
  ],
  testTimeout: 60_000,
  maxWorkers: 1,
};

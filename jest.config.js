const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|@reduxjs|react-redux|immer';

const project = (os) => ({
  preset: `jest-expo/${os}`,
  displayName: os,
  clearMocks: true,
  roots: ['<rootDir>/frontend', '<rootDir>/domain', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/frontend/**/*.test.js'],
  // Its compiled build loads every part of React Native, and some of them need a device.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/frontend/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 60_000, maxWorkers: 2 };

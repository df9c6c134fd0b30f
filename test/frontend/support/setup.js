jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so a list that measures its rows would draw none.
jest.mock('@shopify/flash-list', () => require('./flash-list'));

// On Android, importing the picker already needs its native module.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Hermes has none of these.
delete Intl.PluralRules;
delete Intl.DisplayNames;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;

// React captures a stack trace for up to 10,000 elements a second, which takes a quarter of the rendering time.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// Jest raises this limit to 100, and every failed poll of a query captures a stack trace.
Error.stackTraceLimit = 10;

// Each export of react-native is a getter that calls `require`, which is slow under Jest.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// The preset's `performance.now` is a mock that records its calls, and React calls it for every component.
performance.now = Date.now;

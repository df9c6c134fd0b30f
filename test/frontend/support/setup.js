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

// React captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 6;

// The preset's `performance.now` is a mock that records its calls, and React calls it for every component.
performance.now = () => Date.now();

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

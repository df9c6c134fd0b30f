jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so a list that measures its rows would draw none.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Hermes has none of these.
delete Intl.PluralRules;
delete Intl.DisplayNames;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;

import { Platform } from 'react-native';

/** Marks a button as chosen. Phones call that "selected", which browsers allow only on tabs and options. */
export const chosenProps = (webAttribute, chosen) => ({
  [Platform.OS === 'web' ? webAttribute : 'aria-selected']: chosen,
});

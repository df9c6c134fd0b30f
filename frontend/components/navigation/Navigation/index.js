import { DarkTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { use } from 'react';
import { NavigationRestoreContext } from '@/contexts/NavigationRestoreContext';
import { COLORS } from '@/styles/theme';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, card: COLORS.page, primary: COLORS.accent },
};

const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Innlet` : 'Innlet') };

/** The linking configuration for screens by name and path. The web app lives under /app. */
export const addressesOf = (initialRouteName, screens) => ({ path: 'app', initialRouteName, screens });

export default function Navigation({ addresses, stateAt = getStateFromPath, initialState, ...rest }) {
  const { navigationRef, restoredState } = use(NavigationRestoreContext);
  const linking = { prefixes: ['innlet://'], config: addresses, getStateFromPath: stateAt };
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={restoredState ?? initialState}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      {...rest}
    />
  );
}

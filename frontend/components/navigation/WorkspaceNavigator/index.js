import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import MessageBanner from '@/components/attention/MessageBanner';
import { EmptyState, Screen, Stack as Column, TabBar } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { PagesContext } from '@/contexts/PaneContext';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import Navigation, { addressesOf } from '../Navigation';
import PauseOnBlur from './PauseOnBlur';
import { underSection } from './underSection';
import { useNavItems } from './useNavItems';
import WideFrame from './WideFrame';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// On the web, the stack gives a screen under an opaque one `display: none`. That discards its layout, which a
// phone keeps, and makes FlashList measure every row as 0 px. PauseOnBlur hides it instead.
const STACK_OPTIONS = { ...NO_HEADER, ...Platform.select({ web: { presentation: 'transparentModal' } }) };

const renderScreenLayout = ({ children }) => <PauseOnBlur>{children}</PauseOnBlur>;

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path = name }) => [name, path]));

/** A section's list. On a wide layout the frame draws that, and this is what stands beside it at first. */
function SectionScreen({ section: { List, icon, prompt } }) {
  if (!useWide() || !prompt) return <List />;
  return (
    <Screen>
      <Column grow justify="center">
        <EmptyState icon={`${icon}-outline`} tone="grey" title={t(prompt)} />
      </Column>
    </Screen>
  );
}

function PhoneTabBar({ tabs, state, navigation }) {
  const items = useNavItems(tabs);
  if (useWide() || tabs.length < 2) return null;
  return <TabBar items={items} active={state.routes[state.index].name} onSelect={navigation.navigate} />;
}

/**
 * A signed-in member's screens. A section is `{ name, label, icon, List, prompt, selectCount }`: `tabs` are in
 * the bar, `pages` behind the avatar, and both in a wide layout's sidebar. With a `prompt`, its list sits beside
 * its screens there; without, it has the full width. A screen is `{ name, path, section, component }`, and
 * one that is `fullScreen` has no sidebar. `initialScreen` opens when no link names another.
 */
export default function WorkspaceNavigator({ tabs, pages, screens, initialScreen = 'tabs' }) {
  const { takeOpeningPath } = useDevice();
  const addresses = addressesOf('tabs', {
    tabs: { screens: pathsOf(tabs) },
    ...pathsOf([...pages, ...screens]),
  });
  const stateAt = (path) => underSection(getStateFromPath(path, addresses), { tabs, pages, screens });
  const [initialState] = useState(() => {
    const path = takeOpeningPath();
    return path ? stateAt(path) : undefined;
  });
  const titleOf = (name) => t([...tabs, ...pages].find((section) => section.name === name)?.label ?? '');

  const sectionRoute = (Navigator, section) => (
    <Navigator.Screen key={section.name} name={section.name} options={{ title: titleOf(section.name) }}>
      {() => <SectionScreen section={section} />}
    </Navigator.Screen>
  );

  return (
    <PagesContext value={pages}>
      <Navigation addresses={addresses} stateAt={stateAt} initialState={initialState}>
        <Stack.Navigator
          initialRouteName={initialScreen}
          screenOptions={STACK_OPTIONS}
          screenLayout={renderScreenLayout}
          layout={(frame) => (
            <>
              <WideFrame {...frame} tabs={tabs} pages={pages} screens={screens} />
              <MessageBanner route={frame.state.routes.at(-1)} navigation={frame.navigation} />
            </>
          )}
        >
          <Stack.Screen name="tabs">
            {() => (
              <Tabs.Navigator
                backBehavior="history"
                screenOptions={NO_HEADER}
                screenLayout={renderScreenLayout}
                tabBar={(bar) => <PhoneTabBar {...bar} tabs={tabs} />}
              >
                {tabs.map((section) => sectionRoute(Tabs, section))}
              </Tabs.Navigator>
            )}
          </Stack.Screen>
          {pages.map((section) => sectionRoute(Stack, section))}
          {screens.map(({ name, section, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: titleOf(section) }}
              getId={({ params }) => params?.id}
            />
          ))}
        </Stack.Navigator>
      </Navigation>
    </PagesContext>
  );
}

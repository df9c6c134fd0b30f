import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { Sidebar } from '@/components/ui';
import { HasListPaneContext, ListPaneContext } from '@/contexts/PaneContext';
import { useWide } from '@/hooks/useWide';
import { focusElement } from '@/services/device/focus';
import SignedInAs from '../SignedInAs';
import styles from './styles';
import { useNavItems } from './useNavItems';

// A component of its own, so that a phone does not compute the sidebar's counts on every write.
function SectionSidebar({ sections, ...rest }) {
  return <Sidebar items={useNavItems(sections)} footer={<SignedInAs />} {...rest} />;
}

/** Puts the sidebar and the current section's list beside the screens, which keep their state across a resize. */
export default function WideFrame({ state: { routes }, navigation, tabs, pages, screens, children }) {
  const isFullScreen = screens.some(({ name, fullScreen }) => fullScreen && name === routes.at(-1).name);
  const isWide = useWide() && !isFullScreen;
  const sections = [...tabs, ...pages];
  const mainStart = useRef(null);

  // The first route above the tabs selects the section, so its list stays while more screens are pushed beside it.
  const [tabsRoute, firstRoute, secondRoute] = routes;
  const findSection = (name) => sections.find((section) => section.name === name);
  const section =
    findSection(firstRoute?.name) ??
    findSection(screens.find(({ name }) => name === firstRoute?.name)?.section) ??
    findSection(getFocusedRouteNameFromRoute(tabsRoute)) ??
    tabs[0];

  const showAboveTabs = (...above) =>
    navigation.reset({ index: above.length, routes: [tabsRoute, ...above] });
  const selectSection = (name) =>
    tabs.includes(findSection(name)) ? navigation.popTo('tabs', { screen: name }) : showAboveTabs({ name });
  const hasListPane = isWide && Boolean(section.prompt);
  const detailRoute = firstRoute?.name === section.name ? secondRoute : firstRoute;
  const pane = {
    selectedId: detailRoute?.params?.id ?? detailRoute?.name,
    open(name, params) {
      // Tab then continues in the opened screen, instead of through the rest of the list.
      focusElement(mainStart.current);
      showAboveTabs(...(pages.includes(section) ? [{ name: section.name }] : []), { name, params });
    },
  };

  return (
    <View style={styles.frame}>
      {isWide && <SectionSidebar sections={sections} active={section.name} onSelect={selectSection} />}
      {hasListPane && (
        <View key={section.name} style={styles.list}>
          <ListPaneContext value={pane}>
            <section.List />
          </ListPaneContext>
        </View>
      )}
      <View role="main" style={styles.main}>
        <View ref={mainStart} tabIndex={-1} />
        <HasListPaneContext value={hasListPane}>{children}</HasListPaneContext>
      </View>
    </View>
  );
}

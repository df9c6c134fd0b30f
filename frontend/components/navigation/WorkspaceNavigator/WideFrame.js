import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { Sidebar } from '@/components/ui';
import { HasListPaneContext, ListPaneContext } from '@/contexts/PaneContext';
import { useWide } from '@/hooks/useWide';
import SignedInAs from '../SignedInAs';
import { focusElement } from '@/services/device/focus';
import styles from './styles';
import { useNavItems } from './useNavItems';

/** Puts the sidebar and the current section's list beside the screens, which keep their state across a resize. */
export default function WideFrame({ state: { routes }, navigation, tabs, pages, screens, children }) {
  const isFullScreen = screens.some(({ name, fullScreen }) => fullScreen && name === routes.at(-1).name);
  const wide = useWide() && !isFullScreen;
  const sections = [...tabs, ...pages];
  const mainStart = useRef(null);
  const items = useNavItems(sections);

  // The first screen above the tabs decides, so the list stays put while one goes deeper beside it.
  const [tabsRoute, opened, next] = routes;
  const sectionNamed = (name) => sections.find((section) => section.name === name);
  const section =
    sectionNamed(opened?.name) ??
    sectionNamed(screens.find(({ name }) => name === opened?.name)?.section) ??
    sectionNamed(getFocusedRouteNameFromRoute(tabsRoute)) ??
    tabs[0];

  const showAboveTabs = (...above) =>
    navigation.reset({ index: above.length, routes: [tabsRoute, ...above] });
  const select = (name) =>
    tabs.includes(sectionNamed(name)) ? navigation.popTo('tabs', { screen: name }) : showAboveTabs({ name });
  const hasListPane = wide && Boolean(section.prompt);
  const detail = opened?.name === section.name ? next : opened;
  const pane = {
    selectedId: detail?.params?.id ?? detail?.name,
    open(name, params) {
      // Tab then continues in the opened screen, instead of through the rest of the list.
      focusElement(mainStart.current);
      showAboveTabs(...(pages.includes(section) ? [{ name: section.name }] : []), { name, params });
    },
  };

  return (
    <View style={styles.frame}>
      {wide && <Sidebar items={items} active={section.name} onSelect={select} footer={<SignedInAs />} />}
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

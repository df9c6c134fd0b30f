import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { HasListPaneContext, ListPaneContext, PagesContext } from '@/contexts/PaneContext';

/** Gives `open(screen, params)`. From a wide layout's list it replaces the detail beside it. */
export function useOpen() {
  const navigation = useNavigation();
  const pane = use(ListPaneContext);
  const hasListPane = use(HasListPaneContext);
  const pages = use(PagesContext);

  function openScreen(name, params) {
    // A page's list shows in the list pane only while the page is the first route above the tabs.
    if (hasListPane && pages.some((page) => page.name === name)) {
      navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name }] });
    } else {
      navigation.navigate(name, params, { pop: true });
    }
  }
  return pane?.open ?? openScreen;
}

/** The id of what a wide layout shows beside this list. */
export const useSelectedId = () => use(ListPaneContext)?.selectedId;

/** A detail screen's way back, or nothing when its list is beside it. */
export function useBack() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const sectionRoutes = ['tabs', ...use(PagesContext).map(({ name }) => name)];
  const beneath = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
  return use(HasListPaneContext) && sectionRoutes.includes(beneath) ? undefined : navigation.goBack;
}

import { createContext, use, useEffect, useState } from 'react';
import { EmptyState, Screen, Skeleton, Stack } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

const DeferredScreensContext = createContext(null);

/**
 * Loads deferred-screens.js as soon as `children` have rendered, so that a browser has every screen before it goes
 * offline. `React.lazy` is no substitute: it caches a failure, and suspends even when its module is loaded.
 */
export function DeferredScreensProvider({ children }) {
  const isOffline = useIsOffline();
  const [state, setState] = useState({});
  const isLoaded = Boolean(state.screens);

  // A change of `isOffline` retries a failed download.
  useEffect(() => {
    if (!isLoaded) loadScreens(setState);
  }, [isLoaded, isOffline]);

  return <DeferredScreensContext value={state}>{children}</DeferredScreensContext>;
}

/** Calls `setState` with `{ screens }`, or with `{ retry }` after a failed download. */
function loadScreens(setState) {
  import('./deferred-screens').then(
    (screens) => setState({ screens }),
    () => setState({ retry: () => loadScreens(setState) }),
  );
}

/** Stands in for a screen or for a wide layout's list pane, which has no route of its own. */
function Placeholder({ retry }) {
  if (!retry)
    return (
      <Screen scroll={false}>
        <Stack pad="lg">
          <Skeleton />
        </Stack>
      </Screen>
    );
  return (
    <Screen>
      <Stack grow justify="center">
        <EmptyState
          icon="cloud-download-outline"
          tone="grey"
          title={t('This screen didn’t load')}
          body={t('Check your connection, or reload the page.')}
          action={{ label: t('Try again'), onPress: retry }}
        />
      </Stack>
    </Screen>
  );
}

/** Returns a component that renders the export `exportName` of deferred-screens.js. */
export function deferScreen(exportName) {
  return function DeferredScreen(props) {
    const { screens, retry } = use(DeferredScreensContext);
    if (!screens) return <Placeholder retry={retry} />;
    const Component = screens[exportName];
    return <Component {...props} />;
  };
}

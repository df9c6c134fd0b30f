import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { isHost } from '#domain/records/members.js';
import LanguageBoundary from '@/components/language/LanguageBoundary';
import { AccountContext } from '@/contexts/AccountContext';
import { DeviceContext } from '@/contexts/DeviceContext';
import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { useMemberLanguage } from '@/hooks/useMemberLanguage';
import { useRecoveredFilesToast } from '@/hooks/useRecoveredFilesToast';
import { useStorageWarningToast } from '@/hooks/useStorageWarning';
import { createAccount } from '@/services/account';
import { selectMe } from '@/store/selectors/account';
import { FONT_FILES } from '@/styles/theme';
import AuthLayout from './(auth)/_layout';
import HostLayout from './(host)/_layout';
import ProviderLayout from './(provider)/_layout';
import CrashScreen from './crash';
import { DeferredScreensProvider } from './defer-screen';
import FirstLoadScreen from './first-load';
import OtherTabScreen from './other-tab';

const FIRST_TAB_STATE = { routes: [{ name: 'tabs' }] };

/** Mounts only the screens that the member may use. */
function MemberLayout({ initialState }) {
  useStorageWarningToast();
  useMemberLanguage();
  const me = useSelector((state) => state.records.loaded && selectMe(state));
  if (!me) return <FirstLoadScreen />;
  // The key keeps one layout from restoring the other's navigation state.
  return (
    <DeferredScreensProvider>
      <LanguageBoundary key={isHost(me)} initialState={initialState}>
        {isHost(me) ? <HostLayout /> : <ProviderLayout />}
      </LanguageBoundary>
    </DeferredScreensProvider>
  );
}

/** After a crash, restarts on the first tab, because the URL still names the screen that crashed. */
function RecoverableMemberLayout() {
  // Outside the error boundary, so that a restart after a crash does not repeat the toast.
  useRecoveredFilesToast();
  const [initialState, setInitialState] = useState();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => setInitialState(FIRST_TAB_STATE)}>
      <MemberLayout initialState={initialState} />
    </ErrorBoundary>
  );
}

function Phase({ phase, standing, isSessionRefused, workspace }) {
  if (phase === 'elsewhere') return <OtherTabScreen />;
  if (phase === 'signedOut') {
    return (
      <LanguageBoundary>
        <AuthLayout standing={standing} isSessionRefused={isSessionRefused} />
      </LanguageBoundary>
    );
  }
  if (phase !== 'signedIn') return null;
  return (
    <WorkspaceProvider workspace={workspace}>
      <RecoverableMemberLayout />
    </WorkspaceProvider>
  );
}

/** The app, on the device services that it is handed. */
export function createApp(device) {
  const account = createAccount(device);

  return function Innlet() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const state = useSyncExternalStore(account.subscribe, account.getState);
    useEffect(() => {
      account.start();
      return () => void account.stop();
    }, []);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <DeviceContext value={device}>
            <AccountContext value={account}>
              <FeedbackProvider>
                <StatusBar style="light" />
                {(fontsLoaded || fontError) && <Phase {...state} />}
              </FeedbackProvider>
            </AccountContext>
          </DeviceContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

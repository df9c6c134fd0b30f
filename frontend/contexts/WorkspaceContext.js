import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider, useSelector } from 'react-redux';

const WorkspaceContext = createContext(null);
const NowContext = createContext(null);

const TICK_MS = 30_000;

function Clock({ children }) {
  const offset = useSelector((state) => state.outbox.clockOffset);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, TICK_MS);
    // Timers are suspended in the background, so a resumed app would still show the previous day.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return <NowContext value={deviceTime + offset}>{children}</NowContext>;
}

/** Stops `useNow` for its children while `isPaused`. */
export function PausableClock({ isPaused, children }) {
  const now = use(NowContext);
  const [providedTime, setProvidedTime] = useState(now);
  if (!isPaused && providedTime !== now) setProvidedTime(now);
  return <NowContext value={providedTime}>{children}</NowContext>;
}

export function WorkspaceProvider({ workspace, children }) {
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <Clock>{children}</Clock>
      </Provider>
    </WorkspaceContext>
  );
}

/** `request(axiosConfig)`, `fetchRecords(url, params)` and `pull()`. */
export const useServer = () => use(WorkspaceContext);

/** `create`, `edit`, `remove` and `act`; `release` and `discard` for a write that is stuck. */
export const useWrites = () => use(WorkspaceContext).writes;

/** The time on the server's clock, in epoch milliseconds, to the half minute. */
export const useNow = () => use(NowContext);

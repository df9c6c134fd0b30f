import { useCallback, useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

const READ = { method: 'GET' };
const TURN_ON = { method: 'PUT', data: {} };

/**
 * A record's link, which only the server holds: its `url` (null while it is off, undefined until known), the
 * `problem` with the last call, and the actions on it.
 */
export function useLink(type, id, { alwaysOn } = {}) {
  const { request } = useServer();
  const attempt = useAttempt();
  const offline = useIsOffline();
  const [state, setState] = useState({});
  const path = `/${type}/${id}/link`;

  const ask = useCallback(
    (call) =>
      request({ url: path, ...call }).then(setState, (error) => {
        // A change that got no answer may still have been made, so the address held until now is dropped.
        setState({ problem: error.message });
        throw error;
      }),
    [request, path],
  );
  const opening = alwaysOn ? TURN_ON : READ;
  useEffect(() => {
    // The sheet shows the `problem`.
    if (!offline) ask(opening).catch(() => {});
  }, [ask, opening, offline]);

  const action = (call, doneText) => () => {
    setState(({ url }) => ({ url, busy: true }));
    return attempt(ask(call), doneText);
  };
  return {
    ...state,
    offline,
    reload: action(opening),
    turnOn: action(TURN_ON),
    replace: action({ method: 'POST', url: `${path}/replace`, data: {} }, t('Link replaced')),
    turnOff: action({ method: 'DELETE' }, t('Link turned off')),
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

const READ = { method: 'GET' };
const TURN_ON = { method: 'PUT', data: {} };

/**
 * A record's link, which only the server stores: its `url` (null while it is off, undefined until loaded), the
 * last request's error as `problem`, and the actions on it.
 */
export function useLink(type, id, { alwaysOn } = {}) {
  const { request } = useServer();
  const attempt = useAttempt();
  const isOffline = useIsOffline();
  const [state, setState] = useState({});
  const path = `/${type}/${id}/link`;

  const sendRequest = useCallback(
    (config) =>
      request({ url: path, ...config }).then(setState, (error) => {
        // A request without a response may still have been applied, so the previous `url` is dropped.
        setState({ problem: error.message });
        throw error;
      }),
    [request, path],
  );
  const initialRequest = alwaysOn ? TURN_ON : READ;
  useEffect(() => {
    // The sheet shows the `problem`.
    if (!isOffline) sendRequest(initialRequest).catch(() => {});
  }, [sendRequest, initialRequest, isOffline]);

  const createAction = (config, doneText) => () => {
    setState(({ url }) => ({ url, busy: true }));
    return attempt(sendRequest(config), doneText);
  };
  return {
    ...state,
    isOffline,
    reload: createAction(initialRequest),
    turnOn: createAction(TURN_ON),
    replace: createAction({ method: 'POST', url: `${path}/replace`, data: {} }, t('Link replaced')),
    turnOff: createAction({ method: 'DELETE' }, t('Link turned off')),
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';

/**
 * A record's link, which only the server holds: its `url` (null while it is off, undefined until known), and the
 * `problem` with the last call. `turnOn`, `replace` and `turnOff` give whether they worked.
 */
export function useLink(type, id, { alwaysOn } = {}) {
  const { request } = useServer();
  const offline = useIsOffline();
  const [state, setState] = useState({});

  const ask = useCallback(
    (method, ending = '') =>
      request({ method, url: `/${type}/${id}/link${ending}`, ...(method !== 'GET' && { data: {} }) })
        // A change that got no answer may still have been made, so the address held until now can't be trusted.
        .catch((error) => ({ problem: error.message }))
        .then((answer) => {
          setState(answer);
          return !answer.problem;
        }),
    [request, type, id],
  );
  const opening = alwaysOn ? 'PUT' : 'GET';
  useEffect(() => {
    if (!offline) ask(opening);
  }, [ask, opening, offline]);

  const action = (method, ending) => () => {
    setState(({ url }) => ({ url, busy: true }));
    return ask(method, ending);
  };
  return {
    ...state,
    offline,
    reload: action(opening),
    turnOn: action('PUT'),
    replace: action('POST', '/replace'),
    turnOff: action('DELETE'),
  };
}

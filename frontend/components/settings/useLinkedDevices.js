import { useCallback, useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';

/** The person's sessions. `devices` and `error` are both undefined until the first response. */
export function useLinkedDevices() {
  const { request } = useServer();
  const isOffline = useIsOffline();
  const [result, setResult] = useState({});

  const loadDevices = useCallback(
    () => request({ url: '/devices' }).then(setResult, (error) => setResult({ error })),
    [request],
  );
  useEffect(() => void loadDevices(), [loadDevices, isOffline]);

  const signOutDevice = (id) => request({ method: 'delete', url: `/devices/${id}` }).finally(loadDevices);
  return { ...result, loadDevices, signOutDevice };
}

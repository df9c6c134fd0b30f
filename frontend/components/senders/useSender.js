import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline, useRecordsBy } from '@/hooks/useRecords';
import { isLive } from './labels';

// The server may wait on several silent services in turn before it can say which one is wrong.
const CHECK_TIMEOUT_MS = 90_000;

/**
 * One channel's live `connection`, if any, and its `setup`, which only the server knows:
 * `{ offered, webhookUrl, verifyToken }`. That is missing while it loads, or is `unavailable`.
 */
export function useSender(kind) {
  const { request, pull } = useServer();
  const offline = useIsOffline();
  const [record] = useRecordsBy('connections', 'kind', kind);
  const [setup, setSetup] = useState(null);
  const [failed, setFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const url = `/connections/${kind}`;

  useEffect(() => {
    if (!offline) request({ url }).then(setSetup, () => setFailed(true));
  }, [url, record?.id, offline, retryCount, request]);

  async function sendChange(method, data) {
    setSetup(await request({ method, url, data, timeout: CHECK_TIMEOUT_MS }));
    await pull();
  }

  return {
    kind,
    connection: isLive(record) ? record : null,
    setup,
    unavailable: !setup && (offline || failed),
    reload() {
      setFailed(false);
      setRetryCount(retryCount + 1);
    },
    connect: (credentials) => sendChange('put', credentials),
    disconnect: () => sendChange('delete'),
  };
}

import { useCallback, useEffect, useState } from 'react';
import { DEVICE_NAMES } from '#domain/records/access.js';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';

function describeDevice(device) {
  const genericName = Object.values(DEVICE_NAMES).find((name) => device.name.startsWith(name));
  return {
    ...device,
    name: genericName ? device.name.replace(genericName, t(genericName)) : device.name,
    isBrowser: genericName === DEVICE_NAMES.browser,
  };
}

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
  return { devices: result.devices?.map(describeDevice), error: result.error, loadDevices, signOutDevice };
}

import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { useRecordsBy } from '@/hooks/useRecords';

/** The channel manager's connection while it has a key, including one that was refused. Otherwise null. */
export function useConnection() {
  const [connection] = useRecordsBy('connections', 'kind', CHANNEL_MANAGER);
  return connection && (connection.status !== 'disconnected' || connection.fault) ? connection : null;
}

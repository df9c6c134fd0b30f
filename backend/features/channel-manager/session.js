import { connections } from '#domain/records/connections.js';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { systemOf } from '../../core/db/transaction.js';
import { openConnection } from '../connections/index.js';

/** A workspace's adapter, credentials and database access as the system. Null when it has no stored key. */
export async function openSession(context, workspaceId) {
  const { store, clock, log, adapters } = context;
  const read = (work) => store.read(systemOf(workspaceId), work);
  const write = (work) => store.write(systemOf(workspaceId), work);
  const adapter = adapters.channelManager;
  const connection = adapter && (await read((tx) => openConnection(context, tx, CHANNEL_MANAGER)));
  if (!connection) return null;
  return { adapter, connection, credentials: connection.credentials, clock, log, read, write };
}

/** Records a failure's `reason` on the connection, or a success when it is null. A refused key disconnects. */
export async function setConnectionFault(tx, { id, connectedAt }, reason) {
  const current = await tx.find(connections, id);
  const isDisconnected = current?.status === 'disconnected';
  // The result describes an old key if a host reconnected or disconnected during the request.
  if (current?.connectedAt !== connectedAt || (isDisconnected && !current.fault)) return;
  if (!reason) {
    await tx.update(connections, id, { status: 'connected', fault: null });
  } else if (!isDisconnected) {
    const status = reason === 'bad_credentials' ? 'disconnected' : 'failing';
    await tx.update(connections, id, { status, fault: { use: 'reading', reason } });
  }
}

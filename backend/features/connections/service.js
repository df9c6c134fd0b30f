import { connections } from '#domain/records/connections.js';
import { workspaces } from '#domain/records/workspaces.js';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { CONNECTION_FAULTS } from '#domain/rules/failure-reasons.js';
import { asRecord, prepared } from '../../core/db/statements.js';
import { systemOf } from '../../core/db/transaction.js';

const WITH_WEBHOOKS = ['messenger', 'sms'];

export const findConnection = async (tx, kind) => (await tx.select(connections, 'kind = $1', [kind]))[0];

/** What a host enters at the service so that it can call us. The same after reconnecting. */
export const webhookOf = ({ config, secrets }, { id, kind }) => ({
  ...(WITH_WEBHOOKS.includes(kind) && { webhookUrl: `${config.publicUrl}/webhooks/${kind}/${id}` }),
  ...(kind === 'messenger' && { verifyToken: secrets.digest('webhook handshakes', id) }),
});

export async function connect({ secrets }, tx, kind, { credentials, ...fields }) {
  await tx.require('host');
  return tx.asSystem(async () => {
    const earlier = await findConnection(tx, kind);
    const state = { ...fields, status: 'connected', fault: null, connectedAt: tx.now };
    const connection = await (earlier
      ? tx.update(connections, earlier.id, state)
      : tx.create(connections, { kind, ...state }));
    tx.query(
      `insert into connection_secrets (id, sealed_credentials) values ($1, $2)
       on conflict (id) do update set sealed_credentials = $2`,
      [connection.id, secrets.seal(credentials, connection.id)],
    );
    return connection;
  });
}

export async function disconnect(tx, connection) {
  await tx.require('host');
  return tx.asSystem(() => {
    tx.query('delete from connection_secrets where id = $1', [connection.id]);
    return tx.update(connections, connection.id, {
      status: 'disconnected',
      fault: null,
      readsReplies: false,
    });
  });
}

const buildSecretQuery = ({ catalogue }, condition) => `
  select ${asRecord(catalogue.connections)}, sealed_credentials, position
  from ${catalogue.connections.from} join connection_secrets using (id) where ${condition}`;

function unsealConnection(context, row) {
  const connection = row.record;
  const credentials = context.secrets.unseal(row.sealed_credentials, connection.id);
  return { ...connection, ...webhookOf(context, connection), credentials, position: row.position };
}

/** A connection with its `credentials`, reading `position` and webhook, or null. Only the system finds any. */
export async function openConnection(context, tx, kind) {
  const [row] = await tx.query(buildSecretQuery(context.db, 'kind = $1'), [kind]);
  return row ? unsealConnection(context, row) : null;
}

/** The open connection that a webhook's address names, or null. Its workspace is unknown, so the owner role reads it. */
export async function connectionAt(context, kind, id) {
  const statement = buildSecretQuery(context.db, 'id = $1 and kind = $2');
  const [row] = (await context.db.owner.query(prepared(statement, [id, kind]))).rows;
  return row ? unsealConnection(context, row) : null;
}

/** The service has proved that it knows our address. */
export async function confirmWebhook({ store }, { id, workspaceId, awaitsWebhook }) {
  if (!awaitsWebhook) return;
  await store.write(systemOf(workspaceId), (tx) => tx.update(connections, id, { awaitsWebhook: false }));
}

export const savePosition = (tx, { id }, position) =>
  tx.query('update connection_secrets set position = $2 where id = $1', [id, JSON.stringify(position)]);

/**
 * Records how a call went, so that Settings shows a connection that needs mending. `reason` is null for
 * a success, which clears only a fault of the same `use` ('sending' or 'reading').
 */
export async function noteHealth(tx, kind, use, reason) {
  const connection = await findConnection(tx, kind);
  if (!connection || connection.status === 'disconnected') return;
  if (CONNECTION_FAULTS.includes(reason)) {
    await tx.update(connections, connection.id, { status: 'failing', fault: { use, reason } });
  } else if (!reason && connection.fault?.use === use) {
    await tx.update(connections, connection.id, { status: 'connected', fault: null });
  }
}

/** Tells every member which channels are connected, through the workspace's record. */
export async function publishChannels(tx) {
  const live = await tx.select(connections, `status <> 'disconnected' order by kind`);
  await tx.update(workspaces, tx.workspaceId, {
    connectedChannels: live.map(({ kind }) => (kind === CHANNEL_MANAGER ? 'platform' : kind)),
    cmConnected: live.some(({ kind }) => kind === CHANNEL_MANAGER),
    readsEmailReplies: live.some(({ kind, readsReplies }) => kind === 'email' && readsReplies),
  });
}

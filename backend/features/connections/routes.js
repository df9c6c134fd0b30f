import { defineText } from '#domain/locales/texts.js';
import { CREDENTIAL_SCHEMAS } from '#domain/records/connections.js';
import { readPhone } from '#domain/rules/phone.js';
import { CONNECTION_CHECK_RATE_LIMIT } from '../../core/http/server.js';
import { invalid, notFound, Refusal } from '../../core/refusals.js';
import { connect, disconnect, findConnection, openConnection, savePosition, webhookOf } from './service.js';

const READS_REPLIES = {
  messenger: () => true,
  // Guests can't answer a sender that is a name.
  sms: ({ from }) => Boolean(readPhone(from)),
  email: ({ imap }) => Boolean(imap),
};

// A new token for the same number needs no new webhook.
const keepsWebhook = (earlier, sender) => earlier?.sender === sender && !earlier.awaitsWebhook;

/** Where a mailbox stands now. Taken while connecting, so that a reply a moment later is not behind it. */
async function presentPosition(adapter, credentials) {
  if (!credentials.imap) return null;
  const { cursor, fault } = await adapter.readMailbox(credentials, null, { wants: () => false });
  if (fault) throw invalid({ 'imap.host': defineText('The inbox could not be opened. Try again.') });
  return { mailbox: `${credentials.imap.user} ${credentials.imap.host}`, cursor };
}

export function connectionRoutes(app, context) {
  const { store, adapters } = context;

  for (const [kind, body] of Object.entries(CREDENTIAL_SCHEMAS)) {
    const path = `/connections/${kind}`;
    const adapter = adapters[kind];
    const describe = (connection) => ({
      offered: Boolean(adapter),
      ...(connection
        ? { ...connection, ...webhookOf(context, connection) }
        : { kind, status: 'disconnected' }),
    });
    const readAsHost = (actor) =>
      store.read(actor, async (tx) => {
        await tx.require('host');
        return findConnection(tx, kind);
      });

    app.get(path, async ({ actor }) => describe(await readAsHost(actor)));

    const connectOptions = { schema: { body }, config: CONNECTION_CHECK_RATE_LIMIT };
    app.put(path, connectOptions, async ({ actor, body: credentials }) => {
      await readAsHost(actor);
      if (!adapter)
        throw new Refusal(404, 'not_offered', defineText('This server is not set up for this channel.'));
      const { ok, sender, field, message } = await adapter.check(credentials);
      if (!ok) throw invalid({ [field]: message });
      const position = await presentPosition(adapter, credentials);

      return store.write(actor, async (tx) => {
        const connection = await connect(context, tx, kind, {
          credentials,
          sender,
          readsReplies: READS_REPLIES[kind](credentials),
          awaitsWebhook: kind === 'messenger' && !keepsWebhook(await findConnection(tx, kind), sender),
        });
        await tx.asSystem(async () => {
          // A new password for the same mailbox reads on from where it stopped, so no reply is skipped.
          const stored = (await openConnection(context, tx, kind)).position;
          if (stored?.mailbox !== position?.mailbox) savePosition(tx, connection, position);
        });
        return describe(connection);
      });
    });

    app.delete(path, async ({ actor }) => {
      const connection = await readAsHost(actor);
      if (!connection) throw notFound();
      return describe(await store.write(actor, (tx) => disconnect(tx, connection)));
    });
  }
}

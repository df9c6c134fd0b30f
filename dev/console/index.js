import { readFile } from 'node:fs/promises';
import { bookings } from '#domain/records/bookings.js';
import { ATTACHMENT_TYPES } from '#domain/rules/attachments.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { forbidden, notFound } from '../../backend/core/refusals.js';
import { lastCodeFor } from '../accounts.js';
import { LOGINS } from '../logins.js';
import { getChannelManagerState, registerChannelManagerRoutes } from './channel-manager-routes.js';

const FILES = {
  '': ['page.html', 'text/html; charset=utf-8'],
  '/page.css': ['page.css', 'text/css'],
  '/page.js': ['page.js', 'text/javascript'],
  '/booking-form.js': ['booking-form.js', 'text/javascript'],
  '/icon.png': ['../../frontend/assets/icon.png', 'image/png'],
};

// Room for a base64 file over the app's own limit.
const MAX_BODY_BYTES = 50_000_000;

const LOOPBACK = ['localhost', '127.0.0.1'];

const listCredentials = ({ accounts, channelManagerAccounts }) =>
  [
    ...Object.entries(accounts),
    ...Object.values(channelManagerAccounts).map((account) => ['platform', account]),
  ].map(([channel, { name, credentials }]) => ({ channel, name, credentials }));

/** The page at /dev. It shows sign-in codes, so it answers only this machine. */
export function createConsole() {
  const activity = [];
  const activityFiles = [];
  let seeded;

  function publishFile(file) {
    const index = activityFiles.push(file) - 1;
    return { fileName: file.fileName, mimeType: file.mimeType, url: `/dev/files/${index}` };
  }

  function routes(app, stack) {
    app.addHook('onRequest', async ({ ip, hostname }) => {
      if (!LOOPBACK.includes(ip) || !LOOPBACK.includes(hostname))
        throw forbidden('Open this page on localhost.');
    });

    for (const [path, [file, type]] of Object.entries(FILES)) {
      app.get(path, async (_, reply) =>
        reply.type(type).send(await readFile(new URL(file, import.meta.url))),
      );
    }

    app.get('/state', async () => ({
      logins: Object.values(LOGINS),
      activity,
      guests: seeded
        ? await stack.store.read(systemOf(seeded.owner.workspaceId), (tx) =>
            tx.select(bookings, 'not blocked order by created_at'),
          )
        : [],
      credentials: seeded ? listCredentials(seeded) : [],
      channelManager:
        seeded && getChannelManagerState(seeded.channelManagerAccounts.owner, stack.clock.now()),
    }));

    registerChannelManagerRoutes(app, () => seeded.channelManagerAccounts.owner);

    app.get('/code', ({ query }) => ({ code: lastCodeFor(stack, query.email) }));

    app.post(
      '/guest-writes',
      { bodyLimit: MAX_BODY_BYTES },
      async ({ body: { channel, file, ...message } }) => {
        const files = file ? [{ ...file, bytes: Buffer.from(file.bytes, 'base64') }] : [];
        return { status: await seeded.accounts[channel].guestWrites({ ...message, files }) };
      },
    );

    app.get('/files/:index', ({ params }, reply) => {
      const file = activityFiles[params.index];
      if (!file) throw notFound();
      // Any other type could run as a page on the app's origin.
      return reply
        .type(ATTACHMENT_TYPES.includes(file.mimeType) ? file.mimeType : 'application/octet-stream')
        .send(file.bytes);
    });
  }

  return {
    mountOn(app, stack) {
      stack.standIns.onActivity((entry) =>
        activity.unshift({ ...entry, files: entry.files?.map(publishFile) }),
      );
      app.register(async (scope) => routes(scope, stack), { prefix: '/dev' });
    },

    /** Names the workspace, and its stand-in accounts, that guests write to. */
    answerThrough(workspace) {
      seeded = workspace;
    },
  };
}

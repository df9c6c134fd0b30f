import { once } from 'node:events';
import hoodiecrow from 'hoodiecrow-imap';

/** A plugin that shows each user a folder of their own as INBOX, where the server alone has one for all. */
const separateInboxes = (signIn) => (server) => {
  function before(command, prepare) {
    const handler = server.getCommandHandler(command);
    server.setCommandHandler(command, (connection, parsed, ...rest) => {
      prepare(connection, parsed.attributes ?? []);
      handler(connection, parsed, ...rest);
    });
  }

  before('LOGIN', (connection, [user, password]) => {
    connection.account = signIn(user?.value, password?.value);
    server.users = connection.account ? { [user.value]: { password: password.value } } : {};
  });
  for (const command of ['SELECT', 'EXAMINE']) {
    before(command, ({ account }, [path]) => {
      if (account && path) path.value = account.inbox.path;
    });
  }
};

export async function startImap({ port, signIn }) {
  const sockets = new Set();
  const trackConnections = (server) =>
    server.connectionHandlers.push((connection) => {
      const { socket } = connection;
      sockets.add(socket.setNoDelay());
      socket.prependListener('close', () => {
        sockets.delete(socket);
        // An IDLE that is never ended leaves a timer that keeps the process alive for half an hour.
        if (connection.inputHandler) connection.inputHandler('DONE');
      });
    });

  const imap = hoodiecrow({ plugins: ['IDLE', separateInboxes(signIn), trackConnections] });
  imap.setMaxListeners(0);
  imap.listen(port ?? 0, '127.0.0.1');
  await once(imap.server, 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: imap.server.address().port,
    createInbox(path) {
      imap.createMailbox(path);
      // Mail is kept in memory, so each start voids the UIDs of the last.
      return Object.assign(imap.getMailbox(path), { uidvalidity: Math.floor(Date.now() / 1000) });
    },
    deliver: (inbox, raw, at) =>
      imap.appendMessage(inbox, [], new Date(at), Buffer.from(raw).toString('binary')),
    dropConnections,
    close: () =>
      new Promise((resolve) => {
        imap.close(resolve);
        dropConnections();
      }),
  };
}

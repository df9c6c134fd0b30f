import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const REFUSALS = {
  refuse: [550, '5.1.1 No such user here'],
  'rate-limit': [450, '4.7.0 Too many messages, slow down'],
  'server-error': [451, '4.3.0 Local error in processing'],
};

const reply = (responseCode, text) => Object.assign(new Error(text), { responseCode });

export async function startSmtp({ port, signIn, onMail }) {
  const sockets = new Map();

  async function takeMail(stream, { user: account, fault, envelope, remotePort }, done) {
    const raw = await buffer(stream);
    if (fault === 'hang') return;
    if (fault === 'nonsense') return sockets.get(remotePort).end('Back soon\r\n');
    await onMail(account, { raw, to: envelope.rcptTo[0].address, bounces: fault === 'late' });
    if (fault === 'lose-answer') sockets.get(remotePort).destroy();
    else done();
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    greetingDelay: 0,
    onAuth({ username, password }, _session, done) {
      const user = signIn(username, password);
      done(user ? null : reply(535, '5.7.8 Username and password not accepted'), { user });
    },
    onRcptTo(_recipient, session, done) {
      session.fault = session.user.faults.shift();
      done(REFUSALS[session.fault] && reply(...REFUSALS[session.fault]));
    },
    onData(stream, session, done) {
      takeMail(stream, session, done).catch(done);
    },
  });
  smtp.server.on('connection', (socket) => {
    const { remotePort } = socket;
    sockets.set(remotePort, socket.setNoDelay());
    socket.on('close', () => sockets.delete(remotePort));
  });
  // The listener stays, since a client that hangs up is reported as an error too.
  await new Promise((resolve, reject) => smtp.on('error', reject).listen(port ?? 0, '127.0.0.1', resolve));

  return {
    port: smtp.server.address().port,
    close: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
        sockets.forEach((socket) => socket.destroy());
      }),
  };
}

import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createConsole } from './console/index.js';
import { createDatabase, dropDatabase } from './local-database.js';
import { LOGINS } from './logins.js';
import { startMetro } from './metro.js';
import { prepareWorkspace } from './seed/index.js';
import { startStack } from './stack.js';

const { PORT = '3000', DATABASE_URL, DEV_DATABASE = 'innlet_dev' } = process.env;
const { MEDIA_DIR = `media/${DEV_DATABASE}` } = process.env;
const { values: options } = parseArgs({ options: { fresh: { type: 'boolean' } } });

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

function printCode({ channel, to, subject }) {
  const code = channel === 'server-mail' && subject.match(/^\d{6}\b/);
  if (code) console.log(`Sign-in code for ${to}: ${code}`);
}

try {
  if (options.fresh && !DATABASE_URL) {
    await dropDatabase(DEV_DATABASE);
    await rm(`media/${DEV_DATABASE}`, { recursive: true, force: true });
  }
  const settings = {
    DATABASE_URL: DATABASE_URL || (await createDatabase(DEV_DATABASE)),
    MEDIA_DIR,
    PORT,
    HOST: '0.0.0.0',
  };
  const metro = await startMetro({ apiUrl: `http://${lanAddress}:${PORT}` });
  const devConsole = createConsole();
  console.log('Starting Innlet. The first build of the app takes about a minute…');

  const stack = await startStack({
    settings,
    extend(app, parts) {
      metro.mountOn(app);
      devConsole.mountOn(app, parts);
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => stack.close().finally(() => process.exit()));
  }

  devConsole.answerThrough(await prepareWorkspace(stack));
  stack.standIns.onActivity(printCode);
  await metro.warmUp();
  console.log(`
Innlet is running. Ctrl-C stops it.

  Start here   http://localhost:${PORT}/dev    test logins, sent messages, answer as a guest
  The app      http://localhost:${PORT}/app    sign in as ${LOGINS.owner.email}; the code is printed here
  On a phone   exp://${lanAddress}:${metro.port}    open in Expo Go, on the same network
`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

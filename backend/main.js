import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createAdapters } from './adapters/index.js';
import { buildServer } from './app.js';
import { realClock } from './core/clock.js';
import { readConfig } from './core/config.js';
import { openDatabase } from './core/db/open.js';

async function checkMediaDirectory(mediaDir) {
  try {
    await mkdir(mediaDir, { recursive: true, mode: 0o700 });
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIR must be a writable directory (${error.message})`);
  }
}

async function startServer() {
  const config = readConfig(process.env);
  await checkMediaDirectory(config.mediaDir);
  const db = await openDatabase(config.databaseUrl);
  const adapters = createAdapters(config);
  const webRoot = existsSync(config.webDir) ? resolve(config.webDir) : undefined;
  const app = await buildServer({ config, db, clock: realClock, adapters, webRoot });
  await app.listen({ port: config.port, host: config.host });
  return { app, adapters, db };
}

const { app, adapters, db } = await startServer().catch((error) => {
  console.error(`Innlet can't start: ${error.message || error.code}`);
  process.exit(1);
});

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
app.log.info('Shutting down after the running requests and jobs');
await app.close();
await Promise.all([adapters.close(), db.close()]);

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createAdapters } from './adapters/index.js';
import { buildServer } from './app.js';
import { realClock } from './core/clock.js';
import { readConfig } from './core/config.js';
import { openDatabase } from './core/db/open.js';

const BUILT_APP = fileURLToPath(new URL('../dist', import.meta.url));

try {
  const config = readConfig(process.env);
  const db = await openDatabase(config.databaseUrl);
  const adapters = createAdapters(config);
  const webRoot = existsSync(BUILT_APP) ? BUILT_APP : undefined;
  const app = await buildServer({ config, db, clock: realClock, adapters, webRoot });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await app.close();
      await Promise.all([adapters.close(), db.close()]);
    });
  }
  await app.listen({ port: config.port, host: config.host });
} catch (error) {
  console.error(`Innlet can't start: ${error.message || error.code}`);
  process.exit(1);
}

import { createAdapters } from '../backend/adapters/index.js';
import { buildServer } from '../backend/app.js';
import { realClock } from '../backend/core/clock.js';
import { readConfig } from '../backend/core/config.js';
import { openDatabase } from '../backend/core/db/open.js';
import { createStore } from '../backend/core/db/store.js';
import { createOperator } from '../backend/features/access/index.js';
import { REACTIONS } from '../backend/reactions.js';
import { startStandIns } from './stand-ins/index.js';

export const LOCAL_SETTINGS = {
  APP_SECRET: 'only-for-development-and-tests-on-this-machine',
  HOST: '127.0.0.1',
  OPERATOR_EMAIL: 'operator@example.com',
  LOG_LEVEL: 'warn',
};

/** Starts the production server with its real adapters led to the stand-ins. `extend(app, stack)` may add routes. */
export async function startStack({ settings, clock = realClock, standInPorts, webRoot, logStream, extend }) {
  const standIns = await startStandIns({ ports: standInPorts, clock });
  const config = readConfig({
    ...LOCAL_SETTINGS,
    ...standIns.env,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    ...settings,
  });
  const db = await openDatabase(config.databaseUrl);
  const adapters = createAdapters(config);
  const app = await buildServer({ config, db, clock, adapters, webRoot, logStream });
  const store = createStore({ db, clock, reactions: REACTIONS });

  const stack = {
    app,
    db,
    adapters,
    store,
    clock,
    standIns,
    operator: createOperator({ config, db, store, adapters }),
    async close() {
      await app.close();
      await Promise.all([adapters.close(), db.close()]);
      await standIns.close();
    },
  };
  await extend?.(app, stack);
  await app.listen({ port: config.port, host: config.host });
  // Only now is a free port known.
  config.publicUrl = `http://127.0.0.1:${app.server.address().port}`;
  return Object.assign(stack, { url: config.publicUrl });
}

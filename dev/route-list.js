import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createDatabase, dropDatabase } from './local-database.js';
import { startStack } from './stack.js';

// Fastify publishes each new instance here, before any plugin is registered.
const INITIALIZATION_CHANNEL = 'fastify.initialization';

/**
 * Returns the stack from `startServer()` with its `routes`, each `{ key, method, url, schema, requiresSignIn }`.
 * HEAD routes are omitted, because Fastify derives them from the GET handlers.
 */
export async function collectRoutes(startServer) {
  const routes = [];
  function addRoute({ method: methods, url, schema }) {
    const requiresSignIn = this.hasRequestDecorator('actor');
    for (const method of [methods].flat()) {
      if (method !== 'HEAD') routes.push({ key: `${method} ${url}`, method, url, schema, requiresSignIn });
    }
  }
  const addRouteHook = ({ fastify }) => fastify.addHook('onRoute', addRoute);

  subscribe(INITIALIZATION_CHANNEL, addRouteHook);
  try {
    return { ...(await startServer()), routes };
  } finally {
    unsubscribe(INITIALIZATION_CHANNEL, addRouteHook);
  }
}

/** Starts a server on a temporary database, and returns the result of `inspect({ routes, db })`. */
export async function inspectServer(inspect) {
  const databaseName = `innlet_routes_${process.pid}`;
  const settings = { DATABASE_URL: await createDatabase(databaseName) };
  const stack = await collectRoutes(() => startStack({ settings }));
  try {
    return await inspect(stack);
  } finally {
    await stack.close();
    await dropDatabase(databaseName);
  }
}

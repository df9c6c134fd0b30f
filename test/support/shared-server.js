import { after } from 'node:test';
import { startTestServer } from './server.js';

let server;

after(() => server?.close());

/** Returns this process's server with no data, and its clock at `startsAt` if given. */
export async function getSharedServer({ startsAt } = {}) {
  server ??= await startTestServer();
  await server.reset({ startsAt });
  return server;
}

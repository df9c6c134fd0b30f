import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { realClock } from '../../backend/core/clock.js';
import { createDatabase, dropDatabase } from '../../dev/local-database.js';
import { runAdmin } from '../../dev/production-stack.js';
import { startServerProcess } from '../../dev/server-process.js';
import { LOCAL_SETTINGS } from '../../dev/stack.js';
import { startStandIns } from '../../dev/stand-ins/index.js';
import { uniqueName } from './server.js';
import { ensureTemplateDatabase } from './template-database.js';

/** A TCP load balancer on loopback, which passes each connection to the next of `processes`. */
async function startLoadBalancer(processes) {
  let connectionCount = 0;
  const balancer = createServer({ noDelay: true }, (client) => {
    const target = processes[connectionCount++ % processes.length];
    if (!target) return client.destroy();
    const upstream = connect({ host: '127.0.0.1', port: new URL(target.url).port, noDelay: true });
    pipeline(client, upstream, client, () => {});
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  return balancer;
}

/** One database and one public address for any number of production server processes. */
export async function createCluster() {
  const processes = [];
  const database = uniqueName('innlet_test');
  const [standIns, balancer] = await Promise.all([startStandIns(), startLoadBalancer(processes)]);
  const settings = {
    ...LOCAL_SETTINGS,
    ...standIns.env,
    DATABASE_URL: await createDatabase(database, await ensureTemplateDatabase()),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'innlet_media_')),
    PUBLIC_URL: `http://127.0.0.1:${balancer.address().port}`,
  };
  const owner = new pg.Client(settings.DATABASE_URL);
  await owner.connect();

  function stopProcess(serverProcess, signal) {
    processes.splice(processes.indexOf(serverProcess), 1);
    return serverProcess.stop(signal);
  }

  return {
    url: settings.PUBLIC_URL,
    clock: realClock,
    db: { owner },
    operator: { approve: (email) => runAdmin(settings, 'approve', email) },
    standIns,
    processes,
    stopProcess,
    async startProcess() {
      processes.push(await startServerProcess('backend/main.js', settings));
      return processes.at(-1);
    },
    async close() {
      await Promise.all([...processes].map((serverProcess) => stopProcess(serverProcess, 'SIGKILL')));
      balancer.close();
      await Promise.all([standIns.close(), owner.end(), rm(settings.MEDIA_DIR, { recursive: true })]);
      await dropDatabase(database);
    },
  };
}

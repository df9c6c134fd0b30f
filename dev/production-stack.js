import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { realClock } from '../backend/core/clock.js';
import { startServerProcess } from './server-process.js';
import { LOCAL_SETTINGS } from './stack.js';
import { startStandIns } from './stand-ins/index.js';

/** Runs `npm run admin -- ...args` with `settings` in its environment, and returns its output. */
export async function runAdmin(settings, ...args) {
  const options = { env: { ...process.env, ...settings } };
  return (await promisify(execFile)(process.execPath, ['backend/admin.js', ...args], options)).stdout;
}

/** Runs the production entry points as an operator would. Only settings lead them to the stand-ins. */
export async function startProductionStack(ownSettings) {
  const standIns = await startStandIns();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'innlet_media_'));
  const settings = { ...LOCAL_SETTINGS, ...standIns.env, MEDIA_DIR, ...ownSettings };
  const server = await startServerProcess('backend/main.js', settings);

  const admin = (...args) => runAdmin({ ...settings, PUBLIC_URL: server.url }, ...args);

  return {
    ...server,
    standIns,
    clock: realClock,
    admin,
    operator: { approve: (email) => admin('approve', email) },
    close: () =>
      server.stop().finally(() => Promise.all([standIns.close(), rm(MEDIA_DIR, { recursive: true })])),
  };
}

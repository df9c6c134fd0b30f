import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

// As in `npm start`. Under a lower limit, V8 collects garbage before the heap has grown fourfold.
const HEAP_LIMIT_OPTION = '--max-old-space-size=1024';

export async function freePort() {
  const probe = createServer().listen(0);
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Runs a server's script in a process of its own, on a free port, and waits until it is healthy. */
export async function startServerProcess(script, settings) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, script], {
    env: { ...process.env, PORT: port, PUBLIC_URL: url, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => pause(50)))) {
    if (child.exitCode !== null) throw new Error(`${script} did not start.`);
  }
  return {
    url,
    pid: child.pid,
    /** Gives the exit code. */
    async stop(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

// Runs the three suites side by side, since each of them often waits for PostgreSQL, a timer or the browser.
import { constants, setPriority } from 'node:os';
import concurrently from 'concurrently';

// A larger young generation saves Babel a fifth of its time. With a pool size of 0, V8's threads match the cores.
const NODE_OPTIONS = `--max-semi-space-size=128 --v8-pool-size=0 ${process.env.NODE_OPTIONS ?? ''}`;

function runSuites(names) {
  const commands = names.map((name) => ({
    name,
    command: `npm run --silent test:${name}`,
    env: { NODE_OPTIONS },
  }));
  // `result` rejects with the same close events when a command fails.
  return concurrently(commands).result.catch((closeEvents) => closeEvents);
}

// The server's suite is the longest, so it keeps the normal priority. The others take that of the image decoders,
// which they would otherwise starve.
const serverRun = runSuites(['server']);
setPriority(constants.priority.PRIORITY_LOW);
const appRun = runSuites(['screens', 'browser']);

for (const { command, exitCode, timings } of [...(await serverRun), ...(await appRun)]) {
  console.log(
    `${command.name} ${exitCode === 0 ? 'passed' : 'FAILED'} in ${Math.round(timings.durationSeconds)} s`,
  );
  if (exitCode !== 0) process.exitCode = 1;
}

// Runs the three suites side by side, since each of them often waits for PostgreSQL, a timer or the browser.
import { constants, setPriority } from 'node:os';
import concurrently from 'concurrently';

// The server's image decoders run at this priority, and would starve beside suites at a higher one.
setPriority(constants.priority.PRIORITY_LOW);

// A larger young generation saves Babel and React a fifth of their time.
const NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

const commands = ['server', 'screens', 'browser'].map((name) => ({
  name,
  command: `npm run --silent test:${name}`,
  // Playwright's module loader only compiles TypeScript, and doubles the time that the server takes to load.
  env: { NODE_OPTIONS, PW_DISABLE_TS_ESM: '1' },
}));

// After Ctrl-C, concurrently reports exit code 0 for every command.
let isInterrupted = false;
process.once('SIGINT', () => (isInterrupted = true));

// `result` rejects with the same close events when a command fails.
const closeEvents = await concurrently(commands).result.catch((events) => events);
if (isInterrupted) process.exit(130);

for (const { command, exitCode, timings } of closeEvents) {
  console.log(
    `${command.name} ${exitCode === 0 ? 'passed' : 'FAILED'} in ${Math.round(timings.durationSeconds)} s`,
  );
  if (exitCode !== 0) process.exitCode = 1;
}

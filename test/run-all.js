// Runs the three suites side by side, since each of them often waits for PostgreSQL, a timer or the browser.
import { constants, setPriority } from 'node:os';
import concurrently from 'concurrently';

// The server's image decoders run at this priority, and would starve beside suites at a higher one.
setPriority(constants.priority.PRIORITY_LOW);

// With a larger young generation, Babel and React spend a fifth less time.
const NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

const commands = ['server', 'screens', 'browser'].map((name) => ({
  name,
  command: `npm run --silent test:${name}`,
  env: { NODE_OPTIONS },
}));

await concurrently(commands, { group: true, timings: true }).result.catch(() => (process.exitCode = 1));

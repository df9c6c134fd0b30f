import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');

/** Runs Jest with more environment `variables`, and returns its exit code. */
export async function runJest(jestArguments, variables) {
  const options = { env: { ...process.env, ...variables }, stdio: 'inherit' };
  const [exitCode] = await once(spawn(process.execPath, [JEST_PATH, ...jestArguments], options), 'exit');
  return exitCode ?? 1;
}

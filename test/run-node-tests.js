// `node --test` starts a process for each file, and each would load and start the server again. This runs the
// files in one process instead, one after another. A single file also runs alone: node --test <file>
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

// The fault tests start several servers, so they run before the shared one takes its database connections.
const DIRECTORIES = ['test/domain', 'test/backend/faults', 'test/backend'];

const listTestFiles = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => join(directory, fileName));

test('rules and server', async () => {
  // Imported here so that its `after` hook runs after the last file, not after the first that imports it.
  await import('./support/shared-server.js');
  for (const path of new Set(DIRECTORIES.flatMap(listTestFiles))) {
    await describe(path, () => import(pathToFileURL(path)));
  }
});

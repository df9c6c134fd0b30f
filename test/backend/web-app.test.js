import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { startTestServer } from '../support/server.js';

const PAGE = '<!doctype html><title>Innlet</title>';
const SCRIPT = 'console.log("Innlet");\n'.repeat(200);
const SCRIPT_NAME = `index-${'0a'.repeat(16)}.js`;

const webRoot = await mkdtemp(join(tmpdir(), 'innlet_web_'));
await writeFile(join(webRoot, 'index.html'), PAGE);
await writeFile(join(webRoot, SCRIPT_NAME), SCRIPT);
execFileSync(process.execPath, ['backend/precompress.js', webRoot]);

const server = await startTestServer({ webRoot });
after(() => Promise.all([server.close(), rm(webRoot, { recursive: true })]));

const getResponse = (url, encodings = 'gzip, deflate, br, zstd') =>
  server.app.inject({ url, headers: { 'accept-encoding': encodings } });

test('a browser gets a script as the build compressed it', async () => {
  const { headers, rawPayload } = await getResponse(`/app/${SCRIPT_NAME}`);
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['content-type'], /javascript/);
  assert.deepEqual(rawPayload, await readFile(join(webRoot, `${SCRIPT_NAME}.br`)));
});

test('a client without Brotli gets the plain script', async () => {
  assert.equal((await getResponse(`/app/${SCRIPT_NAME}`, 'identity')).body, SCRIPT);
});

test('only files with a content hash are cached without revalidation', async () => {
  assert.match((await getResponse(`/app/${SCRIPT_NAME}`)).headers['cache-control'], /immutable/);
  assert.equal((await getResponse('/app/inbox')).headers['cache-control'], 'no-cache');
});

for (const url of ['/app/', '/app/inbox', '/app/bookings/edit?checkIn=2027-07-15']) {
  test(`${url} serves index.html`, async () => {
    assert.equal((await getResponse(url)).body, PAGE);
  });
}

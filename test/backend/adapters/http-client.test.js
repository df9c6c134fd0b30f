import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAddressGuard } from '../../../backend/adapters/address-guard.js';
import { createHttpClient } from '../../../backend/adapters/http-client.js';
import { serve, verdictOf } from './rig.js';

function clientFor(t, options) {
  const http = createHttpClient({ timeoutMs: 10_000, ...options });
  t.after(() => http.close());
  return http;
}

test('it connects to the very address that the guard judged', async (t) => {
  const { port } = new URL(await serve(t, (request, response) => response.end(request.headers.host)));
  const lookup = t.mock.fn(async () => [{ address: '127.0.0.1' }]);
  const http = clientFor(t, { guard: createAddressGuard(['gateway.invalid'], lookup) });
  assert.equal((await http.call(`http://gateway.invalid:${port}`)).text, `gateway.invalid:${port}`);
  assert.equal(lookup.mock.callCount(), 1);
});

test('no spelling of a private address is called, nor a public one without TLS', async (t) => {
  const handler = t.mock.fn((_, response) => response.end());
  const { port, origin } = new URL(await serve(t, handler));
  const http = clientFor(t, { guard: createAddressGuard([]) });
  for (const host of ['localhost', '127.1', '0x7f000001', '[::ffff:127.0.0.1]']) {
    assert.match((await http.call(`http://${host}:${port}`)).failure.detail, /private network/, host);
  }
  const strict = clientFor(t, { guard: async () => ({ address: '127.0.0.1', listed: false }) });
  assert.match((await strict.call(origin)).failure.detail, /https/);
  assert.equal(handler.mock.callCount(), 0);
});

test('a redirect is not followed', async (t) => {
  const handler = t.mock.fn((_, response) => response.writeHead(302, { location: '/elsewhere' }).end());
  const { ok, status } = await clientFor(t).call(await serve(t, handler));
  assert.deepEqual([ok, status, handler.mock.callCount()], [false, 302, 1]);
});

test('a failed handshake is safe to repeat', async (t) => {
  const origin = await serve(t, (_, response) => response.end());
  assert.equal(
    verdictOf((await clientFor(t).call(origin.replace('http', 'https'))).failure),
    'retry service_down',
  );
});

test('an answer that is too large or never ends leaves the outcome unknown', async (t) => {
  const origin = await serve(t, (_, response) => response.write('x'.repeat(2000)));
  const large = await clientFor(t, { maxAnswerBytes: 1000 }).call(origin);
  assert.equal(verdictOf(large.failure), 'unknown no_answer');
  assert.match(large.failure.detail, /size/);
  assert.equal(verdictOf((await clientFor(t, { timeoutMs: 400 }).call(origin)).failure), 'unknown no_answer');
});

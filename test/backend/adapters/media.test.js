import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '#domain/rules/files.js';
import { createPdf } from '../../support/attachments.js';
import { serve, startRig, verdictOf } from './rig.js';

const { standIns, adaptersWith, sms } = await startRig();

const GUEST = '+447700900101';
const pdf = createPdf();

/** A media host that records the authorization header of each request. */
async function startMediaHost(t, bytes = pdf.bytes) {
  const authorizations = [];
  const origin = await serve(t, (request, response) => {
    authorizations.push(request.headers.authorization);
    response.end(bytes);
  });
  return { url: `${origin}/file`, authorizations };
}

test('the messenger token is not sent to a media URL that the address guard refuses', async (t) => {
  const { url, authorizations } = await startMediaHost(t);
  const messengerApiUrl = await serve(t, (_, response) => response.end(JSON.stringify({ url })));
  const { messenger } = adaptersWith({ messengerApiUrl, allowedPrivateHosts: [] });
  const result = await messenger.downloadFile({ accessToken: 'token' }, { mediaId: '5' });
  assert.deepEqual([result, authorizations], [{ fault: 'unavailable' }, []]);
});

test('a messenger upload whose response is lost is safe to retry', async (t) => {
  const messengerApiUrl = await serve(t, (request, response) =>
    request.resume().on('end', () => response.destroy()),
  );
  const { messenger } = adaptersWith({ messengerApiUrl });
  const result = await messenger.send(
    { accessToken: 'token', phoneNumberId: '1' },
    { to: GUEST, body: '', file: pdf },
  );
  assert.equal(verdictOf(result), 'retry service_down');
});

test('SMS credentials are not sent to a media URL on another origin', async (t) => {
  const { url, authorizations } = await startMediaHost(t);
  const result = await sms.downloadFile(standIns.sms.openAccount(t.name).credentials, { url });
  assert.deepEqual([result, authorizations], [{ bytes: pdf.bytes }, [undefined]]);
});

test('a redirect to another origin is followed without the credentials', async (t) => {
  const { url: location, authorizations } = await startMediaHost(t);
  const gatewayUrl = await serve(t, (_, response) => response.writeHead(307, { location }).end());
  const credentials = { url: gatewayUrl, accountId: 'AC1', authToken: 'token' };
  const result = await sms.downloadFile(credentials, { url: `${gatewayUrl}/media` });
  assert.deepEqual([result, authorizations], [{ bytes: pdf.bytes }, [undefined]]);
});

test('a download with no declared size stops at the limit', async (t) => {
  const { url } = await startMediaHost(t, Buffer.alloc(MAX_FILE_BYTES + 1));
  const result = await sms.downloadFile(standIns.sms.openAccount(t.name).credentials, { url });
  assert.deepEqual(result, { fault: 'too_large' });
});

test('an MMS whose webhook was missed gets its file through the gateway’s list', async (t) => {
  const account = standIns.sms.openAccount(t.name);
  await account.guestWrites({ from: GUEST, body: '', files: [pdf], missed: true });
  const [{ attachments }] = await sms.listReceived(account.credentials, { since: new Date() });
  assert.deepEqual(await sms.downloadFile(account.credentials, attachments[0].source), { bytes: pdf.bytes });
});

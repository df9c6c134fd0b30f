import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { photos } from '#domain/records/photos.js';
import { IMAGE_TYPES, MAX_FILE_BYTES, PDF } from '#domain/rules/files.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { storeFile } from '../../backend/features/media/index.js';
import { askForCode } from '../../dev/accounts.js';
import { formWith } from '../../dev/api-client.js';
import { waitUntil } from '../support/wait-until.js';
import { addPhoto, jpeg, plain } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';
import { addApartment, loadAll, newMember, newOwner } from '../support/workspace.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
after(server.close);

const A_PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

const download = async (member, { id }, query = '') =>
  fetch(`${server.url}/media/${id}${query}`, {
    headers: { authorization: `Bearer ${await member.token()}` },
  });

/** The colour of an image's top left corner, with each channel on or off. */
const cornerOf = async (image) =>
  [...(await image.raw().toBuffer()).subarray(0, 3)].map((value) => value >> 7);

async function start() {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const fields = { apartmentId: apartment.id, kind: 'photo' };
  return {
    owner,
    apartment,
    fields,
    send: (bytes, more, headers) =>
      owner.call('POST', '/media', formWith({ ...fields, ...more }, bytes), headers),
    stored: async (bytes, query) =>
      sharp(await (await download(owner, await owner.upload(fields, bytes), query)).arrayBuffer()),
    onDisk: () => readdir(join(server.mediaDir, owner.workspaceId)).catch(() => []),
  };
}

test('each of the eight orientations comes out upright, with no metadata', async () => {
  const { stored } = await start();
  const mark = { input: await plain('red', 20, 20).png().toBuffer() };
  // Where the picture's top left corner lies in the file, by orientation.
  const corners = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];
  for (const [index, gravity] of corners.entries()) {
    const taken = plain('blue', ...(index < 4 ? [90, 60] : [60, 90]))
      .composite([{ ...mark, gravity }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
      .withMetadata({ orientation: index + 1 });
    const image = await stored(await taken.jpeg().toBuffer());
    const { width, height, exif, orientation } = await image.metadata();
    assert.deepEqual([width, height, exif, orientation], [90, 60, undefined, undefined]);
    assert.deepEqual(await cornerOf(image), [1, 0, 0], `orientation ${index + 1}`);
  }
});

test('CMYK, grey, 16-bit and transparent pictures become plain JPEGs of the right colour', async () => {
  const { stored } = await start();
  for (const [picture, colour] of [
    [plain('red').flatten().toColourspace('cmyk').jpeg(), [1, 0, 0]],
    [plain('black').toColourspace('b-w').png(), [0, 0, 0]],
    [plain('lime').toColourspace('rgb16').png(), [0, 1, 0]],
    [plain('transparent').png(), [1, 1, 1]],
  ]) {
    const image = await stored(await picture.toBuffer());
    const { format, space } = await image.metadata();
    assert.deepEqual([format, space, await cornerOf(image)], ['jpeg', 'srgb', colour]);
  }
});

test('a HEIC named .jpg is judged by its content', async () => {
  const { stored } = await start();
  const image = await stored(await readFile(new URL('../support/red.heic', import.meta.url)));
  const { format, width, height } = await image.metadata();
  assert.deepEqual([format, width, height, await cornerOf(image)], ['jpeg', 96, 64, [1, 0, 0]]);
});

test('a large picture is kept at 2,000 px, with smaller sizes beside it', async () => {
  const { stored } = await start();
  const bytes = await jpeg('teal', 1500, 3000);
  for (const [query, side] of [
    ['', 2000],
    ['?size=medium', 1200],
    ['?size=thumb', 480],
  ]) {
    const { width, height } = await (await stored(bytes, query)).metadata();
    assert.deepEqual([width, height], [side / 2, side]);
  }
});

test('each refusal says why, and leaves neither a record nor a file', async () => {
  const { owner, send, onDisk } = await start();
  const good = await jpeg('teal', 600, 400);
  const heic = await readFile(new URL('../support/red.heic', import.meta.url));
  const huge = Buffer.from(good);
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) huge.writeUInt16BE(11_000, frame + offset);

  for (const [bytes, fields, status, words] of [
    [Buffer.concat([good], MAX_FILE_BYTES + 1), {}, 413, /20 MB/],
    [Buffer.concat([A_PDF], 25_000_000), {}, 413, /20 MB/],
    [A_PDF, {}, 415, /JPEG, PNG or HEIC/],
    [await plain('red').gif().toBuffer(), {}, 415, /JPEG, PNG or HEIC/],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', {}, 415, /JPEG, PNG or HEIC/],
    ['', {}, 415, /JPEG, PNG or HEIC/],
    [good.subarray(0, good.length / 2), {}, 422, /damaged/],
    [heic.subarray(0, heic.length / 2), {}, 422, /damaged/],
    [huge, {}, 422, /120 megapixels/],
    [good, { apartmentId: randomUUID() }, 400, /no longer exists/],
    [good, { kind: 'selfie' }, 400, /photo/],
    [good, { caption: 'x'.repeat(201) }, 400, /200 characters/],
  ]) {
    const answer = await send(bytes, fields);
    assert.equal(answer.status, status, String(words));
    assert.match(answer.body.message, words);
  }
  assert.equal((await owner.call('POST', '/media', { kind: 'photo' })).body.message, 'Choose a file.');
  assert.deepEqual([await onDisk(), (await loadAll(owner)).photos ?? []], [[], []]);
  assert.equal((await send(Buffer.concat([good], MAX_FILE_BYTES))).status, 201);
});

test('fields may follow the file, but a second file is refused', async () => {
  const { owner, fields, onDisk } = await start();
  const form = formWith({}, await jpeg('teal'));
  for (const entry of Object.entries(fields)) form.append(...entry);
  assert.equal((await owner.call('POST', '/media', form)).status, 201);
  form.append('file', new Blob([Buffer.alloc(3_000_000)]), 'second.jpg');
  assert.equal((await owner.call('POST', '/media', form)).body.message, 'Send one file at a time.');
  assert.equal((await onDisk()).length, 1);
});

test('an upload repeated by id or by Idempotency-Key makes one record and one file', async () => {
  const { send, onDisk } = await start();
  const bytes = await jpeg('teal');
  for (const repeat of [[{ id: randomUUID() }], [{}, { 'idempotency-key': 'once' }]]) {
    const [first, second] = await Promise.all([send(bytes, ...repeat), send(bytes, ...repeat)]);
    assert.equal(first.status, 201);
    assert.deepEqual(second.body, first.body);
  }
  assert.equal((await onDisk()).length, 2);
});

test('a full disk is named, and saves nothing by halves', async (t) => {
  const { owner, send, onDisk } = await start();
  for (const step of ['receive', 'prepare']) {
    const noSpace = () => Promise.reject(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
    t.mock.method(server.adapters.files, step, noSpace, { times: 1 });
    const { status, body } = await send(Buffer.concat([await jpeg('teal')], 5_000_000));
    assert.deepEqual([status, body.code], [507, 'storage_full']);
  }
  assert.deepEqual([await onDisk(), (await loadAll(owner)).photos ?? []], [[], []]);
});

test('an upload that breaks off leaves nothing behind', async () => {
  const { owner, onDisk } = await start();
  const hangUp = new AbortController();
  const head = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const headers = {
    authorization: `Bearer ${await owner.token()}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const body = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from(head.padEnd(9000, 'x'))) });
  const sending = fetch(`${server.url}/media`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
    signal: hangUp.signal,
  });
  await waitUntil(async () => (await onDisk()).length === 1);
  hangUp.abort();
  await assert.rejects(sending);
  await waitUntil(async () => (await onDisk()).length === 0);

  const unfinished = await fetch(`${server.url}/media`, { method: 'POST', headers, body: `${head}xxxx` });
  assert.deepEqual([unfinished.status, await onDisk()], [400, []]);
});

test('a PDF is kept as it is, under its own name in any script', async () => {
  const { owner, apartment, fields } = await start();
  const actor = systemOf(owner.workspaceId);
  const record = await storeFile(server, actor, Readable.from(A_PDF), async (prepare) => {
    const values = {
      apartmentId: apartment.id,
      album: 'team',
      order: 0,
      ...(await prepare('护照.pdf', [PDF])),
    };
    return server.store.write(actor, (tx) => tx.create(photos, values));
  });
  const answer = await download(owner, record, '?size=thumb');
  assert.deepEqual(
    [answer.headers.get('content-type'), Buffer.from(await answer.arrayBuffer())],
    [PDF, A_PDF],
  );
  assert.match(answer.headers.get('content-disposition'), /filename\*=UTF-8''%E6%8A%A4%E7%85%A7\.pdf/i);
  assert.equal((await owner.upload(fields, await jpeg('teal'), '客厅 é.PNG')).fileName, '客厅 é.jpg');

  const cutShort = storeFile(server, actor, Readable.from(A_PDF.subarray(0, 30)), (prepare) =>
    prepare('a', [PDF]),
  );
  await assert.rejects(cutShort, { code: 'damaged' });
});

test('a file goes only to those who may see its record', async () => {
  const { owner, apartment } = await start();
  const other = await addApartment(owner, { name: 'Alfama Nest' });
  const provider = await newMember(server, owner, { role: 'provider', apartmentIds: [apartment.id] });
  const [own, hidden] = [await addPhoto(owner, apartment), await addPhoto(owner, other)];
  const statusOf = async (...asked) => (await download(...asked)).status;

  assert.equal(await statusOf(provider, own), 200);
  assert.equal(await statusOf(provider, hidden), 404);
  assert.equal(await statusOf(provider, hidden, '?size=thumb'), 404);
  assert.equal(await statusOf(await newOwner(server), own), 404);
  assert.equal((await server.anonymous.call('GET', `/media/${own.id}`)).status, 401);
  assert.equal((await provider.call('GET', `/photos/${hidden.id}`)).status, 404);
  assert.deepEqual((await loadAll(provider)).photos, [own]);

  await owner.patch(`/members/${provider.memberId}`, { apartmentIds: [] });
  assert.equal(await statusOf(provider, own), 404);
});

test('a browser’s media cookie opens files and nothing else, until it signs out', async () => {
  const { owner, apartment } = await start();
  const photo = await addPhoto(owner, apartment);
  const login = { email: owner.email, code: await askForCode(server, owner.email), cookie: true };
  const cookies = (await server.anonymous.call('POST', '/auth/login', login)).headers['set-cookie'];
  assert.match(cookies[1], /^innlet_media=.*Path=\/media; HttpOnly; SameSite=Strict/);
  const [session, media] = cookies.map((cookie) => cookie.split(';')[0]);
  const open = async () =>
    (await fetch(`${server.url}/media/${photo.id}`, { headers: { cookie: media } })).status;

  assert.equal(await open(), 200);
  const asBearer = { authorization: `Bearer ${media.split('=')[1]}` };
  assert.equal((await server.anonymous.call('GET', '/sync', undefined, asBearer)).status, 401);
  assert.equal((await server.anonymous.call('POST', '/media', {}, { cookie: media })).status, 401);
  await server.anonymous.post('/auth/logout', {}, { cookie: session });
  assert.equal(await open(), 401);
});

test('files go with their record, also by a cascade, and one that a crash left goes within a day', async () => {
  const { owner, apartment, onDisk } = await start();
  const [deleted, kept] = [await addPhoto(owner, apartment), await addPhoto(owner, apartment)];
  const stream = Readable.from(await jpeg('teal'));
  await new Promise((crashed) =>
    storeFile(server, systemOf(owner.workspaceId), stream, async (prepare) => {
      await prepare('lost.jpg', IMAGE_TYPES);
      return new Promise(() => crashed());
    }),
  );
  await owner.delete(`/photos/${deleted.id}`);
  await server.settle();
  assert.equal((await onDisk()).length, 2);
  await server.pass(25 * 60 * 60_000);
  assert.deepEqual(await onDisk(), [kept.storagePath.split('/')[1]]);

  await server.db.owner.query('delete from workspaces where id = $1', [owner.workspaceId]);
  await server.settle();
  assert.deepEqual(await onDisk(), []);
});

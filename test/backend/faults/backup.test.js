import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { signIn } from '../../../dev/accounts.js';
import { createDatabase } from '../../../dev/local-database.js';
import { runAdmin } from '../../../dev/production-stack.js';
import { LOCAL_SETTINGS } from '../../../dev/stack.js';
import { jpeg } from '../../support/pictures.js';
import { addTemplate, automaticMessages, HOUR } from '../../support/scheduling.js';
import { startTestServer, uniqueName } from '../../support/server.js';
import { loadAll, newOwner, newStay, untilStatus } from '../../support/workspace.js';

const runProgram = promisify(execFile);

// The backup is two days old when it is restored.
const original = await startTestServer({ startsAt: new Date(Date.now() - 48 * HOUR).toISOString() });
const backupDirectory = await mkdtemp(join(tmpdir(), 'innlet_backup_'));
let stay, photo, recordsAtBackup, overdueMessage, futureMessage, adminOutput, restored, owner;

after(() => Promise.all([original.close(), restored?.close(), rm(backupDirectory, { recursive: true })]));

before(async () => {
  stay = await newStay(original, { channels: ['sms'], inDays: 2 });
  await addTemplate(stay.owner, { offsetHours: -24, sendLate: true });
  await addTemplate(stay.owner, { name: 'Check-out', trigger: 'before_checkout', offsetHours: -2 });
  photo = await stay.owner.upload({ kind: 'photo', apartmentId: stay.apartment.id }, await jpeg('teal'));
  await original.settle();
  [overdueMessage, futureMessage] = await automaticMessages(stay.owner);
  recordsAtBackup = await loadAll(stay.owner);

  // The steps of docs/running-a-server.md, into a database with another name.
  const dumpPath = join(backupDirectory, 'innlet.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, original.db.connectionString]);
  const MEDIA_DIR = join(backupDirectory, 'media');
  await cp(original.mediaDir, MEDIA_DIR, { recursive: true });

  const database = uniqueName('innlet_test');
  const DATABASE_URL = await createDatabase(database);
  const restoreOptions = ['--no-owner', '--no-privileges', '--single-transaction'];
  await runProgram('pg_restore', [...restoreOptions, `--dbname=${DATABASE_URL}`, dumpPath]);
  const settings = { ...LOCAL_SETTINGS, ...original.standIns.env, PUBLIC_URL: original.url, DATABASE_URL };
  adminOutput = await runAdmin(settings, 'restored');
  restored = await startTestServer({ database, settings: { MEDIA_DIR } });
  await restored.pass(48 * HOUR);
  owner = await signIn(restored, stay.owner.email);
});

test('a restored database has every record', async () => {
  const omitChanged = ({ cursor, messages, conversations, ...unchanged }) => unchanged;
  assert.deepEqual(omitChanged(await loadAll(owner)), omitChanged(recordsAtBackup));
});

test('a restored photo is served', async () => {
  const headers = { authorization: `Bearer ${await owner.token()}` };
  const response = await fetch(`${restored.url}/media/${photo.id}?size=full`, { headers });
  assert.equal((await response.arrayBuffer()).byteLength, photo.sizeBytes);
});

test('policies still separate workspaces', async () => {
  const otherOwner = await newOwner(restored);
  assert.equal((await otherOwner.call('GET', `/bookings/${stay.booking.id}`)).status, 404);
});

test('a cursor from before the restore resets the device', async () => {
  assert.equal((await owner.get(`/sync?since=${recordsAtBackup.cursor}`)).reset, true);
});

test('a message that is not yet due stays queued', async () => {
  assert.equal((await owner.get(`/messages/${futureMessage.id}`)).status, 'queued');
});

test('an overdue message is held as unconfirmed', async () => {
  const { status, reason } = await owner.get(`/messages/${overdueMessage.id}`);
  assert.deepEqual([status, reason, stay.sms.sent], ['unconfirmed', 'restored', []]);
  assert.equal((await owner.get(`/conversations/${stay.booking.id}`)).failedCount, 1);
  assert.match(adminOutput, /unconfirmed: 1\./);
});

test('a host can send a held message, with the restored credentials', async () => {
  await owner.post(`/messages/${overdueMessage.id}/retry`, {});
  await untilStatus(owner, overdueMessage, 'delivered');
  assert.equal(stay.sms.sent.length, 1);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createDecoder } from 'fast-jwt';
import { RECORD_TYPES } from '#domain/records/index.js';
import {
  createRouteFixture,
  findSentinelNames,
  getAllowedNames,
  isInAudience,
} from '../../support/routes/index.js';
import { getSharedServer } from '../../support/shared-server.js';
import { ROW_WRITE_AUDIENCES, VALUE_WRITES } from '../../support/sql-writes.js';
import { newOwner } from '../../support/workspace.js';

const UNIQUE_VIOLATION = '23505';
// insufficient_privilege, and the foreign_key_violation for a parent row that the writer cannot see.
const REFUSAL_CODES = ['42501', '23503'];

const SELECT_TABLES = `
  select relname as name, relrowsecurity and exists (select from pg_policy where polrelid = c.oid) as "hasPolicies",
    exists (select from pg_attribute where attrelid = c.oid and attname = 'workspace_id') as "hasWorkspace"
  from pg_class c where relkind = 'r' and relnamespace = current_schema::regnamespace order by 1`;

// These sentinel values are in files, so no query returns them.
const FILE_CONTENT_NAMES = ['attachmentText', 'documentText', 'unmatchedFileText'];

const SYSTEM_TABLES = [
  'alerted_messages',
  'attachment_sources',
  'connection_secrets',
  'deliveries',
  'guest_handles',
  'linked_senders',
  'pending_receipts',
  'task_notices',
];

const server = await getSharedServer();

const fixture = await createRouteFixture(server, await newOwner(server));
const { owner, actors, workspace } = fixture;
const signedInEntries = Object.entries(actors).filter(([, actor]) => isInAudience(actor, 'signedIn'));
const allTables = (await server.db.owner.query(SELECT_TABLES)).rows;
const guardedTables = allTables.filter(({ hasPolicies }) => hasPolicies).map(({ name }) => name);

/** Adds a row to each table that the fixture leaves empty. */
async function fillRemainingTables() {
  const note = await owner.post('/notes', { bookingId: fixture.booking.id, text: 'Deleted' });
  await owner.delete(`/notes/${note.id}`, undefined, { 'idempotency-key': randomUUID() });
  await server.settle();
  const rowByTable = {
    alerted_messages: { message_id: fixture.guestMessage.id },
    attachment_sources: { id: fixture.attachment.id, channel: 'sms', source: {} },
    booking_external_notes: { id: fixture.booking.id, external_note: 'Baby cot, please' },
    linked_senders: { booking_id: fixture.booking.id, handle: 'friend@example.org' },
    pending_receipts: { channel: 'sms', event: {} },
    task_notices: { member_id: owner.memberId, task_id: fixture.openTask.id },
  };
  for (const [table, row] of Object.entries(rowByTable)) {
    const columns = ['workspace_id', ...Object.keys(row)];
    await server.db.owner.query(
      `insert into ${table} (${columns}) select ${columns} from jsonb_populate_record(null::${table}, $1)`,
      [{ workspace_id: workspace.id, ...row }],
    );
  }
}
await fillRemainingTables();

/** Runs `work(client)` under `actor`'s database role, and rolls it back. */
async function runAs(actor, work) {
  const sessionId = createDecoder()(await actor.token()).sid;
  const client = await server.db.guarded.connect();
  try {
    await client.query('begin');
    await client.query('select enter_as_member($1, now())', [sessionId]);
    return await work(client);
  } finally {
    await client.query('rollback');
    client.release();
  }
}

/** The fixture workspace's rows in `tables` that `actor` can select. */
const selectRows = (actor, tables) =>
  runAs(actor, async (client) => {
    const selects = tables.map((table) => `select to_jsonb(t) from ${table} t where workspace_id = $1`);
    return (await client.query(selects.join(' union all '), [workspace.id])).rows;
  });

async function isWriteAccepted(actor, text, values) {
  try {
    return (await runAs(actor, (client) => client.query(text, values))).rowCount > 0;
  } catch (error) {
    // Unique indexes are checked after the policies, so the policies accepted this copy of an existing row.
    if (error.code === UNIQUE_VIOLATION) return true;
    if (REFUSAL_CODES.includes(error.code)) return false;
    throw error;
  }
}

async function assertWriters(audience, text, values) {
  const acceptedNames = [];
  for (const [actorName, actor] of signedInEntries) {
    if (await isWriteAccepted(actor, text, values)) acceptedNames.push(actorName);
  }
  const expectedNames = signedInEntries
    .filter(([, actor]) => isInAudience(actor, audience))
    .map(([name]) => name);
  assert.deepEqual({ [text]: acceptedNames }, { [text]: expectedNames });
}

test('exactly the tables that hold a workspace’s data have policies', () => {
  assert.deepEqual(
    allTables.filter(({ hasPolicies, hasWorkspace }) => hasPolicies !== hasWorkspace),
    [],
  );
  for (const { table } of Object.values(RECORD_TYPES)) assert.ok(guardedTables.includes(table), table);
});

test('tables without policies are closed to every member', async () => {
  for (const { name } of allTables.filter(({ hasPolicies }) => !hasPolicies)) {
    await assert.rejects(
      runAs(owner, (client) => client.query(`select from ${name}`)),
      /permission denied/,
    );
  }
});

test('a connection without a session, such as a pending account’s, selects no row', async () => {
  for (const table of guardedTables) {
    assert.equal((await server.db.guarded.query(`select from ${table}`)).rowCount, 0, table);
  }
});

test('a revoked member’s session cannot start a transaction', async () => {
  await assert.rejects(selectRows(actors['revoked member'], guardedTables), { code: 'IN401' });
});

test('the owner of another workspace selects no row', async () => {
  assert.deepEqual(await selectRows(actors['owner of another workspace'], guardedTables), []);
});

test('no member selects a row of the server’s own tables', async () => {
  for (const [, actor] of signedInEntries) assert.deepEqual(await selectRows(actor, SYSTEM_TABLES), []);
});

test('a member selects only their own idempotency keys', async () => {
  for (const [actorName, actor] of signedInEntries) {
    const expectedCount = isInAudience(actor, 'owner') ? 1 : 0;
    assert.equal((await selectRows(actor, ['idempotency_keys'])).length, expectedCount, actorName);
  }
});

for (const [actorName, actor] of signedInEntries) {
  test(`${actorName} selects exactly the allowed sentinel values`, async () => {
    const text = JSON.stringify(await selectRows(actor, guardedTables));
    const expectedNames = getAllowedNames(fixture, actor).filter(
      (name) => !FILE_CONTENT_NAMES.includes(name),
    );
    assert.deepEqual(findSentinelNames(fixture, text), expectedNames);
  });
}

const unlistedTables = guardedTables.filter(
  (name) => !ROW_WRITE_AUDIENCES.some(({ table }) => table === name),
);

for (const { table, record, ...audiences } of [
  ...ROW_WRITE_AUDIENCES,
  ...unlistedTables.map((name) => ({ table: name })),
]) {
  test(`only the expected members write ${record ?? 'a row'} in ${table}`, async () => {
    const [condition, id] = record ? ['id = $1', fixture[record].id] : ['workspace_id = $1', workspace.id];
    const { rows } = await server.db.owner.query(
      `select to_jsonb(t) as json from ${table} t where ${condition}`,
      [id],
    );
    assert.ok(rows.length > 0, `fillRemainingTables must add a row to ${table}`);

    const insertCopy = `insert into ${table} overriding system value select * from jsonb_populate_record(null::${table}, $1)`;
    await assertWriters(audiences.insert ?? 'nobody', insertCopy, [rows[0].json]);
    await assertWriters(
      audiences.update ?? 'nobody',
      `update ${table} set workspace_id = workspace_id where ${condition}`,
      [id],
    );
    await assertWriters(audiences.delete ?? 'nobody', `delete from ${table} where ${condition}`, [id]);
  });
}

for (const [description, audience, record, text] of VALUE_WRITES) {
  test(`the audience that may ${description} is ${audience}`, () =>
    assertWriters(audience, text, [fixture[record].id]));
}

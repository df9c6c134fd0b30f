import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { openWorkspace, signIn } from '../../dev/accounts.js';
import { prepareWorkspace } from '../../dev/seed/index.js';
import { addPhoto } from '../support/pictures.js';
import { getSharedServer } from '../support/shared-server.js';
import { listenAs } from '../support/socket.js';
import { loadAll, newEmail, newMember, newOwner, newStay } from '../support/workspace.js';

const server = await getSharedServer();

const queryRows = async (text, values) => (await server.db.owner.query(text, values)).rows;

const transferTo = (actor, memberId) => actor.post(`/workspaces/${actor.workspaceId}/transfer`, { memberId });

const deleteWorkspace = (actor, name = 'Lisbon Stays') =>
  actor.delete(`/workspaces/${actor.workspaceId}?${new URLSearchParams({ name })}`);

async function createHosts() {
  const owner = await newOwner(server);
  return { owner, manager: await newMember(server, owner, { role: 'manager' }) };
}

/** Names the tables that have `value` anywhere in a row, among all of Innlet's own and the job queue's jobs. */
async function findTablesContaining(value) {
  const tables = await queryRows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname = current_schema or tablename = '_private_jobs' order by 1`,
  );
  const matches = [];
  for (const { name } of tables) {
    const rows = await queryRows(`select from ${name} entry where strpos(entry::text, $1) > 0 limit 1`, [
      value,
    ]);
    if (rows.length > 0) matches.push(name);
  }
  return matches;
}

test('a transfer swaps the roles of the owner and a manager', async () => {
  const { owner, manager } = await createHosts();
  const { ownerId } = await transferTo(owner, manager.memberId);
  const roles = Object.fromEntries((await loadAll(owner)).members.map(({ id, role }) => [id, role]));
  assert.equal(ownerId, manager.memberId);
  assert.deepEqual(roles, { [owner.memberId]: 'manager', [manager.memberId]: 'owner' });
});

test('the previous owner keeps the default email alerts after a transfer', async () => {
  const { owner, manager } = await createHosts();
  const { alertRecipients } = await transferTo(owner, manager.memberId);
  assert.deepEqual(alertRecipients, { [owner.memberId]: ['email'] });
});

test('a manager cannot transfer ownership', async () => {
  const { manager } = await createHosts();
  await assert.rejects(transferTo(manager, manager.memberId), /answered 403/);
});

test('ownership goes only to an active manager of the same workspace', async () => {
  const owner = await newOwner(server);
  const candidateIds = [
    (await newMember(server, owner)).memberId,
    (await owner.post('/members', { email: newEmail('invited'), role: 'manager' })).id,
    (await createHosts()).manager.memberId,
  ];
  for (const id of candidateIds)
    await assert.rejects(transferTo(owner, id), /answered 400.*Choose a manager/);
});

test('the operator suspends every workspace that an address owns', async () => {
  const [first, second] = [await newOwner(server), await newOwner(server)];
  await first.post('/members', { email: second.email, role: 'manager' });
  await transferTo(first, (await signIn(server, second.email)).memberId);
  await server.operator.suspend(second.email);
  for (const member of [first, second]) await assert.rejects(member.get('/sync'), /answered 403.*suspended/);
});

test('a manager cannot delete the workspace', async () => {
  await assert.rejects(deleteWorkspace((await createHosts()).manager), /answered 403/);
});

test('a wrong name deletes nothing', async () => {
  const owner = await newOwner(server);
  await assert.rejects(deleteWorkspace(owner, 'Lisbon'), /answered 400.*Type the workspace’s name/);
  assert.equal((await loadAll(owner)).workspaces.length, 1);
});

test('the name matches whatever its case and spacing', async () => {
  assert.deepEqual(await deleteWorkspace(await newOwner(server), ' lisbon  STAYS '), { status: 'deleted' });
});

test('deletion signs every member out', async () => {
  const { owner, manager } = await createHosts();
  const socket = await listenAs(server, manager);
  await deleteWorkspace(owner);
  assert.equal(await socket.closed, 4401);
  for (const member of [owner, manager]) await assert.rejects(member.get('/sync'), /answered 401/);
});

test('deletion is announced to the team by email', async () => {
  const { owner, manager } = await createHosts();
  await server.settle();
  await deleteWorkspace(owner);
  await server.settle();
  const mail = server.standIns.mail.serverMail.findLast(({ to }) => to === manager.email);
  assert.equal(mail.subject, 'Lisbon Stays has been deleted from Innlet');
});

test('the owner can request access again after deletion', async () => {
  const { email, ...owner } = await newOwner(server);
  await deleteWorkspace(owner);
  const returned = await openWorkspace(server, {
    email,
    name: 'Marta',
    businessName: 'Porto Stays',
    apartmentCount: 1,
  });
  assert.equal((await loadAll(returned)).workspaces[0].name, 'Porto Stays');
});

test('every table with a workspace_id has a mandatory cascade path from workspaces', async () => {
  const unreachable = await queryRows(`
    with recursive cascading (oid) as (
      select 'workspaces'::regclass::oid
      union
      select conrelid from pg_constraint join cascading on confrelid = cascading.oid
      where confdeltype = 'c' and not exists (
        select from pg_attribute where attrelid = conrelid and attnum = any (conkey) and not attnotnull))
    select relname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = 'workspace_id' and pg_class.oid not in (select oid from cascading)`);
  assert.deepEqual(unreachable, []);
});

describe('deleting the fully seeded workspace', () => {
  let owner, neighbour, tablesBefore, hadFiles;
  const hasFiles = ({ workspaceId }) => existsSync(join(server.mediaDir, workspaceId));

  before(async () => {
    ({ owner } = await prepareWorkspace(server, { photoWidth: 60 }));
    neighbour = await newStay(server, { channels: [] });
    await addPhoto(neighbour.owner, neighbour.apartment);
    tablesBefore = await findTablesContaining(owner.workspaceId);
    hadFiles = hasFiles(owner);
    await deleteWorkspace(owner);
    await server.settle();
  });

  test('leaves no row or job with its id', async () => {
    assert.ok(tablesBefore.includes('public.messages') && tablesBefore.some((name) => name.endsWith('jobs')));
    assert.deepEqual(await findTablesContaining(owner.workspaceId), []);
  });

  test('leaves no row with its owner’s address', async () => {
    assert.deepEqual(await findTablesContaining(owner.email), []);
  });

  test('leaves none of its files', () => {
    assert.deepEqual([hadFiles, hasFiles(owner)], [true, false]);
  });

  test('keeps another workspace’s rows and files', async () => {
    assert.deepEqual(
      [(await loadAll(neighbour.owner)).bookings.length, hasFiles(neighbour.owner)],
      [1, true],
    );
  });
});

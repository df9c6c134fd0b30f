import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { listenAs } from '../support/socket.js';
import { createTaskFixture, listTasks } from '../support/tasks.js';
import { waitUntil } from '../support/wait-until.js';
import { addApartment, loadAll } from '../support/workspace.js';

const server = await getSharedServer();

const { owner, apartment, addProvider, addTask, getTask } = await createTaskFixture(server);
const otherApartment = await addApartment(owner, { name: 'Tile House' });
const ines = await addProvider();
const tomas = await addProvider();

const CHECKLIST_ITEMS = [
  { id: 'beds', text: 'Change the beds' },
  { id: 'bath', text: 'Clean the bathroom' },
];

const editTask = (member, { id }, fields) => member.call('PATCH', `/tasks/${id}`, fields);
const takeTask = (member, { id }) => member.call('POST', `/tasks/${id}/take`, {});
const getPastInstant = (minutes) => new Date(server.clock.now() - minutes * 60_000).toISOString();

/** Runs `sql` under the member's database role, with no route involved, and rolls it back. */
async function queryAsMember({ memberId }, sql, values) {
  const { rows } = await server.db.owner.query('select id from sessions where member_id = $1', [memberId]);
  const client = await server.db.guarded.connect();
  try {
    await client.query('begin');
    await client.query('select enter_as_member($1, now())', [rows[0].id]);
    return await client.query(sql, values);
  } finally {
    await client.query('rollback');
    client.release();
  }
}

test('a provider receives their own and unassigned tasks, in their apartments only', async () => {
  const created = [
    await addTask({ assigneeId: ines.memberId }),
    await addTask(),
    await addTask({ assigneeId: tomas.memberId }),
    await addTask({ apartmentId: otherApartment.id }),
  ];
  const receivedIds = (await listTasks(ines)).map(({ id }) => id);
  assert.deepEqual(
    created.map(({ id }) => receivedIds.includes(id)),
    [true, true, false, false],
  );
});

test('a task that is assigned to someone else is removed from a provider’s device', async () => {
  const task = await addTask();
  const { cursor } = await loadAll(ines);
  await takeTask(tomas, task);
  assert.deepEqual((await ines.get(`/sync?since=${cursor}`)).removed.tasks, [task.id]);
});

test('a change is announced as task.changed', async () => {
  const { events } = await listenAs(server, ines, (await loadAll(ines)).cursor);
  const task = await addTask();
  const event = await waitUntil(() => events.find(({ id }) => id === task.id));
  assert.equal(event.type, 'task.changed');
});

test('of two concurrent takers one gets the task and the other gets 409', async () => {
  const task = await addTask();
  const responses = await Promise.all([takeTask(ines, task), takeTask(tomas, task)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  const winner = responses[0].status === 200 ? ines : tomas;
  assert.equal((await getTask(task)).assigneeId, winner.memberId);
});

test('taking a task in a hidden apartment answers 404', async () => {
  const task = await addTask({ apartmentId: otherApartment.id, assigneeId: owner.memberId });
  assert.equal((await takeTask(ines, task)).status, 404);
});

test('a provider who starts an unassigned task takes it', async () => {
  const { body } = await editTask(ines, await addTask(), { status: 'in_progress' });
  assert.equal(body.assigneeId, ines.memberId);
});

test('finishing records the member and the time of the edit, not of the upload', async () => {
  const changedAt = getPastInstant(40);
  const { body } = await editTask(ines, await addTask(), { status: 'done', changedAt });
  assert.deepEqual([body.finishedBy, body.finishedAt], [ines.memberId, changedAt]);
});

test('checklist ticks merge per item, and the later edit wins', async () => {
  const task = await addTask({ assigneeId: ines.memberId, checklistItems: CHECKLIST_ITEMS });
  await editTask(owner, task, { checklist: { beds: true }, changedAt: getPastInstant(1) });
  await editTask(ines, task, { checklist: { beds: null, bath: true }, changedAt: getPastInstant(5) });
  assert.deepEqual((await getTask(task)).checklist, { beds: true, bath: true });
});

test('a reported issue stays open after the task is done', async () => {
  const task = await addTask();
  await editTask(ines, task, { status: 'issue', issueText: 'The tap drips' });
  const { body } = await editTask(ines, task, { status: 'done' });
  assert.deepEqual([body.issueOpen, body.issueReportedBy], [true, ines.memberId]);
});

test('a later comment does not change a reported issue', async () => {
  const task = await addTask();
  await editTask(ines, task, { status: 'issue', issueText: 'The tap drips' });
  const { body } = await editTask(ines, task, { comment: 'Keys are in the box' });
  assert.equal(body.issueText, 'The tap drips');
});

test('a provider cannot restart a cancelled task', async () => {
  const task = await addTask({ assigneeId: ines.memberId, status: 'cancelled' });
  assert.equal((await editTask(ines, task, { status: 'in_progress' })).status, 409);
});

test('a provider cannot create a task', async () => {
  const values = { apartmentId: apartment.id, dueAt: getPastInstant(0) };
  assert.equal((await ines.call('POST', '/tasks', values)).status, 403);
});

for (const edit of [
  { title: 'Mine' },
  { assigneeId: null },
  { status: 'cancelled' },
  { checklistItems: [] },
]) {
  test(`the route refuses a provider’s edit ${JSON.stringify(edit)}`, async () => {
    const task = await addTask({ assigneeId: ines.memberId });
    assert.equal((await editTask(ines, task, edit)).status, 403);
  });
}

for (const assignment of [
  `due_at = due_at + interval '1 day'`,
  `assignee_id = null`,
  `assignee_id = (select owner_id from workspaces)`,
  `finished_by = (select owner_id from workspaces)`,
  `status = 'cancelled'`,
  `photo_paths = '{other}'`,
]) {
  test(`the database refuses a provider’s "set ${assignment}"`, async () => {
    const { id } = await addTask({ assigneeId: ines.memberId });
    await assert.rejects(queryAsMember(ines, `update tasks set ${assignment} where id = $1`, [id]), {
      code: '42501',
    });
  });
}

test('a task cannot be assigned to a member who cannot see its apartment', async () => {
  const task = await addTask({ apartmentId: otherApartment.id });
  const { body } = await editTask(owner, task, { assigneeId: ines.memberId });
  assert.match(body.fields.assigneeId, /no access/);
});

test('a member who cannot see an apartment cannot be its default cleaner', async () => {
  const { body } = await owner.call('PATCH', `/apartments/${otherApartment.id}`, {
    defaultCleanerId: ines.memberId,
  });
  assert.match(body.fields.defaultCleanerId, /no access/);
});

test('losing an apartment unassigns open tasks there, but not done ones', async () => {
  const { memberId } = await addProvider();
  const openTask = await addTask({ assigneeId: memberId });
  const doneTask = await addTask({ assigneeId: memberId, status: 'done' });
  await owner.patch(`/members/${memberId}`, { apartmentIds: [otherApartment.id] });
  assert.equal((await getTask(openTask)).assigneeId, null);
  assert.equal((await getTask(doneTask)).assigneeId, memberId);
});

test('a reopened task drops an assignee who was revoked in the meantime', async () => {
  const { memberId } = await addProvider();
  const task = await addTask({ assigneeId: memberId, status: 'cancelled' });
  await owner.delete(`/members/${memberId}`);
  await editTask(owner, task, { status: 'todo' });
  assert.equal((await getTask(task)).assigneeId, null);
});

test('a revoked member stops being the default cleaner', async () => {
  const { memberId } = await addProvider();
  await owner.patch(`/apartments/${apartment.id}`, { defaultCleanerId: memberId });
  await owner.delete(`/members/${memberId}`);
  assert.equal((await owner.get(`/apartments/${apartment.id}`)).defaultCleanerId, null);
});

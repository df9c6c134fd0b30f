import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICE_DELAY_MS } from '../../backend/features/tasks/index.js';
import { connectChannels } from '../../dev/accounts.js';
import { getSharedServer } from '../support/shared-server.js';
import { createTaskFixture } from '../support/tasks.js';

const server = await getSharedServer({ startsAt: '2027-07-15T08:00:00Z' });

// 11:00 in Lisbon.
const TODAY = '2027-07-15T10:00:00Z';
const TOMORROW = '2027-07-16T10:00:00Z';
const NEXT_WEEK = '2027-07-22T10:00:00Z';

async function createNoticeFixture(providerFields) {
  const fixture = await createTaskFixture(server);
  const provider = await fixture.addProvider(providerFields);
  await server.settle();
  const listMail = () => server.standIns.mail.serverMail.filter(({ to }) => to === provider.email);
  let readCount = listMail().length;
  return {
    ...fixture,
    provider,
    listMail,
    assignTask: (dueAt, fields) => fixture.addTask({ dueAt, assigneeId: provider.memberId, ...fields }),
    addBooking: (checkIn, checkOut) =>
      fixture.owner.post('/bookings', {
        apartmentId: fixture.apartment.id,
        guestName: 'Anna',
        checkIn,
        checkOut,
      }),
    editTask: ({ id }, fields) => fixture.owner.patch(`/tasks/${id}`, fields),
    /** Lets the debounce delay elapse, and returns the subjects of the provider's new mail. */
    async readNewSubjects() {
      await server.pass(NOTICE_DELAY_MS);
      const unread = listMail().slice(readCount);
      readCount += unread.length;
      return unread.map(({ subject }) => subject);
    },
  };
}

test('a provider is emailed about a job assigned for tomorrow', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture();
  await assignTask(TOMORROW);
  assert.deepEqual(await readNewSubjects(), ['New: Cleaning at Harbour Loft, Fri 16 Jul 11:00']);
});

test('an email about one change states it once in each part', async () => {
  const { assignTask, listMail, readNewSubjects } = await createNoticeFixture();
  await assignTask(TOMORROW);
  await readNewSubjects();
  const { body, html } = listMail().at(-1);
  const [, htmlBody] = html.split('<body');
  assert.equal(htmlBody.match(/New: Cleaning/g).length, 1);
  assert.equal(body.match(/New: Cleaning/g).length, 1);
});

test('a provider is emailed about an overdue job that is assigned to them', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture();
  await assignTask('2027-07-12T10:00:00Z');
  assert.deepEqual(await readNewSubjects(), ['New: Cleaning at Harbour Loft, Mon 12 Jul 11:00']);
});

test('a job after tomorrow in the apartment’s time zone makes no notice', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture();
  await assignTask('2027-07-16T23:30:00Z');
  assert.deepEqual(await readNewSubjects(), []);
});

for (const [edit, expectedSubject] of [
  [{ dueAt: NEXT_WEEK }, 'Moved: Cleaning at Harbour Loft, Thu 22 Jul 11:00 (was Thu 15 Jul 11:00)'],
  [{ status: 'cancelled' }, 'Cancelled: Cleaning at Harbour Loft, Thu 15 Jul 11:00'],
  [{ assigneeId: null }, 'No longer yours: Cleaning at Harbour Loft, Thu 15 Jul 11:00'],
]) {
  test(`the edit ${JSON.stringify(edit)} of today’s job is announced`, async () => {
    const { assignTask, editTask, readNewSubjects } = await createNoticeFixture();
    const task = await assignTask(TODAY);
    await readNewSubjects();
    await editTask(task, edit);
    assert.deepEqual(await readNewSubjects(), [expectedSubject]);
  });
}

test('a new default cleaner is told of the cleans that they inherit', async () => {
  const { owner, apartment, provider, addBooking, readNewSubjects } = await createNoticeFixture();
  await addBooking('2027-07-12', '2027-07-16');
  await owner.patch(`/apartments/${apartment.id}`, { defaultCleanerId: provider.memberId });
  assert.deepEqual(await readNewSubjects(), ['New: Cleaning at Harbour Loft, Fri 16 Jul 11:00']);
});

test('a last-minute booking that brings the next arrival forward is announced', async () => {
  const { addBooking, assignTask, readNewSubjects } = await createNoticeFixture();
  await addBooking('2027-07-18', '2027-07-20');
  await assignTask(TODAY);
  await readNewSubjects();
  await addBooking('2027-07-15', '2027-07-17');
  assert.deepEqual(await readNewSubjects(), [
    'Guests now arrive Thu 15 Jul 15:00. Cleaning at Harbour Loft, Thu 15 Jul 11:00',
  ]);
});

test('a new arrival after tomorrow makes no notice', async () => {
  const { addBooking, assignTask, readNewSubjects } = await createNoticeFixture();
  await assignTask(TODAY);
  await readNewSubjects();
  await addBooking('2027-07-17', '2027-07-20');
  assert.deepEqual(await readNewSubjects(), []);
});

test('a postponed arrival makes no notice', async () => {
  const { owner, addBooking, assignTask, readNewSubjects } = await createNoticeFixture();
  const booking = await addBooking('2027-07-15', '2027-07-20');
  await assignTask(TODAY);
  await readNewSubjects();
  await owner.patch(`/bookings/${booking.id}`, { checkIn: '2027-07-16' });
  assert.deepEqual(await readNewSubjects(), []);
});

test('a series of changes makes one notice', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture();
  for (const dueAt of [TODAY, TODAY, TOMORROW]) await assignTask(dueAt);
  assert.deepEqual(await readNewSubjects(), ['3 changes to your jobs at Lisbon Stays']);
});

test('a change that is undone within the delay makes no notice', async () => {
  const { assignTask, editTask, readNewSubjects } = await createNoticeFixture();
  await editTask(await assignTask(TODAY), { assigneeId: null });
  assert.deepEqual(await readNewSubjects(), []);
});

test('taking a job makes no notice', async () => {
  const { provider, addTask, readNewSubjects } = await createNoticeFixture();
  await provider.post(`/tasks/${(await addTask({ dueAt: TODAY })).id}/take`, {});
  assert.deepEqual(await readNewSubjects(), []);
});

test('a provider who turned notices off gets none', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture({ taskNoticeChannels: [] });
  await assignTask(TODAY);
  assert.deepEqual(await readNewSubjects(), []);
});

test('a provider who chose SMS gets a text instead of an email', async () => {
  const preferences = { taskNoticeChannels: ['sms'], phone: '+447700900902' };
  const { owner, assignTask, readNewSubjects } = await createNoticeFixture(preferences);
  const { sms } = await connectChannels(server, owner, ['sms']);
  await assignTask(TODAY);
  assert.deepEqual(await readNewSubjects(), []);
  assert.match(sms.sent[0].body, /New: Cleaning at Harbour Loft, Thu 15 Jul 11:00/);
});

test('a notice contains no door code, even when the task quotes it', async () => {
  const { assignTask, listMail, readNewSubjects } = await createNoticeFixture();
  await assignTask(TODAY, { title: 'Code K-4821', instructions: 'Code K-4821', comment: 'Code K-4821' });
  assert.equal((await readNewSubjects()).length, 1);
  assert.doesNotMatch(JSON.stringify(listMail().at(-1)), /K-4821/);
});

test('a notice and its date are in the provider’s language', async () => {
  const { assignTask, readNewSubjects } = await createNoticeFixture({ language: 'pt' });
  await assignTask(TOMORROW);
  assert.deepEqual(await readNewSubjects(), ['Novo: Limpeza em Harbour Loft, sex 16 jul 11:00']);
});

/** A provider reports an issue and then finishes the task. Returns the mail that the owner got meanwhile. */
async function reportIssue(workspaceSettings) {
  const { owner, provider, assignTask } = await createNoticeFixture({ displayName: 'Ana' });
  await owner.patch(`/workspaces/${owner.workspaceId}`, workspaceSettings);
  const { id } = await assignTask(NEXT_WEEK);
  const { serverMail } = server.standIns.mail;
  const sentCount = serverMail.length;
  await provider.patch(`/tasks/${id}`, { status: 'issue', issueText: 'K-4821 does not open the door' });
  await provider.patch(`/tasks/${id}`, { status: 'done' });
  await server.settle();
  return serverMail.slice(sentCount).filter(({ to }) => to === owner.email);
}

test('a reported issue alerts the owner once, without its text', async () => {
  const alerts = await reportIssue({ alertsOn: true });
  assert.deepEqual(
    alerts.map(({ subject }) => subject),
    ['Ana reported an issue (Harbour Loft)'],
  );
  assert.doesNotMatch(JSON.stringify(alerts), /K-4821/);
});

test('a reported issue alerts nobody while alerts are off', async () => {
  assert.deepEqual(await reportIssue({ alertsOn: false }), []);
});

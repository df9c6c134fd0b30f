import { readFileSync } from 'node:fs';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays, getDateInZone } from '#domain/rules/stays.js';
import SyncNotice from '@/components/sync/SyncNotice';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { openStore } from '@/store';
import { writeDiscarded, writeQueued } from '@/store/outbox';
import { waitUntil } from '../support/wait-until';
import {
  choose,
  launch,
  launchAs,
  launchAt,
  press,
  see,
  setWideWindow,
  type,
  waitForNoText,
} from './support/app';
import { createPhone } from './support/phone';
import { createClient, newStay } from './support/server';

const DAY_MS = 24 * 60 * 60_000;

const bytes = readFileSync('test/support/red.heic');
const PICKED_PHOTO = { name: 'bed.heic', bytes, size: bytes.length, mimeType: 'image/heic' };

const CHECKLIST_ITEMS = [
  { id: 'beds', text: 'Change the beds' },
  { id: 'bath', text: 'Clean the bathroom' },
];

/** Signs in a provider whose one job, due now, comes before the arrival of three guests. */
async function openSchedule({ taskFields, permissions } = {}) {
  const stay = await newStay({ channels: [], inDays: 3, adults: 3 });
  const { apartment, booking, asOwner } = stay;
  const provider = await stay.inviteMember(permissions);
  await asOwner('PATCH', `/apartments/${apartment.id}`, { address: 'Cais das Gaivotas 12' });
  await asOwner('PATCH', `/workspaces/${apartment.workspaceId}`, { timeZone: apartment.timeZone });
  await asOwner('POST', '/notes', {
    bookingId: booking.id,
    text: 'Set up the cot',
    sharedWithProviders: true,
  });
  const task = await asOwner('POST', '/tasks', {
    apartmentId: apartment.id,
    assigneeId: provider.id,
    dueAt: new Date().toISOString(),
    checklistItems: CHECKLIST_ITEMS,
    ...taskFields,
  });
  const phone = await launchAs(provider.email);
  await see('Harbour Loft');

  const taskPath = `/tasks/${task.id}`;
  const waitForTask = (predicate) =>
    waitUntil(async () => {
      const savedTask = await asOwner('GET', taskPath);
      return predicate(savedTask) && savedTask;
    });
  return { phone, apartment, asOwner, ownerEmail: stay.email, taskPath, waitForTask };
}

test('the first job shows its deadline, party size, shared note, door code and directions', async () => {
  const { phone } = await openSchedule();
  await see(/^Ready by .*15:00 · 3 guests$/);
  await see('Set up the cot');
  await press('Door code');
  await see('4821');
  await press('Directions');
  expect(phone.openMaps).toHaveBeenCalledWith({ address: 'Cais das Gaivotas 12' });
});

test('a job done offline survives a restart and reaches the server with its photo', async () => {
  const { phone, waitForTask } = await openSchedule();
  phone.pickFiles.mockResolvedValueOnce({ files: [PICKED_PHOTO] });
  phone.setOnline(false);
  await press('Start');
  await press('Change the beds', 'checkbox');
  await press('Clean the bathroom', 'checkbox');
  await press('Photograph');
  await press('Take a photo');
  await press('Mark done');
  await see('Offline · 5 changes waiting for connection');

  await screen.unmountAsync();
  await launch(phone);
  await see('All done today');
  phone.setOnline(true);
  const savedTask = await waitForTask(
    ({ status, photoPaths }) => status === 'done' && photoPaths.length === 1,
  );
  expect(savedTask.checklist).toEqual({ beds: true, bath: true });
});

test('finishing with unticked steps asks first, and the job can be reopened', async () => {
  const { waitForTask } = await openSchedule();
  await press(/Harbour Loft/);
  await press('Change the beds', 'checkbox');
  await press('Mark done');
  await see('1 step is not ticked');
  await press('Mark done anyway');
  await waitForTask(({ status }) => status === 'done');
  await press('Reopen');
  expect(await waitForTask(({ status }) => status !== 'done')).toMatchObject({
    status: 'in_progress',
    finishedAt: null,
  });
});

test('an issue report keeps the existing comment', async () => {
  const { waitForTask } = await openSchedule();
  await press(/Harbour Loft/);
  await press(/Add a comment/);
  await type('What should the team know?', 'The lamp flickers.');
  await press('Save');
  await press('Report an issue');
  await press('Something is broken');
  await press('Report');
  expect(await waitForTask(({ issueOpen }) => issueOpen)).toMatchObject({
    status: 'issue',
    comment: 'The lamp flickers.',
    issueText: 'Something is broken',
  });
});

test('an item added from a job is listed for that apartment', async () => {
  const { apartment, asOwner } = await openSchedule();
  await press(/Harbour Loft/);
  await press(/Add to the shopping list/);
  await type('Add an item', '6 sponges');
  await press('Add');
  const savedItem = await waitUntil(async () => (await asOwner('GET', '/sync')).changes.shoppingItems[0]);
  expect(savedItem).toMatchObject({ quantity: 6, apartmentId: apartment.id });
});

test('an edit of a job that was cancelled meanwhile shows its refusal on the job', async () => {
  const { phone, asOwner, taskPath } = await openSchedule();
  await press(/Harbour Loft/);
  phone.setOnline(false);
  await asOwner('PATCH', taskPath, { status: 'cancelled' });
  await press('Start');
  phone.setOnline(true);
  await see('This job was cancelled.');
  await press('Discard');
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('offline edits of a job that went to someone else are named, and can be discarded together', async () => {
  const { phone, apartment, asOwner, taskPath } = await openSchedule();
  const { ownerId } = await asOwner('GET', `/workspaces/${apartment.workspaceId}`);
  phone.setOnline(false);
  await asOwner('PATCH', taskPath, { assigneeId: ownerId });
  await press('Change the beds', 'checkbox');
  await press('Clean the bathroom', 'checkbox');
  phone.setOnline(true);
  await see('2 changes have not gone through');
  await press('Review');
  expect(await see(/^Harbour Loft · Cleaning/)).toHaveLength(2);
  await press('Discard all');
  await press('Discard');
  expect(screen.queryByText(/not gone through/)).toBeNull();
});

test('a new refusal does not reopen the review sheet after its last change was discarded', async () => {
  const { store } = await openStore({ memberId: 'member' }, createPhone().settings);
  const writes = { discard: (key) => store.dispatch(writeDiscarded({ key })) };
  const refusedEdit = {
    type: 'tasks',
    id: 'task',
    verb: 'edit',
    madeAt: Date.now(),
    refusal: { message: 'This job was cancelled.' },
  };
  const addRefusal = (key) => act(async () => store.dispatch(writeQueued({ ...refusedEdit, key })));
  await renderAsync(
    <WorkspaceProvider workspace={{ store, writes }}>
      <SyncNotice />
    </WorkspaceProvider>,
  );
  await addRefusal('first');
  await press('Review');
  await press('Discard');

  await addRefusal('second');
  expect(screen.queryByText('Changes that need you')).toBeNull();
  await see('1 change has not gone through');
});

test('a list and the job beside it show one offline notice', async () => {
  setWideWindow();
  const { phone } = await openSchedule();
  await press(/Harbour Loft/);
  await see('Checklist');
  phone.setOnline(false);
  expect(await see(/^Offline · /)).toHaveLength(1);
});

test('a provider calls the host from a job', async () => {
  const { phone, apartment, asOwner } = await openSchedule();
  const { ownerId } = await asOwner('GET', `/workspaces/${apartment.workspaceId}`);
  await asOwner('PATCH', `/members/${ownerId}`, { phone: '+447700900900' });
  await press(/Harbour Loft/);
  await press(/Call Marta Silva/);
  expect(phone.openDialer).toHaveBeenCalledWith('+447700900900');
  await waitUntil(async () => (await asOwner('GET', '/sync')).changes.callLogs.length === 1);
});

test('the card previews a long checklist at its next step', async () => {
  const checklistItems = [...'ABCDEF'].map((id) => ({ id, text: `Step ${id}` }));
  await openSchedule({ taskFields: { checklistItems, checklist: { A: true, B: true } } });
  const getVisibleSteps = () =>
    screen
      .getAllByText(/^Step /)
      .map(({ props }) => props.children.at(-1))
      .join('');
  expect(getVisibleSteps()).toBe('BCD');
  await press('Step C', 'checkbox');
  expect(getVisibleSteps()).toBe('BCDEF');
  await press('Show all');
  expect(getVisibleSteps()).toBe('ABCDEF');
});

test('a job left open last week is on today’s schedule and behind the bell', async () => {
  await openSchedule({ taskFields: { dueAt: new Date(Date.now() - 7 * DAY_MS).toISOString() } });
  await see('1 overdue');
  await press(/^Attention/);
  await see('Overdue jobs');
});

test('with the contact permission a job opens its stay, without documents or messages', async () => {
  await openSchedule({ permissions: { canSeeGuestContact: true } });
  await press(/Harbour Loft/);
  await press(/Lucía Ortega/);
  await see(/7700 ?900101/);
  expect(screen.queryByText(/^(Documents|Message)$/)).toBeNull();
});

test('a host moves a provider’s proof photo into the gallery', async () => {
  const { phone, asOwner, ownerEmail, waitForTask } = await openSchedule();
  phone.pickFiles.mockResolvedValueOnce({ files: [PICKED_PHOTO] });
  await choose('Photograph', 'Take a photo');
  const task = await waitForTask(({ photoPaths }) => photoPaths.length === 1);
  await screen.unmountAsync();

  await launchAt(ownerEmail, `tasks/${task.id}`);
  await press('Photo 1');
  await choose('Photo options', 'Move to the gallery');
  await waitFor(async () =>
    expect((await asOwner('GET', '/sync')).changes.photos).toMatchObject([
      { album: 'gallery', fileName: 'bed.jpg' },
    ]),
  );
});

describe('an unassigned job', () => {
  /** Signs in a provider on the day of a check-out whose clean has no assignee. */
  async function openUnassignedJob() {
    const timeZone = 'Europe/Lisbon';
    const checkOut = getDateInZone(timeZone, Date.now());
    const stay = await newStay({ channels: [], checkIn: addDays(checkOut, -4), checkOut });
    await stay.asOwner('PATCH', `/workspaces/${stay.apartment.workspaceId}`, { timeZone });
    const [task] = (await stay.asOwner('GET', '/sync')).changes.tasks;
    const provider = await stay.inviteMember();
    const phone = await launchAs(provider.email);
    await see('Take it');
    return { ...stay, provider, phone, taskPath: `/tasks/${task.id}` };
  }

  test('goes to the provider who takes it', async () => {
    const { asOwner, provider, taskPath } = await openUnassignedJob();
    await press('Take it: Harbour Loft');
    await waitUntil(async () => (await asOwner('GET', taskPath)).assigneeId === provider.id);
    await see(/1 job today/);
  });

  test('is refused to a second provider, who is told', async () => {
    const { phone, inviteMember, taskPath } = await openUnassignedJob();
    phone.setOnline(false);
    await press('Take it: Harbour Loft');
    await see('Pending');
    const asOtherProvider = await createClient((await inviteMember()).email);
    await asOtherProvider('POST', `${taskPath}/take`, {});
    phone.setOnline(true);

    await see(/Someone else has already taken this job\./);
    await see(/No jobs today/);
    await press('OK');
    await waitForNoText(/Harbour Loft/);
  });
});

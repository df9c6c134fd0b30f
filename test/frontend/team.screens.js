import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createAccount } from '@/services/account';
import { restoreLanguage } from '@/services/language';
import { selectRecords } from '@/store/selectors/records';
import { waitUntil } from '../support/wait-until';
import { launchAs, launchAt, press, see, type } from './support/app';
import { createPhone } from './support/phone';
import { codeFor, newStay } from './support/server';

async function openPage(stay, pageName) {
  const phone = await launchAs(stay.email);
  await press('Menu');
  await press(pageName);
  return phone;
}

const inviteCleaner = ({ asOwner, apartment }) =>
  asOwner('POST', '/members', {
    email: `${randomUUID()}@example.com`,
    displayName: 'Inês Costa',
    phone: '+447700900902',
    apartmentIds: [apartment.id],
  });

// The current language is module state, which outlives a test's app.
afterAll(() => restoreLanguage(createPhone()));

const headlessAccounts = [];
afterEach(() => Promise.all(headlessAccounts.splice(0).map((account) => account.stop())));

/** Signs in through the account service alone, without screens. */
async function signInHeadless(email, phone) {
  const account = createAccount(phone);
  headlessAccounts.push(account);
  await account.start();
  await account.askForCode(email);
  await account.signIn(email, await codeFor(email));
  await account.getState().workspace.pull();
  return account;
}

test('a member is called from the team list', async () => {
  const stay = await newStay();
  await inviteCleaner(stay);
  const phone = await openPage(stay, 'Team');
  await press('Call Inês Costa');
  expect(phone.openDialer).toHaveBeenCalledWith('+447700900902');
});

test('a member without a language is edited', async () => {
  const stay = await newStay();
  await inviteCleaner(stay);
  await openPage(stay, 'Team');
  await press(/^Inês Costa/);
  await press('Edit');
  await type('Name', 'Inês Reis');
  await press('Save');
  await see('Inês Reis');
});

test('withdrawing an invite hands its open task to the chosen member', async () => {
  const stay = await newStay();
  const cleaner = await inviteCleaner(stay);
  const { tasks, workspaces } = (await stay.asOwner('GET', '/sync')).changes;
  const taskPath = `/tasks/${tasks[0].id}`;
  await stay.asOwner('PATCH', taskPath, { assigneeId: cleaner.id });
  await openPage(stay, 'Team');
  await press(/^Inês Costa/);
  await press('Withdraw invite');
  await press(/^Hand 1 open task to/);
  await press(/Marta Silva/, 'radio');
  await press('Withdraw invite');
  await see('Invite again');
  expect((await stay.asOwner('GET', taskPath)).assigneeId).toBe(workspaces[0].ownerId);
});

test('a lost phone is signed out from Linked devices', async () => {
  const stay = await newStay();
  const lostPhone = { ...createPhone(), name: 'Lost phone' };
  const lostAccount = await signInHeadless(stay.email, lostPhone);
  await openPage(stay, 'Settings');
  await press(/^Linked devices/);
  await press('Sign out Lost phone');
  await see('Sign out Lost phone?');
  await press('Sign out');
  await see('Lost phone is signed out');
  await waitUntil(() => lostAccount.getState().phase === 'signedOut');
});

test('ownership is handed to a manager', async () => {
  const stay = await newStay();
  const manager = await stay.asOwner('POST', '/members', {
    email: `${randomUUID()}@example.com`,
    displayName: 'Rui Almeida',
    role: 'manager',
  });
  await signInHeadless(manager.email, createPhone());
  await openPage(stay, 'Settings');
  await press(/^Hand over ownership/);
  await press(/Rui Almeida/);
  await press('Hand over');
  await see('Rui Almeida is now the owner');
  expect((await stay.asOwner('GET', `/members/${manager.id}`)).role).toBe('owner');
});

test('the workspace is deleted only after its name is typed', async () => {
  await openPage(await newStay(), 'Settings');
  await press(/^Delete workspace/);
  await press('Delete for good');
  await see('Type the workspace’s name to confirm.');
  await type('Type “Lisbon Stays” to confirm', 'Lisbon Stays');
  await press('Delete for good');
  await see('Lisbon Stays has been deleted');
  await see('Email me a code');
});

test('unsent work stays with its workspace across a switch', async () => {
  const [first, second] = [await newStay(), await newStay()];
  const phone = createPhone();
  let areNotesBlocked = true;
  const httpAdapter = (config) =>
    areNotesBlocked && config.url === '/notes'
      ? Promise.reject(new Error('Timeout'))
      : phone.httpAdapter(config);
  const account = await signInHeadless(first.email, { ...phone, httpAdapter });
  const getState = () => account.getState().workspace.store.getState();
  const firstMemberId = getState().account.memberId;
  await account.getState().workspace.writes.create('notes', { bookingId: first.booking.id, text: 'Unsent' });
  const invite = await second.asOwner('POST', '/members', { email: first.email, role: 'manager' });

  await account.switchWorkspace(invite.id);
  areNotesBlocked = false;
  await account.getState().workspace.pull();
  expect(selectRecords(getState(), 'bookings').map(({ id }) => id)).toEqual([second.booking.id]);
  expect(getState().outbox.entries).toEqual([]);

  await account.switchWorkspace(firstMemberId);
  const note = await waitUntil(async () => (await first.asOwner('GET', '/sync')).changes.notes[0]);
  expect(note.text).toBe('Unsent');
});

test('the language changes offline, on the same screen, with plurals that need no PluralRules', async () => {
  const phone = await openPage(await newStay(), 'Settings');
  await see(/Lisbon Stays/);
  phone.setOnline(false);
  await press(/^Language/);
  await press(/^Deutsch/, 'radio');
  await see('Verknüpfte Geräte');
  await press('Zurück');
  await press(/^Wohnungen/, 'tab');
  expect(await see(/^1 Wohnung\b/)).toHaveLength(1);
  expect(Intl.PluralRules).toBeUndefined();
});

test('a language change from another device is deferred until an open form is saved', async () => {
  const { email, asOwner } = await newStay();
  const [owner] = (await asOwner('GET', '/sync')).changes.members;
  const phone = await launchAt(email, 'apartments');
  await press('Add apartment');
  await type('Name', 'Alfama Nest');

  await asOwner('PATCH', `/members/${owner.id}`, { language: 'de' });
  await waitUntil(async () =>
    (await phone.cache.read(await phone.cache.keys())).join().includes('"language":"de"'),
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alfama Nest');
  expect(phone.setPageLanguage).toHaveBeenLastCalledWith('en');

  await press('Save');
  await screen.findByRole('button', { name: 'Zurück' });
  expect(phone.setPageLanguage).toHaveBeenLastCalledWith('de');
  await see('Alfama Nest');
});

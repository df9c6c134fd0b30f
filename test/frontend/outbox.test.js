import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createAccount } from '@/services/account';
import { selectAlbum } from '@/store/selectors/photos';
import { selectRecord, selectRecords } from '@/store/selectors/records';
import { waitUntil } from '../support/wait-until';
import { createPhone } from './support/phone';
import { codeFor, newStay } from './support/server';

let account;
afterEach(() => account.stop());

const workspace = () => account.getState().workspace;
const state = () => workspace().store.getState();
const drained = () => waitUntil(() => state().outbox.entries.every(({ refusal, held }) => refusal || held));
const notesOn = async (stay) => (await stay.asOwner('GET', '/sync')).changes.notes.map(({ text }) => text);

async function signIn(email) {
  await account.askForCode(email);
  await account.signIn(email, await codeFor(email));
  await waitUntil(() => state().connection.status === 'online');
}

/** Signs an owner in on a phone whose calls pass through `line.carry(config, send)`. */
async function start(fields) {
  const stay = await newStay(fields);
  const phone = createPhone();
  const line = { carry: (config, send) => send(config) };
  account = createAccount({ ...phone, httpAdapter: (config) => line.carry(config, phone.httpAdapter) });
  await account.start();
  await signIn(stay.email);
  const addNote = (text) => workspace().writes.create('notes', { bookingId: stay.booking.id, text });
  return { stay, phone, line, addNote };
}

test('offline edits show at once and replay in order; a refused one keeps its reason and holds up nothing', async () => {
  const { stay, phone, addNote } = await start();
  phone.setOnline(false);
  const { id } = await addNote('First');
  const tooLong = await addNote('x'.repeat(2001));
  await workspace().writes.edit('notes', id, { text: 'Second' });
  expect(selectRecord(state(), 'notes', id)).toMatchObject({ text: 'Second', waiting: true });

  phone.setOnline(true);
  await drained();
  expect(await notesOn(stay)).toEqual(['Second']);
  expect(selectRecord(state(), 'notes', tooLong.id).refusal.message).toBe('Use at most 2000 characters.');
});

test('an edit made offline loses to a later one that reached the server first', async () => {
  const { stay, phone, addNote } = await start();
  const { id } = await addNote('First');
  await drained();
  phone.setOnline(false);
  await workspace().writes.edit('notes', id, { text: 'Earlier', sharedWithProviders: true });
  await waitUntil(() => Date.now() > state().outbox.lastChangedAt);
  await stay.asOwner('PATCH', `/notes/${id}`, { text: 'Later' });
  phone.setOnline(true);
  await drained();
  expect(selectRecord(state(), 'notes', id)).toMatchObject({ text: 'Later', sharedWithProviders: true });
});

test('a write whose answer was lost is repeated, and applied once', async () => {
  const { stay, line, addNote } = await start();
  let posts = 0;
  line.carry = async (config, send) => {
    const answer = await send(config);
    if (config.url === '/notes' && (posts += 1) === 1) throw new Error('Lost');
    return answer;
  };
  await addNote('Once');
  await drained();
  expect([posts, await notesOn(stay)]).toEqual([2, ['Once']]);
});

test('calls share one refresh, and a refresh that times out signs nobody out', async () => {
  const { line } = await start();
  const expired = { response: { status: 401, data: { code: 'signed_out' } } };
  let refreshes = 0;
  line.carry = async (config, send) => {
    if (config.url !== '/auth/refresh') return refreshes < 2 ? Promise.reject(expired) : send(config);
    await new Promise((resolve) => setTimeout(resolve, 20));
    if ((refreshes += 1) === 1) throw new Error('Timed out');
    return send(config);
  };
  const threeCalls = () => Promise.allSettled([1, 2, 3].map(() => workspace().request({ url: '/sync' })));
  expect((await threeCalls()).map(({ reason }) => reason.code)).toEqual(Array(3).fill('unreachable'));
  expect((await threeCalls()).map(({ status }) => status)).toEqual(Array(3).fill('fulfilled'));
  expect([refreshes, account.getState().phase]).toEqual([2, 'signedIn']);
});

test('a message that waited over an hour asks before it goes', async () => {
  const { stay, phone } = await start({ channels: ['sms'] });
  phone.setOnline(false);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 61 * 60_000);
  const writing = workspace().writes.create('messages', {
    bookingId: stay.booking.id,
    channel: 'sms',
    body: 'Hola',
  });
  clock.mockRestore();
  const { id } = await writing;
  phone.setOnline(true);
  await drained();
  expect((await stay.asOwner('GET', '/sync')).changes.messages).toEqual([]);

  workspace().writes.release(selectRecord(state(), 'messages', id).held.key);
  await waitUntil(() => selectRecord(state(), 'messages', id).status === 'delivered');
});

test('the next person on the phone sees and sends none of the unsent work, which waits for its author', async () => {
  const { stay, phone, addNote } = await start();
  const manager = await stay.asOwner('POST', '/members', {
    email: `${randomUUID()}@example.com`,
    role: 'manager',
  });
  phone.setOnline(false);
  await addNote('Unsent');
  await account.signOut();
  phone.setOnline(true);

  await signIn(manager.email);
  expect([selectRecords(state(), 'notes'), await notesOn(stay)]).toEqual([[], []]);
  await stay.asOwner('DELETE', `/members/${manager.id}`);
  await waitUntil(
    async () => account.getState().phase === 'signedOut' && (await phone.cache.keys()).length === 0,
  );

  await signIn(stay.email);
  await drained();
  expect(await notesOn(stay)).toEqual(['Unsent']);
});

test('a new photo order never shows half applied on its way to the server', async () => {
  const { stay } = await start();
  const picked = { name: 'room.heic', bytes: readFileSync('test/support/red.heic') };
  const gallery = () => selectAlbum(state(), stay.apartment.id, 'gallery').map(({ id }) => id);
  await workspace().uploads.add('photos', { kind: 'photo', apartmentId: stay.apartment.id }, [
    picked,
    picked,
    picked,
  ]);
  await waitUntil(() => gallery().length === 3);

  const ids = gallery().reverse();
  await workspace().writes.act('photos', ids[0], 'arrange', { ids }, { changesOthers: true });
  const shown = new Set();
  const stopLooking = workspace().store.subscribe(() => shown.add(gallery().join()));
  await drained();
  stopLooking();
  expect([...shown]).toEqual([ids.join()]);
});

test('a photo taken while Android destroyed the app is uploaded to its album at the next start', async () => {
  const { stay, phone } = await start();
  const fields = { kind: 'photo', apartmentId: stay.apartment.id, album: 'team' };
  phone.pickFiles.mockReturnValueOnce(new Promise(() => {}));
  workspace().filePicker.pickFiles('camera', [], { type: 'photos', fields });
  await account.stop();

  const bytes = readFileSync('test/support/red.heic');
  phone.takePendingFiles.mockResolvedValueOnce([{ name: 'fuses.heic', bytes, size: bytes.length }]);
  account = createAccount(phone);
  await account.start();
  await waitUntil(() => selectRecords(state(), 'photos').length > 0);
  expect(selectAlbum(state(), stay.apartment.id, 'team')).toMatchObject([{ fileName: 'fuses.jpg' }]);
});

test('a corrupt cache is loaded again from the server, and the outbox is kept', async () => {
  const { stay, phone, addNote } = await start();
  phone.setOnline(false);
  await addNote('Unsent');
  await account.stop();
  const [key] = await phone.cache.keys();
  await phone.cache.write([[key, '{"truncated']]);

  phone.setOnline(true);
  await account.start();
  await drained();
  expect(selectRecord(state(), 'bookings', stay.booking.id)).toBeDefined();
  expect(await notesOn(stay)).toEqual(['Unsent']);
});

describe('a task of a stay that ended long ago, after a restart', () => {
  const PAST_DUE_AT = '2020-01-05T11:00:00Z';

  async function restartWithTask(taskFields) {
    const { stay } = await start();
    const apartmentId = stay.apartment.id;
    const pastStay = { apartmentId, guestName: 'Ana', checkIn: '2020-01-01', checkOut: '2020-01-05' };
    const booking = await stay.asOwner('POST', '/bookings', pastStay);
    const task = await stay.asOwner('POST', '/tasks', { apartmentId, bookingId: booking.id, ...taskFields });
    await workspace().pull();
    await account.stop();
    await account.start();
    return selectRecord(state(), 'tasks', task.id);
  }

  test('is evicted when it was done long ago', async () => {
    expect(await restartWithTask({ dueAt: PAST_DUE_AT, status: 'done' })).toBeUndefined();
  });

  test('is kept while it is open', async () => {
    expect(await restartWithTask({ dueAt: PAST_DUE_AT, type: 'maintenance' })).toBeDefined();
  });

  test('is kept when it was due recently', async () => {
    expect(await restartWithTask({ dueAt: new Date().toISOString(), status: 'done' })).toBeDefined();
  });
});

describe('with the device’s storage full', () => {
  /** Makes every write fail, and returns the function that frees the space again. */
  function fillStorage(phone) {
    const spies = [jest.spyOn(phone.settings, 'setItem'), jest.spyOn(phone.cache, 'write')];
    spies.forEach((spy) => spy.mockRejectedValue(new Error('database or disk is full')));
    return () => spies.forEach((spy) => spy.mockRestore());
  }

  test('a write still reaches the server', async () => {
    const { stay, phone, addNote } = await start();
    fillStorage(phone);
    await addNote('Sent anyway');
    await drained();
    expect([await notesOn(stay), state().connection.storageFull]).toEqual([['Sent anyway'], true]);
  });

  test('an offline write is stored once space is freed, and the warning ends', async () => {
    const { phone, addNote } = await start();
    phone.setOnline(false);
    const freeStorage = fillStorage(phone);
    const { id } = await addNote('Waiting');
    await waitUntil(() => state().connection.storageFull);
    freeStorage();
    await waitUntil(() => !state().connection.storageFull);
    expect(await phone.settings.getItem(`innlet.outbox.${state().account.memberId}`)).toContain(id);
  });

  test('a record that the cache could not save is pulled again after a restart', async () => {
    const { phone, addNote } = await start();
    const freeStorage = fillStorage(phone);
    const { id } = await addNote('Not cached');
    await drained();
    await account.stop();
    freeStorage();
    await account.start();
    await waitUntil(() => selectRecord(state(), 'notes', id));
  });

  test('signing in names the cause', async () => {
    const { stay, phone } = await start();
    await account.signOut();
    fillStorage(phone);
    await expect(signIn(stay.email)).rejects.toThrow('This device’s storage is full.');
  });

  test('signing out works, since it erases the cache', async () => {
    const { phone } = await start();
    const freeStorage = fillStorage(phone);
    jest.spyOn(phone.cache, 'remove').mockImplementation(async () => freeStorage());
    await account.signOut();
    expect([account.getState().phase, await phone.keychain.read()]).toEqual(['signedOut', null]);
  });

  test('signing out leaves no record behind, although the erasure makes room for a failed save', async () => {
    const { phone, addNote } = await start();
    const freeStorage = fillStorage(phone);
    await addNote('Private');
    await drained();
    const removeKeys = phone.cache.remove;
    phone.cache.remove = (keys) => removeKeys(keys).then(freeStorage);
    await account.signOut();
    expect(await phone.cache.keys()).toEqual([]);
  });

  test('a file that can’t be kept says so, and is not uploaded', async () => {
    const { stay } = await start();
    const unwritableFile = {
      name: 'room.heic',
      get bytes() {
        throw new Error('No space left on device');
      },
    };
    await workspace().uploads.add('photos', { kind: 'photo', apartmentId: stay.apartment.id }, [
      unwritableFile,
    ]);
    expect(state().uploads.entries[0].refusal.message).toMatch('Free some space on this device');
    expect((await stay.asOwner('GET', '/sync')).changes.photos).toEqual([]);
  });
});

import { lastCodeFor } from '../../dev/accounts.js';
import { choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addPhoto } from '../support/pictures.js';
import { addApartment, LUCIA, newEmail, newMember, newOwner, newStay } from '../support/workspace.js';

/** The values in one of the page's IndexedDB stores, as strings. */
const readIndexedDb = (page, databaseName, storeName) =>
  page.evaluate(
    async ([name, store]) => {
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open(name));
      return (await getResult(database.transaction(store).objectStore(store).getAll())).map(String);
    },
    [databaseName, storeName],
  );

const readRecordCache = async (page) => (await readIndexedDb(page, 'innlet', 'cache')).join();

test('a provider is invited, signs in, gains a permission and is revoked', async ({ server, device }) => {
  const { owner } = await newStay(server, { channels: [] });
  const email = newEmail('ines');
  const host = await device({ as: owner, at: 'team', ...DESKTOP });
  await press(host, 'Invite');
  await field(host, 'Email').fill(email);
  await field(host, 'Name').fill('Inês Costa');
  await choose(host, 'Apartments', 'Harbour Loft');
  await press(host, 'Done');
  await expect(text(host, /door codes of Harbour Loft\. They see no bookings/)).toBeVisible();
  await press(host, 'Send invite');
  await expect(text(host, 'Waiting to join')).toBeVisible();

  const provider = await device({ at: 'apartments' });
  await field(provider, 'Email').fill(email);
  await press(provider, 'Email me a code');
  await expect(text(provider, 'Check your email')).toBeVisible();
  await field(provider, 'Code').fill(lastCodeFor(server, email));
  await expect(text(provider, 'Harbour Loft')).toBeVisible();
  await expect(text(host, 'Waiting to join')).toHaveCount(0);

  await press(host, /^Inês Costa/);
  await press(host, 'Edit');
  await host.getByRole('switch', { name: 'Messages' }).click();
  await press(host, 'Save');
  await expect(provider.getByRole('tab', { name: /Inbox/ })).toBeVisible();

  await press(host, 'Revoke access');
  await host.getByRole('dialog').getByRole('button', { name: 'Revoke access' }).click();
  await expect(text(provider, 'Email me a code')).toBeVisible();
  await expect(text(provider, 'your access has ended')).toBeVisible();

  await press(host, /Harbour Loft.*4821/);
  await field(host, 'Door code').fill('9055');
  await press(host, 'Save');
  await expect(text(host, /has seen none of today’s door codes/)).toBeVisible();
});

test('taking away an apartment clears it from the open app and the stored cache', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const loft = await addApartment(owner, { doorCode: '#4821#' });
  const studio = await addApartment(owner, { name: 'Garden Studio' });
  await addPhoto(owner, loft);
  const provider = await newMember(server, owner, { apartmentIds: [loft.id, studio.id] });
  const page = await device({ as: provider, at: 'apartments' });
  const readPhotoCache = () => readIndexedDb(page, `innlet.photos.${provider.memberId}`, 'files');
  await expect.poll(() => readRecordCache(page)).toContain('#4821#');
  await expect.poll(readPhotoCache).not.toEqual([]);

  await owner.patch(`/members/${provider.memberId}`, { apartmentIds: [studio.id] });

  await expect(text(page, 'Harbour Loft')).toHaveCount(0);
  await expect(text(page, 'Garden Studio')).toBeVisible();
  await expect.poll(() => readRecordCache(page)).not.toMatch(/#4821#|Harbour Loft/);
  await expect.poll(readPhotoCache).toEqual([]);
});

test('taking away a permission clears its data from the open app and the stored cache', async ({
  server,
  device,
}) => {
  const { owner, apartment, booking } = await newStay(server, { channels: ['sms'] });
  await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'The key is under the mat' });
  const provider = await newMember(server, owner, {
    apartmentIds: [apartment.id],
    canSeeGuestContact: true,
    canSeeDocuments: true,
    canSeeMessages: true,
  });
  const restrictedValues = [LUCIA.guestEmail, LUCIA.guestPhone, 'The key is under the mat'];
  const page = await device({ as: provider, at: `bookings/${booking.id}` });
  await expect(text(page, LUCIA.guestEmail)).toBeVisible();
  for (const value of restrictedValues) await expect.poll(() => readRecordCache(page)).toContain(value);

  await owner.patch(`/members/${provider.memberId}`, { canSeeGuestContact: false, canSeeMessages: false });

  for (const value of restrictedValues) {
    await expect(page.getByText(value)).toHaveCount(0);
    await expect.poll(() => readRecordCache(page)).not.toContain(value);
  }
  await expect(text(page, LUCIA.guestName).first()).toBeVisible();
});

test('an invite to a second workspace is joined from the bell, and survives a reload', async ({
  server,
  device,
}) => {
  const provider = await newMember(server, await newOwner(server));
  const page = await device({ as: provider, at: 'attention' });
  const secondOwner = await newOwner(server);
  await secondOwner.patch(`/workspaces/${secondOwner.workspaceId}`, { name: 'Sintra Cottages' });
  const cottage = await addApartment(secondOwner, { name: 'Fern Cottage' });
  await secondOwner.post('/members', { email: provider.email, apartmentIds: [cottage.id] });
  await page.reload();

  await press(page, /^Sintra Cottages/);
  await press(page, /^Sintra Cottages.*Invited/);
  await press(page, /^Join/);
  await expect(text(page, 'You are now in Sintra Cottages')).toBeVisible();
  await page.goto('./apartments');
  await expect(text(page, 'Fern Cottage')).toBeVisible();
});

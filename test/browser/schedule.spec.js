import { expect, field, press, test, text } from '../support/browser.js';
import { jpeg } from '../support/pictures.js';
import { addApartment, addBooking, loadAll, LUCIA, newMember, newStay } from '../support/workspace.js';

// 11:30 in Lisbon.
test.use({ startsAt: '2027-07-15T10:30:00Z' });

/** Lucía's stay ends today, and its clean is unassigned. */
async function createCheckOut(server) {
  const { owner, apartment, booking } = await newStay(server, { channels: [], inDays: -4 });
  const [task] = (await loadAll(owner)).tasks;
  const addProvider = (fields) => newMember(server, owner, { apartmentIds: [apartment.id], ...fields });
  return { owner, apartment, booking, task, addProvider };
}

async function createAssignedClean(server, permissions) {
  const fixture = await createCheckOut(server);
  const provider = await fixture.addProvider({ displayName: 'Inês Costa', ...permissions });
  await fixture.owner.patch(`/tasks/${fixture.task.id}`, { assigneeId: provider.memberId });
  return { ...fixture, provider };
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('acceptance check 5: a provider sees one apartment’s tasks and stock, and no phone number or document', async ({
  server,
  device,
}) => {
  const { owner, apartment, booking, provider } = await createAssignedClean(server);
  const otherApartment = await addApartment(owner, { name: 'Tile House' });
  await addBooking(server, owner, { apartmentId: otherApartment.id, inDays: -4 });
  await owner.post('/stock-items', {
    apartmentId: apartment.id,
    name: 'Bath towels',
    quantity: 1,
    minimum: 4,
  });
  await owner.post('/stock-items', {
    apartmentId: otherApartment.id,
    name: 'Firewood',
    quantity: 1,
    minimum: 4,
  });
  const passport = await owner.upload(
    { bookingId: booking.id, kind: 'passport' },
    await jpeg('navy'),
    'id-scan.jpg',
  );
  const forbiddenText = new RegExp(`Tile House|Firewood|900 ?101|id-scan|${LUCIA.guestEmail}`);

  const page = await device({ as: provider });
  await expect(text(page, '1 job today')).toBeVisible();
  await press(page, /Harbour Loft/);
  await press(page, /Count the stock/);
  await expect(text(page, 'Bath towels').first()).toBeVisible();
  // Covered screens stay in the page, so this checks the schedule and the task too.
  await expect(page.locator('body')).not.toContainText(forbiddenText);

  await page.goto(`./bookings/${booking.id}`);
  await expect(text(page, 'Hello, Inês')).toBeVisible();
  await openTab(page, 'Apartments');
  await openTab(page, 'Shopping');
  await expect(page.getByRole('checkbox', { name: /Bath towels/ })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(forbiddenText);

  await page.goto(`./stock/${otherApartment.id}`);
  await expect(text(page, 'Not found')).toBeVisible();
  expect((await page.request.get(`/media/${passport.id}`)).status()).toBe(404);
  expect(JSON.stringify(await loadAll(provider))).not.toMatch(forbiddenText);
});

test('acceptance check 8: a note and a finished task are pending offline, then reach the other members', async ({
  server,
  device,
}) => {
  const { owner, task, provider } = await createAssignedClean(server);
  const providerPage = await device({ as: provider, at: `tasks/${task.id}` });
  const page = await device({ as: owner, at: `tasks/${task.id}` });
  await press(page, /Lucía Ortega/);
  await page.context().setOffline(true);

  await press(page, 'Add note');
  await field(page, 'Note').fill('The keys are in the letterbox');
  await page.getByRole('switch', { name: 'Share with providers' }).click();
  await press(page, 'Save');
  await expect(text(page, 'Pending')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Mark done');
  // The task screen also shows the shared note.
  await expect(text(page, 'Pending')).toHaveCount(2);
  await expect(text(page, 'Offline · 2 changes waiting for connection')).toBeVisible();
  await expect(text(providerPage, 'To do')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(providerPage, 'The keys are in the letterbox')).toBeVisible();
  await expect(text(providerPage, /^Done$/)).toBeVisible();
  await expect(text(page, 'Pending')).toHaveCount(0);
});

import moment from 'moment-timezone';
import { bubble, choose, expect, field, press, test, text } from '../support/browser.js';
import {
  getCalendarRow,
  getStayBar,
  getStayButton,
  getStayLabel,
  SOURCE_COLORS,
} from '../support/calendar.js';
import { createAccount, createConnectedAccount, createPlatformStay } from '../support/channel-manager.js';
import { addTemplate } from '../support/scheduling.js';

async function submitKey(page, { apiKey, apiSecret }) {
  await field(page, 'API key').fill(apiKey);
  await field(page, 'API secret').fill(apiSecret);
  await press(page, 'Check and connect');
}

const getCleaningDot = (page) =>
  getCalendarRow(page, 'Harbour Loft').getByRole('button', { name: /^Cleaning/ });

test('acceptance check 2: a new booking in the channel manager shows in its source colour, with a clean at checkout', async ({
  server,
  device,
}) => {
  const { owner, account, buildStay, listRecords } = await createConnectedAccount(server);
  const page = await device({ as: owner });
  await expect(getCalendarRow(page, 'Harbour Loft')).toBeAttached();

  const { checkOut } = await account.createBooking(buildStay({ inDays: 0, source: 'platformB' }));
  await expect(getStayBar(page, 'Lucía Ortega')).toHaveCSS('background-color', SOURCE_COLORS.platformB);
  await expect(getCleaningDot(page)).toBeVisible();
  expect(await getCleaningDot(page).boundingBox()).toMatchObject({ width: 44, height: 44 });
  const dueAt = moment.tz(`${checkOut} 11:00`, 'Europe/Lisbon').toISOString();
  expect(await listRecords('tasks')).toMatchObject([{ type: 'cleaning', status: 'todo', dueAt }]);
});

test('acceptance check 4: a cancellation there strikes the stay through, removes its message and cancels its task', async ({
  server,
  device,
}) => {
  const { owner, account, external, listRecords } = await createPlatformStay(server, { inDays: 3 });
  await addTemplate(owner, { channels: ['platform'] });
  const calendar = await device({ as: owner });
  const scheduled = await device({ as: owner, at: 'scheduled' });
  await expect(text(scheduled, 'Lucía Ortega')).toBeVisible();
  await expect(getCleaningDot(calendar)).toBeVisible();

  await account.cancelBooking(external.id);
  await expect(getStayLabel(calendar, 'Lucía Ortega')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(getCleaningDot(calendar)).toHaveCount(0);
  await expect(text(scheduled, 'Lucía Ortega')).toHaveCount(0);
  expect(await listRecords('messages')).toEqual([]);
  expect(await listRecords('tasks')).toMatchObject([{ status: 'cancelled' }]);
});

test('acceptance check 10: a guest’s platform message shows as received, and is answered there', async ({
  server,
  device,
}) => {
  const { owner, account, external, booking } = await createPlatformStay(server);
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await expect(text(page, 'No messages yet')).toBeVisible();

  await account.writeAsGuest(external.id, '¿Hay parking?');
  await expect(bubble(page, '¿Hay parking?')).toContainText(/Airbnb.*Received/);
  await field(page, 'Message').fill('Sí, en la plaza');
  await press(page, 'Send');
  await expect(bubble(page, 'Sí, en la plaza')).toContainText(/Airbnb.*Sent/);
  expect(account.sent).toMatchObject([{ body: 'Sí, en la plaza' }]);
});

test('onboarding connects, imports the chosen properties, and ends on the calendar with a checklist', async ({
  server,
  device,
}) => {
  const { owner, account, buildStay } = await createAccount(server);
  account.addProperty({ name: 'Family home' });
  account.storeBooking(buildStay({ inDays: 0 }));
  const page = await device({ as: owner });
  await press(page, 'Connect Smoobu');
  await submitKey(page, { ...account.credentials, apiSecret: 'wrong' });
  await expect(text(page, 'does not accept this key and secret')).toBeVisible();
  await submitKey(page, account.credentials);

  await choose(page, /^Family home/, 'Never import');
  await press(page, 'Import 1 property');
  await expect(text(page, '1 of 1 imported · 1 booking')).toBeVisible();
  await press(page, 'Open the calendar');
  await expect(getStayButton(page, 'Lucía Ortega')).toBeVisible();
  await expect(getCalendarRow(page, 'Family home')).toHaveCount(0);

  await press(page, /^Get set up: 1 of 4 done/);
  await press(page, /^Turn on an automatic message/);
  await expect(text(page, 'Nothing is sent until you add it')).toBeVisible();
});

test('a refused key shows a banner that leads to the fix, and the missed booking arrives', async ({
  server,
  device,
}) => {
  const { owner, account, buildStay } = await createConnectedAccount(server);
  const page = await device({ as: owner });
  account.credentials = { apiKey: 'new-key', apiSecret: 'new-secret' };
  await account.createBooking(buildStay({ inDays: 0 }));
  await expect(text(page, 'Smoobu is disconnected')).toBeVisible();

  await press(page, 'Reconnect');
  await press(page, 'Enter a new key');
  await submitKey(page, account.credentials);
  await expect(text(page, /^Connected$/)).toBeVisible();
  await press(page, 'Back');
  await expect(getStayButton(page, 'Lucía Ortega')).toBeVisible();
  await expect(text(page, 'Smoobu is disconnected')).toHaveCount(0);
});

test('a booking for a property that is not imported is found from the bell, and imported', async ({
  server,
  device,
}) => {
  const { owner, account, buildStay } = await createConnectedAccount(server);
  const { id: propertyId } = account.addProperty({ name: 'Tile House' });
  await account.createBooking(buildStay({ inDays: 0, propertyId }));
  const page = await device({ as: owner });
  await press(page, /^Attention.*1/);
  await press(page, /Tile House.*1 booking is not on your calendar yet/);
  await press(page, 'Import 2 properties');
  await press(page, 'Open the calendar');
  await expect(getCalendarRow(page, 'Tile House')).toContainText('Lucía Ortega');
});

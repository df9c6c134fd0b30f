import moment from 'moment-timezone';
import { bubble, expect, field, press, test, text } from '../support/browser.js';
import { getCalendarRow, getStayBar, getStayLabel, SOURCE_COLORS } from '../support/calendar.js';
import { createConnectedAccount, createPlatformStay } from '../support/channel-manager.js';
import { addTemplate } from '../support/scheduling.js';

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
  const page = await device({ as: owner });
  await expect(getCleaningDot(page)).toBeVisible();
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await press(page, /^Scheduled/);
  await expect(text(page, 'Lucía Ortega')).toBeVisible();

  await account.cancelBooking(external.id);
  await expect(text(page, 'Lucía Ortega')).toHaveCount(0);
  await press(page, 'Back');
  await page.getByRole('tab', { name: /^Calendar/ }).click();
  await expect(getStayLabel(page, 'Lucía Ortega')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(getCleaningDot(page)).toHaveCount(0);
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

import { bubble, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addTemplate, automaticMessages, bodiesOf } from '../support/scheduling.js';
import { addBooking, newStay } from '../support/workspace.js';

// 17:00 in Lisbon.
test.use({ startsAt: '2027-07-10T16:00:00Z' });

test('acceptance check 3: a Spanish message is queued 24 hours before 15:00 on check-in day', async ({
  server,
  device,
}) => {
  const { owner, booking } = await newStay(server, { inDays: 5 });
  await addTemplate(owner);
  const page = await device({ as: owner, at: `inbox/${booking.id}`, timezoneId: 'Asia/Tokyo' });
  await expect(bubble(page, 'Código 4821')).toContainText(/Queued for Wed 14 Jul( 2027)?, 15:00 in Lisbon/);
  expect(await automaticMessages(owner)).toMatchObject([
    { status: 'queued', language: 'es', scheduledAt: '2027-07-14T14:00:00.000Z' },
  ]);

  await test.step('the stay moves two days, and its message moves', async () => {
    await owner.patch(`/bookings/${booking.id}`, { checkIn: '2027-07-17', checkOut: '2027-07-21' });
    await expect(bubble(page, 'Código 4821')).toContainText('Queued for Fri 16 Jul');
  });
  await test.step('cancelling the booking removes it', async () => {
    await press(page, 'Booking');
    await press(page, 'Booking options');
    await press(page, 'Cancel booking');
    await page
      .getByRole('alertdialog')
      .or(page.getByRole('dialog'))
      .getByRole('button', { name: 'Cancel booking' })
      .click();
    await expect.poll(() => automaticMessages(owner)).toEqual([]);
    await press(page, 'Back');
    await expect(text(page, 'No messages yet')).toBeVisible();
    await expect(bubble(page, 'Código 4821')).toHaveCount(0);
  });
});

test('a message that a last-minute booking missed is listed as skipped, and can be sent', async ({
  server,
  device,
}) => {
  const { owner, apartment, sms } = await newStay(server, { inDays: 5 });
  await addTemplate(owner);
  await addBooking(server, owner, {
    apartmentId: apartment.id,
    inDays: 0,
    guestName: 'Yuki Tanaka',
    guestLanguage: 'ja',
  });
  const page = await device({ as: owner, at: 'scheduled', ...DESKTOP });
  await press(page, /Yuki Tanaka.*Its time had already passed/);
  await press(page, 'Send now');
  await expect.poll(() => bodiesOf(sms)).toEqual(['暗証番号は4821です。']);
  await expect(text(page, 'Its time had already passed')).toHaveCount(0);
});

test('the empty Scheduled list leads to the templates in the wide layout', async ({ server, device }) => {
  const { owner } = await newStay(server, { channels: [] });
  const page = await device({ as: owner, at: 'scheduled', ...DESKTOP });
  await press(page, 'Open templates');
  await expect(text(page, 'Write it once')).toBeVisible();
});

test('a message that goes while it is being edited says so, and keeps what was typed', async ({
  server,
  device,
}) => {
  const { owner } = await newStay(server, { inDays: 5 });
  await addTemplate(owner);
  const [message] = await automaticMessages(owner);
  const page = await device({ as: owner, at: `scheduled/${message.id}` });
  await field(page, 'What the guest gets').fill('Una nota larga');
  await owner.post(`/messages/${message.id}/send-now`, {});
  await expect(text(page, 'This message has already gone.')).toBeVisible();
  await expect(field(page, 'What the guest gets')).toHaveValue('Una nota larga');
});

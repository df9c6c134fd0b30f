import { bubble, expect, press, test, text } from '../support/browser.js';
import { addTemplate, automaticMessages } from '../support/scheduling.js';
import { newStay } from '../support/workspace.js';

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

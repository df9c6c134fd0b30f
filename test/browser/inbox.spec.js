import { bubble, choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addBooking, LUCIA, newStay, untilStatus } from '../support/workspace.js';

const DAY_MS = 86_400_000;

test('a search finds a message that the device never had, and opens the thread on it', async ({
  server,
  device,
}) => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  const write = (body) => sms.guestWrites({ from: LUCIA.guestPhone, body });
  await write('Olvidé mi bufanda');
  for (let n = 1; n <= 15; n++) await write(`Mensaje ${n}`);
  await server.pass(20 * DAY_MS);

  const page = await device({ as: owner, at: 'inbox' });
  await page.getByRole('searchbox').fill('OLVIDE');
  await press(page, /Olvidé mi bufanda/);
  await expect(bubble(page, 'Olvidé mi bufanda')).toBeInViewport();
});

test('a wrong link is undone, and the stranger’s conversation removed', async ({ server, device }) => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  await sms.guestWrites({ from: '+447700900555', body: 'Cheap loans' });
  await server.settle();
  const page = await device({ ...DESKTOP, as: owner, at: 'inbox' });
  await press(page, 'Unmatched, 1');
  await press(page, /Cheap loans/);
  await choose(page, 'Link', LUCIA.guestName);
  await expect(text(page, 'Every sender has a booking')).toBeVisible();

  await choose(page, 'More', 'Unlink +44 7700 900555');
  await press(page, 'Unlink');
  await expect(text(page, 'No messages yet')).toBeVisible();
  await press(page, /Cheap loans/);
  await choose(page, 'More', 'Remove conversation');
  await press(page, 'Remove');
  await expect(text(page, 'Every sender has a booking')).toBeVisible();
  await expect(text(page, 'Choose a conversation')).toBeVisible();
});

test('a first message that is still a draft is listed, and a returning guest is known', async ({
  server,
  device,
}) => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  await addBooking(server, owner, { apartmentId: apartment.id, inDays: -300 });
  const page = await device({ as: owner, at: 'inbox' });
  await choose(page, 'Write to a guest', LUCIA.guestName);
  await expect(text(page, 'Stayed with you once before')).toBeVisible();
  await field(page, 'Message').fill('Bienvenida de nuevo');
  await press(page, 'Back');
  await press(page, /Draft: Bienvenida de nuevo/);
  await expect(field(page, 'Message')).toHaveValue('Bienvenida de nuevo');
});

test('outside the 24 hours, WhatsApp takes an approved template and no free text', async ({
  server,
  device,
}) => {
  const { owner, booking, messenger } = await newStay(server, { channels: ['messenger'], guestEmail: null });
  await messenger.guestWrites({
    from: LUCIA.guestPhone,
    body: 'Hola',
    at: new Date(Date.now() - 2 * DAY_MS),
  });
  const bodies = { es: 'Hola {guest_first_name}, te esperamos mañana en el apartamento.' };
  await owner.post('/templates', { name: 'See you', channels: ['messenger'], bodies });
  await owner.post('/approvals', { name: 'See you', language: 'es', body: bodies.es });
  await server.settle();

  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await expect(text(page, /for 24 hours after the guest last wrote/)).toBeVisible();
  await choose(page, 'Use a template', 'See you');
  await expect(text(page, /Approved by WhatsApp/)).toBeVisible();
  await press(page, 'Send');
  await expect(bubble(page, 'te esperamos mañana')).toContainText(/WhatsApp.*Delivered/);
});

test('a list under another screen draws no further rows', async ({ server, device }) => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  for (let n = 200; n < 240; n++) await sms.guestWrites({ from: `+447700900${n}`, body: `Offer ${n}` });
  await server.settle();
  const page = await device({ as: owner, at: 'inbox' });
  await press(page, /Offer 239/);
  await press(page, 'No reply needed');
  await expect(text(page, 'Marked as handled')).toBeVisible();
  expect(await page.getByText(/^Offer/).count()).toBeLessThan(30);
});

test('a mail shows its subject and files, with the history folded', async ({ server, device }) => {
  const { owner, booking, email } = await newStay(server, { channels: ['email'] });
  const mail = { bookingId: booking.id, channel: 'email', subject: 'Llegada', body: '¿A qué hora?' };
  await untilStatus(owner, await owner.post('/messages', mail), 'sent');
  await email.guestWrites({ from: LUCIA.guestEmail, body: 'A las tres' });
  const from = `From: ${LUCIA.guestEmail}`;
  await email.guestWrites({ raw: `${from}\nContent-Type: application/pdf; name="billete.pdf"\n\n%PDF` });
  await email.guestWrites({ raw: `${from}\nAuto-Submitted: auto-replied\n\nDe vacaciones` });

  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await expect(bubble(page, 'De vacaciones')).toContainText('Automatic reply');
  await expect(bubble(page, 'billete.pdf')).toBeVisible();
  await expect(text(page, 'No reply needed')).toBeInViewport();
  const reply = bubble(page, 'A las tres');
  await expect(reply).toContainText('Re: Llegada');
  await expect(reply).not.toContainText('¿A qué hora?');
  await press(page, 'Quoted text');
  await expect(reply).toContainText('¿A qué hora?');
});

import { bubble, expect, press, test, text } from '../support/browser.js';
import { LUCIA, newStay, untilStatus } from '../support/workspace.js';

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

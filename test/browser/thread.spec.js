import { bubble, choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { LUCIA, newStay } from '../support/workspace.js';

test('acceptance check 9: a template for SMS then email reaches a guest with no phone by email', async ({
  server,
  device,
}) => {
  const { owner, booking, sms, email } = await newStay(server, { guestPhone: null });
  await owner.post('/templates', {
    name: 'Way in',
    channels: ['sms', 'email'],
    bodies: { es: 'Código {door_code}' },
  });
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await choose(page, 'Templates', 'Way in');
  await press(page, 'Send');

  await expect(bubble(page, 'Código 4821')).toContainText(/Email.*Sent.*SMS: The guest has no phone number/);
  expect([sms.sent, email.sent.map(({ to }) => to)]).toEqual([[], [LUCIA.guestEmail]]);
});

test('the picker says why a channel can’t be used, and leads to the mending', async ({ server, device }) => {
  const { owner, booking } = await newStay(server, { guestPhone: null });
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await press(page, 'Channel: Email');
  await press(page, 'Add');
  await field(page, 'Phone').fill('600 11');
  await press(page, 'Save');
  await expect(text(page, 'This is not a complete phone number.')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await field(page, 'Phone').fill('600 11 22 33');
  await press(page, 'Country code');
  await page.getByRole('dialog').getByRole('searchbox').fill('espana');
  await text(page, 'Spain').click();
  await press(page, 'Save');
  await press(page, 'Channel: SMS');
  await expect(page.getByRole('dialog')).toContainText(
    /for 24 hours after the guest last wrote.*\+34 600 11 22 33/,
  );
});

test('a failed message says why, and can be retried', async ({ server, device }) => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  sms.failNext('late');
  await field(page, 'Message').fill('Hola');
  await press(page, 'Send');
  await expect(bubble(page, 'Hola')).toContainText(/Failed.*could not be reached/);
  await press(page, 'Retry');
  await expect(bubble(page, 'Hola')).toContainText('Delivered');
});

test('a message written offline waits, survives a reload, and goes once', async ({ server, device }) => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await field(page, 'Message').fill('Hola');
  await press(page, 'Send');
  await expect(bubble(page, 'Hola')).toContainText('Delivered');

  await page.context().setOffline(true);
  await field(page, 'Message').fill('Ya voy');
  await press(page, 'Send');
  await expect(bubble(page, 'Ya voy')).toContainText('Waiting for connection');

  // The app's own files load, as on a phone, and the server stays out of reach.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await expect(bubble(page, 'Ya voy')).toContainText('Waiting for connection');
  await page.unrouteAll();
  await expect(bubble(page, 'Ya voy')).toContainText('Delivered');
  expect(sms.sent.map(({ body }) => body)).toEqual(['Hola', 'Ya voy']);
});

test('a stranger’s message is counted as unread until opened, and can be linked to a stay', async ({
  server,
  device,
}) => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'], guestPhone: null });
  const page = await device({ ...DESKTOP, as: owner, at: 'inbox' });
  await sms.guestWrites({ from: '+447700900555', body: 'Soy Lucía' });
  await expect(page.getByRole('tab', { name: /Inbox.*1/ })).toBeVisible();
  await press(page, /Soy Lucía/);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await choose(page, 'Link', LUCIA.guestName);
  await expect(page).toHaveURL(`./inbox/${booking.id}`);
  await expect(bubble(page, 'Soy Lucía')).toContainText('Received');
  await expect(page.getByRole('complementary')).toContainText('+44 7700 900555');
});

test('an enquiry becomes a booking that keeps its sender and messages', async ({ server, device }) => {
  const { owner, messenger } = await newStay(server, { channels: ['messenger'], inDays: 10 });
  await messenger.guestWrites({ from: '+447700900555', name: 'Chloé', body: 'Is it free tonight?' });
  const page = await device({ as: owner, at: 'inbox' });
  await press(page, /^Chloé/);
  await press(page, 'Link');
  await press(page, 'Add booking');
  await press(page, 'Save');
  await expect(bubble(page, 'Is it free tonight?')).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Chloé.*Harbour Loft/ })).toBeVisible();
});

import { bubble, choose, DESKTOP, expect, press, test } from '../support/browser.js';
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

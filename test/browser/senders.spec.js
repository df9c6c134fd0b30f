import { DESKTOP, expect, field, press, test, text, WEB_ROOT } from '../support/browser.js';
import { startTestServer } from '../support/server.js';
import { submitSender } from '../support/senders.js';
import { newOwner, newStay } from '../support/workspace.js';

test('a wrong password shows beside its field, and the right one leads to a test and its reply', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const mailbox = server.standIns.mail.openAccount('marta');
  const { smtp, imap } = mailbox.credentials;
  const page = await device({ ...DESKTOP, as: owner, at: 'settings' });
  await press(page, /^Email/);
  await submitSender(page, 'email', { smtp: { ...smtp, password: 'wrong' }, imap });
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await expect(text(page, 'does not accept this user name and password')).toBeInViewport();
  await press(page, /^SMS/);
  await press(page, 'Keep editing');

  await field(page, 'Password').fill(smtp.password);
  await press(page, 'Check and connect');
  await press(page, 'Send a test');
  const outcome = page.getByRole('status').filter({ hasText: 'Test at' });
  await expect(outcome).toContainText('Sent');
  await mailbox.guestWrites({ from: owner.email, body: 'Got it' });
  await expect(outcome).toContainText(/Delivered.*Your reply came back.*Got it/);
  await expect(page.getByRole('tab', { name: 'Attention', exact: true })).toBeVisible();
});

test('a failing sender is found from the bell, says why, and is mended there', async ({ server, device }) => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  sms.revoke();
  await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'Hola' });
  const page = await device({ as: owner, at: 'inbox' });
  await press(page, /^Attention.*2/);
  await press(page, /Messages are not going out/);
  await expect(text(page, 'no longer accepts your sign-in details')).toBeVisible();
  await press(page, 'Update');
  await submitSender(page, 'sms', server.standIns.sms.openAccount('new').credentials);
  await expect(text(page, /^Connected$/)).toBeVisible();

  await press(page, 'Back');
  await press(page, /Lucía Ortega/);
  await press(page, 'Retry');
  await press(page, 'Back');
  await expect(text(page, 'All clear')).toBeVisible();
});

test.describe('on a server with no messenger address', () => {
  test.use({
    async server({}, provide) {
      const server = await startTestServer({ settings: { MESSENGER_API_URL: '' }, webRoot: WEB_ROOT });
      await provide(server);
      await server.close();
    },
  });

  test('WhatsApp says that it is not offered', async ({ server, device }) => {
    const page = await device({ as: await newOwner(server), at: 'settings' });
    await press(page, /WhatsApp.*Not offered on this server/);
    await expect(text(page, 'Ask whoever runs your Innlet server')).toBeVisible();
    await expect(field(page, 'Access token')).toHaveCount(0);
  });
});

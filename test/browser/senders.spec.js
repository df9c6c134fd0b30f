import { DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { submitSender } from '../support/senders.js';
import { newOwner } from '../support/workspace.js';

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

import { lastCodeFor } from '../../dev/accounts.js';
import { expect, field, press, test, text } from '../support/browser.js';
import { newEmail, newStay } from '../support/workspace.js';

async function askForCode(page, email) {
  await field(page, 'Email').fill(email);
  await press(page, 'Email me a code');
  await expect(text(page, 'Check your email')).toBeVisible();
}

test('acceptance check 12: an unapproved account sees the pending screen and no data', async ({
  server,
  device,
}) => {
  await newStay(server, { channels: [] });
  const email = newEmail('ana');
  const page = await device();
  await press(page, 'Request access');
  await field(page, 'Your name').fill('Ana Reis');
  await field(page, 'Business name').fill('Casa Ana');
  await field(page, 'Email').fill(email);
  await field(page, 'Number of apartments').fill('3');
  await press(page, 'Send request');
  await press(page, 'Back to sign-in');

  await askForCode(page, email);
  await field(page, 'Code').fill(lastCodeFor(server, email));
  await expect(text(page, 'Waiting for approval')).toBeVisible();
  await page.goto('./inbox');
  await expect(text(page, 'Email me a code')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await server.operator.approve(email);
  await askForCode(page, email);
  await field(page, 'Code').fill(lastCodeFor(server, email));
  await expect(text(page, 'No conversations yet')).toBeVisible();
});

test('a wrong code is explained, a pasted one works, and the link that was opened is kept', async ({
  server,
  device,
}) => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const page = await device({ at: `inbox/${booking.id}` });
  await askForCode(page, ` ${owner.email.toUpperCase()} `);
  const code = lastCodeFor(server, owner.email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'That’s not the code')).toBeVisible();

  await field(page, 'Code').fill(`${code} is your Innlet code`);
  await expect(text(page, 'No messages yet')).toBeVisible();
  await page.reload();
  await expect(text(page, 'No messages yet')).toBeVisible();
});

test('a second tab offers to take over, and the first gives way', async ({ server, device }) => {
  const { owner } = await newStay(server, { channels: [] });
  const first = await device({ as: owner, at: 'inbox' });
  await expect(text(first, 'No conversations yet')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('./inbox');
  await press(second, 'Use here');
  await expect(text(second, 'No conversations yet')).toBeVisible();
  await expect(text(first, 'Open in another tab')).toBeVisible();
});

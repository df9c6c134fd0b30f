import { bubble, DESKTOP, expect, press, test, text } from '../support/browser.js';
import { addTemplate, automaticMessages, HOUR, passTimeOf } from '../support/scheduling.js';
import { LUCIA, newStay } from '../support/workspace.js';

test.use({ startsAt: '2027-07-14T17:00:00Z' });

test('an alert’s link opens the thread, and Back leads to the inbox', async ({ server, device }) => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  await sms.guestWrites({ from: LUCIA.guestPhone, body: '¿Hay cuna?' });
  await server.pass(HOUR / 4);
  const [link] = server.standIns.mail.serverMail.at(-1).body.match(/http\S+/);
  const page = await device({ as: owner, at: link.split('/app/')[1] });
  await expect(bubble(page, '¿Hay cuna?')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL('./inbox');
});

test('in the split view, each item opens beside the list with its subject in view', async ({
  server,
  device,
}) => {
  const { owner, apartment } = await newStay(server, { channels: ['sms'], inDays: 2 });
  await addTemplate(owner);
  const [message] = await automaticMessages(owner);
  await passTimeOf(server, message);
  const page = await device({ ...DESKTOP, as: owner, at: 'attention' });
  await expect(text(page, 'All clear')).toBeVisible();

  await owner.patch(`/apartments/${apartment.id}`, { doorCode: '9902' });
  await owner.patch(`/workspaces/${owner.workspaceId}`, { automaticPaused: true });
  await press(page, /Automatic sending is paused/);
  await page.getByRole('switch', { name: /Pause/ }).click();
  await expect(text(page, '1 thing needs you')).toBeVisible();
  await press(page, /Lucía Ortega.*changed after you wrote/);
  await expect(text(page, 'The guest has old details')).toBeInViewport();
});

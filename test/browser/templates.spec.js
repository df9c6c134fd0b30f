import { choose, expect, field, press, test, text } from '../support/browser.js';
import { loadAll, newStay } from '../support/workspace.js';

test('a host writes an automatic template, with a placeholder put in at the cursor', async ({
  server,
  device,
}) => {
  const { owner } = await newStay(server, { inDays: 5 });
  const page = await device({ as: owner, at: 'templates' });
  await press(page, 'New template');
  await field(page, 'Name').fill('Way in');
  await choose(page, /Sent by hand/, 'Before check-in');
  await field(page, 'Hours').fill('3');
  await press(page, 'Done');
  await expect(text(page, /This queues 1 message.*12:00 in Lisbon/)).toBeVisible();
  await press(page, /WhatsApp → SMS/);
  await press(page, 'Try SMS earlier');
  await press(page, 'Done');

  await field(page, 'Message in English').fill('Welcome!');
  await choose(page, 'Add language', 'Español');
  await field(page, 'Message in Spanish').pressSequentially('Hola .');
  await page.keyboard.press('ArrowLeft');
  await press(page, 'First name');
  await page.keyboard.type(', wifi ');
  await press(page, 'Wifi');
  await expect(text(page, 'Hola Lucía, wifi .')).toBeVisible();
  await expect(text(page, '{wifi} is empty for Harbour Loft.')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Yes, send late');

  await expect(text(page, 'English, Spanish')).toBeVisible();
  await server.settle();
  const { templates, messages } = await loadAll(owner);
  expect(templates).toMatchObject([
    { offsetHours: -3, sendLate: true, channels: ['sms', 'messenger', 'email'] },
  ]);
  expect(messages).toMatchObject([{ status: 'queued', language: 'es' }]);
});

import { bubble, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { addTemplate, HOUR } from '../support/scheduling.js';
import { addBooking, LUCIA, newStay } from '../support/workspace.js';

test.use({ startsAt: '2027-07-14T17:00:00Z' });

test('the banner tells of a new message, but not on opening, nor for the thread in view', async ({
  server,
  device,
}) => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  const write = (body) => sms.guestWrites({ from: LUCIA.guestPhone, body });
  await write('Hola');
  await server.settle();
  const page = await device({ as: owner });
  const banners = page.getByRole('button', { name: /^New message/ });
  await expect(page.getByRole('button', { name: /^Attention.*1/ })).toBeVisible();
  // Counted at once, since a banner would go by itself while an assertion waited.
  expect(await banners.count()).toBe(0);

  await write('¿Hay cuna?');
  await press(page, 'New message from Lucía Ortega');
  await expect(bubble(page, '¿Hay cuna?')).toBeVisible();
  await write('¿Y trona?');
  await expect(bubble(page, '¿Y trona?')).toBeVisible();
  expect(await banners.count()).toBe(0);
});

test('a missing door code shows when its message is near, and a missed message at once', async ({
  server,
  device,
}) => {
  const { owner, apartment, sms } = await newStay(server, { channels: ['sms'], inDays: 4 });
  await owner.patch(`/apartments/${apartment.id}`, { doorCode: '' });
  await addTemplate(owner);
  const page = await device({ ...DESKTOP, as: owner, at: 'attention' });
  await expect(text(page, 'All clear')).toBeVisible();

  await server.pass(24 * HOUR);
  await page.reload();
  await press(page, /Lucía Ortega.*Not filled in: Door code/);
  await press(page, 'Fill in');
  await field(page, 'Door code').fill('7310');
  await press(page, 'Save');
  await expect(field(page, 'What the guest gets')).toHaveValue('Código 7310');
  await press(page, 'Back');
  await expect(text(page, 'All clear')).toBeVisible();

  await addBooking(server, owner, {
    apartmentId: apartment.id,
    inDays: 0,
    checkOut: '2027-07-17',
    guestName: 'Pablo Ruiz',
    guestPhone: '+447700900102',
  });
  await press(page, /Pablo Ruiz.*Its time had already passed/);
  await press(page, /^Send now/);
  await expect(text(page, 'All clear')).toBeVisible();
  await expect.poll(() => sms.sent.map(({ body }) => body)).toEqual(['Código 7310']);

  await owner.patch(`/apartments/${apartment.id}`, { doorCode: '9902' });
  await owner.patch(`/workspaces/${owner.workspaceId}`, { automaticPaused: true });
  await press(page, /Automatic sending is paused/);
  await page.getByRole('switch', { name: /Pause/ }).click();
  await expect(text(page, '1 thing needs you')).toBeVisible();
  await press(page, /Pablo Ruiz.*changed after you wrote/);
  await expect(text(page, 'The guest has old details')).toBeInViewport();
});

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

test('a door code that went empty is flagged until the guest has the real one', async ({
  server,
  device,
}) => {
  const { owner, apartment, sms } = await newStay(server, { channels: ['sms'], inDays: 10 });
  await owner.patch(`/apartments/${apartment.id}`, { doorCode: '' });
  await addTemplate(owner, { sendLate: true });
  const guest = { guestName: 'Pablo Ruiz', guestPhone: '+447700900102' };
  await addBooking(server, owner, { ...guest, apartmentId: apartment.id, inDays: 0 });
  const page = await device({ as: owner, at: 'attention' });

  await press(page, /Pablo Ruiz.*went with no door code/);
  await field(page, 'Door code').fill('7310');
  await press(page, 'Save');
  await press(page, /Pablo Ruiz.*changed after you wrote/);
  await press(page, 'Send update by SMS');
  await expect.poll(() => sms.sent.at(-1).body).toContain('7310');
});

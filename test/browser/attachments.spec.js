import { createPhoto, sendFilesAsGuest } from '../support/attachments.js';
import { bubble, choose, expect, field, press, test } from '../support/browser.js';
import { newStay } from '../support/workspace.js';

test('a guest’s photo shows in the thread, and one attached offline is sent after a restart', async ({
  server,
  device,
}) => {
  const { owner, booking, messenger } = await newStay(server);
  const photo = await createPhoto();
  await sendFilesAsGuest(server, messenger, [photo], { body: '¿Es esta la puerta?' });
  const page = await device({ as: owner, at: `inbox/${booking.id}` });
  await expect(bubble(page, '¿Es esta la puerta?').getByRole('img').last()).toHaveJSProperty(
    'naturalWidth',
    60,
  );

  await page.context().setOffline(true);
  const fileChooser = page.waitForEvent('filechooser');
  await choose(page, 'Attach a photo or PDF', 'Choose files');
  await (await fileChooser).setFiles({ name: photo.fileName, mimeType: photo.mimeType, buffer: photo.bytes });
  await press(page, 'Channel: WhatsApp');
  await expect(page.getByRole('dialog')).toContainText('SMSThis channel can’t send photos or PDFs.');
  await page.getByRole('radio', { name: /WhatsApp/ }).click();
  await field(page, 'Message').fill('No, es la azul');
  await press(page, 'Send');
  await expect(bubble(page, 'No, es la azul')).toContainText('Waiting for connection');

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`./inbox/${booking.id}`);
  await expect(bubble(page, 'No, es la azul')).toContainText('Delivered');
  expect(messenger.sent).toMatchObject([{ body: 'No, es la azul', files: [{ fileName: 'door.jpg' }] }]);
});

import { expect, press, test } from '../support/browser.js';
import { addPhoto } from '../support/pictures.js';
import { newStay } from '../support/workspace.js';

test('a guest page opens from its booking, loads only from our server, and gives the code at a tap', async ({
  server,
  device,
}) => {
  const { owner, apartment, booking } = await newStay(server, { channels: [], inDays: -1 });
  await addPhoto(owner, apartment, { caption: 'Salón' });
  const app = await device({
    as: owner,
    at: `bookings/${booking.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(app, /^Guest page/);
  const origins = new Set();
  app.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  const [page] = await Promise.all([app.context().waitForEvent('page'), press(app, 'Open')]);

  await expect(page.getByRole('img', { name: 'Salón' })).toHaveJSProperty('naturalWidth', 60);
  const doorCode = page.getByRole('group', { name: 'Código de la puerta' });
  await expect(doorCode).toBeHidden();
  await press(page, 'Ver mis códigos');
  await expect(doorCode).toBeInViewport();
  await doorCode.getByRole('button', { name: 'Copiar' }).click();
  await expect(doorCode).toContainText('Copiado');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('4821');

  await page.locator('summary').click();
  await page.getByRole('link', { name: '日本語' }).click();
  await expect(page.getByRole('button', { name: '暗証番号を表示' })).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

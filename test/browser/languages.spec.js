import { lastCodeFor } from '../../dev/accounts.js';
import { choose, expect, field, press, test, text } from '../support/browser.js';
import { newEmail, newOwner } from '../support/workspace.js';

test('a cleaner’s device is in Portuguese from sign-in, until they choose German', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const { id, email } = await owner.post('/members', { email: newEmail('ines'), displayName: 'Inês Costa' });
  await server.settle();

  const page = await device({ locale: 'pt-PT' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
  await field(page, 'Email').fill(email);
  await press(page, 'Receber um código');
  await expect(text(page, 'Veja o seu email')).toBeVisible();
  const code = lastCodeFor(server, email);
  expect(server.standIns.mail.serverMail.at(-1).subject).toBe(`${code} é o seu código Innlet`);

  await field(page, 'Código').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'O código não é esse. Veja o nosso email mais recente.')).toBeVisible();
  await field(page, 'Código').fill(code);
  await expect(text(page, 'Olá, Inês')).toBeVisible();

  await choose(page, 'Menu', 'Definições');
  await choose(page, /^Idioma/, 'Deutsch');
  await expect(text(page, 'Verknüpfte Geräte')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect.poll(async () => (await owner.get(`/members/${id}`)).language).toBe('de');

  await press(page, 'Zurück');
  await expect(text(page, 'Hallo, Inês')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Hallo, Inês')).toBeVisible();
});

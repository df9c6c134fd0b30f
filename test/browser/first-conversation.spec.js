import { bubble, choose, DESKTOP, expect, field, press, test, text } from '../support/browser.js';
import { shownAs, submitSender } from '../support/senders.js';
import { LUCIA, newOwner } from '../support/workspace.js';

const WELCOME = 'Hola Lucía, el código de Harbour Loft es 4821.';

async function connectSenders(page, { messenger, sms, email }) {
  await choose(page, 'Menu', 'Settings');
  await press(page, /^WhatsApp/);
  await submitSender(page, 'messenger', messenger.credentials);
  await expect(text(page, 'One step left')).toBeVisible();
  await messenger.pointAt({
    webhookUrl: await shownAs(page, 'Webhook address'),
    verifyToken: await shownAs(page, 'Verify token'),
  });
  await expect(text(page, /^Connected$/)).toBeVisible();
  await press(page, 'Back');

  await press(page, /^SMS/);
  await submitSender(page, 'sms', sms.credentials);
  await sms.pointAt({ webhookUrl: await shownAs(page, 'Webhook address') });
  await press(page, 'Back');

  await press(page, /^Email/);
  await submitSender(page, 'email', email.credentials);
  await expect(text(page, /^Connected$/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
}

async function writeTemplate(page) {
  await choose(page, 'Menu', 'Templates');
  await press(page, 'New template');
  await field(page, 'Name').fill('Way in');
  await field(page, 'Message in English').fill(
    'Hello {guest_first_name}, the code for {apartment_name} is {door_code}.',
  );
  await choose(page, 'Add language', 'Español');
  await field(page, 'Message in Spanish').fill(
    'Hola {guest_first_name}, el código de {apartment_name} es {door_code}.',
  );
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Way in/ })).toBeVisible();
  await press(page, 'Back');
}

async function addApartmentAndGuest(page) {
  await press(page, 'Add apartment');
  await field(page, 'Name').fill('Harbour Loft');
  await field(page, 'Door code').fill('4821');
  await press(page, 'Save');

  await press(page, 'Add booking');
  await field(page, 'Phone').fill('+44 (0)7700 900101');
  await field(page, 'Name').fill(LUCIA.guestName);
  await field(page, 'Email').fill(LUCIA.guestEmail);
  await choose(page, /^Language/, 'Español');
  await press(page, 'Save');
  await press(page, 'Message');
}

test('from an empty workspace to a talk in Spanish on three channels, live on a second device', async ({
  server,
  device,
}) => {
  const { standIns } = server;
  const [messenger, sms, email] = [standIns.messenger, standIns.sms, standIns.mail].map((service) =>
    service.openAccount('marta'),
  );
  const owner = await newOwner(server);
  const phone = await device({ as: owner, reducedMotion: 'no-preference' });
  const desk = await device({ ...DESKTOP, as: owner, at: 'inbox' });
  await expect(text(desk, 'No conversations yet')).toBeVisible();

  await press(phone, 'Skip, and add apartments by hand');
  await connectSenders(phone, { messenger, sms, email });
  await writeTemplate(phone);
  await addApartmentAndGuest(phone);

  await messenger.guestWrites({ from: LUCIA.guestPhone, body: '¿Cómo entramos?' });
  await expect(bubble(phone, '¿Cómo entramos?')).toBeVisible();
  await press(desk, /Lucía Ortega.*¿Cómo entramos\?/);

  for (const [channel, account, address] of [
    ['WhatsApp', messenger, LUCIA.guestPhone],
    ['SMS', sms, LUCIA.guestPhone],
    ['Email', email, LUCIA.guestEmail],
  ]) {
    await choose(phone, 'Templates', 'Way in');
    await choose(phone, /^Channel/, channel);
    await press(phone, 'Send');
    await expect
      .poll(() => account.sent.map(({ to, body }) => [to, body.trim()]))
      .toEqual([[address, WELCOME]]);

    const reply = `¡Gracias! Me llegó por ${channel}.`;
    await account.guestWrites({ from: address, body: reply });
    await expect(bubble(desk, reply)).toContainText(new RegExp(`${channel} ·.*Received`));
    await expect(bubble(desk, WELCOME).filter({ hasText: channel })).toContainText('Delivered');
  }
});

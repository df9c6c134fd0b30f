import { screen } from '@testing-library/react-native';
import {
  choose,
  findBubble,
  findByContent,
  launch,
  launchAs,
  launchAt,
  press,
  see,
  type,
} from './support/app';
import { createPhone } from './support/phone';
import { newStay, settleJobs } from './support/server';

/** Signs in, and opens the thread of a guest who wrote by SMS. */
async function openSmsThread() {
  const stay = await newStay({ channels: ['sms'] });
  await stay.guestWrites('sms', 'Hola');
  const phone = await launchAs(stay.email);
  await press(/^Inbox/, 'tab');
  await press(/Hola/);
  return { stay, phone };
}

test('a host reads a guest’s message and answers with a template in her language', async () => {
  const stay = await newStay({ channels: ['messenger'] });
  await stay.asOwner('POST', '/templates', {
    name: 'Way in',
    bodies: { en: 'Code {door_code}', es: 'Código {door_code}' },
  });
  await launchAs(stay.email);
  await press(/^Inbox/, 'tab');
  await stay.guestWrites('messenger', '¿Cómo entro?');
  await press(/¿Cómo entro\?/);

  await press('Channel: WhatsApp');
  await see('This channel is not connected.');
  await press(/WhatsApp/, 'radio');
  await press('Templates');
  await press(/Way in/);
  await press('Send');
  await see('Delivered');
  expect(screen.getByText('Código 4821')).toBeOnTheScreen();
});

test('a template with no usable channel goes by the one that the composer shows', async () => {
  const { stay } = await openSmsThread();
  await stay.asOwner('POST', '/templates', {
    name: 'Way in',
    channels: ['messenger'],
    bodies: { es: 'Código' },
  });
  await press('Templates');
  await press(/Way in/);
  await screen.findByRole('button', { name: 'Channel: SMS' });
  await press('Send');
  await see('Delivered');
});

test('a message written offline waits, survives a restart, and goes once', async () => {
  const { stay, phone } = await openSmsThread();
  await type('Message', 'Buenas');
  await press('Send');
  await findBubble(/Buenas.*Delivered/);

  phone.setOnline(false);
  await type('Message', 'Ya voy');
  await press('Send');
  await findBubble(/Ya voy.*Waiting for connection/);

  await screen.unmountAsync();
  await launch(phone);
  await press(/^Inbox/, 'tab');
  await press(/You: Ya voy/);
  await findBubble(/Ya voy.*Waiting for connection/);
  phone.setOnline(true);
  await findBubble(/Ya voy.*Delivered/);
  const { changes } = await stay.asOwner('GET', `/sync/threads/${stay.booking.id}`);
  expect(changes.messages.map(({ body }) => body)).toEqual(['Ya voy', 'Buenas', 'Hola']);
  expect(await stay.sms.getSentBodies()).toEqual(['Buenas', 'Ya voy']);
});

/** A phone whose sync brings conversations without their messages, as it does for those over two weeks old. */
function createPhoneWithoutMessages() {
  const phone = createPhone();
  const { httpAdapter } = phone;
  phone.httpAdapter = async (config) => {
    const response = await httpAdapter(config);
    if (config.url === '/sync') delete response.data.changes.messages;
    return response;
  };
  return phone;
}

test('an offline thread with no cached messages says so, and loads them on reconnecting', async () => {
  const stay = await newStay({ channels: ['sms'] });
  await stay.guestWrites('sms', 'Hola');
  const phone = await launchAs(stay.email, createPhoneWithoutMessages());
  await press(/^Inbox/, 'tab');
  await see(/Hola/);
  phone.setOnline(false);
  await press(/Hola/);
  await see('Earlier messages need a connection.');
  await see('Offline · showing what is on this device');

  phone.setOnline(true);
  await see('Received');
});

/** Opens the thread of a guest who wrote by SMS, and attaches a PDF in its composer. */
async function attachPdf() {
  const { phone } = await openSmsThread();
  const bytes = Buffer.from('%PDF-1.4\n%%EOF\n');
  phone.pickFiles.mockResolvedValueOnce({
    files: [{ name: 'rules.pdf', mimeType: 'application/pdf', size: bytes.length, bytes }],
  });
  await press('Attach a photo or PDF');
  await press(/Choose files/);
  await see('rules.pdf');
  return phone;
}

test('an attached PDF goes by a channel that carries files', async () => {
  await attachPdf();
  expect(screen.getByRole('button', { name: 'Channel: Email' })).toBeOnTheScreen();
  await press('Send');
  await see('Sent');
  expect(screen.getByRole('button', { name: 'Open rules.pdf' })).toBeOnTheScreen();
});

test('a file that waited over an hour asks before it goes', async () => {
  const phone = await attachPdf();
  phone.setOnline(false);
  await press('Send');
  await see('Waiting for connection');

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 61 * 60_000);
  phone.setOnline(true);
  await see(/over an hour ago/).finally(() => clock.mockRestore());
  await press('Send now');
  await see('Sent');
});

test('a failed message says why, and can be retried', async () => {
  const { stay } = await openSmsThread();
  await stay.sms.failNext('late');
  await type('Message', 'Ya voy');
  await press('Send');
  await findBubble(/Ya voy.*Failed.*could not be reached/);
  await press('Retry');
  await findBubble(/Ya voy.*Delivered/);
});

test('the picker says why a channel can’t be used, and leads to the missing phone number', async () => {
  const { email, booking } = await newStay({ guestPhone: null });
  await launchAt(email, `inbox/${booking.id}`);
  await press('Channel: Email');
  await press('Add');
  await type('Phone', '600 11');
  await press('Save');
  await see(/This is not a complete phone number\./);
  await press('Back');
  await press('Keep editing');

  await type('Phone', '600 11 22 33');
  await press('Country code');
  await type('Search', 'espana');
  await press(/Spain/, 'radio');
  await press('Save');
  await press('Channel: SMS');
  await see(/for 24 hours after the guest last wrote/);
  await findByContent('radio', /SMS.*\+34 600 11 22 33/);
});

test('outside the 24 hours, WhatsApp takes an approved template and no free text', async () => {
  const { email, booking, asOwner, guestWrites } = await newStay({
    channels: ['messenger'],
    guestEmail: null,
  });
  await guestWrites('messenger', 'Hola', { at: new Date(Date.now() - 48 * 3_600_000) });
  const bodies = { es: 'Hola {guest_first_name}, te esperamos mañana en el apartamento.' };
  await asOwner('POST', '/templates', { name: 'See you', channels: ['messenger'], bodies });
  await asOwner('POST', '/approvals', { name: 'See you', language: 'es', body: bodies.es });
  await settleJobs();

  await launchAt(email, `inbox/${booking.id}`);
  await see(/for 24 hours after the guest last wrote/);
  await choose('Use a template', 'See you');
  await see(/Approved by WhatsApp/);
  await press('Send');
  await findBubble(/te esperamos mañana.*WhatsApp.*Delivered/);
});

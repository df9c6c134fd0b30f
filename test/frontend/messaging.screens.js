import { screen } from '@testing-library/react-native';
import { launch, launchAs, press, see, type } from './support/app';
import { createPhone } from './support/phone';
import { newStay } from './support/server';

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
  phone.setOnline(false);
  await type('Message', 'Ya voy');
  await press('Send');
  await see('Waiting for connection');

  await screen.unmountAsync();
  await launch(phone);
  await press(/^Inbox/, 'tab');
  await press(/You: Ya voy/);
  await see('Waiting for connection');
  phone.setOnline(true);
  await see('Delivered');
  const { changes } = await stay.asOwner('GET', `/sync/threads/${stay.booking.id}`);
  expect(changes.messages.map(({ body }) => body)).toEqual(['Ya voy', 'Hola']);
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

import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '#domain/rules/stays.js';
import { launchAs, launchAt, press, pressRow, see, setWideWindow, type, waitForNoText } from './support/app';
import { newStay } from './support/server';

/** A phone on the inbox, where Lucía has written and her door code is queued. */
async function start() {
  const stay = await newStay({ channels: ['sms'], inDays: 5 });
  await stay.asOwner('POST', '/templates', {
    name: 'Way in',
    trigger: 'before_checkin',
    offsetHours: -24,
    bodies: { es: 'Código {door_code}{wifi}' },
  });
  const [queued] = (await stay.asOwner('GET', '/sync')).changes.messages;
  await stay.guestWrites('sms', '¿Cómo entro?');
  const phone = await launchAs(stay.email);
  await press(/^Inbox/, 'tab');
  return { stay, phone, queued };
}

test('a host skips, restores, edits and sends a queued message, then passes on a new door code', async () => {
  const { stay } = await start();
  await press(/¿Cómo entro\?/);
  await press('1 scheduled');
  await see('Left empty for this stay: Wifi');
  await press('Skip');
  await see(/Skipped, was due/);
  await press('Put back');
  await press('Edit');
  await type('What the guest gets', 'Lucía, es el 4821');
  await press('Save');
  await see('Way in · Edited · SMS');
  await press('Send now');
  await see('Delivered');
  await press('Why SMS?');
  await see(/WhatsApp: This channel is not connected/);

  await stay.asOwner('PATCH', `/apartments/${stay.apartment.id}`, { doorCode: '9000' });
  await press('Send update by SMS');
  await waitFor(() => expect(screen.getAllByText('Delivered')).toHaveLength(2));
  expect(screen.getByText(/Código de la puerta: 9000/)).toBeOnTheScreen();
  expect(screen.queryByText('The guest has old details')).toBeNull();
});

test('a template written offline asks first when its twin went meanwhile', async () => {
  const { stay, phone, queued } = await start();
  await press(/¿Cómo entro\?/);
  phone.setOnline(false);
  await stay.asOwner('POST', `/messages/${queued.id}/send-now`, {});
  await press('Templates');
  await press(/Way in/);
  await press('Send');
  phone.setOnline(true);
  await see(/The guest got this template while you were offline/);
  const { changes } = await stay.asOwner('GET', `/sync/threads/${stay.booking.id}`);
  expect(changes.messages.filter(({ templateId }) => templateId)).toHaveLength(1);
});

test('a queued WhatsApp message that is not approved leads to its template', async () => {
  const stay = await newStay({ channels: ['messenger'], inDays: 5 });
  await stay.asOwner('POST', '/templates', {
    name: 'Welcome',
    trigger: 'before_checkin',
    channels: ['messenger'],
    bodies: { es: 'Hasta pronto' },
  });
  await launchAs(stay.email);
  await press(/^Inbox/, 'tab');
  await press(/^Scheduled/);
  await press(/Hasta pronto/);
  await press('Get approval');
  await see('0 of 1 language approved');
});

test('the Scheduled list shows what is queued, and pauses it', async () => {
  await start();
  await press(/^Scheduled/);
  await see('1 message queued');
  await see('Way in · Harbour Loft · SMS');
  await press('Pause automatic sending', 'switch');
  expect(await see(/^Paused · 15:00/)).toHaveLength(1);
});

test('a message that a last-minute booking missed is listed as skipped, and can be sent', async () => {
  const { email, asOwner, booking, sms } = await newStay({ channels: ['sms'], inDays: 5 });
  await asOwner('POST', '/templates', {
    name: 'Door code',
    trigger: 'before_checkin',
    offsetHours: -24,
    bodies: { es: 'Código {door_code}', ja: '暗証番号は{door_code}です。' },
  });
  await asOwner('POST', '/bookings', {
    apartmentId: booking.apartmentId,
    checkIn: addDays(booking.checkIn, -5),
    checkOut: addDays(booking.checkIn, -1),
    guestName: 'Yuki Tanaka',
    guestLanguage: 'ja',
    guestPhone: '+447700900102',
  });
  setWideWindow();
  await launchAt(email, 'scheduled');
  await pressRow(/Yuki Tanaka.*Its time had already passed/);
  await press('Send now');
  await waitFor(async () => expect(await sms.getSentBodies()).toEqual(['暗証番号は4821です。']));
  await waitForNoText(/Its time had already passed/);
});

test('the empty Scheduled list leads to the templates in the wide layout', async () => {
  const { email } = await newStay();
  setWideWindow();
  await launchAt(email, 'scheduled');
  await press('Open templates');
  await see('Write it once');
});

test('a message that goes while it is being edited says so, and keeps what was typed', async () => {
  const { stay, queued } = await start();
  await press(/^Scheduled/);
  await press(/Código 4821/);
  await type('What the guest gets', 'Una nota larga');
  await stay.asOwner('POST', `/messages/${queued.id}/send-now`, {});
  await see(/This message has already gone\./);
  expect(screen.getByLabelText('What the guest gets')).toHaveDisplayValue('Una nota larga');
});

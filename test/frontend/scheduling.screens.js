import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, see, type } from './support/app';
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

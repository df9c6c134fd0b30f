import { screen } from '@testing-library/react-native';
import { launchAs, press, see, type } from './support/app';
import { newStay } from './support/server';

async function openSettings(stay) {
  await launchAs(stay.email);
  await press('Menu');
  await press(/Settings/);
}

test('a guest’s message raises the banner, and stays behind the bell until it is answered', async () => {
  const stay = await newStay({ channels: ['sms'] });
  await launchAs(stay.email);
  await press('Attention');
  await see('All clear');

  await stay.guestWrites('sms', '¿Cómo entro?');
  await screen.findByRole('button', { name: 'New message from Lucía Ortega' });
  await see('1 thing needs you');
  await stay.asOwner('POST', '/messages', { bookingId: stay.booking.id, channel: 'sms', body: 'Voy' });
  await see('All clear');
});

test('a host tests a sender, disconnects it, and is led through another’s steps', async () => {
  await openSettings(await newStay({ channels: ['sms'] }));
  await press(/SMS/);
  await see('Webhook address');
  await type('Your own number', '+44 7700 900123');
  await press('Send a test');
  await see('Delivered');
  await press(/Disconnect/);
  await see('Disconnect SMS?');
  await press('Disconnect');
  await see('Choose your gateway');
  await press('Back');

  await press(/WhatsApp/);
  await press('Check and connect');
  expect(await see('Fill this in.')).toHaveLength(4);
  await press('Back');

  await press(/Email/);
  await press('Gmail');
  expect(screen.getByLabelText('Receiving server')).toHaveDisplayValue('imap.gmail.com');
  await press('Microsoft 365');
  expect(screen.queryByLabelText('Receiving server')).toBeNull();
});

test('choosing alerts by SMS asks for a missing number', async () => {
  await openSettings(await newStay());
  await press(/After 15 min, to Marta/);
  await press('30 min');
  await press('SMS to Marta Silva');
  await type('Mobile number', '0044 7700 900900');
  await press('Save');
  await see('SMS is not connected, so these alerts go by email.');
  await see('+44 7700 900900');
  await press('Back');
  await see('After 30 min, to Marta');
});

import { screen, waitFor } from '@testing-library/react-native';
import { addDays, getDateInZone } from '#domain/rules/stays.js';
import { findBubble, launchAs, launchAt, press, pressRow, see, type } from './support/app';
import { newStay, settleJobs } from './support/server';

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

test('the banner tells of a new message, but not on opening, nor for the thread in view', async () => {
  const { email, guestWrites } = await newStay({ channels: ['sms'] });
  const countBanners = () => screen.queryAllByRole('button', { name: /^New message/ }).length;
  await guestWrites('sms', 'Hola');
  await settleJobs();
  await launchAs(email);
  await screen.findByRole('button', { name: /^Attention.*1/ });
  expect(countBanners()).toBe(0);

  await guestWrites('sms', '¿Hay cuna?');
  await press('New message from Lucía Ortega');
  await findBubble(/¿Hay cuna\?/);
  await guestWrites('sms', '¿Y trona?');
  await findBubble(/¿Y trona\?/);
  expect(countBanners()).toBe(0);
});

describe('the automatic door code message', () => {
  const getDate = (inDays) => addDays(getDateInZone('Europe/Lisbon', Date.now()), inDays);

  /** Lucía arrives in ten days, and a template sends the door code a day before each check-in. */
  async function createStayWithTemplate({ doorCode, sendLate = false }) {
    const stay = await newStay({ channels: ['sms'], inDays: 10 });
    await stay.asOwner('PATCH', `/apartments/${stay.apartment.id}`, { doorCode });
    await stay.asOwner('POST', '/templates', {
      name: 'Door code',
      trigger: 'before_checkin',
      offsetHours: -24,
      channels: ['sms'],
      bodies: { es: 'Código {door_code}' },
      sendLate,
    });
    return stay;
  }

  const addArrivalToday = ({ asOwner, apartment }) =>
    asOwner('POST', '/bookings', {
      apartmentId: apartment.id,
      checkIn: getDate(0),
      checkOut: getDate(4),
      guestName: 'Pablo Ruiz',
      guestLanguage: 'es',
      guestPhone: '+447700900102',
    });

  test('is flagged for a missing code once it is due soon, until the code is filled in', async () => {
    const { email, asOwner, booking } = await createStayWithTemplate({ doorCode: '' });
    const moveArrival = (inDays) => asOwner('PATCH', `/bookings/${booking.id}`, { checkIn: getDate(inDays) });
    await moveArrival(4);
    await launchAt(email, 'attention');
    await see('All clear');

    await moveArrival(2);
    await pressRow(/Lucía Ortega.*Not filled in: Door code/);
    await press('Fill in');
    await type('Door code', '7310');
    await press('Save');
    await screen.findByDisplayValue('Código 7310');
    await press('Back');
    await see('All clear');
  });

  test('is flagged at once when a booking missed it, until it is sent', async () => {
    const stay = await createStayWithTemplate({ doorCode: '7310' });
    await launchAt(stay.email, 'attention');
    await see('All clear');
    await addArrivalToday(stay);
    await pressRow(/Pablo Ruiz.*Its time had already passed/);
    await press(/^Send now/);
    await see('All clear');
    await waitFor(async () => expect(await stay.sms.getSentBodies()).toEqual(['Código 7310']));
  });

  test('is flagged after going with no code, until the guest has the real one', async () => {
    const stay = await createStayWithTemplate({ doorCode: '', sendLate: true });
    await addArrivalToday(stay);
    await launchAt(stay.email, 'attention');
    await pressRow(/Pablo Ruiz.*went with no door code/);
    await type('Door code', '7310');
    await press('Save');
    await pressRow(/Pablo Ruiz.*changed after you wrote/);
    await press('Send update by SMS');
    await waitFor(async () => expect((await stay.sms.getSentBodies()).at(-1)).toContain('7310'));
  });
});

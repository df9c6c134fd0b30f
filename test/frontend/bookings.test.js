import { launch, press, see, signIn, type } from './support/app';
import { newStay } from './support/server';

test('a host adds a direct booking with a national number, and cancels it', async () => {
  const stay = await newStay();
  await launch();
  await signIn(stay.email);
  await press('Add booking');
  await type('Name', 'Beatriz Nunes');
  await type('Phone', '912 345 678');
  await see('Saved as +351 912 345 678');
  await see('Double booking');
  await press('Save');

  await press('Booking options');
  await press('Cancel booking');
  await see('Cancel this booking?');
  await press('Cancel booking');
  await see('Cancelled');
  const { changes } = await stay.asOwner('GET', '/sync');
  expect(changes.bookings).toContainEqual(
    expect.objectContaining({ guestPhone: '+351912345678', status: 'cancelled' }),
  );
});

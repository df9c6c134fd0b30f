import { waitFor } from '@testing-library/react-native';
import { launchAs, press, see } from './support/app';
import { newStay } from './support/server';

async function openApartment() {
  const stay = await newStay({ channels: [], inDays: 2 });
  const phone = await launchAs(stay.email);
  await press('Apartments', 'tab');
  await press(/Harbour Loft/);
  return { ...stay, phone };
}

test('a host turns the share link on, shares it and turns it off', async () => {
  const { apartment, asOwner, phone } = await openApartment();
  const link = () => asOwner('GET', `/apartments/${apartment.id}/link`);
  await press('Share listing');
  await press('Turn on link');
  await press('Share');
  expect(phone.shareText).toHaveBeenCalledWith((await link()).url);

  await press('Share listing');
  await press('Turn off link');
  await press('Turn off');
  await see('Turn on link');
  expect(await link()).toEqual({ url: null });
});

test('a host shows codes sooner, then replaces and opens the guest’s page', async () => {
  const { booking, asOwner, phone } = await openApartment();
  const link = async () => (await asOwner('GET', `/bookings/${booking.id}/link`)).url;
  await press('Access');
  await press(/From 3 hours before check-in/);
  await press('From 72 hours before check-in', 'radio');
  await see('From 72 hours before check-in');

  await press('Bookings');
  await press(/Lucía Ortega/);
  await press(/Codes are showing until check-out/);
  await press(/Replace link/);
  const old = await link();
  await press('Replace');
  await see('Link replaced');
  await press('Open');
  const url = await link();
  expect(url).not.toBe(old);
  await waitFor(() => expect(phone.openPage).toHaveBeenCalledWith(url));
});

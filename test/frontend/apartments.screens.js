import { randomUUID } from 'node:crypto';
import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { AMENITIES } from '#domain/rules/amenities.js';
import { openMaps } from '@/services/device/maps';
import { launchAs, press, see, type } from './support/app';
import { newStay } from './support/server';

test('a host adds an apartment and fills in its listing part by part', async () => {
  const stay = await newStay();
  await launchAs(stay.email);
  await press('Apartments', 'tab');
  await press('Add apartment');
  await type('Name', 'Alfama Nest');
  await press('Save');

  await press(/Describe the apartment/);
  await type('Description', 'A hideaway for two');
  await press('Save');
  await see('A hideaway for two');
  await press(/Add rooms and amenities/);
  await press('Fewer: Bedrooms');
  await press('Garden');
  await press('Save');
  await see('Sleeps 2 · Studio · 1 bed · 1 bath');

  await press('Edit apartment');
  await press(/Name, colour, licence/);
  await press('Pink', 'radio');
  await type('Licence number', '900102/AL');
  await press('Save');
  await see('900102/AL');
  await press('Bookings');
  await see('Nothing booked');

  const { changes } = await stay.asOwner('GET', '/sync');
  expect(changes.apartments).toContainEqual(
    expect.objectContaining({
      description: { en: 'A hideaway for two' },
      amenities: ['garden'],
      color: '#EC4899',
    }),
  );
});

test('a provider finds the way in, with codes hidden until tapped and nothing to edit', async () => {
  const { apartment, asOwner } = await newStay();
  const email = `${randomUUID()}@example.com`;
  await asOwner('POST', '/members', { email, apartmentIds: [apartment.id] });
  await asOwner('PATCH', `/apartments/${apartment.id}`, {
    address: 'Cais das Gaivotas 12',
    wifiName: 'Loft',
    wifiPassword: 'sardinha',
  });
  const phone = await launchAs(email);
  await press('Apartments', 'tab');
  await press(/Cais das Gaivotas 12/);

  await press('Copy: Wifi password');
  expect(phone.copy).toHaveBeenCalledWith('sardinha');
  expect(screen.queryByText(/sardinha|4821/)).toBeNull();
  await press('Show: Door code');
  await see('4821');
  await press('Open in maps');
  expect(phone.openMaps).toHaveBeenCalledWith({ address: 'Cais das Gaivotas 12' });
  expect(screen.queryAllByRole('button', { name: /Edit|Bookings/ })).toEqual([]);
  await press(/^Loft/);
  await screen.findByLabelText('Wifi QR code');
});

test('places open in the phone’s own maps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openMaps({ address: 'Rua A & B\nLisboa' });
  await openMaps({ latitude: 38.7, longitude: -9.1 });
  expect(openURL.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['maps:?q=Rua%20A%20%26%20B%2C%20Lisboa', 'maps:?ll=38.7,-9.1&q=38.7,-9.1'],
      android: ['geo:0,0?q=Rua%20A%20%26%20B%2C%20Lisboa', 'geo:0,0?q=38.7,-9.1'],
    }),
  );
  openURL.mockRejectedValue(new Error('No activity'));
  await expect(openMaps({ address: 'Lisboa' })).rejects.toThrow('This device has no maps app.');
});

test('every amenity has an icon that exists', () => {
  expect(Object.values(AMENITIES).filter(({ icon }) => !Ionicons.glyphMap[`${icon}-outline`])).toEqual([]);
});

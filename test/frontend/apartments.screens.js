import { randomUUID } from 'node:crypto';
import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';
import { AMENITIES } from '#domain/rules/amenities.js';
import {
  choose,
  findByContent,
  getText,
  launchAs,
  launchAt,
  press,
  pressRow,
  relaunchAt,
  see,
  setWideWindow,
  type,
  waitForNoText,
} from './support/app';
import { createOwner, newStay } from './support/server';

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

test('every amenity has an icon that exists', () => {
  expect(Object.values(AMENITIES).filter(({ icon }) => !Ionicons.glyphMap[`${icon}-outline`])).toEqual([]);
});

test('a first booking leads to adding an apartment, and back to the booking', async () => {
  await launchAt((await createOwner()).email, 'bookings/edit');
  await press('Add apartment');
  await press('Save');
  await see('Give the apartment a name.');
  await type('Name', 'Harbour Loft');
  await press('Save');
  await see('New booking');
  await see('Harbour Loft');
});

test('a copy takes the listing and none of the access details', async () => {
  const { email, asOwner, apartment } = await newStay();
  const listing = { houseRules: { en: 'No parties' }, amenities: ['pool'], beds: 3, checkInTime: '16:00' };
  await asOwner('PATCH', `/apartments/${apartment.id}`, {
    ...listing,
    address: 'Calçada 21',
    accessInstructions: 'Blue door',
  });
  await launchAt(email, `apartments/${apartment.id}`);
  await choose('Edit apartment', 'Make a copy');
  await type('Name', 'Upper Loft');
  await press('Save');
  await screen.findByRole('heading', { name: 'Upper Loft' });
  const { changes } = await asOwner('GET', '/sync');
  expect(changes.apartments.at(-1)).toMatchObject({
    ...listing,
    name: 'Upper Loft',
    address: '',
    doorCode: '',
    accessInstructions: '',
  });
  await press('Back');
  await screen.findByLabelText('Search apartments');
});

test('archiving an apartment warns of its stays, hides it from a search, and can be undone', async () => {
  const { email, asOwner, apartment } = await newStay();
  await asOwner('PATCH', `/apartments/${apartment.id}`, { address: 'Calçada 21' });
  await asOwner('POST', '/apartments', { name: 'Upper Loft', timeZone: apartment.timeZone });
  await launchAt(email, 'apartments');
  await see('Upper Loft');
  await type('Search apartments', ' CALCADA');
  await waitForNoText(/Upper Loft/);
  await press(/Harbour Loft/);
  await choose('Edit apartment', 'Archive');
  await see(/It still has 1 current or future stay\./);
  await press('Archive');
  await see(/This apartment is archived\./);
  await press('Back');
  await see(/No apartment matches/);
  await press(/Archived/);
  await press('Restore');
  await findByContent('button', /Harbour Loft.*Lucía arrives/);
});

test('a provider sees their own apartments and nothing of the others', async () => {
  const { asOwner, apartment, addApartmentPhoto, inviteMember } = await newStay();
  await asOwner('PATCH', `/apartments/${apartment.id}`, { teamNotes: 'Linen is in the hall' });
  await addApartmentPhoto({ caption: 'Living room' });
  await asOwner('POST', '/stock-items', { apartmentId: apartment.id, name: 'Soap', quantity: 1, minimum: 2 });
  const other = await asOwner('POST', '/apartments', { name: 'Other Place', timeZone: apartment.timeZone });
  setWideWindow();
  const phone = await launchAt((await inviteMember()).email, 'apartments');
  await pressRow(/Harbour Loft.*1 low/);
  await press('Show: Door code');
  await findByContent('main', /Living room.*4821.*Linen is in the hall/);
  expect(getText(screen.root)).not.toMatch(/Other Place|Lucía|Inbox|Edit|Free tonight/);
  await press('Stock');
  await see('Soap');

  await relaunchAt(phone, `apartments/${other.id}`);
  await see('Not found');
});

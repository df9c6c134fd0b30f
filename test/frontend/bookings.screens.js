import { readFileSync } from 'node:fs';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { formatStayTiming } from '@/components/bookings/labels';
import { waitUntil } from '../support/wait-until';
import { choose, findBubble, launchAs, launchAt, press, see, type } from './support/app';
import { createPhone } from './support/phone';
import { newStay } from './support/server';

const bytes = readFileSync('test/support/red.heic');
const PICKED_FILE = { name: 'scan.heic', bytes, size: bytes.length, mimeType: 'image/heic' };

async function openBooking(stay, email = stay.email, phone = createPhone()) {
  phone.takeOpeningPath = () => `/app/bookings/${stay.booking.id}`;
  await launchAs(email, phone);
  await see('4 nights');
  return phone;
}

const getRecords = async (stay, typeName) => (await stay.asOwner('GET', '/sync')).changes[typeName];

const waitForRecord = (stay, typeName, matches = () => true) =>
  waitUntil(async () => (await getRecords(stay, typeName)).find(matches));

const inviteProvider = (stay, fields) =>
  stay.asOwner('POST', '/members', {
    email: `provider.${stay.email}`,
    apartmentIds: [stay.apartment.id],
    ...fields,
  });

const createNote = (stay, fields) =>
  stay.asOwner('POST', '/notes', { bookingId: stay.booking.id, ...fields });

async function photographDocument(phone) {
  phone.pickFiles.mockResolvedValueOnce({ files: [PICKED_FILE] });
  await press(/Add a document/);
  await press('Take a photo');
  await see('What kind of document?');
}

test('a host adds a direct booking with a national number, and cancels it', async () => {
  const stay = await newStay();
  await launchAs(stay.email);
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

test('a host checks a guest in on the day of arrival', async () => {
  const stay = await newStay({ channels: [], inDays: -1 });
  await openBooking(stay);
  await press('Mark as checked in');
  await see('Checked in');
  expect(await getRecords(stay, 'bookings')).toMatchObject([{ status: 'checked_in' }]);
});

test('on a platform booking a host edits only the contact details and language', async () => {
  const stay = await newStay({ channels: [], guestPhone: null });
  await stay.asOwner('POST', `/test/stays/${stay.booking.id}/make-external`, {});
  await openBooking(stay);
  await press('Add a phone number');
  await type('Phone', '912 345 678');
  expect(screen.queryByLabelText(/^(Name|Total price)$/)).toBeNull();
  await press('Save');
  await waitForRecord(stay, 'bookings', ({ guestPhone }) => guestPhone === '+351912345678');
});

test('blocked dates offer no guest actions', async () => {
  const stay = await newStay();
  await stay.asOwner('POST', `/test/stays/${stay.booking.id}/make-external`, { blocked: true });
  await openBooking(stay);
  await see('Blocked dates');
  expect(screen.queryByRole('button', { name: /^(Call|Message|Booking options)$/ })).toBeNull();
});

test('a provider with the documents permission sees only documents and shared notes', async () => {
  const stay = await newStay({ channels: [], price: 612 });
  await createNote(stay, { text: 'Set up the cot.', sharedWithProviders: true });
  await createNote(stay, { text: 'Paid in cash.' });
  await openBooking(stay, (await inviteProvider(stay, { canSeeDocuments: true })).email);
  await see('Set up the cot.');
  await see('Add a document');
  expect(screen.queryByText(/Paid in cash|612|7700/)).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Call|Message|Add note|Booking options)$/ })).toBeNull();
});

describe('notes', () => {
  test('a note written offline is pending, then syncs unshared', async () => {
    const stay = await newStay();
    const phone = await openBooking(stay);
    phone.setOnline(false);
    await press('Add note');
    await type('Note', ' Arrives late. ');
    await press('Save');
    await see('Pending');

    phone.setOnline(true);
    expect(await waitForRecord(stay, 'notes')).toMatchObject({
      text: 'Arrives late.',
      sharedWithProviders: false,
    });
    await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  });

  test('an edit of over 2,000 characters is refused until it is shortened', async () => {
    const stay = await newStay();
    await createNote(stay, { text: 'Arrives late.' });
    await openBooking(stay);
    await press(/Arrives late/);
    await type('Note', 'a'.repeat(2001));
    await press('Save');
    await see('Use at most 2000 characters.');
    await type('Note', 'a'.repeat(2000));
    await press('Save');
    await waitForRecord(stay, 'notes', ({ text }) => text.length === 2000);
  });

  test('a host deletes a note', async () => {
    const stay = await newStay();
    await createNote(stay, { text: 'Arrives late.' });
    await openBooking(stay);
    await press(/Arrives late/);
    await press('Delete note');
    await press('Delete');
    await waitUntil(async () => (await getRecords(stay, 'notes')).length === 0);
  });
});

describe('documents', () => {
  test('a document photographed offline uploads later and leaves no copy on the phone', async () => {
    const stay = await newStay();
    const phone = await openBooking(stay);
    phone.setOnline(false);
    await photographDocument(phone);
    await press('Passport');
    await see('Waiting for connection');
    const [owner] = await getRecords(stay, 'members');
    const uploadDirectory = phone.openDirectory(`uploads.${owner.id}`);
    expect(await uploadDirectory.keys()).toHaveLength(1);

    phone.setOnline(true);
    expect(await waitForRecord(stay, 'documents')).toMatchObject({ kind: 'passport', fileName: 'scan.jpg' });
    await waitUntil(async () => (await uploadDirectory.keys()).length === 0);
  });

  test('an upload file that a crash left behind is removed at the next start', async () => {
    const [stay, phone] = [await newStay(), createPhone()];
    const [owner] = await getRecords(stay, 'members');
    const uploadDirectory = phone.openDirectory(`uploads.${owner.id}`);
    await uploadDirectory.take('orphan.upload', PICKED_FILE);
    await openBooking(stay, stay.email, phone);
    expect(await uploadDirectory.keys()).toEqual([]);
  });

  test('a host files a guest’s photo as a document', async () => {
    const stay = await newStay({ channels: ['messenger'] });
    await stay.sendPhotoAsGuest('My ID');
    await launchAt(stay.email, `inbox/${stay.booking.id}`);
    const bubble = within(await findBubble(/My ID/));
    await fireEventAsync.press(await bubble.findByRole('button', { name: /^Open / }));
    await choose('File as a document', 'ID card');
    await see(/Filed/);
    await waitForRecord(stay, 'documents');
    expect(await getRecords(stay, 'documents')).toMatchObject([
      { bookingId: stay.booking.id, kind: 'id_card', mimeType: 'image/jpeg' },
    ]);
  });

  test('closing the kind sheet deletes the picked file', async () => {
    const phone = await openBooking(await newStay());
    await photographDocument(phone);
    await press('Close');
    expect(phone.deletePickedFile).toHaveBeenCalledWith(PICKED_FILE);
  });
});

describe('calls', () => {
  test('Call offers only the apartment’s providers, and logs the one who is called', async () => {
    const stay = await newStay();
    const provider = await inviteProvider(stay, { displayName: 'Inês Costa', phone: '+447700900902' });
    await inviteProvider(stay, {
      email: `other.${stay.email}`,
      displayName: 'Tomás',
      phone: '+447700900903',
      apartmentIds: [],
    });
    const phone = await openBooking(stay);
    await press('Call');
    expect(screen.queryByText('Tomás')).toBeNull();
    await press(/Inês Costa/);
    await see('You called Inês Costa');
    expect(phone.openDialer).toHaveBeenCalledWith(provider.phone);
    expect(await waitForRecord(stay, 'callLogs')).toMatchObject({
      bookingId: stay.booking.id,
      calleeId: provider.id,
    });
  });

  test('a device that cannot call offers the number to copy, and logs nothing', async () => {
    const phone = await openBooking(await newStay());
    phone.openDialer.mockResolvedValueOnce('unavailable');
    await press('Call');
    await see('Calls not available on this device');
    await press('Copy number');
    expect(phone.copy).toHaveBeenCalledWith('+44 7700 900101');
    expect(screen.queryByText('You called the guest')).toBeNull();
  });
});

test.each([
  ['confirmed', '2027-07-15', 'arrives today'],
  ['checked_in', '2027-07-15', 'staying'],
  ['checked_in', '2027-07-19', 'leaves today'],
  ['checked_out', '2027-07-19', 'checked out'],
  ['checked_out', '2027-07-20', 'left yesterday'],
])('a %s stay of 15–19 July is described on %s as "%s"', (status, today, expected) => {
  const booking = { status, checkIn: '2027-07-15', checkOut: '2027-07-19' };
  expect(formatStayTiming(booking, { timeZone: 'UTC' }, Date.parse(today))).toBe(expected);
});

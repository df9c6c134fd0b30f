import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPhoneToComplete } from '#domain/rules/external-bookings.js';
import { addDays } from '#domain/rules/stays.js';
import { createConnectedAccount, createPlatformStay } from '../support/channel-manager.js';
import { addTemplate } from '../support/scheduling.js';
import { loadAll, LUCIA } from '../support/workspace.js';
import { getSharedServer } from '../support/shared-server.js';

const server = await getSharedServer({ startsAt: '2027-05-10T09:00:00Z' });

const PLATFORM_PHONE = '+447700900999';
const NATIONAL_PHONE = '07700 900999';
const CONFIRMATION = { trigger: 'booking_confirmed', offsetHours: 0, channels: ['platform'] };

test('an empty field never blanks a stored one', async () => {
  const { account, external, booking, getBooking } = await createPlatformStay(server, {
    ...LUCIA,
    price: 612,
  });
  account.hasGuestDataPermission = false;
  await account.updateBooking(external.id, { guestLanguage: '', price: null });
  assert.deepEqual(await getBooking(external), booking);
});

test('"confirmed" never undoes a check-in', async () => {
  const { owner, account, external, booking, getBooking } = await createPlatformStay(server, { inDays: 0 });
  await owner.patch(`/bookings/${booking.id}`, { status: 'checked_in' });
  await account.updateBooking(external.id, { adults: 3 });
  const { status, adults } = await getBooking(external);
  assert.deepEqual([status, adults], ['checked_in', 3]);
});

test('a host’s phone, email and language survive a sync, beside the channel manager’s', async () => {
  const { owner, account, external, booking, getBooking } = await createPlatformStay(server);
  const hostValues = { guestPhone: LUCIA.guestPhone, guestEmail: LUCIA.guestEmail, guestLanguage: 'ca' };
  await owner.patch(`/bookings/${booking.id}`, hostValues);
  await account.updateBooking(external.id, { guestPhone: PLATFORM_PHONE, guestEmail: 'relay@example.org' });
  const synced = await getBooking(external);
  assert.deepEqual(synced, {
    ...synced,
    ...hostValues,
    externalPhone: PLATFORM_PHONE,
    externalLanguage: 'es',
  });
});

test('clearing a host’s phone returns to the channel manager’s', async () => {
  const { owner, booking } = await createPlatformStay(server, { guestPhone: PLATFORM_PHONE });
  await owner.patch(`/bookings/${booking.id}`, { guestPhone: LUCIA.guestPhone });
  const { guestPhone, hasPhone, overriddenFields } = await owner.patch(`/bookings/${booking.id}`, {
    guestPhone: '',
  });
  assert.deepEqual([guestPhone, hasPhone, overriddenFields], [PLATFORM_PHONE, true, []]);
});

test('a phone number without a country code is kept as text, and is not used for sending', async () => {
  const { booking } = await createPlatformStay(server, { guestPhone: NATIONAL_PHONE });
  assert.deepEqual([getPhoneToComplete(booking), booking.guestPhone], [NATIONAL_PHONE, null]);
});

test('a host’s phone number completes the channel manager’s text', async () => {
  const { owner, booking } = await createPlatformStay(server, { guestPhone: NATIONAL_PHONE });
  const edited = await owner.patch(`/bookings/${booking.id}`, { guestPhone: PLATFORM_PHONE });
  assert.equal(getPhoneToComplete(edited), null);
});

test('a valid phone number from the channel manager replaces its invalid text', async () => {
  const { account, external, getBooking } = await createPlatformStay(server, { guestPhone: NATIONAL_PHONE });
  await account.updateBooking(external.id, { guestPhone: PLATFORM_PHONE });
  assert.equal(getPhoneToComplete(await getBooking(external)), null);
});

test('a host cannot change the dates, the guest or the cancellation of an external booking', async () => {
  const { owner, booking } = await createPlatformStay(server);
  const path = `/bookings/${booking.id}`;
  const edit = {
    checkIn: booking.checkIn,
    checkOut: addDays(booking.checkOut, 1),
    guestName: 'Ana',
    status: 'cancelled',
  };
  const { body } = await owner.call('PATCH', path, edit);
  assert.deepEqual(Object.keys(body.fields).sort(), ['checkOut', 'guestName', 'status']);
  assert.match((await owner.call('DELETE', path)).body.message, /in your channel manager/);
});

test('blocked dates are stored, but make no task, message or conversation', async () => {
  const { owner, account, buildStay, getBooking } = await createConnectedAccount(server);
  await addTemplate(owner, CONFIRMATION);
  await addTemplate(owner);
  const { blocked, guestName } = await getBooking(
    await account.createBooking(buildStay({ blocked: true, notice: 'Painting' })),
  );
  const { tasks, messages, conversations } = await loadAll(owner);
  assert.deepEqual([blocked, guestName], [true, 'Painting']);
  assert.deepEqual([tasks, messages, conversations], [[], [], []]);
});

test('blocked dates cannot be messaged, and have no guest page', async () => {
  const { owner, booking } = await createPlatformStay(server, { blocked: true });
  const message = await owner.call('POST', '/messages', {
    bookingId: booking.id,
    channel: 'platform',
    body: 'Hi',
  });
  const link = await owner.call('PUT', `/bookings/${booking.id}/link`, {});
  assert.deepEqual([message.status, link.status], [400, 409]);
});

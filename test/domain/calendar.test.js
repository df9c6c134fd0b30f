import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  getArrivalMessageState,
  getColumnSpan,
  isNightFree,
  layOutBookings,
} from '#domain/rules/calendar.js';
import { addDays, DATE_FORMAT, getDateInZone, countNights } from '#domain/rules/stays.js';

const ORIGIN_DATE = '2027-10-15';

const createBooking = (id, startDay, nightCount, fields) => ({
  id: String(id),
  apartmentId: 'loft',
  status: 'confirmed',
  checkIn: addDays(ORIGIN_DATE, startDay),
  checkOut: addDays(ORIGIN_DATE, startDay + nightCount),
  ...fields,
});

const bookingFields = fc.record({
  status: fc.constantFrom('confirmed', 'checked_in', 'cancelled'),
  blocked: fc.constantFrom(false, false, true),
});
const bookingLists = fc
  .array(fc.tuple(fc.nat(25), fc.integer({ min: 1, max: 8 }), bookingFields), { maxLength: 10 })
  .map((tuples) => tuples.map((tuple, index) => createBooking(index, ...tuple)));

const checkProperty = (assertion) =>
  fc.assert(fc.property(bookingLists, assertion), { seed: 6, numRuns: 200 });

const listNights = (stay) =>
  Array.from({ length: countNights(stay) }, (_, index) => addDays(stay.checkIn, index));
const listSharedNights = (a, b) => listNights(a).filter((night) => night >= b.checkIn && night < b.checkOut);
const listPairs = (items) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
const listIds = (bookings) => bookings.map(({ id }) => id).sort();

test('every booking gets exactly one bar', () =>
  checkProperty((bookings) => {
    assert.deepEqual(listIds(layOutBookings(bookings).bars.map((bar) => bar.booking)), listIds(bookings));
  }));

test('bars in one lane share no night', () =>
  checkProperty((bookings) => {
    for (const [a, b] of listPairs(layOutBookings(bookings).bars)) {
      if (a.lane === b.lane && a.isCompact === b.isCompact)
        assert.deepEqual(listSharedNights(a.booking, b.booking), []);
    }
  }));

test('a row has as many lanes as its busiest night needs', () =>
  checkProperty((bookings) => {
    const nights = bookings.filter(({ status }) => status !== 'cancelled').flatMap(listNights);
    const bookingCounts = nights.map((night) => nights.filter((other) => other === night).length);
    assert.equal(layOutBookings(bookings).laneCount, Math.max(1, ...bookingCounts));
  }));

test('the clashes are exactly the nights that two guests share', () =>
  checkProperty((bookings) => {
    const guestStays = bookings.filter(({ status, blocked }) => status !== 'cancelled' && !blocked);
    const expected = listPairs(guestStays).flatMap((pair) =>
      listSharedNights(...pair).map((night) => `${listIds(pair)} ${night}`),
    );
    const actual = layOutBookings(bookings).clashes.flatMap((clash) =>
      listNights(clash).map((night) => `${listIds([clash.first, clash.second])} ${night}`),
    );
    assert.deepEqual(actual.sort(), expected.sort());
  }));

test('the layout does not depend on the order of the bookings', () =>
  checkProperty((bookings) => {
    assert.deepEqual(layOutBookings([...bookings].reverse()), layOutBookings(bookings));
  }));

test('a cancelled stay is compact only where its nights were booked again', () => {
  const { bars } = layOutBookings([
    createBooking('replaced', 0, 3, { status: 'cancelled' }),
    createBooking('replacement', 1, 3),
    createBooking('alone', 4, 2, { status: 'cancelled' }),
  ]);
  assert.deepEqual(
    bars.filter((bar) => bar.isCompact).map((bar) => bar.booking.id),
    ['replaced'],
  );
});

test('a bar runs from midday to midday', () => {
  assert.deepEqual(getColumnSpan(createBooking('a', 15, 1), ORIGIN_DATE), { start: 15.5, length: 1 });
});

test('the check-out night and cancelled nights are free, and blocked nights are not', () => {
  const bookings = [
    createBooking('a', 0, 1),
    createBooking('b', 2, 1, { status: 'cancelled' }),
    createBooking('c', 3, 1, { blocked: true }),
  ];
  assert.deepEqual(
    [0, 1, 2, 3].map((day) => isNightFree(bookings, addDays(ORIGIN_DATE, day))),
    [false, true, true, false],
  );
});

const ARRIVAL_INSTANT = new Date('2027-10-15T14:00:00Z');
const DELIVERED = { direction: 'out', status: 'delivered', postedAt: '2027-10-14T14:00:00Z' };
const SCHEDULED = { direction: 'out', status: 'queued', scheduledAt: '2027-10-15T11:00:00Z' };

for (const [description, messages, expectedState] of [
  ['only the guest wrote', [{ direction: 'in', status: 'received' }], 'none'],
  ['one is scheduled before check-in', [DELIVERED, SCHEDULED], 'queued'],
  [
    'the rest are scheduled after check-in',
    [DELIVERED, { ...SCHEDULED, scheduledAt: '2027-10-18T08:00:00Z' }],
    'sent',
  ],
  ['one failed', [SCHEDULED, { ...DELIVERED, status: 'failed' }], 'failed'],
  ['one missed its time', [DELIVERED, { ...SCHEDULED, status: 'skipped', skipReason: 'late' }], 'failed'],
  ['a failure was dismissed', [DELIVERED, { ...DELIVERED, status: 'failed', dismissed: true }], 'sent'],
]) {
  test(`an arrival's message state is "${expectedState}" when ${description}`, () => {
    assert.equal(getArrivalMessageState(messages, ARRIVAL_INSTANT), expectedState);
  });
}

test('getDateInZone agrees with moment-timezone in any time zone', () => {
  const zones = fc.constantFrom(
    'UTC',
    'Europe/Lisbon',
    'Pacific/Kiritimati',
    'America/St_Johns',
    'Pacific/Pago_Pago',
  );
  const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const property = fc.property(zones, instants, (timeZone, instant) => {
    const expected = moment.tz(instant, timeZone).format(DATE_FORMAT);
    assert.equal(getDateInZone(timeZone, instant.toISOString()), expected);
  });
  fc.assert(property, { seed: 715 });
});

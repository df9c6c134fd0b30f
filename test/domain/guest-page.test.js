import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PAGE_WORDS } from '#domain/phrases/guest-pages/index.js';
import { PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { BOOKING_STATUSES } from '#domain/records/bookings.js';
import { AMENITIES } from '#domain/rules/amenities.js';
import { getCodeWindow } from '#domain/rules/guest-page.js';
import { addDays } from '#domain/rules/stays.js';

const MADRID = { timeZone: 'Europe/Madrid', checkInTime: '15:00', checkOutTime: '11:00', codeLeadHours: 3 };
const stay = (id, checkIn, nights, status = 'confirmed') => ({
  id,
  checkIn,
  checkOut: addDays(checkIn, nights),
  status,
  createdAt: '2027-01-01T00:00:00Z',
});

test('the hours before check-in are elapsed time, also on the night that the clocks change', () => {
  const booking = stay('a', '2027-10-31', 2);
  const at = (instant) =>
    getCodeWindow(
      { booking, apartment: { ...MADRID, codeLeadHours: 24 }, stays: [booking] },
      new Date(instant),
    );
  assert.deepEqual(at('2027-10-30T13:59:59Z'), { state: 'early', date: '2027-10-30', time: '16:00' });
  assert.equal(at('2027-10-30T14:00:00Z').state, 'open');
  assert.equal(at('2027-11-02T09:59:59Z').state, 'open');
  assert.equal(at('2027-11-02T10:00:00Z').state, 'over');
});

test('two guests of one apartment never see the codes at once, and in the night one of those staying does', () => {
  const shapes = fc.array(
    fc.tuple(fc.nat(6), fc.integer({ min: 1, max: 4 }), fc.constantFrom(...BOOKING_STATUSES)),
    { maxLength: 6 },
  );
  fc.assert(
    fc.property(shapes, fc.nat(168), fc.nat(10), fc.nat(23), (drawn, codeLeadHours, day, hour) => {
      const stays = drawn.map(([start, ...rest], id) => stay(id, addDays('2027-10-27', start), ...rest));
      const today = addDays('2027-10-26', day);
      const now = Date.parse(today) + hour * 3_600_000;
      const apartment = { ...MADRID, codeLeadHours };
      const open = stays.filter(
        (booking) => getCodeWindow({ booking, apartment, stays }, now).state === 'open',
      );
      const isSleeping = ({ checkIn, checkOut, status }) =>
        hour < 6 && checkIn < today && today <= checkOut && ['confirmed', 'checked_in'].includes(status);
      assert.ok(open.length <= 1);
      if (stays.some(isSleeping)) assert.ok(isSleeping(open[0]));
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('the pages have every word and every amenity in each of the twelve languages', () => {
  assert.deepEqual(Object.keys(PAGE_WORDS), PHRASE_LANGUAGES);
  const shapeOf = (words) => Object.entries(words).map(([key, value]) => `${key} ${typeof value}`);
  for (const words of Object.values(PAGE_WORDS)) {
    assert.deepEqual(shapeOf(words), shapeOf(PAGE_WORDS.en));
    assert.deepEqual(Object.keys(words.amenities), Object.keys(AMENITIES));
  }
});

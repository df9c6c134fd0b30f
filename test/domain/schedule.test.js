import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { fillIn } from '#domain/rules/placeholders.js';
import { appliesTo, sendTimeOf, wouldQueue } from '#domain/rules/schedule.js';
import { changedDetails, detailsIn, detailsOf, updateFor } from '#domain/rules/stay-details.js';
import { addDays } from '#domain/rules/stays.js';
import { isRightToLeft } from '#domain/rules/text.js';

const apartment = {
  ...{ id: 'loft', name: 'Harbour Loft', address: 'Rua do Cais 4', doorCode: '48 21#' },
  ...{ timeZone: 'Europe/Madrid', checkInTime: '15:00', checkOutTime: '11:00' },
};
const booking = {
  ...{ id: 'stay', apartmentId: 'loft', status: 'confirmed', guestName: 'Nour Haddad' },
  ...{ checkIn: '2027-10-31', checkOut: '2027-11-03', bookedAt: '2027-06-01T10:00:00.000Z' },
};
const template = { id: 'code', trigger: 'before_checkin', offsetHours: -24, active: true, apartmentIds: [] };
const stayWith = (fields) => ({ booking: { ...booking, ...fields }, apartment });

test('a send time is the local check-in plus elapsed hours, on any day in any zone', () => {
  const zones = fc.constantFrom('Europe/Madrid', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kolkata');
  const property = fc.property(
    zones,
    fc.nat(365),
    fc.integer({ min: -720, max: 720 }),
    (timeZone, day, offsetHours) => {
      const checkIn = addDays('2027-01-01', day);
      const at = sendTimeOf(
        { ...template, offsetHours },
        { booking: { checkIn }, apartment: { ...apartment, timeZone } },
      );
      const anchor = new Date(at - offsetHours * 3_600_000);
      assert.equal(anchor.toLocaleString('sv', { timeZone }), `${checkIn} 15:00:00`);
    },
  );
  fc.assert(property, { seed: 31, numRuns: 500 });
});

test('turning a template on counts only stays that would get it', () => {
  const stays = [
    stayWith({ id: 'ahead' }),
    stayWith({ id: 'too near', checkIn: '2027-10-01' }),
    stayWith({ id: 'cancelled', status: 'cancelled' }),
    stayWith({ id: 'has it' }),
  ];
  const messages = [{ templateId: 'code', bookingId: 'has it', status: 'sent', postedAt: '2027-09-01' }];
  const count = (fields) => wouldQueue({ ...template, ...fields }, stays, Date.parse('2027-10-01'), messages);
  assert.deepEqual(count({ active: false }), [{ ...stays[0], at: new Date('2027-10-30T14:00:00Z') }]);
  assert.deepEqual(count({ trigger: 'booking_confirmed' }), []);
});

test('a platform’s booking from before the connection is not greeted', () => {
  const confirmation = { ...template, trigger: 'booking_confirmed', createdAt: '2027-01-01T00:00:00.000Z' };
  const greeted = (connectedAt) =>
    appliesTo(confirmation, { ...stayWith({ externalBookingId: '7' }), connectedAt });
  assert.deepEqual(['2027-05-31T00:00:00.000Z', '2027-06-02T00:00:00.000Z'].map(greeted), [true, false]);
});

test('a value that runs against its sentence is isolated, and no other is', () => {
  const fill = (text, fields) =>
    fillIn(text, { ...stayWith(fields), stayLink: 'https://a.example/x' }, 'ar').text;
  assert.equal(fill('الرمز {door_code} {stay_link}'), 'الرمز \u206648 21#\u2069 https://a.example/x');
  assert.equal(fill('Hi {guest_name}: {door_code}', { guestName: 'نور' }), 'Hi \u2067نور\u2069: 48 21#');
  assert.equal(isRightToLeft(fill('{guest_first_name}، مرحبًا')), true);
});

test('a door code inside a longer number is not taken for the code', () => {
  const stay = { booking, apartment: { ...apartment, doorCode: '4821' } };
  assert.deepEqual(detailsIn('Call 600482100', stay, 'en'), {});
  assert.equal(detailsIn('暗証番号は4821です', stay, 'ja').doorCode, '4821');
});

test('the update gives every detail, in each of the twelve languages', () => {
  for (const guestLanguage of PHRASE_LANGUAGES) {
    const stay = stayWith({ guestLanguage });
    const { body, language } = updateFor(Object.keys(detailsOf(stay)), stay);
    assert.deepEqual([language, detailsIn(body, stay, language)], [guestLanguage, detailsOf(stay)]);
  }
});

test('a guest who has left or cancelled is never offered the next door code', () => {
  const changed = (now, fields) =>
    changedDetails({ ...stayWith(fields), conversation: { told: { doorCode: '1' } } }, Date.parse(now));
  assert.deepEqual(changed('2027-11-03T09:59:00Z'), ['doorCode']);
  assert.deepEqual(changed('2027-11-03T10:00:00Z'), []);
  for (const status of ['cancelled', 'checked_out']) assert.deepEqual(changed('2027-11-01', { status }), []);
});

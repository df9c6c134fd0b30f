import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { templates } from '#domain/records/templates.js';
import { dateInLanguage } from '#domain/rules/guest-dates.js';
import { chooseLanguage } from '#domain/rules/language.js';
import { applyEdit, keepLatest } from '#domain/rules/merge.js';
import { getOutcome, movesForward } from '#domain/rules/message-status.js';
import { fillIn } from '#domain/rules/placeholders.js';
import { findStayForMessage } from '#domain/rules/stays.js';

const SEEDED = { seed: 2027, numRuns: 200 };
const withShuffle = (items) =>
  fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length }));

test('the language is the guest’s, else English, else the first written', () => {
  assert.equal(chooseLanguage('pt-BR', ['de', 'en', 'pt']), 'pt');
  assert.equal(chooseLanguage('ja', ['de', 'en', 'pt']), 'en');
  assert.equal(chooseLanguage('ja', ['pt', 'de']), 'pt');
});

test('dates are written as each language writes them', () => {
  assert.deepEqual(
    ['es', 'pt', 'de', 'ja', 'zh'].map((language) => dateInLanguage('2027-07-15', language)),
    [
      'jueves, 15 de julio de 2027',
      'quinta-feira, 15 de julho de 2027',
      'Donnerstag, 15. Juli 2027',
      '2027年7月15日 木曜日',
      '2027年7月15日星期四',
    ],
  );
});

test('an empty placeholder renders empty and is reported, and a value is never read as one', () => {
  const stay = {
    booking: { guestName: '{door_code} $&' },
    apartment: { doorCode: '4821', wifiName: '', wifiPassword: '' },
  };
  assert.deepEqual(fillIn('{guest_name}|{ Door_Code }|{wifi}|{constructor}', stay, 'en'), {
    text: '{door_code} $&|4821||{constructor}',
    empty: ['wifi'],
    unknown: ['constructor'],
  });
});

test('a guest whose name the channel manager withholds is not greeted as "Guest"', () => {
  const { text, empty } = fillIn('Hola {guest_first_name}', { booking: { guestName: 'Guest' } }, 'es');
  assert.deepEqual([text, empty], ['Hola ', ['guest_first_name']]);
});

test('receipts end in the same status in any order', () => {
  const receipts = fc.array(fc.constantFrom('sent', 'failed', 'delivered', 'unconfirmed'), { minLength: 1 });
  const after = (statuses) => statuses.reduce((from, to) => (movesForward(from, to) ? to : from), 'sending');
  fc.assert(
    fc.property(receipts.chain(withShuffle), ([one, other]) => after(one) === after(other)),
    SEEDED,
  );
  assert.equal(after(['failed', 'sent']), 'failed');
});

test('edits end in the same record in any order of arrival', () => {
  const bodies = fc.dictionary(fc.constantFrom('en', 'es', 'de'), fc.option(fc.string()), {
    noNullPrototype: true,
  });
  const edits = fc.array(fc.record({ name: fc.string(), bodies }, { requiredKeys: [] }));
  function after(timedEdits) {
    let [record, times] = [{ name: '', bodies: {} }, {}];
    for (const [changedAt, fullEdit] of timedEdits) {
      const { edit, editTimes } = keepLatest(templates, times, fullEdit, changedAt);
      [record, times] = [applyEdit(templates, record, edit), editTimes];
    }
    return [record.name, record.bodies];
  }
  fc.assert(
    fc.property(
      edits.chain((list) => withShuffle([...list.entries()])),
      ([made, arrived]) => assert.deepEqual(after(arrived), after(made)),
    ),
    SEEDED,
  );
});

test('a message goes to the current stay, else the nearest, and to none on a tie', () => {
  const stay = (id, checkIn, checkOut, status) => ({ id, checkIn, checkOut, status, timeZone: 'Asia/Tokyo' });
  // Already the 10th in Tokyo.
  const pick = (...stays) => findStayForMessage(stays, new Date('2027-05-09T20:00:00Z'))?.id;
  const [past, next] = [stay('past', '2027-05-01', '2027-05-07'), stay('next', '2027-05-12', '2027-05-15')];
  assert.equal(pick(past, next), 'next');
  assert.equal(pick(past, next, stay('now', '2027-05-08', '2027-05-10')), 'now');
  assert.equal(pick(past, { ...next, status: 'cancelled' }), 'past');
  assert.equal(pick(next, { ...next, id: 'second flat' }), undefined);
});

test('a failed message gives the reason that explains most, not that of its last channel', () => {
  const channels = ['sms', 'email', 'platform'];
  function getReason(...reasons) {
    const attempts = channels.map((channel, index) => ({
      channel,
      round: 0,
      status: 'failed',
      reason: reasons[index],
    }));
    return getOutcome({ channels, round: 0, attempts }).reason;
  }
  assert.equal(getReason('unreachable', 'no_email', 'no_platform'), 'unreachable');
  assert.equal(getReason('no_phone', 'no_email', 'no_platform'), 'no_email');
});

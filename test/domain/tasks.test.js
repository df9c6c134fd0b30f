import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checklistItems } from '#domain/records/tasks.js';
import { getReadiness, getReadyByInstant, isArrivalImminent, isTaskOverdue } from '#domain/rules/tasks.js';

const APARTMENT = { timeZone: 'Europe/Lisbon' };

/** The ISO instant of a local time in Lisbon in July 2027, such as "15T11:00". */
const toInstant = (dayAndTime) => new Date(`2027-07-${dayAndTime}:00+01:00`).toISOString();
const toEpochMs = (dayAndTime) => Date.parse(toInstant(dayAndTime));

const createTask = (fields) => ({
  type: 'cleaning',
  status: 'todo',
  dueAt: toInstant('15T11:00'),
  ...fields,
});

const WITH_ARRIVAL = { nextArrivalAt: toInstant('15T15:00') };

for (const [description, fields, now, expected] of [
  ['a clean late on its own day', {}, '15T23:59', false],
  ['a clean after local midnight', {}, '16T00:01', true],
  ['a clean once the next guests are due', WITH_ARRIVAL, '15T15:00', true],
  ['a check-in that is a minute late', { type: 'check_in' }, '15T11:01', true],
  ['a done clean', { status: 'done' }, '20T12:00', false],
]) {
  test(`${description} is ${expected ? 'overdue' : 'not overdue'}`, () => {
    assert.equal(isTaskOverdue(createTask(fields), APARTMENT, toEpochMs(now)), expected);
  });
}

for (const [type, arrival, expected] of [
  ['cleaning', '18T15:00', toInstant('18T15:00')],
  ['maintenance', '15T15:00', toInstant('15T15:00')],
  ['maintenance', '18T15:00', null],
]) {
  test(`${type} on the 15th has ${expected ? 'a' : 'no'} deadline for an arrival at ${arrival}`, () => {
    assert.equal(
      getReadyByInstant(createTask({ type, nextArrivalAt: toInstant(arrival) }), APARTMENT),
      expected,
    );
  });
}

for (const [description, taskFields, expected] of [
  ['a clean that is due', [{}], 'dirty'],
  ['a clean in progress', [{ status: 'in_progress' }], 'cleaning'],
  ['a done clean and a future one', [{ status: 'done' }, { dueAt: toInstant('19T11:00') }], 'ready'],
  ['only a repair to do', [{ type: 'maintenance' }], 'ready'],
  ['an unclosed clean before a done one', [{ dueAt: toInstant('10T11:00') }, { status: 'done' }], 'ready'],
  [
    'a postponed check-out clean',
    [{ checkOutAt: toInstant('15T11:00'), dueAt: toInstant('16T09:00') }],
    'dirty',
  ],
  [
    'a stay cancelled after it began',
    [
      {
        status: 'cancelled',
        extraCleanReason: 'cancelled',
        dueAt: toInstant('19T11:00'),
        updatedAt: toInstant('15T09:00'),
      },
    ],
    'dirty',
  ],
]) {
  test(`an apartment with ${description} is ${expected}`, () => {
    assert.equal(getReadiness(taskFields.map(createTask), toEpochMs('15T12:00')), expected);
  });
}

test('an apartment is dirty as soon as its guests check out early', () => {
  assert.equal(
    getReadiness([createTask({ automatic: true })], toEpochMs('15T08:00'), () => true),
    'dirty',
  );
});

test('an open clean is flagged from exactly two hours before the arrival', () => {
  const results = ['15T12:59', '15T13:00'].map((now) =>
    isArrivalImminent(createTask(WITH_ARRIVAL), toEpochMs(now)),
  );
  assert.deepEqual(results, [false, true]);
});

test('blank checklist steps are dropped', () => {
  const parsed = checklistItems.parse([
    { id: 'a', text: ' Beds ' },
    { id: 'b', text: '  ' },
  ]);
  assert.deepEqual(parsed, [{ id: 'a', text: 'Beds' }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TASK_STATUSES, TASK_TYPES } from '#domain/records/tasks.js';
import { buildDayPlan } from '#domain/rules/day-plan.js';
import { getDueDate, isTaskOpen } from '#domain/rules/tasks.js';

const TODAY = '2027-01-15';
const NOON = Date.parse('2027-01-15T12:00:00Z');
const LISBON = { timeZone: 'Europe/Lisbon' };

const toInstant = (time, date = TODAY) => `${date}T${time}:00.000Z`;

const createTask = (id, fields) => ({
  id,
  apartmentId: 'loft',
  assigneeId: 'ines',
  type: 'cleaning',
  status: 'todo',
  dueAt: toInstant('11:00'),
  ...fields,
});

/** The plan's groups, as lists of task ids. */
function getPlanIds(tasks, { date = TODAY, now = NOON, apartment = LISBON } = {}) {
  const tasksByDate = new Map();
  for (const task of tasks) {
    const dueDate = getDueDate(task, apartment);
    tasksByDate.set(dueDate, [...(tasksByDate.get(dueDate) ?? []), task]);
  }
  const apartmentsById = new Map([['loft', apartment]]);
  const plan = buildDayPlan({ tasksByDate, apartmentsById, date, today: TODAY, now });
  return Object.fromEntries(
    Object.entries(plan).map(([group, members]) => [group, members.map(({ id }) => id)]),
  );
}

test('among tasks that can start, the earliest arrival comes first', () => {
  const { planned } = getPlanIds([
    createTask('no-arrival', { dueAt: toInstant('09:00') }),
    createTask('evening', { dueAt: toInstant('10:00'), nextArrivalAt: toInstant('18:00') }),
    createTask('afternoon', { nextArrivalAt: toInstant('15:00') }),
  ]);
  assert.deepEqual(planned, ['afternoon', 'evening', 'no-arrival']);
});

test('a started task stays first', () => {
  const { planned } = getPlanIds([
    createTask('turnover', { nextArrivalAt: toInstant('15:00') }),
    createTask('started', { status: 'in_progress', startedAt: toInstant('11:30') }),
  ]);
  assert.deepEqual(planned, ['started', 'turnover']);
});

test('a check-in overtakes a clean with no deadline only when it is an hour away', () => {
  const tasks = [
    createTask('check-in', { type: 'check_in', dueAt: toInstant('18:00') }),
    createTask('clean'),
  ];
  assert.deepEqual(getPlanIds(tasks).planned, ['clean', 'check-in']);
  assert.deepEqual(getPlanIds(tasks, { now: Date.parse(toInstant('17:00')) }).planned, ['check-in', 'clean']);
});

test('an old open task is listed as overdue, apart from today’s tasks', () => {
  const plan = getPlanIds([
    createTask('old', { dueAt: toInstant('11:00', '2027-01-02') }),
    createTask('today'),
  ]);
  assert.deepEqual([plan.planned, plan.overdue], [['today'], ['old']]);
});

test('yesterday’s clean comes first when its guests arrive today', () => {
  const late = createTask('late', {
    dueAt: toInstant('11:00', '2027-01-14'),
    nextArrivalAt: toInstant('15:00'),
  });
  assert.deepEqual(getPlanIds([createTask('today'), late]).planned, ['late', 'today']);
});

test('a task is not overdue while its date has not ended in the apartment’s time zone', () => {
  const plan = getPlanIds([createTask('evening', { dueAt: toInstant('04:00') })], {
    apartment: { timeZone: 'Pacific/Honolulu' },
    now: Date.parse(toInstant('05:00')),
  });
  assert.deepEqual([plan.planned, plan.overdue], [['evening'], []]);
});

test('the plan of another date holds only that date’s tasks', () => {
  const tasks = [createTask('today'), createTask('tomorrow', { dueAt: toInstant('11:00', '2027-01-16') })];
  assert.deepEqual(Object.values(getPlanIds(tasks, { date: '2027-01-16' })).flat(), ['tomorrow']);
});

test('today’s plan lists each open task due by today, and each own closed task of today, exactly once', () => {
  const instant = fc
    .integer({ min: -96, max: 48 })
    .map((hours) => new Date(NOON + hours * 3_600_000).toISOString());
  const taskFields = fc.record({
    type: fc.constantFrom(...TASK_TYPES),
    status: fc.constantFrom(...TASK_STATUSES),
    assigneeId: fc.constantFrom('ines', null),
    dueAt: instant,
    nextArrivalAt: fc.option(instant),
  });
  const property = fc.property(fc.array(taskFields), (fieldSets) => {
    const tasks = fieldSets.map((fields, index) => createTask(String(index), fields));
    const expectedIds = tasks
      .filter((task) =>
        isTaskOpen(task)
          ? getDueDate(task, LISBON) <= TODAY
          : task.assigneeId && getDueDate(task, LISBON) === TODAY,
      )
      .map(({ id }) => id);
    assert.deepEqual(Object.values(getPlanIds(tasks)).flat().sort(), expectedIds.sort());
  });
  fc.assert(property, { seed: 7 });
});

import moment from 'moment-timezone';
import { addDays, getDateInZone } from '#domain/rules/stays.js';

const TIME_ZONE = 'Europe/Lisbon';

const toChecklistItems = (texts) => texts.map((text, index) => ({ id: `step-${index + 1}`, text }));

const CLEANING_CHECKLIST = toChecklistItems([
  'Change the beds',
  'Clean the bathroom',
  'Clean the kitchen',
  'Vacuum and mop',
  'Count the supplies',
]);

// Garden Studio and River View have no default cleaner, so their cleans start unassigned.
const DEFAULT_CLEANERS = {
  'Harbour Loft': 'provider',
  'Alfama Nest': 'provider',
  'Tile House': 'greeter',
  'Sun Terrace': 'greeter',
};

const MANUAL_TASKS = [
  { apartment: 'Sun Terrace', dayOffset: -5, assignee: 'greeter', status: 'done' },
  { apartment: 'River View', dayOffset: -4, assignee: 'provider', status: 'done' },
  { apartment: 'Harbour Loft', dayOffset: -3, assignee: 'provider', status: 'done' },
  {
    apartment: 'Alfama Nest',
    dayOffset: -1,
    assignee: 'provider',
    status: 'done',
    comment: 'A phone charger was left behind. It is in the kitchen drawer.',
  },
  { apartment: 'Garden Studio', dayOffset: -1 },
  {
    apartment: 'Tile House',
    dayOffset: 0,
    time: '09:30',
    title: 'Deep clean',
    assignee: 'greeter',
    status: 'issue',
    issueText: 'The shower drain is blocked. I tried the plunger, but it needs a plumber.',
  },
  {
    apartment: 'Alfama Nest',
    dayOffset: 0,
    time: '16:00',
    type: 'maintenance',
    title: 'Replace the hall bulb',
    instructions: 'Spare E27 bulbs are under the sink. The guests know that you are coming.',
    assignee: 'provider',
  },
  {
    apartment: 'Sun Terrace',
    dayOffset: 0,
    time: '08:30',
    type: 'maintenance',
    title: 'Water the plants',
    assignee: 'greeter',
    status: 'done',
  },
  {
    apartment: 'Tile House',
    dayOffset: 0,
    time: '15:00',
    type: 'check_in',
    guestName: 'Joost de Vries',
    assignee: 'greeter',
    checklistItems: toChecklistItems([
      'Hand over two keys',
      'Show the boiler and the bins',
      'Collect the city tax',
    ]),
  },
  {
    apartment: 'River View',
    dayOffset: 1,
    time: '12:00',
    type: 'maintenance',
    title: 'Descale the coffee machine',
  },
  { apartment: 'Sun Terrace', dayOffset: 2, time: '09:00', title: 'Window cleaning', status: 'cancelled' },
];

const getTicks = (items) => Object.fromEntries(items.map(({ id }) => [id, true]));

export async function seedTasks({ clock, db }, world) {
  const { owner, provider, apartments, bookings } = world;
  const today = getDateInZone(TIME_ZONE, clock.now());

  for (const [name, { id }] of Object.entries(apartments)) {
    const defaultCleanerId = world[DEFAULT_CLEANERS[name]]?.memberId ?? null;
    await owner.patch(`/apartments/${id}`, { defaultCleanerId, cleaningChecklist: CLEANING_CHECKLIST });
  }

  for (const {
    apartment,
    dayOffset,
    time = '11:00',
    assignee,
    guestName,
    status,
    comment,
    issueText,
    ...fields
  } of MANUAL_TASKS) {
    const dueAt = moment.tz(`${addDays(today, dayOffset)} ${time}`, TIME_ZONE);
    const task = await owner.post('/tasks', {
      apartmentId: apartments[apartment].id,
      bookingId: bookings[guestName]?.id,
      assigneeId: world[assignee]?.memberId,
      dueAt: dueAt.toISOString(),
      checklistItems: fields.type ? [] : CLEANING_CHECKLIST,
      ...fields,
    });
    if (!status) continue;
    const member = world[assignee] ?? owner;
    if (status !== 'cancelled')
      await member.patch(`/tasks/${task.id}`, { status: 'in_progress', changedAt: task.dueAt });
    await member.patch(`/tasks/${task.id}`, {
      status,
      comment,
      issueText,
      checklist: status === 'done' ? getTicks(task.checklistItems) : {},
      changedAt: dueAt.add(105, 'minutes').toISOString(),
    });
  }

  const { rows } = await db.owner.query('select id from tasks where booking_id = $1', [
    bookings['Anna Weber'].id,
  ]);
  await provider.patch(`/tasks/${rows[0].id}`, {
    status: 'in_progress',
    checklist: getTicks(CLEANING_CHECKLIST.slice(0, 2)),
  });
}

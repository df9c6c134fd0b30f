import * as z from 'zod';
import { defineRecord } from './define.js';
import { flag, id, instant, oneOf, orBlank, requiredText, text } from './fields.js';

export const TASK_TYPES = ['cleaning', 'maintenance', 'check_in'];
export const TASK_STATUSES = ['todo', 'in_progress', 'done', 'issue', 'cancelled'];
export const TASK_NOTICE_CHANNELS = ['email', 'sms'];

export const MAX_CHECKLIST_ITEMS = 60;
export const MAX_TASK_COMMENT = 2000;

const TOO_MANY_ITEMS = `A checklist can have ${MAX_CHECKLIST_ITEMS} steps at most.`;

const checklistItemId = requiredText(40);

/** The ordered steps of a checklist. */
export const checklistItems = z
  .array(z.object({ id: checklistItemId, text: requiredText(200) }), 'This must be a list.')
  .max(MAX_CHECKLIST_ITEMS, TOO_MANY_ITEMS)
  .refine(
    (items) => new Set(items.map((item) => item.id)).size === items.length,
    'Give each step its own id.',
  );

/** Ticks by item id. `true` ticks an item, and `null` or `false` removes its tick. */
const checklistTicks = z
  .record(
    checklistItemId,
    flag.nullable().transform((isTicked) => isTicked || null),
  )
  .refine((ticks) => Object.keys(ticks).length <= MAX_CHECKLIST_ITEMS, TOO_MANY_ITEMS);

export const tasks = defineRecord({
  name: 'tasks',
  fields: {
    apartmentId: id,
    bookingId: orBlank(id),
    type: oneOf(TASK_TYPES),
    title: text(120),
    instructions: text(2000),
    // Normalised to UTC, so that instants compare as strings.
    dueAt: instant.transform((value) => new Date(value).toISOString()),
    assigneeId: orBlank(id),
    status: oneOf(TASK_STATUSES),
    comment: text(MAX_TASK_COMMENT),
    checklistItems,
    checklist: checklistTicks,
    // The server sets these two, and a host can only clear them.
    issueOpen: z.literal(false),
    extraCleanReason: z.null(),
  },
  required: ['apartmentId', 'dueAt'],
  fixed: ['bookingId'],
  defaults: {
    bookingId: null,
    type: 'cleaning',
    title: '',
    instructions: '',
    assigneeId: null,
    status: 'todo',
    comment: '',
    photoPaths: [],
    checklistItems: [],
    checklist: {},
    automatic: false,
  },
  maps: ['checklist'],
  queues: true,
  event: 'task.changed',
});

import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { defineRecord } from './define.js';
import { flag, id, instant, oneOf, orBlank, requiredText, text } from './fields.js';

export const TASK_TYPES = ['cleaning', 'maintenance', 'check_in'];
export const TASK_STATUSES = ['todo', 'in_progress', 'done', 'issue', 'cancelled'];
export const TASK_NOTICE_CHANNELS = ['email', 'sms'];

export const MAX_CHECKLIST_ITEMS = 60;
export const MAX_TASK_COMMENT = 2000;

const MAX_CHECKLIST_ITEM_LENGTH = 200;
const TOO_MANY_ITEMS = defineText('A checklist can have {{max}} steps at most.', {
  max: MAX_CHECKLIST_ITEMS,
});

const checklistItemId = requiredText(40);

/** The ordered steps of a checklist. Blank ones are dropped. */
export const checklistItems = z
  .array(z.object({ id: checklistItemId, text: text(10_000) }), defineText('This must be a list.'))
  .overwrite((items) => items.filter((item) => item.text))
  .max(MAX_CHECKLIST_ITEMS, TOO_MANY_ITEMS)
  // Checked on the list, because a form shows one error for the whole field.
  .refine(
    (items) => items.every((item) => item.text.length <= MAX_CHECKLIST_ITEM_LENGTH),
    defineText('Use at most {{max}} characters for a step.', { max: MAX_CHECKLIST_ITEM_LENGTH }),
  )
  .refine(
    (items) => new Set(items.map((item) => item.id)).size === items.length,
    defineText('Give each step its own id.'),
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
    issueText: text(MAX_TASK_COMMENT),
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
    issueText: '',
    photoPaths: [],
    checklistItems: [],
    checklist: {},
    automatic: false,
  },
  maps: ['checklist'],
  queues: true,
  event: 'task.changed',
});

import { defineText } from '../locales/texts.js';
import { defineRecord } from './define.js';
import { id, oneOf, text } from './fields.js';

export const MAX_CAPTION_LENGTH = 200;

/**
 * A photo is in its apartment's `gallery`, which guests see, among the `team` photos, or proof of the `task`
 * that `taskId` names. One in the `bin` is deleted a few minutes later, unless it is taken out again.
 */
export const photos = defineRecord({
  name: 'photos',
  fields: {
    apartmentId: id,
    album: oneOf(['gallery', 'team', 'task', 'bin']),
    caption: text(MAX_CAPTION_LENGTH),
  },
  required: ['apartmentId'],
  fixed: ['apartmentId'],
  check: ({ album, taskId }) =>
    album === 'task' && !taskId ? { album: defineText('This photo does not belong to a task.') } : undefined,
  queues: true,
});

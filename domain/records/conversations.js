import { defineRecord } from './define.js';
import { flag, instant, language } from './fields.js';

const covers = (mark, last) => Boolean(mark) && (!last || Date.parse(mark) >= Date.parse(last));

/**
 * A thread's summary, kept by the server. A stay's conversation has the booking's id.
 * The team marks how far it has got with a message's `postedAt`, so a message that arrives meanwhile stays new.
 * `writesIn` is the language that the guest last clearly wrote in, and `declinedLanguage` one not to offer again.
 */
export const conversations = defineRecord({
  name: 'conversations',
  fields: { readUpTo: instant, handledUpTo: instant, markedUnread: flag, declinedLanguage: language },
  derive: ({ lastMessageAt }, edit) => ({
    ...(covers(edit.readUpTo, lastMessageAt) && { unreadCount: 0 }),
    ...(covers(edit.handledUpTo, lastMessageAt) && { waitingSince: null }),
  }),
  queues: true,
});

import { defineRecord } from './define.js';
import { id, instant, phone } from './fields.js';

/** Records that a member opened the dialer. The server sets `memberId`, and `calleeId` when a member was called. */
export const callLogs = defineRecord({
  name: 'callLogs',
  fields: { bookingId: id.nullable(), number: phone, startedAt: instant },
  required: ['number'],
  queues: true,
});

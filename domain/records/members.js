import { defineRecord } from './define.js';
import { email, flag, id, oneOf, orBlank, phone, requiredText, setOf } from './fields.js';
import { TASK_NOTICE_CHANNELS } from './tasks.js';

export const members = defineRecord({
  name: 'members',
  fields: {
    email,
    displayName: requiredText(120, 'Enter a name.'),
    phone: orBlank(phone),
    role: oneOf(['manager', 'provider']),
    apartmentIds: setOf(id, 1000),
    canSeeGuestContact: flag,
    canSeeDocuments: flag,
    canSeeMessages: flag,
    taskNoticeChannels: setOf(oneOf(TASK_NOTICE_CHANNELS), TASK_NOTICE_CHANNELS.length),
  },
  required: ['email'],
  fixed: ['email'],
  defaults: { role: 'provider' },
});

/** Owners and managers. */
export const isHost = (member) => member.role !== 'provider';

/** What the app offers a member. The database works out the same rights for itself, and enforces them. */
export function rightsOf(member) {
  const host = isHost(member);
  const contact = host || member.canSeeGuestContact;
  const documents = host || member.canSeeDocuments;
  const messages = host || member.canSeeMessages;
  return { host, contact, documents, messages, stays: contact || documents || messages };
}

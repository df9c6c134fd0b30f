import { defineText, INTERFACE_LANGUAGES, SOURCE_LANGUAGE } from '../locales/texts.js';
import { defineRecord } from './define.js';
import { email, flag, id, oneOf, orBlank, phone, requiredText, setOf } from './fields.js';
import { TASK_NOTICE_CHANNELS } from './tasks.js';

export const members = defineRecord({
  name: 'members',
  fields: {
    email,
    displayName: requiredText(120, defineText('Enter a name.')),
    phone: orBlank(phone),
    language: oneOf(INTERFACE_LANGUAGES),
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

/** The language of emails and SMS to `member`. */
export const getMemberLanguage = (member) => member.language ?? SOURCE_LANGUAGE;

/** What the app offers a member. The database works out the same rights for itself, and enforces them. */
export function rightsOf(member) {
  const host = isHost(member);
  const contact = host || member.canSeeGuestContact;
  const documents = host || member.canSeeDocuments;
  const messages = host || member.canSeeMessages;
  return { host, contact, documents, messages, stays: contact || documents || messages };
}

/** The fields that only hosts write, with the values that a new invite starts from. */
export const NO_ACCESS = {
  role: 'provider',
  apartmentIds: [],
  canSeeGuestContact: false,
  canSeeDocuments: false,
  canSeeMessages: false,
};

export const canBecomeOwner = ({ role, status }) => role === 'manager' && status === 'active';

/** A newly approved owner is `invited` too, but a workspace cannot be left without one. */
export const canDecline = ({ role, status }) => status === 'invited' && role !== 'owner';

const RESEND_INTERVAL_MS = 5 * 60_000;

/** Milliseconds from `now` until an invite may be mailed again; 0 if it may be already. */
export const getResendDelay = ({ invitedAt }, now) =>
  Math.max(0, Date.parse(invitedAt) + RESEND_INTERVAL_MS - now);

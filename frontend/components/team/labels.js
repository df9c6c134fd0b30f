import { isHost } from '#domain/records/members.js';
import { defineText, t } from '@/locales';

export const ROLES = {
  owner: { label: defineText('Owner'), tone: 'emerald', icon: 'key-outline' },
  manager: {
    label: defineText('Manager'),
    tone: 'violet',
    icon: 'briefcase-outline',
    detail: defineText('Runs the business with you'),
  },
  provider: {
    label: defineText('Provider'),
    tone: 'cyan',
    icon: 'sparkles-outline',
    detail: defineText('Cleans, repairs or meets guests'),
  },
};

export const PERMISSIONS = [
  {
    field: 'canSeeGuestContact',
    label: defineText('Guest contact'),
    detail: defineText('Phone numbers and emails'),
    sentence: defineText('They see guests’ contact details and can call them.'),
    icon: 'call-outline',
    tone: 'emerald',
  },
  {
    field: 'canSeeDocuments',
    label: defineText('Documents'),
    detail: defineText('Passports and contracts'),
    sentence: defineText('They can view and add guests’ documents.'),
    icon: 'document-text-outline',
    tone: 'violet',
  },
  {
    field: 'canSeeMessages',
    label: defineText('Messages'),
    detail: defineText('Conversations with guests'),
    sentence: defineText('They can read and answer guests’ messages.'),
    icon: 'chatbubbles-outline',
    tone: 'blue',
  },
];

const MAX_NAMED_APARTMENTS = 4;

/** Plain sentences that say what a member with this role and these permissions sees in `apartments`. */
export function describeAccess(access, apartments) {
  if (access.role === 'owner')
    return t('The owner sees and does everything, and alone can hand over or delete the workspace.');
  if (isHost(access))
    return t('A manager sees and does everything, except edit or change the owner, or delete the workspace.');
  if (apartments.length === 0) return t('With no apartment, they see only the general shopping list.');

  const values = { names: apartments.map(({ name }) => name).join(', '), count: apartments.length };
  const granted = PERMISSIONS.filter(({ field }) => access[field]);
  return [
    apartments.length > MAX_NAMED_APARTMENTS
      ? t('They see their tasks, the stock, photos and door codes of {{count}} apartments.', values)
      : t('They see their tasks, the stock, photos and door codes of {{names}}.', values),
    ...granted.map(({ sentence }) => t(sentence)),
    granted.length > 0
      ? t('They see who is staying and when, but never prices.')
      : t('They see no bookings, guest details or prices.'),
  ].join(' ');
}

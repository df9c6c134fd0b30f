import { alertChannelsOf, canBeAlerted } from '#domain/rules/alerts.js';
import { ascending } from '#domain/rules/order.js';
import { useRecords } from '@/hooks/useRecords';

/** The members who can be alerted, each with the `channels` that these settings choose for them. */
export const useRecipients = (settings) =>
  useRecords('members')
    .filter(canBeAlerted)
    .sort(ascending('createdAt'))
    .map((member) => ({ member, channels: alertChannelsOf(settings, member) }));

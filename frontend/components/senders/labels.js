import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { formatPhone, readPhone } from '#domain/rules/phone.js';
import { defineText, t } from '@/locales';

const STATES = {
  connected: { label: defineText('Connected'), tone: 'emerald' },
  unfinished: { label: defineText('One step left'), tone: 'amber' },
  failing: { label: defineText('Failing'), tone: 'red' },
};

const FAULT_TITLES = {
  sending: defineText('Messages are not going out'),
  reading: defineText('Replies are not coming in'),
};

export const isLive = (connection) => Boolean(connection) && connection.status !== 'disconnected';

/** The props of a live connection's pill. */
export function getStatusPillProps({ status, awaitsWebhook }) {
  const { label, tone } = STATES[status === 'connected' && awaitsWebhook ? 'unfinished' : status];
  return { label: t(label), tone, dot: true };
}

/** The number, name or address that guests see. */
export const formatSender = ({ sender }) => (readPhone(sender) ? formatPhone(readPhone(sender)) : sender);

export const hasProblem = (connection) =>
  isLive(connection) && Boolean(connection.fault || connection.awaitsWebhook);

/** `{ tone, title, body }` for a connection that `hasProblem`. */
export function describeProblem({ fault }) {
  if (fault)
    return { tone: 'red', title: t(FAULT_TITLES[fault.use]), body: t(FAILURE_REASONS[fault.reason]) };
  return {
    tone: 'amber',
    title: t('Guests’ messages can’t arrive yet'),
    body: t('Give Meta the address and token below. This goes away as soon as it has checked them.'),
  };
}

import { defineText, t } from '@/locales';
import { formatClock, formatDay } from '@/locales/format';

const OUTAGE = {
  tone: 'amber',
  label: defineText('Not syncing'),
  title: defineText('Smoobu is not answering'),
  body: defineText('Your bookings are safe, but may be out of date. Innlet keeps trying.'),
};

const PROBLEM_BY_REASON = {
  bad_credentials: {
    tone: 'red',
    label: defineText('Disconnected'),
    title: defineText('Smoobu is disconnected'),
    body: defineText('Your API key stopped working, so bookings and platform messages are not syncing.'),
    needsNewKey: true,
  },
  account_problem: {
    tone: 'red',
    label: defineText('Not syncing'),
    title: defineText('Smoobu refuses access'),
    body: defineText('Check your Smoobu plan and the permissions of your API key.'),
    needsNewKey: true,
  },
};

/** `{ tone, label, title, body, needsNewKey }` for a connection's fault, or null. */
export function getConnectionProblem(connection) {
  if (!connection?.fault) return null;
  const { label, title, body, ...rest } = PROBLEM_BY_REASON[connection.fault.reason] ?? OUTAGE;
  return { ...rest, label: t(label), title: t(title), body: t(body) };
}

export function getStatusPillProps(connection) {
  const problem = getConnectionProblem(connection);
  if (problem) return { label: problem.label, tone: problem.tone, dot: true };
  if (connection.awaitsWebhook) return { label: t('One step left'), tone: 'amber', dot: true };
  return { label: t('Connected'), tone: 'emerald', dot: true };
}

export const formatLastSync = ({ cmLastSync }, now) =>
  cmLastSync
    ? t('Last sync: {{day}}, {{time}}', { day: formatDay(cmLastSync, now), time: formatClock(cmLastSync) })
    : t('Not synced yet');

export const formatPendingBookings = ({ pendingBookingIds }) =>
  t('{{count}} bookings are not on your calendar yet', {
    count: pendingBookingIds.length,
    defaultValue_one: '1 booking is not on your calendar yet',
  });

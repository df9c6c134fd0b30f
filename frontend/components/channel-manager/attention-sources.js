import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { defineText, t } from '@/locales';
import { recordsWhere } from '@/store/selectors/where';
import { formatPendingBookings, getConnectionProblem } from './status';

function describeConnection(connection) {
  const { title } = getConnectionProblem(connection);
  return { title, detail: t('New bookings and platform messages may be missing.'), to: ['channel-manager'] };
}

const describeProperty = (property) => ({
  title: property.name,
  detail: formatPendingBookings(property),
  about: t('Import this property from Smoobu, or leave it out'),
  to: ['channel-manager-import'],
});

export const CHANNEL_MANAGER_SOURCES = [
  {
    heading: defineText('Channel manager'),
    icon: 'sync-outline',
    tone: 'red',
    select: recordsWhere('connections', ({ kind, fault }) => kind === CHANNEL_MANAGER && fault),
    describe: describeConnection,
  },
  {
    heading: defineText('Not imported'),
    icon: 'download-outline',
    tone: 'amber',
    select: recordsWhere(
      'externalProperties',
      ({ pendingBookingIds, importStatus }) => pendingBookingIds.length > 0 && importStatus !== 'queued',
    ),
    describe: describeProperty,
  },
];

import moment from 'moment';
import { countLines } from '#domain/rules/supplies/grouping.js';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

/** An item's possible destinations, as picker options. The whole team has the empty value. */
export const getDestinationOptions = (apartments) => [
  { value: '', label: t('For the team'), detail: t('Not tied to an apartment'), icon: 'people-outline' },
  ...getApartmentOptions(apartments),
];

export const getApartmentOptions = (apartments) =>
  apartments.map(({ id, name }) => ({ value: id, label: name, icon: 'home-outline' }));

/** "5 to buy · 2 bought", of today's purchases. */
export function formatTally(items, byApartment, now) {
  const midnight = moment(now).startOf('day').toISOString();
  const bought = items.filter(({ doneAt }) => doneAt >= midnight).length;
  const openItems = items.filter(({ done }) => !done);
  const count = byApartment ? openItems.length : countLines(openItems);
  return dotted(t('{{count}} to buy', { count }), bought > 0 && t('{{count}} bought', { count: bought }));
}

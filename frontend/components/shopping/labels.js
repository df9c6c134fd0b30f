import moment from 'moment';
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
export function formatTally(sections, items, now) {
  const midnight = moment(now).startOf('day').toISOString();
  const bought = items.filter(({ doneAt }) => doneAt >= midnight).length;
  const count = sections.reduce((sum, { lines }) => sum + lines.length, 0);
  return dotted(t('{{count}} to buy', { count }), bought > 0 && t('{{count}} bought', { count: bought }));
}

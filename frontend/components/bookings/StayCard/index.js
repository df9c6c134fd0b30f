import { nativeLanguageName } from '#domain/rules/language.js';
import { isCancelled, countNights } from '#domain/rules/stays.js';
import { Card, Divider, Icon, Pill, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { formatMoney } from '@/locales/format';
import StayDates from '../StayDates';
import { formatNights, formatParty, SOURCES, STAY_STATUSES } from '../labels';

/** A stay at a glance. `narrow` suits a side pane. */
export default function StayCard({ booking, apartment, narrow, children }) {
  const source = SOURCES[booking.source];
  const status = STAY_STATUSES[booking.status];
  const nights = <Pill icon="moon" tone="grey" label={formatNights(countNights(booking))} />;
  return (
    <Card>
      <Stack row wrap gap="sm">
        <Pill tone={source.tone} label={t(source.label)} />
        <Pill tone={status.tone} label={t(status.label)} />
        <Pill tone="blue" icon="language" label={nativeLanguageName(booking.guestLanguage)} />
        {narrow && nights}
      </Stack>
      <StayDates
        start={{ label: t('Check-in'), date: booking.checkIn, time: apartment.checkInTime }}
        end={{ label: t('Check-out'), date: booking.checkOut, time: apartment.checkOutTime }}
        struck={isCancelled(booking)}
      >
        {!narrow && nights}
      </StayDates>
      <Divider />
      <Stack row gap="sm">
        <Icon name="people-outline" tone="muted" />
        <Text grow>{formatParty(booking)}</Text>
        {booking.price !== null && (
          <Text variant="subheading">{formatMoney(booking.price, booking.currency)}</Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}

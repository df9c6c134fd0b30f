import { nativeLanguageName } from '#domain/rules/language.js';
import { isCancelled, nightsOf } from '#domain/rules/stays.js';
import { Card, Divider, Icon, Pill, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { formatDate, formatMoney } from '@/locales/format';
import { nightsText, partyText, SOURCES, STAY_STATUSES } from '../words';

function End({ label, date, time, struck, align }) {
  return (
    <Stack gap="xxs" align={align}>
      <Text variant="caption">{label}</Text>
      <Text variant="subheading" struck={struck}>
        {formatDate(date)}
      </Text>
      <Text variant="detail">{time}</Text>
    </Stack>
  );
}

/** A stay at a glance. `narrow` suits a side pane. */
export default function StayCard({ booking, apartment, narrow }) {
  const source = SOURCES[booking.source];
  const status = STAY_STATUSES[booking.status];
  const struck = isCancelled(booking);
  const nights = <Pill icon="moon" tone="grey" label={nightsText(nightsOf(booking))} />;
  return (
    <Card>
      <Stack row wrap gap="sm">
        <Pill tone={source.tone} label={t(source.label)} />
        <Pill tone={status.tone} label={t(status.label)} />
        <Pill tone="blue" icon="language" label={nativeLanguageName(booking.guestLanguage)} />
        {narrow && nights}
      </Stack>
      <Stack row wrap justify="between" gap="xs">
        <End label={t('Check-in')} date={booking.checkIn} time={apartment.checkInTime} struck={struck} />
        {!narrow && nights}
        <End
          label={t('Check-out')}
          date={booking.checkOut}
          time={apartment.checkOutTime}
          struck={struck}
          align="end"
        />
      </Stack>
      <Divider />
      <Stack row gap="sm">
        <Icon name="people-outline" tone="muted" />
        <Text grow>{partyText(booking)}</Text>
        {booking.price !== null && (
          <Text variant="subheading">{formatMoney(booking.price, booking.currency)}</Text>
        )}
      </Stack>
    </Card>
  );
}

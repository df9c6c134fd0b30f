import { getMemberFirstName } from '@/components/messages/labels';
import { Button, Logo, Row, RowGroup, Screen, Stack, Text } from '@/components/ui';
import { useMe } from '@/hooks/useRecords';
import { defineText, t } from '@/locales';

const BENEFITS = [
  { icon: 'calendar-outline', tone: 'pink', title: defineText('Every booking on one calendar') },
  { icon: 'chatbubbles-outline', tone: 'blue', title: defineText('Messages in each guest’s language') },
  { icon: 'sparkles-outline', tone: 'amber', title: defineText('A clean planned at every check-out') },
];

/** The first screen of a new workspace. `onConnect` is undefined when the server offers no channel manager. */
export default function Introduction({ onConnect, onSkip }) {
  const me = useMe();
  return (
    <Screen welcome>
      <Stack align="center" gap="lg" pad="sm">
        <Logo size={72} glow />
        <Stack gap="sm">
          <Text variant="title" align="center" role="heading">
            {t('Welcome, {{name}}', { name: getMemberFirstName(me) })}
          </Text>
          <Text tone="muted" align="center">
            {onConnect
              ? t(
                  'Connect your channel manager to bring in your apartments, bookings and messages from Airbnb and Booking.com.',
                )
              : t('Start with one apartment. Its name is enough.')}
          </Text>
        </Stack>
      </Stack>
      <RowGroup>
        {BENEFITS.map(({ icon, tone, title }) => (
          <Row key={icon} icon={icon} tone={tone} title={t(title)} />
        ))}
      </RowGroup>
      {onConnect ? (
        <Stack gap="sm">
          <Button icon="sync" label={t('Connect Smoobu')} onPress={onConnect} />
          <Button variant="text" label={t('Skip, and add apartments by hand')} onPress={onSkip} />
        </Stack>
      ) : (
        <Button label={t('Get started')} onPress={onSkip} />
      )}
    </Screen>
  );
}

import CopyRow from '@/components/forms/CopyRow';
import NotesSection from '@/components/notes/NotesSection';
import CoverPhoto from '@/components/photos/CoverPhoto';
import { Card, RowGroup, Screen, Section, Stack, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import EarlierStays from '../EarlierStays';
import GuestContact from '../GuestContact';
import StayCard from '../StayCard';
import styles from './styles';

/** What a host looks up while answering a guest, beside the thread on a wide screen. */
export default function StayAside({ booking, apartment, earlierStays }) {
  const { id, name, address, doorCode, wifiName, wifiPassword } = apartment;
  const open = useOpen();
  return (
    <Screen>
      <Stack style={styles.top}>
        <Card flush gap="none" label={name} onPress={() => open('apartment', { id })}>
          <CoverPhoto apartment={apartment} size="thumb" />
          <Stack gap="xxs" style={styles.caption}>
            <Text variant="subheading" lines={2}>
              {name}
            </Text>
            {Boolean(address) && <Text variant="detail">{address}</Text>}
          </Stack>
        </Card>
        <StayCard narrow booking={booking} apartment={apartment} />
      </Stack>
      {Boolean(doorCode || wifiPassword) && (
        <Section title={t('Access')}>
          <RowGroup>
            {Boolean(doorCode) && (
              <CopyRow icon="keypad-outline" tone="amber" label={t('Door code')} value={doorCode} />
            )}
            {Boolean(wifiPassword) && (
              <CopyRow icon="wifi" tone="blue" label={dotted(t('Wifi'), wifiName)} value={wifiPassword} />
            )}
          </RowGroup>
        </Section>
      )}
      <NotesSection booking={booking} />
      {earlierStays.length > 0 && (
        <Section title={t('Earlier stays')}>
          <EarlierStays stays={earlierStays} />
        </Section>
      )}
      <GuestContact booking={booking} />
    </Screen>
  );
}

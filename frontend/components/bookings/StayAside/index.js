import CopyRow from '@/components/forms/CopyRow';
import { Header, RowGroup, Screen, Section } from '@/components/ui';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import GuestContact from '../GuestContact';
import StayCard from '../StayCard';

/** What a host looks up while answering a guest, beside the thread on a wide screen. */
export default function StayAside({ booking, apartment }) {
  const { name, address, doorCode, wifiName, wifiPassword } = apartment;
  return (
    <Screen header={<Header title={name} subtitle={address} />}>
      <StayCard narrow booking={booking} apartment={apartment} />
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
      <GuestContact booking={booking} />
    </Screen>
  );
}

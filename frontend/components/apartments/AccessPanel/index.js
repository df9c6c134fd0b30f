import { zoneCity } from '@/components/forms/TimeZoneField';
import CodeTiming from '@/components/guest-pages/CodeTiming';
import { Card, Row, RowGroup, Text } from '@/components/ui';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import AddressCard from '../AddressCard';
import PartSection from '../PartSection';
import SecretRow from '../SecretRow';
import TextSection from '../TextSection';
import WifiRow from '../WifiRow';

export default function AccessPanel({ apartment }) {
  const { doorCode, wifiName, wifiPassword, address, addressNotes, teamNotes } = apartment;
  const rights = useRights();
  return (
    <>
      <PartSection
        apartment={apartment}
        part="codes"
        empty={!doorCode && !wifiName && !wifiPassword}
        prompt={{
          title: t('Add the door code and wifi'),
          detail: t('Your messages fill them in for each guest'),
        }}
      >
        <RowGroup>
          {Boolean(doorCode) && (
            <SecretRow icon="keypad-outline" tone="amber" label={t('Door code')} value={doorCode} />
          )}
          {Boolean(wifiName) && <WifiRow apartment={apartment} />}
          {Boolean(wifiPassword) && (
            <SecretRow
              icon="lock-closed-outline"
              tone="blue"
              label={t('Wifi password')}
              value={wifiPassword}
            />
          )}
          {rights.host && <CodeTiming apartment={apartment} />}
        </RowGroup>
      </PartSection>
      <TextSection
        apartment={apartment}
        part="instructions"
        prompt={{ title: t('Add access instructions'), detail: t('From the street to the front door') }}
      />
      <PartSection
        apartment={apartment}
        part="notes"
        empty={!teamNotes}
        prompt={{ title: t('Add notes for the team'), detail: t('Guests never see them') }}
      >
        <Card>
          <Text tone="soft" userText selectable>
            {teamNotes}
          </Text>
        </Card>
      </PartSection>
      <PartSection
        apartment={apartment}
        part="address"
        empty={!address && !addressNotes}
        prompt={{ title: t('Add the address'), detail: t('With notes on finding it and parking') }}
      >
        <AddressCard apartment={apartment} />
      </PartSection>
      <PartSection apartment={apartment} part="times">
        <RowGroup>
          <Row
            icon="log-in-outline"
            tone="emerald"
            title={t('Check-in from')}
            trailing={apartment.checkInTime}
          />
          <Row
            icon="log-out-outline"
            tone="cyan"
            title={t('Check-out by')}
            trailing={apartment.checkOutTime}
          />
          <Row
            icon="globe-outline"
            tone="violet"
            title={t('Time zone')}
            trailing={zoneCity(apartment.timeZone)}
          />
        </RowGroup>
      </PartSection>
    </>
  );
}

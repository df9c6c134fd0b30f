import AddressCard from '@/components/apartments/AddressCard';
import SecretRow from '@/components/apartments/SecretRow';
import { Card, Deferred, Row, RowGroup, Section, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import CallHostRows from './CallHostRows';

/** How to reach the apartment and get in. */
export default function TaskAccess({ apartment }) {
  const open = useOpen();
  const { host } = useRights();
  const { id, doorCode, address, addressNotes, teamNotes } = apartment;
  return (
    <Section title={t('Getting in')}>
      <RowGroup>
        {Boolean(doorCode) && (
          <SecretRow icon="keypad-outline" tone="amber" label={t('Door code')} value={doorCode} />
        )}
        <Row
          icon="home-outline"
          tone="cyan"
          title={t('Access instructions and wifi')}
          onPress={() => open('apartment', { id, tab: 'access' })}
        />
      </RowGroup>
      {Boolean(address || addressNotes) && <AddressCard apartment={apartment} />}
      {Boolean(teamNotes) && (
        <Card gap="xs">
          <Text variant="caption">{t('Notes for the team')}</Text>
          <Text tone="soft" userText selectable>
            {teamNotes}
          </Text>
        </Card>
      )}
      <Deferred>{!host && <CallHostRows />}</Deferred>
    </Section>
  );
}

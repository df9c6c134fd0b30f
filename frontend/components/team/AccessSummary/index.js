import { useState } from 'react';
import { isHost } from '#domain/records/members.js';
import { Card, Chip, ChipRow, Pill, Row, RowGroup, Section, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { describeAccess, PERMISSIONS } from '../labels';
import { useApartmentsByIds } from '../useApartmentsByIds';

const COLLAPSED_CHIP_COUNT = 8;

export default function AccessSummary({ member }) {
  const apartments = useApartmentsByIds(member.apartmentIds);
  const open = useOpen();
  const [chipLimit, setChipLimit] = useState(COLLAPSED_CHIP_COUNT);
  return (
    <Section title={t('Access')}>
      <Card>
        <Text tone="soft">{describeAccess(member, apartments)}</Text>
        {!isHost(member) && apartments.length > 0 && (
          <ChipRow wrap>
            {apartments.slice(0, chipLimit).map(({ id, name }) => (
              <Chip key={id} icon="home-outline" label={name} onPress={() => open('apartment', { id })} />
            ))}
            {apartments.length > chipLimit && (
              <Chip label={t('Show all')} onPress={() => setChipLimit(Infinity)} />
            )}
          </ChipRow>
        )}
      </Card>
      {!isHost(member) && (
        <RowGroup>
          {PERMISSIONS.map(({ field, label, icon, tone }) => (
            <Row
              key={field}
              icon={icon}
              tone={member[field] ? tone : 'grey'}
              title={t(label)}
              trailing={
                member[field] ? (
                  <Pill tone="emerald" icon="checkmark" label={t('Allowed')} />
                ) : (
                  <Pill label={t('Hidden')} />
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

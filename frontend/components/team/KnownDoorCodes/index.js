import { useState } from 'react';
import { Notice, Row, RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { useApartmentsByIds } from '../useApartmentsByIds';

const COLLAPSED_ROW_COUNT = 10;

/** Door codes that `member` saw and may no longer use. Each row leaves once its code is changed. */
export default function KnownDoorCodes({ member }) {
  const apartments = useApartmentsByIds(member.knownCodeApartmentIds);
  const open = useOpen();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const name = member.displayName;

  if (apartments.length === 0) {
    if (member.status !== 'revoked') return null;
    return (
      <Notice tone="emerald">{t('{{name}} has seen none of today’s door codes in Innlet.', { name })}</Notice>
    );
  }
  const showAllAction = { label: t('Show all'), onPress: () => setRowLimit(Infinity) };
  return (
    <Section
      title={t('Door codes to change')}
      action={apartments.length > rowLimit ? showAllAction : undefined}
    >
      <Notice tone="amber">
        {t('{{name}} may still know these codes. Change each at its door, then here.', { name })}
      </Notice>
      <RowGroup>
        {apartments.slice(0, rowLimit).map(({ id, name: apartmentName, doorCode }) => (
          <Row
            key={id}
            icon="keypad-outline"
            tone="amber"
            title={apartmentName}
            trailing={doorCode}
            onPress={() => open('apartment-form', { id, part: 'codes' })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { useState } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';
import { t } from '@/locales';
import DeleteSheet from './DeleteSheet';
import TransferSheet from './TransferSheet';

export default function OwnerSettings() {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('Ownership')}>
      <RowGroup>
        <Row
          icon="key-outline"
          tone="amber"
          title={t('Hand over ownership')}
          detail={t('You stay on as a manager')}
          onPress={() => setOpenSheet('transfer')}
        />
        <Row
          icon="trash-outline"
          tone="red"
          title={t('Delete workspace')}
          detail={t('For the whole team, for good')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'transfer' && <TransferSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteSheet onClose={closeSheet} />}
    </Section>
  );
}

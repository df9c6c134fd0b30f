import { Button, Row } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { useArchive } from '../useArchive';

export default function ArchivedRow({ apartment, selected }) {
  const open = useOpen();
  const { host } = useRights();
  const { restore } = useArchive(apartment);
  return (
    <Row
      lines={1}
      icon="archive-outline"
      tone="grey"
      title={apartment.name}
      detail={apartment.address}
      selected={selected}
      action={host && <Button small variant="text" label={t('Restore')} onPress={restore} />}
      onPress={() => open('apartment', { id: apartment.id })}
    />
  );
}

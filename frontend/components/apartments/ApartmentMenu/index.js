import { useState } from 'react';
import { ChoiceSheet } from '@/components/modals';
import { IconButton } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { PARTS } from '../parts';
import { useArchive } from '../useArchive';
import { useEditPart } from '../useEditPart';

const LISTED_PARTS = ['texts', 'rooms', 'codes', 'address', 'times', 'notes', 'cleaning', 'identity'];

export default function ApartmentMenu({ apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  const open = useOpen();
  const editPart = useEditPart(apartment);
  const { archive, restore } = useArchive(apartment);

  const actions = {
    archive,
    restore,
    copy: () => open('apartment-form', { copyOf: apartment.id, next: 'listing' }),
  };
  const options = [
    ...LISTED_PARTS.map((value) => {
      const { title, icon, tone } = PARTS[value];
      return { value, label: t(title), icon, tone };
    }),
    { value: 'copy', label: t('Make a copy'), icon: 'duplicate-outline', tone: 'grey' },
    apartment.archived
      ? { value: 'restore', label: t('Restore'), icon: 'arrow-undo-outline', tone: 'grey' }
      : { value: 'archive', label: t('Archive'), icon: 'archive-outline', tone: 'grey' },
  ];

  return (
    <>
      <IconButton
        variant="onPhoto"
        icon="create-outline"
        label={t('Edit apartment')}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('Edit apartment')}
        subtitle={apartment.name}
        options={options}
        onChange={(choice) => (actions[choice] ? actions[choice]() : editPart(choice))}
      />
    </>
  );
}

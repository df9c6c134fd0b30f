import { Chip, IconButton, Stack } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import LastSync from './LastSync';

export default function Toolbar({ onPressToday, refresh, children }) {
  const open = useOpen();
  return (
    <Stack row gap="sm">
      <Chip label={t('Today|short')} onPress={onPressToday} />
      <Chip label={t('Bookings|short')} onPress={() => open('bookings')} />
      {children}
      <LastSync {...refresh} />
      <IconButton icon="add" label={t('Add booking')} onPress={() => open('booking-form')} />
    </Stack>
  );
}

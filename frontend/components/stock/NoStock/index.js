import { EmptyState } from '@/components/ui';
import { t } from '@/locales';

export default function NoStock({ onAddKit, onAddItem }) {
  return (
    <EmptyState
      icon="cube-outline"
      title={t('No stock kept yet')}
      body={t(
        'Keep count of this apartment’s supplies, and whatever runs low goes on the shopping list by itself.',
      )}
      action={{ icon: 'cube-outline', label: t('Start from a kit'), onPress: onAddKit }}
      secondaryAction={{ icon: 'add', label: t('Add a stock item'), onPress: onAddItem }}
    />
  );
}

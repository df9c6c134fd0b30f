import { Button } from '@/components/ui';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { getSupplyName } from '../labels';

export default function PutInStock({ item }) {
  const { putInStock } = useShopping();
  return (
    <Button
      variant="text"
      small
      label={t('Put in stock')}
      aria-label={t('Put in stock: {{name}}', { name: getSupplyName(item) })}
      onPress={() => putInStock([item])}
    />
  );
}

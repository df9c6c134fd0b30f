import { IconButton } from '@/components/ui';
import { useStock } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { getSupplyName } from '../labels';

/** The one tap that puts a low item back on the shopping list. */
export default function ListAgain({ item, variant }) {
  const { suggest } = useStock();
  const label = t('Add to the list: {{name}}', { name: getSupplyName(item) });
  return (
    <IconButton
      icon="cart-outline"
      tone="amber"
      variant={variant}
      label={label}
      onPress={() => suggest(item)}
    />
  );
}

import { useSelector } from 'react-redux';
import { shoppingItems } from '#domain/records/shopping-items.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { getSupplyStyle, getSupplyName, getUnitName } from '@/components/stock/labels';
import UnitField from '@/components/stock/UnitField';
import { Button, RowGroup, SelectField, Stack, SwitchRow } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useNow } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import { selectActiveApartments } from '@/store/selectors/apartments';
import { selectMemberNames } from '@/store/selectors/supplies';
import { getDestinationOptions } from '../labels';
import BuyPart from './BuyPart';

/** An open item: buy part of it, change it or take it off the list. */
export default function ItemSheet({ item, onClose }) {
  const shopping = useShopping();
  const toast = useToast();
  const now = useNow();
  const apartments = useSelector(selectActiveApartments);
  const author = useSelector(selectMemberNames)[item.createdBy];
  const name = getSupplyName(item);
  const { quantity, apartmentId, note, urgent } = item;
  const form = useServerForm({
    schema: shoppingItems.createSchema,
    initial: {
      name,
      quantity: String(quantity),
      unit: getUnitName(item),
      apartmentId: apartmentId ?? '',
      note,
      urgent,
    },
    onSubmit: async (_, changed) => Object.keys(changed).length > 0 && shopping.edit(item, changed),
  });
  const origin = item.suggested
    ? t('Listed when the stock ran low')
    : t('Added by {{name}}', { name: author });

  function removeItem() {
    shopping.remove(item);
    onClose();
    toast(t('Removed {{name}}', { name }), {
      action: { label: t('Undo'), onPress: () => shopping.add(item) },
    });
  }

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={name}
      subtitle={dotted(origin, formatWhen(item.createdAt, now))}
      {...getSupplyStyle(item)}
    >
      {quantity > 1 && <BuyPart item={item} onDone={() => form.dirty || onClose()} />}
      <FormField form={form} name="name" label={t('Name')} />
      <Stack row align="start">
        <FormField form={form} name="quantity" label={t('Quantity')} inputMode="numeric" grow />
        <UnitField form={form} />
      </Stack>
      <FormField
        form={form}
        name="apartmentId"
        as={SelectField}
        label={t('Apartment')}
        icon="home-outline"
        options={getDestinationOptions(apartments)}
      />
      <FormField form={form} name="note" label={t('Note')} placeholder={t('Brand, size or shop')} />
      <RowGroup>
        <FormField
          form={form}
          name="urgent"
          as={SwitchRow}
          label={t('Urgent')}
          icon="flash-outline"
          tone="red"
        />
      </RowGroup>
      <Button
        variant="text"
        tone="red"
        icon="trash-outline"
        label={t('Remove from the list')}
        onPress={removeItem}
      />
    </FormSheet>
  );
}

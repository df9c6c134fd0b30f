import { useWatch } from 'react-hook-form';
import { stockItems } from '#domain/records/stock-items.js';
import { CATEGORIES, getCategory, getNameKey } from '#domain/rules/supplies/catalogue.js';
import { NAME_TAKEN } from '#domain/rules/supplies/stock.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Button, ChipRow, SelectField, Stack } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useServerForm } from '@/hooks/useServerForm';
import { useStock } from '@/hooks/useSupplies';
import { defineText, t } from '@/locales';
import Completions from '../Completions';
import { CATEGORY_STYLES, getSupplyStyle, getSupplyName, getUnitName } from '../labels';
import UnitField from '../UnitField';

const EMPTY_VALUES = { name: '', unit: '', quantity: '', minimum: '1', target: '', category: '' };

const toFormValues = (item) => ({
  name: getSupplyName(item),
  unit: getUnitName({ unit: item.unit }),
  minimum: String(item.minimum),
  target: String(item.target ?? ''),
  category: item.category ?? '',
});

const createFormSchema = (others) =>
  stockItems.createSchema
    .refine(({ name }) => !others.some((other) => getNameKey(other.name) === getNameKey(name)), {
      path: ['name'],
      error: NAME_TAKEN,
    })
    .refine(({ minimum, target }) => !target || target >= minimum, {
      path: ['target'],
      error: defineText('Refill to the minimum or more.'),
    });

/** Adds to an apartment's `stock`, or changes one `item` of it. */
export default function StockItemSheet({ apartmentId, stock, item, onClose }) {
  const { add, edit, remove } = useStock();
  const confirm = useConfirm();
  const form = useServerForm({
    schema: createFormSchema(stock.filter(({ id }) => id !== item?.id)),
    initial: { apartmentId, ...(item ? toFormValues(item) : EMPTY_VALUES) },
    onSubmit: (values, changed) => (item ? edit(item, changed) : add(values)),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const numberProps = { form, inputMode: 'numeric', grow: true };

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('Remove {{name}}?', { name: getSupplyName(item) }),
      body: t('Its count and history go. What someone added to the shopping list stays there.'),
      confirmLabel: t('Remove'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    remove(item);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={item ? getSupplyName(item) : t('New stock item')}
      {...getSupplyStyle({ ...item, name })}
    >
      <FormField
        form={form}
        name="name"
        label={t('Name')}
        placeholder={t('Toilet paper')}
        autoFocus={!item}
      />
      {!item && !!name && (
        <ChipRow background="card">
          <Completions
            typed={name}
            onPick={(picked) => form.setValue('name', picked, { shouldDirty: true })}
          />
        </ChipRow>
      )}
      <Stack row align="start">
        {!item && <FormField {...numberProps} name="quantity" label={t('Quantity')} />}
        <UnitField form={form} />
      </Stack>
      <Stack row align="start">
        <FormField
          {...numberProps}
          name="minimum"
          label={t('Minimum')}
          hint={t('Below this it goes on the shopping list.')}
        />
        <FormField
          {...numberProps}
          name="target"
          label={t('Refill to')}
          hint={t('Twice the minimum if left empty.')}
        />
      </Stack>
      <FormField
        form={form}
        name="category"
        as={SelectField}
        label={t('Category')}
        icon="pricetag-outline"
        placeholder={t(CATEGORY_STYLES[getCategory({ name })].label)}
        options={CATEGORIES.map((value) => ({
          ...CATEGORY_STYLES[value],
          value,
          label: t(CATEGORY_STYLES[value].label),
        }))}
      />
      {item && (
        <Button
          variant="text"
          tone="red"
          icon="trash-outline"
          label={t('Remove from the stock')}
          onPress={confirmRemoval}
        />
      )}
    </FormSheet>
  );
}

import { useSelector } from 'react-redux';
import { stockItems } from '#domain/records/stock-items.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { useStock } from '@/hooks/useSupplies';
import { defineText, t } from '@/locales';
import { dotted, formatClock, formatDay } from '@/locales/format';
import { selectMemberNames } from '@/store/selectors/supplies';
import { formatAmount, getSupplyStyle, getSupplyName } from '../labels';

const EVENTS = {
  start: { title: defineText('Added by {{name}}'), icon: 'add-outline', tone: 'grey' },
  count: { title: defineText('Counted by {{name}}'), icon: 'calculator-outline', tone: 'blue' },
  delivery: { title: defineText('Put in stock by {{name}}'), icon: 'bag-check-outline', tone: 'emerald' },
};

/** Type a count, over the item's short history. */
export default function CountSheet({ item, onClose }) {
  const { count } = useStock();
  const now = useNow();
  const memberNames = useSelector(selectMemberNames);
  const form = useServerForm({
    schema: stockItems.editSchema,
    initial: { quantity: String(item.quantity) },
    onSubmit: ({ quantity }) => count(item, quantity),
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={getSupplyName(item)}
      subtitle={t('{{amount}} in stock', { amount: formatAmount(item) })}
      submitLabel={t('Save count')}
      {...getSupplyStyle(item)}
    >
      <FormField
        form={form}
        name="quantity"
        label={t('How many are there?')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={async () => (await form.submit()) && onClose()}
      />
      {item.history.length > 0 && (
        <Section title={t('History')}>
          <RowGroup>
            {item.history.map(({ kind, memberId, at, from, to }, index) => (
              <Row
                key={index}
                {...EVENTS[kind]}
                title={t(EVENTS[kind].title, { name: memberNames[memberId] })}
                detail={dotted(formatDay(at, now), formatClock(at))}
                trailing={from === to ? to : `${from} → ${to}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormSheet>
  );
}

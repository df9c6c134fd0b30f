import { useState } from 'react';
import { BUY_PART_FIELDS } from '#domain/records/shopping-items.js';
import { formatAmount, getSupplyName } from '@/components/stock/labels';
import { Button, Card, Field, Stack, Text } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

/** For when the shop had fewer than the list asks for, or only a bigger pack. */
export default function BuyPart({ item, onDone }) {
  const shopping = useShopping();
  const toast = useToast();
  const [input, setInput] = useState('');
  const [error, setError] = useState(null);

  function buyPart() {
    const { data: count, error: fault } = BUY_PART_FIELDS.quantity.safeParse(input);
    if (fault) return setError(t(fault.issues[0].message));
    shopping.buyPart(item, count);
    const rest = item.quantity - count;
    const summary =
      rest > 0
        ? t('Bought {{count}} · {{rest}} still to buy', { count, rest })
        : t('Bought {{count}}', { count });
    toast(dotted(getSupplyName(item), summary));
    onDone();
  }

  return (
    <Card gap="sm">
      <Stack gap="xxs">
        <Text variant="strong">{t('Got only some?')}</Text>
        <Text variant="detail">{t('The rest stays on the list.')}</Text>
      </Stack>
      <Stack row align="start" gap="sm">
        <Field
          grow
          compact
          label={t('How many you bought')}
          placeholder={t('How many of {{amount}}', { amount: formatAmount(item) })}
          inputMode="numeric"
          value={input}
          onChange={setInput}
          onSubmitEditing={buyPart}
          error={error}
        />
        <Button variant="secondary" label={t('Buy')} onPress={buyPart} />
      </Stack>
    </Card>
  );
}

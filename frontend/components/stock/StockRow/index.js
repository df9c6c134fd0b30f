import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getTargetQuantity, isLow, MAX_QUANTITY } from '#domain/rules/supplies/levels.js';
import { IconButton, ProgressBar, Stack, Tappable, Text } from '@/components/ui';
import { useStock } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectRefills } from '@/store/selectors/supplies';
import ListAgain from '../ListAgain';
import Refusal from '../Refusal';
import WaitingMark from '../WaitingMark';
import { formatAmount, formatRefill, getSupplyName } from '../labels';
import styles from './styles';

/** A stock item with − and +. Two lines of name fit beside the buttons, so no count changes its height. */
export default function StockRow({ item, onEdit, onCount }) {
  const { step } = useStock();
  const refill = useSelector((state) => selectRefills(state)[item.id], shallowEqual);
  const { quantity, minimum, unit } = item;
  const label = getSupplyName(item);
  const isBelowMinimum = isLow(item);
  const minimumText =
    minimum > 0
      ? t('min {{amount}}', { amount: refill ? minimum : formatAmount({ quantity: minimum, unit }) })
      : t('no minimum');

  return (
    <View role="group" aria-label={label}>
      <Stack row gap="none" style={styles.row}>
        <Tappable onPress={() => onEdit(item)} style={styles.about}>
          <Stack row gap="sm">
            <Text variant="strong" lines={2} style={styles.name}>
              {label}
            </Text>
            {item.waiting && <WaitingMark />}
          </Stack>
        </Tappable>
        {isBelowMinimum && !refill && <ListAgain item={item} variant="plain" />}
        <IconButton
          icon="remove"
          label={t('Fewer: {{label}}', { label })}
          disabled={quantity === 0}
          onPress={() => step(item, -1)}
        />
        <Tappable
          highlight
          label={t('Count {{label}}: {{quantity}}', { label, quantity })}
          onPress={() => onCount(item)}
          style={styles.figure}
        >
          <Text variant="subheading" style={quantity > 999 && styles.longFigure}>
            {quantity}
          </Text>
        </Tappable>
        <IconButton
          icon="add"
          label={t('More: {{label}}', { label })}
          disabled={quantity === MAX_QUANTITY}
          onPress={() => step(item, 1)}
        />
      </Stack>
      <Stack row gap="sm" style={styles.detailRow}>
        <Text variant="detail" tone={isBelowMinimum ? 'amber' : undefined} lines={1} grow>
          {dotted(isBelowMinimum && t('Low'), formatRefill(refill), minimumText)}
        </Text>
        <View style={styles.level}>
          <ProgressBar
            value={quantity / getTargetQuantity(item)}
            tone={isBelowMinimum ? 'amber' : 'emerald'}
            label={t('Shelf')}
          />
        </View>
      </Stack>
      <Refusal record={item} />
    </View>
  );
}

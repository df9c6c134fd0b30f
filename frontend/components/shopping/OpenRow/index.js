import { memo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isLow } from '#domain/rules/supplies/levels.js';
import Refusal from '@/components/stock/Refusal';
import WaitingMark from '@/components/stock/WaitingMark';
import { formatAmount, getDestinationName, getSupplyName } from '@/components/stock/labels';
import { Checkbox, Pill, Row, Stack, Text } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectRecord } from '@/store/selectors/records';
import { selectMemberNames } from '@/store/selectors/supplies';
import styles from './styles';

const runAfterNextPaint = (callback) => requestAnimationFrame(() => setTimeout(callback));

function useDetail({ items }, stock, omitsApartment) {
  const apartmentNames = useSelector(selectApartmentNames);
  const [{ apartmentId, createdBy, suggested }] = items;
  const name = useSelector(selectMemberNames)[createdBy];
  if (items.length > 1) {
    return dotted(
      ...items.map((item) => `${apartmentNames[item.apartmentId] ?? t('Team')} ${item.quantity}`),
    );
  }
  const origin =
    suggested && stock
      ? t('{{count}} left', { count: stock.quantity })
      : name && t('added by {{name}}', { name });
  return dotted(!omitsApartment && getDestinationName(apartmentNames, apartmentId), origin);
}

/** One supply to buy, for one apartment or several. `omitsApartment` is for rows under an apartment's heading. */
function OpenRow({ line, omitsApartment, onTick, onOpen }) {
  const { items, urgent } = line;
  const stock = useRecord('stockItems', items[0].stockItemId);
  // `line` is deferred, so it is still open in the frame that follows its tick.
  const isTicked = useSelector((state) =>
    items.every(({ id }) => selectRecord(state, 'shoppingItems', id)?.done),
  );
  // Holds `items` and not a boolean, because the list recycles this component for other lines.
  const [pendingItems, setPendingItems] = useState(null);
  const detail = useDetail(line, stock, omitsApartment);
  const notes = dotted(...new Set(items.map(({ note }) => note)));
  const refused = items.find(({ refusal }) => refusal);

  // The write runs every store selector, so the checkbox is drawn one frame before it.
  function tickItems() {
    setPendingItems(items);
    runAfterNextPaint(() => {
      onTick(items);
      setPendingItems(null);
    });
  }

  return (
    <>
      <Row
        control={
          <Checkbox
            compact
            label={getSupplyName(line)}
            value={isTicked || pendingItems === items}
            hitSlop={8}
            onChange={(isChecked) => isChecked && tickItems()}
          />
        }
        title={getSupplyName(line)}
        detail={detail}
        chevron={false}
        onPress={() => onOpen(line)}
        trailing={
          <Stack
            row={!line.unit}
            gap={line.unit ? 'xs' : 'sm'}
            align={line.unit ? 'end' : 'center'}
            style={styles.trailing}
          >
            {items.some(({ waiting }) => waiting) && <WaitingMark />}
            {urgent && <Pill tone="red" label={t('Urgent')} />}
            {!urgent && stock && isLow(stock) && items.length === 1 && <Pill tone="amber" label={t('Low')} />}
            <Text variant="strong" align="right" style={styles.amount}>
              {formatAmount(line)}
            </Text>
          </Stack>
        }
      >
        {!!notes && (
          <Text variant="detail" tone="soft" lines={2} userText>
            {notes}
          </Text>
        )}
      </Row>
      <Refusal record={refused} />
    </>
  );
}

// Each tick regroups the list into new line objects, although only one line's items change.
const arePropsEqual = ({ line: previousLine, ...previousProps }, { line, ...props }) =>
  shallowEqual(previousLine.items, line.items) && shallowEqual(previousProps, props);

export default memo(OpenRow, arePropsEqual);

import { shallowEqual, useSelector } from 'react-redux';
import { Row } from '@/components/ui';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectRefills } from '@/store/selectors/supplies';
import ListAgain from '../ListAgain';
import { formatRefill, getSupplyStyle, getSupplyName } from '../labels';

export default function LowRow({ item, onPress }) {
  const refill = useSelector((state) => selectRefills(state)[item.id], shallowEqual);
  const left = item.quantity > 0 ? t('{{count}} left', { count: item.quantity }) : t('None left');
  return (
    <Row
      {...getSupplyStyle(item)}
      title={getSupplyName(item)}
      detail={dotted(left, formatRefill(refill) ?? t('not listed'))}
      detailTone={refill ? undefined : 'amber'}
      action={refill ? undefined : <ListAgain item={item} />}
      onPress={onPress}
    />
  );
}

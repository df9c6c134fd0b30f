import { shallowEqual, useSelector } from 'react-redux';
import { Row } from '@/components/ui';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectComing } from '@/store/selectors/supplies';
import ListAgain from '../ListAgain';
import { comingText, supplyLook, supplyName } from '../words';

export default function LowRow({ item, onPress }) {
  const coming = useSelector((state) => selectComing(state)[item.id], shallowEqual);
  const left = item.quantity > 0 ? t('{{count}} left', { count: item.quantity }) : t('None left');
  return (
    <Row
      {...supplyLook(item)}
      title={supplyName(item)}
      detail={dotted(left, comingText(coming) ?? t('not listed'))}
      detailTone={coming ? undefined : 'amber'}
      action={coming ? undefined : <ListAgain item={item} />}
      onPress={onPress}
    />
  );
}

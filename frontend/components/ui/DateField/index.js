import moment from 'moment';
import { t } from '@/locales';
import { formatMoment } from '@/locales/format';
import WhenField from '../WhenField';

/** A day as 'YYYY-MM-DD', no earlier than `min`. Sharing a row (`grow`), it gives its icon's room to the date. */
export default function DateField({ value, grow, ...rest }) {
  return (
    <WhenField
      mode="date"
      icon={grow ? undefined : 'calendar-outline'}
      value={value}
      text={value ? formatMoment(moment(value, 'YYYY-MM-DD'), 'ddd D MMM YYYY') : ''}
      placeholder={t('Choose a date')}
      grow={grow}
      {...rest}
    />
  );
}

import { t } from '@/locales';
import WhenField from '../WhenField';

/** A time of day as 'HH:mm'. */
export default function TimeField({ value, ...rest }) {
  return (
    <WhenField
      mode="time"
      icon="time-outline"
      value={value}
      text={value}
      placeholder={t('Choose a time')}
      {...rest}
    />
  );
}

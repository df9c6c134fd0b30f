import moment from 'moment';
import { Icon, Stack, Tappable } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { formatMoment } from '@/locales/format';
import GridText from '../GridText';
import styles from './styles';

/** `month` is 'YYYY-MM'. */
export default function MonthButton({ month, onPress }) {
  const firstDay = moment.utc(month);
  const wide = useWide();
  return (
    <Tappable
      highlight
      label={t('{{month}}: go to a date', { month: formatMoment(firstDay, 'MMMM YYYY') })}
      onPress={onPress}
      style={styles.monthButton}
    >
      <GridText variant="caption">{firstDay.year()}</GridText>
      <Stack row gap="xs">
        <GridText variant="strong">{formatMoment(firstDay, wide ? 'MMMM' : 'MMM')}</GridText>
        <Icon name="chevron-down" tone="soft" size={14} />
      </Stack>
    </Tappable>
  );
}

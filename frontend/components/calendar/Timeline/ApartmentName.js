import { memo } from 'react';
import { Tappable } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import GridText from '../GridText';
import styles from './styles';

export default memo(function ApartmentName({ row: { apartment, clashes }, top, height, today }) {
  const open = useOpen();
  return (
    <Tappable
      highlight
      onPress={() => open('apartment', { id: apartment.id })}
      style={[styles.row, styles.apartmentName, { top, height }]}
    >
      <GridText variant="label" lines={3}>
        {apartment.name}
      </GridText>
      {clashes.some((clash) => clash.checkOut > today) && (
        <GridText variant="tag" tone="red" lines={2}>
          {t('Double booking')}
        </GridText>
      )}
    </Tappable>
  );
});

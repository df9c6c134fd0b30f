import CoverPhoto from '@/components/photos/CoverPhoto';
import LowPill from '@/components/stock/LowPill';
import ReadinessPill from '@/components/tasks/ReadinessPill';
import { Card, Pill, Stack, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { dotted } from '@/locales/format';
import { formatNextArrival, formatCapacity, getOccupancyPill } from '../labels';
import styles from './styles';

/** Without an `occupancy`, for those who may not see stays, it shows the address instead. */
export default function ApartmentCard({ apartment, occupancy, selected }) {
  const open = useOpen();
  const detail = occupancy
    ? dotted(formatCapacity(apartment), formatNextArrival(apartment, occupancy))
    : apartment.address || formatCapacity(apartment);
  return (
    <Card
      flush
      tone={selected ? 'emerald' : undefined}
      onPress={() => open('apartment', { id: apartment.id })}
    >
      <CoverPhoto apartment={apartment} style={styles.cover} />
      <Stack row style={styles.textColumn}>
        <Stack grow gap="xxs">
          <Text variant="subheading" lines={1}>
            {apartment.name}
          </Text>
          <Text variant="detail" lines={1}>
            {detail}
          </Text>
        </Stack>
        <LowPill apartmentId={apartment.id} />
      </Stack>
      <Stack row wrap gap="xs" justify="between" style={styles.state}>
        {occupancy && <Pill dot onPhoto {...getOccupancyPill(occupancy)} />}
        <ReadinessPill onPhoto apartmentId={apartment.id} isOccupied={Boolean(occupancy?.staying)} />
      </Stack>
    </Card>
  );
}

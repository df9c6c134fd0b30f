import { memo } from 'react';
import { View } from 'react-native';
import { isInDateRange } from '#domain/rules/calendar.js';
import { BAR_MARGIN, LANE_HEIGHT, measureStay } from '../geometry';
import StayBar from '../StayBar';
import CleanDots from './CleanDots';
import styles from './styles';

export default memo(function TimelineRow({
  row,
  top,
  height,
  firstDate,
  lastDate,
  pinnedRange,
  axis,
  onChooseClean,
}) {
  const { apartment, bars, clashes, laneCount } = row;
  const isRendered = (stay) => isInDateRange(stay, { firstDate, lastDate });
  const lanesHeight = laneCount * LANE_HEIGHT;

  return (
    <View role="group" aria-label={apartment.name} style={[styles.row, styles.barsRow, { top, height }]}>
      {clashes.filter(isRendered).map((clash) => (
        <View key={clash.id} style={[styles.clash, measureStay(clash, axis)]} />
      ))}
      {bars
        .filter((bar) => isRendered(bar.booking))
        .map((bar) => (
          <StayBar
            key={bar.booking.id}
            {...bar}
            isPinned={isInDateRange(bar.booking, pinnedRange)}
            apartmentName={apartment.name}
            compactTop={lanesHeight}
            axis={axis}
          />
        ))}
      <CleanDots
        apartment={apartment}
        firstDate={firstDate}
        lastDate={lastDate}
        top={lanesHeight - BAR_MARGIN}
        axis={axis}
        onChooseClean={onChooseClean}
      />
    </View>
  );
});

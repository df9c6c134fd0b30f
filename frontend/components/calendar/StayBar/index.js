import { memo } from 'react';
import { View } from 'react-native';
import { isCancelled } from '#domain/rules/stays.js';
import { initialsOf } from '#domain/rules/text.js';
import { getGuestName, SOURCES } from '@/components/bookings/labels';
import { Icon, Tappable } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { inkOf } from '@/styles/theme';
import { COMPACT_LANE_HEIGHT, LANE_HEIGHT, measureStay } from '../geometry';
import GridText from '../GridText';
import FittedLabel from './FittedLabel';
import styles from './styles';

// A narrower bar shows the guest's initials, or its icon alone.
const MIN_WIDTH_FOR_NAME = 60;

function getAppearance(booking, isClashing) {
  if (isCancelled(booking)) return { style: styles.cancelled, tone: 'muted', status: t('Cancelled') };
  if (booking.blocked) return { style: styles.blocked, tone: 'soft', icon: 'lock-closed' };
  const fill = { backgroundColor: inkOf(SOURCES[booking.source].tone) };
  if (isClashing)
    return { style: [fill, styles.clashing], tone: 'onAccent', icon: 'warning', status: t('Double booking') };
  return { style: fill, tone: 'onAccent' };
}

/** A bar of `layOutBookings`. `compactTop` is the offset of the row's first compact lane. */
export default memo(function StayBar({
  booking,
  lane,
  isCompact,
  isClashing,
  isPinned,
  apartmentName,
  compactTop,
  axis,
}) {
  const open = useOpen();
  const { style, tone, icon, status } = getAppearance(booking, isClashing);
  const span = measureStay(booking, axis);
  const laneFrame = isCompact
    ? { top: compactTop + lane * COMPACT_LANE_HEIGHT, height: COMPACT_LANE_HEIGHT }
    : { top: lane * LANE_HEIGHT, height: LANE_HEIGHT };
  const name = booking.blocked ? t('Blocked') : getGuestName(booking);
  const source = !booking.blocked && t(SOURCES[booking.source].label);
  const fitsName = span.width >= MIN_WIDTH_FOR_NAME;
  const iconElement = icon && <Icon name={icon} tone={tone} size={14} />;
  const textElement = (
    <GridText
      variant={isCompact ? 'tag' : 'label'}
      tone={tone}
      struck={isCancelled(booking)}
      style={styles.name}
    >
      {fitsName ? name : initialsOf(name)}
    </GridText>
  );

  return (
    <Tappable
      label={dotted(name, apartmentName, formatStayDates(booking), source, status)}
      onPress={() => open('booking', { id: booking.id })}
      style={[styles.target, span, laneFrame]}
    >
      <View testID="stay-bar" style={[styles.bar, isCompact && styles.compact, style]}>
        {fitsName ? (
          <FittedLabel {...span} nameWidth={axis.nameWidth} isPinned={isPinned} icon={iconElement}>
            {textElement}
          </FittedLabel>
        ) : (
          (iconElement ?? textElement)
        )}
      </View>
    </Tappable>
  );
});

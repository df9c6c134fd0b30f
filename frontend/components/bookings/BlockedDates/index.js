import { isCancelled, countNights } from '#domain/rules/stays.js';
import { Card, Notice, Pill } from '@/components/ui';
import { t } from '@/locales';
import StayDates from '../StayDates';
import { formatNights } from '../labels';

/** The detail of a `blocked` booking, which has no guest. */
export default function BlockedDates({ booking }) {
  const isLifted = isCancelled(booking);
  return (
    <>
      <Card>
        <Pill icon="ban-outline" label={isLifted ? t('No longer blocked') : t('Blocked dates')} />
        <StayDates
          start={{ label: t('From'), date: booking.checkIn }}
          end={{ label: t('Free again'), date: booking.checkOut }}
          struck={isLifted}
        >
          <Pill icon="moon" label={formatNights(countNights(booking))} />
        </StayDates>
      </Card>
      {!isLifted && (
        <Notice>{t('These dates are blocked in your channel manager. Change them there.')}</Notice>
      )}
    </>
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MAX_OFFSET_HOURS, sendTimeOf, TRIGGERS } from '#domain/rules/schedule.js';
import { getGuestName } from '@/components/bookings/labels';
import { Sheet } from '@/components/modals';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  RowGroup,
  SelectField,
  Stepper,
  SwitchRow,
  Text,
} from '@/components/ui';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { useStays } from '../useStays';
import { formatSendTime, formatTiming, TRIGGER_STYLES } from '../labels';

const getOffsetHours = (trigger, span) =>
  TRIGGER_STYLES[trigger].sign * Math.min(span, MAX_OFFSET_HOURS) || 0;

function Offset({ plan, onChange }) {
  const [stay] = useStays(plan.apartmentIds);
  const span = Math.abs(plan.offsetHours);
  // Kept as entered, so that typing 120 hours is not regrouped into days halfway through.
  const [parts, setParts] = useState({ days: Math.floor(span / 24), hours: span % 24 });
  const changeOffset = (part) => {
    const { days, hours } = { ...parts, ...part };
    setParts({ days, hours });
    onChange({ offsetHours: getOffsetHours(plan.trigger, days * 24 + hours) });
  };
  return (
    <Card gap="sm">
      <Stepper
        label={t('Days')}
        max={MAX_OFFSET_HOURS / 24}
        value={parts.days}
        onChange={(days) => changeOffset({ days })}
      />
      <Stepper
        label={t('Hours')}
        max={MAX_OFFSET_HOURS}
        value={parts.hours}
        onChange={(hours) => changeOffset({ hours })}
        hint={span === MAX_OFFSET_HOURS && t('30 days is the longest.')}
      />
      {stay && plan.trigger !== 'booking_confirmed' && (
        <Text variant="detail">
          {t('For {{guest}}, that is {{when}}.', {
            guest: getGuestName(stay.booking),
            when: formatSendTime(sendTimeOf(plan, stay), stay.apartment),
          })}
        </Text>
      )}
    </Card>
  );
}

function Apartments({ value, onChange }) {
  const options = useSelector(selectApartmentsByName)
    .filter(({ id, archived }) => !archived || value.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      multiple
      label={t('Apartments')}
      icon="home-outline"
      placeholder={t('All apartments')}
      hint={value.length > 0 && t('Untick them all to use it for every apartment.')}
      {...{ options, value, onChange }}
    />
  );
}

export default function TimingSheet({ plan, onChange, ...sheet }) {
  const chooseTrigger = (trigger) =>
    onChange({
      trigger,
      offsetHours: getOffsetHours(trigger, Math.abs(plan.offsetHours)),
      ...(trigger === 'manual' && { active: true }),
    });
  return (
    <Sheet
      icon="time-outline"
      tone="amber"
      title={t('When to send it')}
      subtitle={formatTiming(plan)}
      footer={<Button label={t('Done')} onPress={sheet.onClose} />}
      {...sheet}
    >
      <ChipRow wrap>
        {TRIGGERS.map((trigger) => (
          <Chip
            key={trigger}
            label={t(TRIGGER_STYLES[trigger].label)}
            icon={TRIGGER_STYLES[trigger].icon}
            selected={trigger === plan.trigger}
            onPress={() => chooseTrigger(trigger)}
          />
        ))}
      </ChipRow>
      {plan.trigger !== 'manual' && (
        <>
          <Offset plan={plan} onChange={onChange} />
          <RowGroup>
            <SwitchRow
              label={t('Send late, until check-out')}
              hint={t('For guests who book after its time')}
              value={plan.sendLate}
              onChange={(sendLate) => onChange({ sendLate })}
            />
          </RowGroup>
        </>
      )}
      <Apartments value={plan.apartmentIds} onChange={(apartmentIds) => onChange({ apartmentIds })} />
    </Sheet>
  );
}

import { useState } from 'react';
import { isExternal } from '#domain/rules/external-bookings.js';
import { getDateInZone } from '#domain/rules/stays.js';
import { ChoiceSheet } from '@/components/modals';
import { IconButton } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { defineText, t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { useSetStatus } from '../useSetStatus';
import { getGuestName, STATUS_ACTIONS } from '../labels';

const UNDO = { icon: 'arrow-undo-outline', tone: 'grey' };
const CHECK_IN = { ...STATUS_ACTIONS.checked_in, value: 'checked_in' };
const CHECK_OUT = { ...STATUS_ACTIONS.checked_out, value: 'checked_out' };
const CANCEL = {
  value: 'cancelled',
  label: defineText('Cancel booking'),
  icon: 'close-circle-outline',
  tone: 'red',
  isLocalOnly: true,
};

/** The status changes on offer for each status. The channel manager makes the `isLocalOnly` ones on its bookings. */
const TRANSITIONS = {
  confirmed: [CHECK_IN, CHECK_OUT, CANCEL],
  checked_in: [CHECK_OUT, { ...UNDO, value: 'confirmed', label: defineText('Undo check-in') }, CANCEL],
  checked_out: [{ ...UNDO, value: 'checked_in', label: defineText('Undo check-out') }],
  cancelled: [{ ...UNDO, value: 'confirmed', label: defineText('Reinstate booking'), isLocalOnly: true }],
};

function getOptions(booking, today) {
  const isAvailable = (transition) => today >= booking.checkIn || ![CHECK_IN, CHECK_OUT].includes(transition);
  const external = isExternal(booking);
  const statusOptions = TRANSITIONS[booking.status]
    .filter(isAvailable)
    .map(({ label, isLocalOnly, ...option }) => ({
      ...option,
      label: t(label),
      ...(external &&
        isLocalOnly && { disabled: true, detail: t('Do this on the platform or in your channel manager') }),
    }));
  return [
    {
      value: 'edit',
      label: external ? t('Edit guest details') : t('Edit booking'),
      icon: 'create-outline',
      tone: 'blue',
    },
    { value: 'apartment', label: t('Open apartment'), icon: 'home-outline', tone: 'violet' },
    ...statusOptions,
  ];
}

/** A host's actions on a booking: edit it, open its apartment, or change its status. */
export default function BookingMenu({ booking, apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  const setStatus = useSetStatus(booking);
  const confirm = useConfirm();
  const open = useOpen();
  const today = getDateInZone(apartment.timeZone, useNow());

  const confirmCancellation = () =>
    confirm({
      title: t('Cancel this booking?'),
      body: t('It stays listed, struck through, with its conversation. The guest is not told.'),
      confirmLabel: t('Cancel booking'),
      cancelLabel: t('Keep it'),
      tone: 'red',
      icon: 'close-circle-outline',
    });

  async function handleChoice(value) {
    if (value === 'edit') open('booking-form', { id: booking.id });
    else if (value === 'apartment') open('apartment', { id: apartment.id });
    else if (value !== 'cancelled' || (await confirmCancellation())) await setStatus(value);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('Booking options')} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={getGuestName(booking)}
        subtitle={dotted(apartment.name, formatStayDates(booking))}
        options={getOptions(booking, today)}
        onChange={handleChoice}
      />
    </>
  );
}

import { useState } from 'react';
import { ascending } from '#domain/rules/order.js';
import { formatPhone } from '#domain/rules/phone.js';
import { getGuestName } from '@/components/bookings/labels';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, Button, IconButton } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useOpen } from '@/hooks/useOpen';
import { useRecords, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

const GUEST = 'guest';

const isProviderOf = (member, apartmentId) =>
  member.role === 'provider' && member.status !== 'revoked' && member.apartmentIds.includes(apartmentId);

const getGuestOption = (booking) => ({
  value: GUEST,
  label: getGuestName(booking),
  detail: dotted(t('Guest'), booking.guestPhone ? formatPhone(booking.guestPhone) : t('Add a phone number')),
  leading: <Avatar name={getGuestName(booking)} />,
});

const getProviderOption = ({ id, displayName, phone }) => ({
  value: id,
  label: displayName,
  detail: dotted(t('Provider'), phone ? formatPhone(phone) : t('No phone number')),
  leading: <Avatar name={displayName} />,
  disabled: !phone,
});

/**
 * Calls a booking's guest or, for hosts, a provider of its apartment. It dials at once when the guest is the only
 * choice, and renders nothing for a provider who has no guest number.
 */
export default function CallButton({ booking, iconOnly }) {
  const { host } = useRights();
  const members = useRecords('members');
  const startCall = useCall();
  const open = useOpen();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!host && !booking.guestPhone) return null;

  const providers = host
    ? members.filter((member) => isProviderOf(member, booking.apartmentId)).sort(ascending('displayName'))
    : [];

  function callGuest() {
    if (booking.guestPhone) startCall({ number: booking.guestPhone, bookingId: booking.id });
    else open('booking-form', { id: booking.id });
  }

  function callProvider(calleeId) {
    const { phone } = providers.find(({ id }) => id === calleeId);
    startCall({ number: phone, bookingId: booking.id, calleeId });
  }

  const isGuestOnly = booking.guestPhone && !providers.some(({ phone }) => phone);
  const buttonProps = {
    icon: 'call-outline',
    label: t('Call'),
    onPress: isGuestOnly ? callGuest : () => setIsChoosing(true),
  };
  return (
    <>
      {iconOnly ? <IconButton {...buttonProps} /> : <Button grow variant="secondary" {...buttonProps} />}
      <ChoiceSheet
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
        icon="call-outline"
        title={t('Who do you want to call?')}
        subtitle={t('The call is logged on this booking')}
        options={[getGuestOption(booking), ...providers.map(getProviderOption)]}
        onChange={(value) => (value === GUEST ? callGuest() : callProvider(value))}
      />
    </>
  );
}

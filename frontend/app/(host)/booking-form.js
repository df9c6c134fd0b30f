import { useState } from 'react';
import { useSelector } from 'react-redux';
import { bookings } from '#domain/records/bookings.js';
import { isExternal } from '#domain/rules/external-bookings.js';
import { plainDate } from '#domain/records/fields.js';
import { addDays } from '#domain/rules/stays.js';
import ExternalBookingForm from '@/components/bookings/ExternalBookingForm';
import GuestFields from '@/components/bookings/GuestFields';
import StayFields, { StayOverlapNotice } from '@/components/bookings/StayFields';
import { getGuestName } from '@/components/bookings/labels';
import FormScreen from '@/components/forms/FormScreen';
import Missing from '@/components/navigation/Missing';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecord, useWorkspace } from '@/hooks/useRecords';
import { formSchemaOf, useServerForm } from '@/hooks/useServerForm';
import { useStay } from '@/hooks/useStay';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';

const schema = formSchemaOf(bookings);

const DEFAULT_VALUES = {
  guestName: '',
  guestPhone: '',
  guestEmail: '',
  guestLanguage: 'en',
  adults: 2,
  children: 0,
  price: '',
};

/** The guest's fields that an unmatched conversation already knows. */
const getSenderFields = ({ senderName, senderKind, senderHandle, writesIn }) => ({
  guestName: senderName ?? '',
  guestPhone: senderKind === 'phone' ? senderHandle : '',
  guestEmail: senderKind === 'email' ? senderHandle : '',
  guestLanguage: writesIn ?? DEFAULT_VALUES.guestLanguage,
});

function BookingForm({
  navigation,
  booking,
  conversationId,
  apartments,
  initialApartmentId,
  initialCheckIn,
}) {
  const writes = useWrites();
  const today = useToday();
  const { currency } = useWorkspace();
  const conversation = useRecord('conversations', conversationId);
  const senderFields = conversation && getSenderFields(conversation);
  // One id for every attempt, so that a retry after a lost response creates no second booking.
  const [id] = useState(useDevice().newId);
  const apartmentId = apartments.length === 1 ? apartments[0].id : (initialApartmentId ?? null);
  const checkIn = plainDate.safeParse(initialCheckIn).data ?? today;
  // Only the night of `initialCheckIn` is known to be free.
  const checkOut = addDays(checkIn, initialCheckIn ? 1 : 3);

  const form = useServerForm({
    schema,
    initial: booking ?? { ...DEFAULT_VALUES, ...senderFields, apartmentId, currency, checkIn, checkOut },
    onSubmit: (values, changed) =>
      booking ? writes.edit('bookings', booking.id, changed) : writes.create('bookings', { ...values, id }),
  });

  function openNewBooking() {
    if (!conversationId) return navigation.replace('booking', { id });
    // The booking takes over the unmatched conversation, so its thread leaves the stack with this form.
    const routes = navigation
      .getState()
      .routes.slice(0, -1)
      .filter(({ params }) => params?.id !== conversationId);
    navigation.reset({ index: routes.length, routes: [...routes, { name: 'thread', params: { id } }] });
  }

  return (
    <FormScreen
      form={form}
      title={booking ? t('Edit booking') : t('New booking')}
      subtitle={booking && getGuestName(booking)}
      notice={<StayOverlapNotice form={form} bookingId={booking?.id ?? id} />}
      onSaved={booking ? navigation.goBack : openNewBooking}
    >
      <GuestFields form={form} />
      <StayFields form={form} apartments={apartments} />
    </FormScreen>
  );
}

export default function BookingFormScreen({ navigation, route }) {
  const id = route.params?.id;
  const { booking, loading } = useStay(id);
  const apartments = useSelector(selectApartmentsByName).filter(
    (apartment) => !apartment.archived || apartment.id === booking?.apartmentId,
  );

  if (id && !booking) return <Missing title={t('Edit booking')} loading={loading} />;
  if (booking?.blocked) return <Missing title={t('Edit booking')} />;
  if (booking && isExternal(booking)) return <ExternalBookingForm booking={booking} />;
  if (apartments.length > 0)
    return (
      <BookingForm
        navigation={navigation}
        booking={booking}
        conversationId={route.params?.conversationId}
        apartments={apartments}
        initialApartmentId={route.params?.apartmentId}
        initialCheckIn={route.params?.checkIn}
      />
    );
  return (
    <Screen header={<Header title={t('New booking')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="home-outline"
        title={t('First, an apartment')}
        body={t('A booking needs a place to stay. Its name is enough to start.')}
        action={{
          label: t('Add apartment'),
          icon: 'add',
          onPress: () => navigation.navigate('apartment-form'),
        }}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import CallButton from '@/components/calls/CallButton';
import ConversationMenu from '@/components/inbox/ConversationMenu';
import { Avatar, Header, IconButton } from '@/components/ui';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useIsOffline } from '@/hooks/useRecords';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { LAYOUT } from '@/styles/theme';
import UnmatchedNotice from '../UnmatchedNotice';
import { getContactName, getSenderAddress } from '../labels';
import OfflineNotice from './OfflineNotice';
import ReturningGuest from './ReturningGuest';

export default function ThreadHeader({ thread: { id, conversation, booking, apartment }, earlierStays }) {
  const navigation = useNavigation();
  const open = useOpen();
  const back = useBack();
  const isOffline = useIsOffline();
  const isWide = useWide();
  const hasAside = useWide(LAYOUT.threePanesFrom);
  const [menuOpen, setMenuOpen] = useState(false);
  const name = getContactName(conversation, booking);
  // The dates come first, because a long apartment name is truncated.
  const subtitle = booking
    ? dotted(formatStayDates(booking), apartment.name)
    : conversation.senderName && getSenderAddress(conversation);

  const openBooking = booking && (() => open('booking', { id }));
  const hasMenu = conversation?.messageCount > 0;
  // A phone has room for two buttons beside the title. There the title and the menu open the booking.
  const hasBookingButton = isWide || !hasMenu;

  const actions = (
    <>
      {booking && <CallButton iconOnly booking={booking} />}
      {booking && hasBookingButton && (
        <IconButton icon="information" label={t('Booking')} onPress={openBooking} />
      )}
      {hasMenu && (
        <IconButton icon="ellipsis-horizontal" label={t('More')} onPress={() => setMenuOpen(true)} />
      )}
    </>
  );
  return (
    <>
      <Header
        title={name}
        subtitle={subtitle}
        onBack={back}
        leading={!back && <Avatar name={name} />}
        titleAction={booking && { accessibilityHint: t('Open booking'), onPress: openBooking }}
        actions={actions}
      >
        {/* The wide layout shows this notice in the inbox pane. */}
        {isOffline && !isWide && <OfflineNotice />}
        {!booking && <UnmatchedNotice conversation={conversation} />}
        {earlierStays.length > 0 && !hasAside && <ReturningGuest name={name} stays={earlierStays} />}
      </Header>
      <ConversationMenu
        conversationId={menuOpen ? id : null}
        onClose={() => setMenuOpen(false)}
        onOpenBooking={hasBookingButton ? undefined : openBooking}
        onLeave={navigation.goBack}
      />
    </>
  );
}

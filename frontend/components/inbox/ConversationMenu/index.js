import { getContactName, getSenderAddress } from '@/components/messages/labels';
import { ChoiceSheet } from '@/components/modals';
import { useConversationActions } from '@/hooks/useConversationActions';
import { useRecord, useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { isUnread, listLinkedSenders } from '@/store/selectors/inbox';

function OpenMenu({ conversation, onOpenBooking, onLeave, onClose }) {
  const booking = useRecord('bookings', conversation.bookingId);
  const messages = useRecordsBy('messages', 'conversationId', conversation.id);
  const actions = useConversationActions(conversation, onLeave);
  const { host } = useRights();

  const unlinking = (sender) => ({
    label: t('Unlink {{name}}', { name: getContactName(sender) }),
    detail: dotted(sender.senderName && getSenderAddress(sender), t('Linked to this stay by hand')),
    icon: 'unlink-outline',
    tone: 'amber',
    run: () => actions.unlink(sender.senderHandle, getContactName(sender)),
  });
  const choices = [
    onOpenBooking && {
      label: t('Open booking'),
      icon: 'calendar-outline',
      tone: 'violet',
      run: onOpenBooking,
    },
    conversation.waitingSince && {
      label: t('Mark as handled'),
      detail: t('It needs no reply, or you answered another way.'),
      icon: 'checkmark-done',
      run: actions.markHandled,
    },
    isUnread(conversation)
      ? { label: t('Mark as read'), icon: 'mail-open-outline', tone: 'blue', run: actions.markRead }
      : { label: t('Mark as unread'), icon: 'mail-unread-outline', tone: 'blue', run: actions.markUnread },
    ...(host ? listLinkedSenders(messages).map(unlinking) : []),
    !conversation.bookingId && {
      label: t('Remove conversation'),
      icon: 'trash-outline',
      tone: 'red',
      run: actions.remove,
    },
  ].filter(Boolean);

  return (
    <ChoiceSheet
      open
      title={getContactName(conversation, booking)}
      options={choices.map((choice, value) => ({ ...choice, value }))}
      onChange={(value) => choices[value].run()}
      onClose={onClose}
    />
  );
}

/** What can be done to a conversation. It is open while it has a `conversationId`. */
export default function ConversationMenu({ conversationId, ...rest }) {
  const conversation = useRecord('conversations', conversationId);
  return conversation ? <OpenMenu conversation={conversation} {...rest} /> : null;
}

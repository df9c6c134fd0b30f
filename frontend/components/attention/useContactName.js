import { getContactName } from '@/components/messages/labels';
import { useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';

/** Who a conversation is with. A stay that the device lacks is fetched. */
export function useContactName(conversationId) {
  const conversation = useRecord('conversations', conversationId) ?? {};
  return getContactName(conversation, useStay(conversation.bookingId).booking);
}

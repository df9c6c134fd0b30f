import { partnerName } from '@/components/messages/words';
import { useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';

/** Who a conversation is with. A stay that the device lacks is fetched. */
export function usePartnerName(conversationId) {
  const conversation = useRecord('conversations', conversationId) ?? {};
  return partnerName(conversation, useStay(conversation.bookingId).booking);
}

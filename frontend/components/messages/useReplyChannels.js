import { useSelector } from 'react-redux';
import { CHANNELS } from '#domain/rules/fallback.js';
import { selectReplyChannel } from '@/store/selectors/inbox';

/** The channels for free text in the conversation `id`, in order of preference. */
export function useReplyChannels(id) {
  const replyChannel = useSelector((state) => selectReplyChannel(state, id));
  return replyChannel ? [replyChannel, ...CHANNELS] : CHANNELS;
}

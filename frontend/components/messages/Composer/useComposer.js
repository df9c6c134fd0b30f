import { useDispatch, useSelector } from 'react-redux';
import { isApproved } from '#domain/rules/approvals.js';
import { MAX_CAPTION_LENGTH } from '#domain/rules/attachments.js';
import { withNumbersIntact } from '#domain/rules/direction.js';
import { chooseChannel, obstacleOn } from '#domain/rules/fallback.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useHostName } from '@/hooks/useHostName';
import { useMayDiscard } from '@/hooks/useLeaveGuard';
import { useReach } from '@/hooks/useReach';
import { useMe, useRecord, useRecords } from '@/hooks/useRecords';
import { draftKept } from '@/store/drafts';
import { useReplyChannels } from '../useReplyChannels';
import { useDraftFiles } from './useDraftFiles';
import { useReplies } from './useReplies';

const NO_DRAFT = {};

/**
 * What is being written in a thread. The draft holds only what the member chose (`text`, `templateId`, `reply`,
 * `channel`, `language`); the rest follows from the guest. A template or reply stays live until it is typed over.
 */
export function useComposer(thread) {
  const { id, booking, apartment, conversation } = thread;
  const dispatch = useDispatch();
  const writes = useWrites();
  const me = useMe();
  const now = useNow();
  const reach = useReach(thread);
  const replyChannels = useReplyChannels(id);
  const hostName = useHostName();
  const draft = useSelector((state) => state.drafts.byId[id] ?? NO_DRAFT);
  const template = useRecord('templates', draft.templateId);
  const approvals = useRecords('approvals');
  const mayDiscard = useMayDiscard();
  const files = useDraftFiles(id);
  const hasFiles = files.attached.length > 0;

  const stay = { booking, apartment, hostName };
  const language = draft.language ?? booking?.guestLanguage ?? conversation.writesIn ?? 'en';
  const replies = useReplies(stay, language, Boolean(draft.reply));
  const rendered = template ? renderTemplate(template, stay, language) : replies.render(draft.reply?.key);
  const body = draft.text ?? rendered?.body ?? '';
  const isUnedited = Boolean(rendered) && body.trim() === rendered.body.trim();
  const sentBody = isUnedited ? body.trim() : withNumbersIntact(body.trim());
  // Once a reply is reworded, its translation is no longer what the guest reads.
  const hostBody = isUnedited ? rendered.hostBody : undefined;
  const approved =
    !hasFiles && isUnedited && Boolean(template) && isApproved(approvals, template, rendered.language);
  const outgoing = { body: sentBody, approved, content: files.content };

  const candidates = template?.channels ?? replyChannels;
  // Shown, with its obstacle, when no candidate can be used. A missing platform is the one obstacle without a remedy.
  const defaultChannel =
    conversation?.lastMessage?.channel ?? candidates.findLast((each) => each !== 'platform') ?? 'platform';
  const channel = draft.channel ?? chooseChannel(candidates, reach, now, outgoing).channel ?? defaultChannel;
  const obstacle = obstacleOn(channel, reach, now, outgoing);

  const saveDraft = (next) => dispatch(draftKept({ id, draft: next }));
  const change = (fields) => saveDraft({ ...draft, ...fields });
  const canSend = (Boolean(sentBody) || hasFiles) && !obstacle;

  /** Replaces the draft's text with a template or a reply. */
  async function startFrom({ templateId, reply }) {
    if (!body.trim() || isUnedited || (await mayDiscard())) change({ templateId, reply, text: undefined });
  }

  // Clearing the text also clears the template or reply.
  const type = (text) =>
    change(text ? { text } : { text: undefined, templateId: undefined, reply: undefined });

  function sendText() {
    const recipient = booking ? { bookingId: id } : { conversationId: id };
    // The server tries the template's channels itself, and must be told of any other that the composer shows.
    const firstChannel = candidates.includes(channel) ? draft.channel : channel;
    const content = template
      ? { templateId: template.id, channel: firstChannel, body: isUnedited ? undefined : sentBody, language }
      : { channel, body: sentBody, hostBody, language: rendered?.language ?? language };
    const shown = {
      conversationId: id,
      apartmentId: apartment?.id,
      direction: 'out',
      status: 'queued',
      authorId: me.id,
      templateName: template?.name,
    };
    writes.create('messages', { ...recipient, ...content }, { shown: { ...shown, channel, body: sentBody } });
  }

  function send() {
    if (!canSend) return;
    // A template, a translated reply or a long text is not a caption, and goes as its own message.
    const isCaption = hasFiles && !template && !hostBody && sentBody.length <= MAX_CAPTION_LENGTH;
    if (sentBody && !isCaption) sendText();
    files.send({ channel, language, caption: isCaption ? sentBody : '' });
    saveDraft(draft.language ? { language } : null);
  }

  const message = { template, rendered, body, sentBody, hostBody, language, channel, outgoing, files };
  return { ...message, stay, reach, approvals, obstacle, canSend, change, startFrom, type, send };
}

import { useDispatch, useSelector } from 'react-redux';
import { CHANNELS, chooseChannel, obstacleOn } from '#domain/rules/fallback.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useReach } from '@/hooks/useReach';
import { useMe, useRecord, useWorkspace } from '@/hooks/useRecords';
import { draftKept } from '@/store/drafts';

const NO_DRAFT = {};

/**
 * What is being written in a thread. The draft holds only what the member chose (`text`, `templateId`, `channel`,
 * `language`); the rest follows from the guest. A template's text stays live until it is typed over.
 */
export function useComposer(thread) {
  const { id, booking, apartment, conversation } = thread;
  const dispatch = useDispatch();
  const writes = useWrites();
  const me = useMe();
  const now = useNow();
  const reach = useReach(thread);
  const owner = useRecord('members', useWorkspace().ownerId);
  const draft = useSelector((state) => state.drafts.byId[id] ?? NO_DRAFT);
  const template = useRecord('templates', draft.templateId);

  const stay = { booking, apartment, hostName: owner.displayName };
  const language = draft.language ?? booking?.guestLanguage ?? 'en';
  const rendered = template && renderTemplate(template, stay, language);
  const body = draft.text ?? rendered?.body ?? '';

  // Free text answers where the conversation last was.
  const likely = template?.channels ?? [conversation?.lastMessage?.channel, ...CHANNELS].filter(Boolean);
  const channel = draft.channel ?? chooseChannel(likely, reach, now, rendered).channel ?? likely.at(-1);
  const obstacle = obstacleOn(channel, reach, now, { body });

  const keep = (next) => dispatch(draftKept({ id, draft: next }));
  const change = (fields) => keep({ ...draft, ...fields });
  const canSend = Boolean(body.trim()) && !obstacle;

  function send() {
    if (!canSend) return;
    const to = booking ? { bookingId: id } : { conversationId: id };
    const what = template
      ? { templateId: template.id, channel: draft.channel, body: draft.text }
      : { channel, body };
    const shown = {
      conversationId: id,
      direction: 'out',
      status: 'queued',
      authorId: me.id,
      templateName: template?.name,
    };
    writes.create(
      'messages',
      { ...to, ...what, language },
      { shown: { ...shown, channel, body: body.trim() } },
    );
    keep(draft.language ? { language } : null);
  }

  return { stay, reach, template, rendered, body, language, channel, obstacle, canSend, change, send };
}

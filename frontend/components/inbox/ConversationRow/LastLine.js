import { useSelector } from 'react-redux';
import { excerptOf, searchableText } from '#domain/rules/search.js';
import { isolatedIn } from '#domain/rules/text.js';
import { getMemberFirstName, formatPreview } from '@/components/messages/labels';
import { Text } from '@/components/ui';
import { useMe, useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { isUnread, hasDraftContent } from '@/store/selectors/inbox';

// An Arabic text keeps its own direction after an English lead.
const afterLead = (text) => isolatedIn(t('Draft'), text);

function Excerpt({ message, words }) {
  return excerptOf(searchableText(message), words).map(({ text, found }, index) =>
    found ? (
      <Text key={index} variant="label" tone="emerald">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function Draft({ draft }) {
  const template = useRecord('templates', draft.templateId);
  const body = draft.text ?? template?.name ?? draft.reply?.label ?? t('Template');
  return (
    <>
      <Text variant="label" tone="amber">{`${t('Draft')}: `}</Text>
      {afterLead(formatPreview({ body }))}
    </>
  );
}

function Latest({ message }) {
  const me = useMe();
  const author = useRecord('members', message.authorId);
  if (message.direction === 'in' && !message.automatic) return formatPreview(message);
  const text = afterLead(formatPreview(message));
  if (message.direction === 'in') return t('Automatic reply: {{text}}', { text });
  if (author?.id === me.id) return t('You: {{text}}', { text });
  const sender = message.automatic ? t('Automatic') : (getMemberFirstName(author) ?? t('Team'));
  return `${sender}: ${text}`;
}

/** What a search found, else what is being written, else the newest message and who sent it. */
export default function LastLine({ conversation, words, selected }) {
  const { id, found, lastMessage } = conversation;
  // The open thread's draft is in plain sight beside the list.
  const draft = useSelector((state) => (selected && lastMessage ? undefined : state.drafts.byId[id]));

  function line() {
    if (found) return <Excerpt message={found} words={words} />;
    if (hasDraftContent(draft) && !conversation.unreadCount) return <Draft draft={draft} />;
    return lastMessage ? <Latest message={lastMessage} /> : t('No messages yet');
  }

  return (
    <Text variant="detail" tone={isUnread(conversation) ? 'text' : 'muted'} align="left" lines={1} grow>
      {line()}
    </Text>
  );
}

import { View } from 'react-native';
import { hasAttachments } from '#domain/rules/attachments.js';
import { canRetry } from '#domain/rules/message-status.js';
import StuckWrite from '@/components/sync/StuckWrite';
import { Icon, Pill, Stack, Text } from '@/components/ui';
import { useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatClock } from '@/locales/format';
import Attachments from '../Attachments';
import PendingAttachment from '../Attachments/PendingAttachment';
import MessageStatus from '../MessageStatus';
import { getChannelName, getMemberFirstName, getContactName } from '../labels';
import Attempts from './Attempts';
import Content from './Content';
import Failure from './Failure';
import Folded from './Folded';
import styles from './styles';
import UploadRefusal from './UploadRefusal';
import Words from './Words';

function Heading({ message: { direction, automatic, templateName, linkedFrom, channel, subject, body } }) {
  return (
    <>
      {automatic && direction === 'in' && <Pill icon="flash-outline" label={t('Automatic reply')} />}
      {Boolean(templateName) && (
        <Stack row gap="xs">
          <Icon name="flash" tone="accentPale" size={12} />
          <Text variant="tag" tone="accentPale" lines={1} style={styles.shrinks}>
            {templateName}
          </Text>
        </Stack>
      )}
      {linkedFrom && (
        <Text variant="label" tone="blue" lines={1}>
          {getContactName(linkedFrom)}
        </Text>
      )}
      {channel === 'email' && Boolean(subject) && subject !== body && (
        <Text variant="label" tone="soft" lines={2} userText>
          {subject}
        </Text>
      )}
    </>
  );
}

function Facts({ message, booking }) {
  const author = useRecord('members', message.authorId);
  const sender =
    message.automatic && message.direction === 'out' ? t('Automatic') : getMemberFirstName(author);
  const time = formatClock(message.sentAt ?? message.postedAt ?? message.createdAt);
  return (
    <Stack row wrap gap="xs" rowGap="none">
      <Text
        variant="caption"
        tone="soft"
      >{`${dotted(sender, getChannelName(message.channel, booking), time)} ·`}</Text>
      <MessageStatus message={message} />
    </Stack>
  );
}

/** One message. `isFound` highlights it as a search result. */
export default function Bubble({ message, booking, isFound }) {
  const { id, direction, content, subject, body, hostBody, quoted, errorDetail, upload } = message;
  const { host } = useRights();
  const hasFailed = canRetry(message) || message.refusal || message.held;
  const Files = upload ? PendingAttachment : Attachments;
  const files = hasAttachments(message) && <Files key={`${id} files`} message={message} />;
  // A caption goes under its file, while a mail's files follow its text.
  const showsFilesFirst = Boolean(files) && !subject;
  const side = direction === 'out' ? styles.outgoing : styles.incoming;

  return (
    <View
      role="article"
      style={[
        styles.bubble,
        side,
        files && styles.withFiles,
        showsFilesFirst && styles.filesFirst,
        hasFailed && styles.failed,
        isFound && styles.found,
      ]}
    >
      <Heading message={message} />
      {content && !files && <Content message={message} />}
      {showsFilesFirst && files}
      {Boolean(body) && <Words text={body} />}
      {!showsFilesFirst && files}
      {Boolean(hostBody) && (
        <View style={styles.ruled}>
          <Words text={hostBody} variant="detail" tone="accentPale" />
        </View>
      )}
      {Boolean(quoted) && <Folded key={`${id} quoted`} label={t('Quoted text')} text={quoted} />}
      <Facts message={message} booking={booking} />
      <Attempts message={message} booking={booking} />
      {host && Boolean(errorDetail) && (
        <Folded key={id} label={t('What the service said')} text={errorDetail} />
      )}
      {canRetry(message) && !message.refusal && <Failure message={message} booking={booking} />}
      {upload?.refusal ? <UploadRefusal upload={upload} /> : <StuckWrite record={message} />}
    </View>
  );
}

import PendingPill from '@/components/sync/PendingPill';
import StuckWrite from '@/components/sync/StuckWrite';
import { Card, Icon, Pill, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import styles from './styles';

/** A booking note with its author. It is read-only without `onEdit`. */
export default function NoteCard({ note, onEdit }) {
  const author = useRecord('members', note.authorId);
  const { host } = useRights();
  const now = useNow();
  // A refused note contains the buttons of StuckWrite, so its card cannot be a button.
  const isEditable = Boolean(onEdit) && !note.refusal;

  return (
    <Card gap="sm" {...(isEditable && { onPress: onEdit, accessibilityHint: t('Edit note') })}>
      <Text userText selectable={!isEditable}>
        {note.text}
      </Text>
      <Stack row gap="sm" style={styles.footer}>
        <Text variant="caption" grow>
          {dotted(author?.displayName, formatWhen(note.createdAt, now), note.editedAt && t('edited'))}
        </Text>
        {host && note.sharedWithProviders && <Pill tone="cyan" icon="people-outline" label={t('Shared')} />}
        <PendingPill record={note} />
        {isEditable && <Icon name="create-outline" tone="muted" size={17} />}
      </Stack>
      <StuckWrite record={note} />
    </Card>
  );
}

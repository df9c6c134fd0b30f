import { useState } from 'react';
import { tasks } from '#domain/records/tasks.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Card, Row, RowGroup, Section, Text } from '@/components/ui';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import { useCanWorkOn, useTaskWrites } from '../useTaskWrites';

const schema = tasks.editSchema.pick({ comment: true });

function CommentSheet({ task, onClose }) {
  const { editTask } = useTaskWrites(task);
  const form = useServerForm({ schema, initial: { comment: task.comment }, onSubmit: editTask });
  return (
    <FormSheet form={form} icon="chatbox-outline" tone="blue" title={t('Comment')} onClose={onClose}>
      <FormField form={form} name="comment" label={t('What should the team know?')} multiline autoFocus />
    </FormSheet>
  );
}

export default function TaskComment({ task }) {
  const canEdit = useCanWorkOn(task);
  const [isEditing, setIsEditing] = useState(false);
  if (!canEdit && !task.comment) return null;

  const startEditing = () => setIsEditing(true);
  const editAction = { label: t('Edit'), 'aria-label': t('Edit the comment'), onPress: startEditing };
  return (
    <Section title={t('Comment')} action={canEdit && task.comment ? editAction : undefined}>
      {task.comment ? (
        <Card>
          <Text userText selectable>
            {task.comment}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          <Row icon="chatbox-outline" tone="blue" title={t('Add a comment')} onPress={startEditing} />
        </RowGroup>
      )}
      {isEditing && <CommentSheet task={task} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

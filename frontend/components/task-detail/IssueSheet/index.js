import * as z from 'zod';
import { requiredText } from '#domain/records/fields.js';
import { MAX_TASK_COMMENT } from '#domain/records/tasks.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Chip, ChipRow } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useIsOffline } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { defineText, t } from '@/locales';
import { useTaskWrites } from '../useTaskWrites';

const schema = z.object({ comment: requiredText(MAX_TASK_COMMENT, defineText('Say what is wrong.')) });

const getCommonIssues = () => [
  t('I can’t get in'),
  t('Guests are still here'),
  t('Something is broken'),
  t('Something is missing'),
  t('Guests left something'),
];

/** Reports an issue. The report is the task's comment, so it starts from the existing comment. */
export default function IssueSheet({ task, onAddPhoto, onClose }) {
  const { editTask } = useTaskWrites(task);
  const isOffline = useIsOffline();
  const toast = useToast();

  async function reportIssue({ comment }) {
    await editTask({ status: 'issue', comment });
    toast(isOffline ? t('The issue will be sent once you’re connected') : t('Issue reported'), {
      action: { label: t('Add photos'), onPress: onAddPhoto },
    });
  }

  const form = useServerForm({ schema, initial: { comment: task.comment }, onSubmit: reportIssue });

  function appendLine(line) {
    const comment = [form.getValues('comment').trim(), line].filter(Boolean).join('\n');
    form.setValue('comment', comment, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      icon="warning-outline"
      tone="amber"
      title={t('Report an issue')}
      subtitle={t('It goes to the hosts’ attention list')}
      submitLabel={t('Report')}
      onClose={onClose}
    >
      <FormField form={form} name="comment" label={t('What is wrong?')} multiline />
      <ChipRow wrap>
        {getCommonIssues().map((issue) => (
          <Chip key={issue} label={issue} onPress={() => appendLine(issue)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}

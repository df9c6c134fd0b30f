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

const schema = z.object({ issueText: requiredText(MAX_TASK_COMMENT, defineText('Say what is wrong.')) });

const getCommonIssues = () => [
  t('I can’t get in'),
  t('Guests are still here'),
  t('Something is broken'),
  t('Something is missing'),
  t('Guests left something'),
];

/** Reports an issue. While one is open, the form starts from its text, so a second report adds to it. */
export default function IssueSheet({ task, onAddPhoto, onClose }) {
  const { editTask } = useTaskWrites(task);
  const isOffline = useIsOffline();
  const toast = useToast();

  async function reportIssue({ issueText }) {
    await editTask({ status: 'issue', issueText });
    toast(isOffline ? t('The issue will be sent once you’re connected') : t('Issue reported'), {
      action: { label: t('Add photos'), onPress: onAddPhoto },
    });
  }

  const initial = { issueText: task.issueOpen ? task.issueText : '' };
  const form = useServerForm({ schema, initial, onSubmit: reportIssue });

  function appendLine(line) {
    const issueText = [form.getValues('issueText').trim(), line].filter(Boolean).join('\n');
    form.setValue('issueText', issueText, { shouldDirty: true, shouldValidate: true });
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
      <FormField form={form} name="issueText" label={t('What is wrong?')} multiline />
      <ChipRow wrap>
        {getCommonIssues().map((issue) => (
          <Chip key={issue} label={issue} onPress={() => appendLine(issue)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}

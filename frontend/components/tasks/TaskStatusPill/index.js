import { isTaskOverdue } from '#domain/rules/tasks.js';
import { Pill } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { TASK_STATUS_STYLES } from '../labels';

/** A task's status. Overdue replaces every open status except a reported issue. */
export default function TaskStatusPill({ task, apartment }) {
  const now = useNow();
  if (task.status !== 'issue' && isTaskOverdue(task, apartment, now)) {
    return <Pill label={t('Overdue')} tone="red" icon="time-outline" />;
  }
  const { label, tone, icon } = TASK_STATUS_STYLES[task.status];
  return <Pill label={t(label)} tone={tone} icon={icon} />;
}

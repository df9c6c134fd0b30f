import { defineText, t } from '@/locales';
import { selectUrgentCleans } from '@/store/selectors/tasks';
import { recordsWhere } from '@/store/selectors/where';
import { EXTRA_CLEAN_REASONS, getTaskTitle } from './labels';

const describeTask = ({ id }, title, detail) => ({ title, detail, to: ['task', { id }] });

function getUrgencyReason({ status, assigneeId }) {
  if (status === 'in_progress') return t('Guests are due, and the clean is not finished.');
  if (status === 'issue') return t('Guests are due, and an issue holds up the clean.');
  return assigneeId
    ? t('Guests are due, and the clean has not started.')
    : t('Guests are due, and nobody is assigned to the clean.');
}

export const TASK_ATTENTION_SOURCES = [
  {
    heading: defineText('Not ready for guests'),
    icon: 'alarm-outline',
    tone: 'red',
    hostsOnly: true,
    select: selectUrgentCleans,
    at: 'nextArrivalAt',
    describe: (task) => describeTask(task, getTaskTitle(task), getUrgencyReason(task)),
  },
  {
    heading: defineText('Reported issues'),
    icon: 'warning-outline',
    tone: 'red',
    hostsOnly: true,
    select: recordsWhere('tasks', ({ issueOpen }) => issueOpen),
    at: 'issueReportedAt',
    describe: (task) => describeTask(task, getTaskTitle(task), task.issueText || t('No details were given.')),
  },
  {
    heading: defineText('Stays without a clean'),
    icon: 'sparkles-outline',
    tone: 'amber',
    hostsOnly: true,
    select: recordsWhere('tasks', ({ extraCleanReason }) => extraCleanReason),
    describe: (task) => describeTask(task, t('Add a clean'), t(EXTRA_CLEAN_REASONS[task.extraCleanReason])),
  },
];

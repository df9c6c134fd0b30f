import { TASK_STATUS_STYLES } from '@/components/tasks/labels';
import { defineText } from '@/locales';

/** The dot for each state of a clean. The shapes differ, so that colour is not the only sign. */
export const CLEAN_MARKERS = {
  todo: { ...TASK_STATUS_STYLES.todo, icon: 'ellipse', size: 11 },
  in_progress: { ...TASK_STATUS_STYLES.in_progress, icon: 'contrast', size: 15 },
  done: { ...TASK_STATUS_STYLES.done, icon: 'checkmark-circle', size: 16 },
  issue: { ...TASK_STATUS_STYLES.issue, icon: 'alert-circle', size: 16 },
  overdue: { label: defineText('Overdue'), tone: 'red', icon: 'time', size: 16 },
};

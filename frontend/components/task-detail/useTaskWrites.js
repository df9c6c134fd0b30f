import { getChecklistProgress, getResumedStatus } from '#domain/rules/tasks.js';
import { getTaskTitle } from '@/components/tasks/labels';
import { useEditTask } from '@/components/tasks/useEditTask';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useMe, useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

/** Whether the member can record work on `task`. A provider has to take an unassigned task first. */
export function useCanWorkOn(task) {
  const { host } = useRights();
  return task.status !== 'cancelled' && (host || Boolean(task.assigneeId));
}

/** The writes of whoever works on `task`. All go through the outbox, so all work offline. */
export function useTaskWrites(task) {
  const writes = useWrites();
  const me = useMe();
  const queueEdit = useEditTask();
  const toast = useToast();
  const confirm = useConfirm();
  const { hapticTick } = useDevice();
  const apartment = useRecord('apartments', task.apartmentId);
  // Identifies a refused write after its task has left the device.
  const subject = dotted(apartment?.name, getTaskTitle(task));

  const editTask = (values) => queueEdit(task, values, { subject });

  function takeTask() {
    hapticTick();
    writes.act('tasks', task.id, 'take', {}, { shown: { assigneeId: me.id }, subject, noRetry: true });
  }

  function tickItem(itemId, isTicked) {
    hapticTick();
    const startsTask = isTicked && task.status === 'todo';
    editTask({ checklist: { [itemId]: isTicked || null }, ...(startsTask && { status: 'in_progress' }) });
  }

  const confirmUntickedItems = (count) =>
    confirm({
      title: t('{{count}} steps are not ticked', { count, defaultValue_one: '1 step is not ticked' }),
      body: t('The checklist is saved as it is now.'),
      confirmLabel: t('Mark done anyway'),
      cancelLabel: t('Not yet'),
      tone: 'amber',
      icon: 'list',
    });

  function reopenTask() {
    editTask({ status: getResumedStatus(task) });
  }

  async function finishTask() {
    const { tickedCount, itemCount } = getChecklistProgress(task);
    if (tickedCount < itemCount && !(await confirmUntickedItems(itemCount - tickedCount))) return;
    hapticTick();
    editTask({ status: 'done' });
    toast(t('Marked done'), { action: { label: t('Undo'), onPress: reopenTask } });
  }

  return { editTask, takeTask, tickItem, finishTask, reopenTask };
}

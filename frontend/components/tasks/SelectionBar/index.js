import { useState } from 'react';
import { Button, IconButton, Stack, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import AssigneeSheet from '../AssigneeSheet';
import { useEditTask } from '../useEditTask';

/** The actions for a `selection` from `useTaskSelection`. */
export default function SelectionBar({ selection: { tasks, endSelection } }) {
  const queueEdit = useEditTask();
  const confirm = useConfirm();
  const [isAssigning, setIsAssigning] = useState(false);
  const count = tasks.length;

  async function markTasksDone() {
    const isConfirmed = await confirm({
      title: t('Mark {{count}} tasks as done?', { count, defaultValue_one: 'Mark this task as done?' }),
      body: t('You will be shown as the person who finished.'),
      confirmLabel: t('Mark done'),
      icon: 'checkmark-done',
    });
    if (!isConfirmed) return;
    for (const task of tasks) queueEdit(task, { status: 'done' });
    endSelection();
  }

  return (
    <Stack row gap="sm">
      <IconButton icon="close" label={t('Stop selecting')} onPress={endSelection} />
      <Text variant="strong" role="status" grow>
        {t('{{count}} selected', { count })}
      </Text>
      <IconButton
        icon="checkmark-done"
        label={t('Mark done')}
        disabled={count === 0}
        onPress={markTasksDone}
      />
      <Button small label={t('Assign to…')} disabled={count === 0} onPress={() => setIsAssigning(true)} />
      <AssigneeSheet
        tasks={tasks}
        open={isAssigning}
        onClose={() => setIsAssigning(false)}
        onAssigned={endSelection}
      />
    </Stack>
  );
}

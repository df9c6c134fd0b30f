import { getChecklistProgress } from '#domain/rules/tasks.js';
import { Checkbox, ProgressBar, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { useCanWorkOn, useTaskWrites } from '../useTaskWrites';

/** A task's progress over its first `maxItems` checklist items, or over all of them. */
export default function TaskChecklist({ task, maxItems }) {
  const { tickItem } = useTaskWrites(task);
  const canTick = useCanWorkOn(task);
  const { tickedCount, itemCount } = getChecklistProgress(task);
  return (
    <Stack gap="none">
      <Stack row>
        <Stack grow>
          <ProgressBar value={tickedCount / itemCount} label={t('Checklist')} />
        </Stack>
        <Text variant="caption">
          {t('{{number}} of {{total}}', { number: tickedCount, total: itemCount })}
        </Text>
      </Stack>
      {task.checklistItems.slice(0, maxItems).map((item) => (
        <Checkbox
          key={item.id}
          strike
          label={item.text}
          value={task.checklist[item.id]}
          disabled={!canTick}
          onChange={(isTicked) => tickItem(item.id, isTicked)}
        />
      ))}
    </Stack>
  );
}

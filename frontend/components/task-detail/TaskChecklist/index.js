import { useState } from 'react';
import { getChecklistProgress } from '#domain/rules/tasks.js';
import { translateChecklistStep } from '@/components/tasks/labels';
import { Button, Checkbox, ProgressBar, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { useCanWorkOn, useTaskWrites } from '../useTaskWrites';
import styles from './styles';

const PREVIEW_LENGTH = 3;
const FULL_RANGE = { start: 0, end: Infinity };

/** The index range of a preview: the item before the first unticked one, and those that follow. */
function getPreviewRange({ checklistItems, checklist }) {
  const untickedIndex = checklistItems.findIndex((item) => !checklist[item.id]);
  const lastStart = checklistItems.length - PREVIEW_LENGTH;
  const start = Math.max(0, untickedIndex < 0 ? lastStart : Math.min(untickedIndex - 1, lastStart));
  return { start, end: start + PREVIEW_LENGTH };
}

/** A task's progress and checklist. With `startsCollapsed` it first shows a preview. */
export default function TaskChecklist({ task, startsCollapsed }) {
  const { tickItem } = useTaskWrites(task);
  const canTick = useCanWorkOn(task);
  const [range, setRange] = useState(startsCollapsed ? getPreviewRange(task) : FULL_RANGE);
  const visibleItems = task.checklistItems.slice(range.start, range.end);
  const { tickedCount, itemCount } = getChecklistProgress(task);

  function changeItem(itemId, isTicked) {
    tickItem(itemId, isTicked);
    // Expands downwards only, so that no row moves under the finger.
    setRange({ ...range, end: Infinity });
  }

  return (
    <Stack gap="none">
      <Stack row style={startsCollapsed && styles.collapsibleHeader}>
        <Stack grow>
          <ProgressBar value={tickedCount / itemCount} label={t('Checklist')} />
        </Stack>
        <Text variant="caption">
          {t('{{number}} of {{total}}', { number: tickedCount, total: itemCount })}
        </Text>
        {visibleItems.length < itemCount && (
          <Button variant="text" small label={t('Show all')} onPress={() => setRange(FULL_RANGE)} />
        )}
      </Stack>
      {visibleItems.map((item) => (
        <Checkbox
          key={item.id}
          strike
          label={translateChecklistStep(item)}
          value={task.checklist[item.id]}
          disabled={!canTick}
          onChange={(isTicked) => changeItem(item.id, isTicked)}
        />
      ))}
    </Stack>
  );
}

import { useState } from 'react';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { Button, IconButton, Stack } from '@/components/ui';
import { t } from '@/locales';
import IssueSheet from '../IssueSheet';
import { useTaskPhotos } from '../useTaskPhotos';
import { useCanWorkOn, useTaskWrites } from '../useTaskWrites';
import styles from './styles';

function StatusButton({ task }) {
  const { editTask, finishTask, reopenTask } = useTaskWrites(task);
  if (task.status === 'done') {
    return <Button grow variant="secondary" icon="arrow-undo" label={t('Reopen')} onPress={reopenTask} />;
  }
  // A check-in is an appointment, so there is nothing to start.
  if (task.status === 'todo' && task.type !== 'check_in') {
    return <Button grow icon="play" label={t('Start')} onPress={() => editTask({ status: 'in_progress' })} />;
  }
  return <Button grow label={t('Mark done')} onPress={finishTask} />;
}

/** The camera, Issue and the next status of a task that is not cancelled, in one row. */
export default function TaskActions({ task }) {
  const { takeTask } = useTaskWrites(task);
  const { photoCount, openPicker, pickerSheet } = useTaskPhotos(task.id);
  const canWork = useCanWorkOn(task);
  const [isReporting, setIsReporting] = useState(false);
  if (!canWork && isTaskOpen(task)) {
    return <Button icon="hand-right-outline" label={t('Take this job')} onPress={takeTask} />;
  }

  return (
    <>
      <Stack row gap="sm">
        <IconButton
          icon="camera-outline"
          label={t('Photograph')}
          count={photoCount}
          onPress={openPicker}
          style={styles.camera}
        />
        {isTaskOpen(task) && (
          <Button
            variant="secondary"
            icon="warning-outline"
            label={t('Issue')}
            aria-label={t('Report an issue')}
            onPress={() => setIsReporting(true)}
            style={styles.issue}
          />
        )}
        <StatusButton task={task} />
      </Stack>
      {pickerSheet}
      {isReporting && (
        <IssueSheet task={task} onAddPhoto={openPicker} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}

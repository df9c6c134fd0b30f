import { useState } from 'react';
import { TASK_PHOTOS_FULL } from '#domain/rules/gallery.js';
import { canStartTask, isTaskOpen } from '#domain/rules/tasks.js';
import { Button, IconButton, Stack } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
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
  if (canStartTask(task)) {
    return <Button grow label={t('Start')} onPress={() => editTask({ status: 'in_progress' })} />;
  }
  return <Button grow label={t('Mark done')} onPress={finishTask} />;
}

/** The camera, Issue and the next status of a task that is not cancelled, in one row. */
export default function TaskActions({ task }) {
  const { takeTask } = useTaskWrites(task);
  const toast = useToast();
  const { photoCount, isFull, openPicker, pickerSheet } = useTaskPhotos(task.id);
  const canWork = useCanWorkOn(task);
  const [isReporting, setIsReporting] = useState(false);
  if (!canWork && isTaskOpen(task)) {
    return <Button icon="hand-right-outline" label={t('Take this job')} onPress={takeTask} />;
  }

  const addPhotos = isFull ? () => toast(t(TASK_PHOTOS_FULL), { tone: 'red' }) : openPicker;
  return (
    <>
      <Stack row gap="sm">
        <IconButton
          icon="camera-outline"
          label={t('Photograph')}
          count={photoCount}
          onPress={addPhotos}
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
      {isReporting && <IssueSheet task={task} onAddPhoto={addPhotos} onClose={() => setIsReporting(false)} />}
    </>
  );
}

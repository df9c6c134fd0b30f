import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline, useRecord, useRecordsBy } from './useRecords';

/** A task with its apartment. It is fetched when the device lacks it or some of its proof photos. */
export function useTask(taskId) {
  const { fetchRecords } = useServer();
  const task = useRecord('tasks', taskId);
  const apartment = useRecord('apartments', task?.apartmentId);
  const photoCount = useRecordsBy('photos', 'taskId', taskId).length;
  const isOffline = useIsOffline();
  const [fetchedId, setFetchedId] = useState(null);
  const needsFetch = !isOffline && (!task || photoCount < task.photoPaths.length);

  useEffect(() => {
    const markFetched = () => setFetchedId(taskId);
    if (needsFetch) fetchRecords(`/sync/tasks/${taskId}`).then(markFetched, markFetched);
  }, [needsFetch, taskId, fetchRecords]);

  return { task: apartment && task, apartment, isLoading: needsFetch && fetchedId !== taskId };
}

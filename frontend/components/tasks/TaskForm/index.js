import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { isActiveStay } from '#domain/rules/stays.js';
import FormScreen from '@/components/forms/FormScreen';
import { useToast } from '@/contexts/FeedbackContext';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useWorkspace } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { selectRecordsBy } from '@/store/selectors/records';
import { closeIssue } from '../closeIssue';
import CancelTaskButton from '../CancelTaskButton';
import TaskFields from './TaskFields';
import {
  getDefaultTime,
  getDueAt,
  getEditValues,
  getIssuePrefill,
  getNewValues,
  taskFormSchema,
} from './values';

/** A new task belongs to the prefilled booking while it is in that apartment, and a check-in to that day's arrival. */
function findBookingId(state, { type, apartmentId, date }, prefilledId) {
  const stays = selectRecordsBy(state, 'bookings', 'apartmentId', apartmentId);
  const isArrival = (stay) => type === 'check_in' && isActiveStay(stay) && stay.checkIn === date;
  return (stays.find(({ id }) => id === prefilledId) ?? stays.find(isArrival))?.id ?? null;
}

export default function TaskForm({ task, issueTask, prefill, apartments }) {
  const store = useStore();
  const navigation = useNavigation();
  const writes = useWrites();
  const toast = useToast();
  const today = useToday();
  const [defaultTime] = useState(getDefaultTime(useWorkspace().timeZone, useNow()));
  const findApartment = (apartmentId) => apartments.find(({ id }) => id === apartmentId);

  async function createTask(values) {
    const { date, time, ...fields } = values;
    const dueAt = getDueAt({ date, time }, findApartment(values.apartmentId));
    const bookingId = findBookingId(store.getState(), values, prefill.bookingId);
    await writes.create('tasks', { ...fields, dueAt, bookingId });
    if (issueTask) await closeIssue(writes, issueTask);
    toast(t('Task added'));
  }

  async function editTask(values, { date, time, ...edit }) {
    if (date || time || edit.apartmentId) edit.dueAt = getDueAt(values, findApartment(values.apartmentId));
    if (Object.keys(edit).length > 0) await writes.edit('tasks', task.id, edit);
  }

  const form = useServerForm({
    schema: taskFormSchema,
    initial: task
      ? getEditValues(task, findApartment(task.apartmentId))
      : getNewValues(issueTask ? getIssuePrefill(issueTask) : prefill, apartments, { today, defaultTime }),
    onSubmit: task ? editTask : createTask,
  });

  return (
    <FormScreen
      savesOffline
      form={form}
      title={task ? t('Edit task') : t('New task')}
      subtitle={task && findApartment(task.apartmentId).name}
    >
      <TaskFields form={form} task={task} apartments={apartments} defaultTime={defaultTime} />
      {task && task.status !== 'done' && <CancelTaskButton task={task} onChanged={navigation.goBack} />}
    </FormScreen>
  );
}

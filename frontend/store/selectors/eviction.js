import { RECORD_TYPES } from '#domain/records/index.js';
import { addDays, WORKING_SET_DAYS } from '#domain/rules/stays.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { selectRecords, selectRecordsBy } from './records';

const stayOf = (name, record) => (name === 'bookings' ? record.id : record.bookingId);

const needsSomeone = (record) =>
  record.waiting || record.refusal || record.waitingSince || record.failedCount > 0;

/** Matches the server's `in_working_set(tasks)`. The feed never resends an evicted task until it changes. */
const isTaskInWorkingSet = (task, cutoff) =>
  task.dueAt >= cutoff || task.issueOpen || (!task.automatic && isTaskOpen(task));

/** The ids, by type, of long-past stays and all that belongs to them. A stay that needs someone is spared. */
export function selectEvictable(state, now) {
  const cutoff = addDays(now, -WORKING_SET_DAYS);
  const old = new Set(
    selectRecords(state, 'bookings').flatMap(({ id, checkOut }) => (checkOut < cutoff ? id : [])),
  );
  if (old.size === 0) return {};

  const names = Object.keys(RECORD_TYPES);
  for (const name of names) {
    for (const record of selectRecords(state, name)) {
      if (needsSomeone(record) || record.lastMessageAt >= cutoff) old.delete(stayOf(name, record));
    }
  }
  for (const task of selectRecords(state, 'tasks')) {
    if (isTaskInWorkingSet(task, cutoff)) old.delete(task.bookingId);
  }
  const idsIn = (name) =>
    selectRecords(state, name).flatMap((record) => (old.has(stayOf(name, record)) ? record.id : []));
  const evictable = Object.fromEntries(names.map((name) => [name, idsIn(name)]));
  const proofPhotoIds = evictable.tasks
    .flatMap((taskId) => selectRecordsBy(state, 'photos', 'taskId', taskId))
    .flatMap((photo) => (photo.album === 'task' ? photo.id : []));
  return { ...evictable, photos: proofPhotoIds };
}

import moment from 'moment-timezone';
import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { tasks } from '#domain/records/tasks.js';
import { isActiveStay } from '#domain/rules/stays.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { changesFields } from '../../core/db/changed-fields.js';
import {
  assignTasks,
  isAssignable,
  releaseInvalidAssignments,
  selectOpenTasks,
  validateAssignee,
} from './assignment.js';
import { flagOutdatedClean, loadStayById, moveCheckOutClean } from './check-out-cleans.js';
import { updateApartmentNextArrivals, updateNextArrivals } from './next-arrivals.js';

const UNSTARTED_CLEANS = `apartment_id = $1 and automatic and status = 'todo'`;

/** Cleans that a host gave to a third person keep their assignee. */
async function applyDefaultCleaner(tx, { before, after }) {
  const condition = `${UNSTARTED_CLEANS} and (assignee_id is null or assignee_id = $2)`;
  assignTasks(
    tx,
    await tx.select(tasks, condition, [after.id, before.defaultCleanerId]),
    after.defaultCleanerId,
  );
}

/** Cleans whose checklist was edited by hand keep it. */
function applyCleaningChecklist(tx, { before, after }) {
  tx.query(`update tasks set checklist_items = $3 where ${UNSTARTED_CLEANS} and checklist_items = $2`, [
    after.id,
    JSON.stringify(before.cleaningChecklist),
    JSON.stringify(after.cleaningChecklist),
  ]);
}

async function moveCheckOutCleans(tx, apartment) {
  const cleans = await selectOpenTasks(tx, 'apartment_id = $1 and automatic', [apartment.id]);
  const cleanByBookingId = new Map(cleans.map((clean) => [clean.bookingId, clean]));
  for (const booking of await tx.select(bookings, 'id = any ($1)', [[...cleanByBookingId.keys()]])) {
    if (isActiveStay(booking))
      await moveCheckOutClean(tx, cleanByBookingId.get(booking.id), { booking, apartment });
  }
}

/** A task added by hand keeps its local time when the apartment's time zone is corrected. */
async function keepLocalTimes(tx, { before, after }) {
  for (const task of await selectOpenTasks(tx, 'apartment_id = $1 and not automatic', [after.id])) {
    const localTime = moment.tz(task.dueAt, before.timeZone).format('YYYY-MM-DD HH:mm');
    await tx.update(tasks, task.id, { dueAt: moment.tz(localTime, after.timeZone).toISOString() });
  }
}

export async function planTasksOnApartment(tx, change) {
  const { before, after } = change;
  if (after && after.defaultCleanerId !== before?.defaultCleanerId) {
    await validateAssignee(tx, after.defaultCleanerId, after.id, 'defaultCleanerId');
  }
  if (changesFields(change, 'defaultCleanerId')) await applyDefaultCleaner(tx, change);
  if (changesFields(change, 'cleaningChecklist')) applyCleaningChecklist(tx, change);
  if (changesFields(change, 'timeZone', 'checkOutTime')) await moveCheckOutCleans(tx, after);
  if (changesFields(change, 'timeZone')) await keepLocalTimes(tx, change);
  if (changesFields(change, 'timeZone', 'checkInTime')) await updateApartmentNextArrivals(tx, after);
}

export async function releaseTasksOnMember(tx, change) {
  if (changesFields(change, 'status', 'role', 'apartmentIds'))
    await releaseInvalidAssignments(tx, change.after);
}

/** A closed task misses changes to its assignee's access and to its booking, and catches up when it is reopened. */
async function refreshReopenedTask(tx, { id, assigneeId, apartmentId }) {
  const task = await tx.update(tasks, id, {
    assigneeId: (await isAssignable(tx, assigneeId, apartmentId)) ? assigneeId : null,
    cancelledWithBooking: false,
    extraCleanReason: null,
  });
  const stay = task.automatic && (await loadStayById(tx, task.bookingId));
  if (stay && isActiveStay(stay.booking)) await moveCheckOutClean(tx, task, stay);
}

export async function refreshOnTask(tx, change) {
  const { before, after } = change;
  if (!after) return;
  const isReopened = Boolean(before) && !isTaskOpen(before) && isTaskOpen(after);
  if (!before || isReopened || changesFields(change, 'apartmentId', 'dueAt', 'type')) {
    await updateNextArrivals(tx, await tx.get(apartments, after.apartmentId), [after]);
  }
  if (isReopened) await refreshReopenedTask(tx, after);

  // Finished offline before the task's last change, which may have moved it to a later check-out.
  const isLateUpload =
    changesFields(change, 'finishedAt') && after.status === 'done' && after.finishedAt < before.updatedAt;
  if (isLateUpload && after.automatic && isTaskOpen(before)) {
    const stay = await loadStayById(tx, after.bookingId);
    if (isActiveStay(stay.booking)) await flagOutdatedClean(tx, after, stay);
  }
}

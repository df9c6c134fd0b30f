import { tasks } from '#domain/records/tasks.js';
import { getCheckInInstant, getDateInZone, isActiveStay } from '#domain/rules/stays.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { changesFields } from '../../core/db/changed-fields.js';
import { isAssignable } from './assignment.js';
import { createCheckOutClean, flagOutdatedClean, loadStay, moveCheckOutClean } from './check-out-cleans.js';
import { updateApartmentNextArrivals } from './next-arrivals.js';

const hasBegun = ({ booking, apartment }, now) =>
  booking.status !== 'confirmed' || getCheckInInstant(booking, apartment) <= now;

async function cancelFutureTasks(tx, previousStay) {
  const extraCleanReason = hasBegun(previousStay, tx.now) ? 'cancelled' : null;
  for (const task of await tx.select(tasks, 'booking_id = $1', [previousStay.booking.id])) {
    if (isTaskOpen(task) && Date.parse(task.dueAt) > tx.now) {
      await tx.update(tasks, task.id, {
        status: 'cancelled',
        cancelledWithBooking: true,
        ...(task.automatic && { extraCleanReason }),
      });
    } else if (task.extraCleanReason) {
      await tx.update(tasks, task.id, { extraCleanReason });
    }
  }
}

async function restoreTasks(tx, booking) {
  const condition = `booking_id = $1 and status = 'cancelled' and cancelled_with_booking`;
  for (const { id } of await tx.select(tasks, condition, [booking.id])) {
    await tx.update(tasks, id, { status: 'todo', startedAt: null });
  }
}

/** A check-in task keeps its offset from the arrival. */
async function moveCheckInTasks(tx, previousStay, { booking, apartment }) {
  const shiftMs =
    getCheckInInstant(booking, apartment) - getCheckInInstant(previousStay.booking, previousStay.apartment);
  const condition = `booking_id = $1 and type = 'check_in' and status <> 'done'`;
  for (const task of await tx.select(tasks, condition, [booking.id])) {
    await tx.update(tasks, task.id, {
      apartmentId: apartment.id,
      dueAt: new Date(Date.parse(task.dueAt) + shiftMs).toISOString(),
      assigneeId: (await isAssignable(tx, task.assigneeId, apartment.id)) ? task.assigneeId : null,
    });
  }
}

/** A stay that ended before today gets no clean, so an import of past stays makes no tasks. */
async function planCheckOutClean(tx, stay) {
  const [clean] = await tx.select(tasks, 'booking_id = $1 and automatic', [stay.booking.id]);
  if (clean?.status === 'done') await flagOutdatedClean(tx, clean, stay);
  else if (clean) await moveCheckOutClean(tx, clean, stay);
  else if (stay.booking.checkOut >= getDateInZone(stay.apartment.timeZone, tx.now))
    await createCheckOutClean(tx, stay);
}

export async function planTasksOnBooking(tx, change) {
  const { before, after } = change;
  if (!after) return;
  const wasActive = Boolean(before) && isActiveStay(before);
  const isActive = isActiveStay(after);
  const movesCheckIn = changesFields(change, 'apartmentId', 'checkIn');
  const movesCheckOut = changesFields(change, 'apartmentId', 'checkOut');
  const changesParty = changesFields(change, 'adults', 'children');
  if (wasActive === isActive && !movesCheckIn && !movesCheckOut && !changesParty) return;

  const stay = await loadStay(tx, after);
  const changesApartment = changesFields(change, 'apartmentId');
  const previousStay =
    before && (changesApartment ? await loadStay(tx, before) : { ...stay, booking: before });

  if (wasActive && !isActive) await cancelFutureTasks(tx, previousStay);
  if (before && !wasActive && isActive) await restoreTasks(tx, after);
  if (movesCheckIn) await moveCheckInTasks(tx, previousStay, stay);
  if (isActive && (!wasActive || movesCheckOut)) await planCheckOutClean(tx, stay);

  await updateApartmentNextArrivals(tx, stay.apartment);
  if (changesApartment) await updateApartmentNextArrivals(tx, previousStay.apartment);
}

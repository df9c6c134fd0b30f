import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { tasks } from '#domain/records/tasks.js';
import { getCheckOutInstant, getDateInZone, isActiveStay } from '#domain/rules/stays.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { isAssignable } from './assignment.js';

// A `stay` is `{ booking, apartment }`.

export const loadStay = async (tx, booking) => ({
  booking,
  apartment: await tx.get(apartments, booking.apartmentId),
});

export const loadStayById = async (tx, bookingId) => loadStay(tx, await tx.get(bookings, bookingId));

const getCheckOutAt = ({ booking, apartment }) => getCheckOutInstant(booking, apartment).toISOString();

const createClean = (tx, { booking, apartment }, fields) =>
  tx.create(tasks, {
    type: 'cleaning',
    apartmentId: apartment.id,
    bookingId: booking.id,
    assigneeId: apartment.defaultCleanerId,
    checklistItems: apartment.cleaningChecklist,
    ...fields,
  });

export function createCheckOutClean(tx, stay) {
  const checkOutAt = getCheckOutAt(stay);
  return createClean(tx, stay, { automatic: true, checkOutAt, dueAt: checkOutAt });
}

const getProgressReset = (clean) => ({
  status: 'todo',
  startedAt: null,
  checklist: Object.fromEntries(Object.keys(clean.checklist).map((itemId) => [itemId, null])),
});

async function getApartmentTransfer(tx, clean, apartment) {
  const canKeepAssignee = await isAssignable(tx, clean.assigneeId, apartment.id);
  return {
    apartmentId: apartment.id,
    assigneeId: apartment.defaultCleanerId ?? (canKeepAssignee ? clean.assigneeId : null),
    checklistItems: apartment.cleaningChecklist,
  };
}

/** Moves a clean that is not done to its stay's check-out. A `dueAt` set by hand holds until the check-out changes. */
export async function moveCheckOutClean(tx, clean, stay) {
  const { booking, apartment } = stay;
  const checkOutAt = getCheckOutAt(stay);
  const changesApartment = clean.apartmentId !== apartment.id;
  if (checkOutAt === clean.checkOutAt && !changesApartment) return;

  const isInFuture = booking.checkOut > getDateInZone(apartment.timeZone, tx.now);
  const mustRestart = isTaskOpen(clean) && (changesApartment || isInFuture);
  await tx.update(tasks, clean.id, {
    checkOutAt,
    dueAt: checkOutAt,
    ...(mustRestart && getProgressReset(clean)),
    ...(changesApartment && (await getApartmentTransfer(tx, clean, apartment))),
  });
}

/** A done clean never moves. It is flagged when its guests now leave on a later day, or from another apartment. */
export function flagOutdatedClean(tx, clean, { booking, apartment }) {
  const isOutdated =
    clean.apartmentId !== apartment.id ||
    getDateInZone(apartment.timeZone, clean.finishedAt) < booking.checkOut;
  return tx.update(tasks, clean.id, { extraCleanReason: isOutdated ? 'extended' : null });
}

/** "Add a clean": answers with the flagged task, and adds nothing when the flag is already cleared. */
export async function addExtraClean(tx, id) {
  await tx.require('host');
  const clean = await tx.get(tasks, id);
  if (!clean.extraCleanReason) return clean;

  const stay = await loadStayById(tx, clean.bookingId);
  if (isActiveStay(stay.booking)) {
    // The new clean takes over as the one that follows the booking.
    await tx.update(tasks, id, { automatic: false });
    await createCheckOutClean(tx, stay);
  } else {
    await createClean(tx, stay, { dueAt: tx.now.toISOString() });
  }
  return tx.update(tasks, id, { extraCleanReason: null });
}

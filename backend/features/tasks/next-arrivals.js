import { tasks } from '#domain/records/tasks.js';
import { addDays, getCheckInInstant, getDateInZone } from '#domain/rules/stays.js';
import { selectOpenTasks } from './assignment.js';

const ARRIVALS_SINCE = `
  select id, check_in::text as "checkIn", adults + children as "guestCount" from bookings
  where apartment_id = $1 and check_out > $2 and check_in >= $2 and status <> 'cancelled' and not blocked
  order by check_in, id`;

const getReferenceInstant = (task) => task.checkOutAt ?? task.dueAt;

/** A check-out clean or a check-in belongs to that day's arrival whatever its time. Other tasks precede theirs. */
function findNextArrival(task, arrivals, apartment) {
  if (!task.automatic && task.type !== 'check_in') return arrivals.find(({ at }) => at >= task.dueAt);
  const date = getDateInZone(apartment.timeZone, Date.parse(getReferenceInstant(task)));
  return arrivals.find(({ checkIn }) => checkIn >= date);
}

/** Updates `nextBookingId`, `nextArrivalAt` and `nextGuestCount` of `taskList`, all of which are in `apartment`. */
export async function updateNextArrivals(tx, apartment, taskList) {
  if (taskList.length === 0) return;
  const [earliestInstant] = taskList.map(getReferenceInstant).sort();
  // A day earlier covers every time zone.
  const rows = await tx.query(ARRIVALS_SINCE, [apartment.id, addDays(earliestInstant, -1)]);
  const arrivals = rows.map((row) => ({ ...row, at: getCheckInInstant(row, apartment).toISOString() }));

  for (const task of taskList) {
    const arrival = findNextArrival(task, arrivals, apartment);
    const edit = {
      nextBookingId: arrival?.id ?? null,
      nextArrivalAt: arrival?.at ?? null,
      nextGuestCount: arrival?.guestCount ?? null,
    };
    const isCurrent = Object.entries(edit).every(([field, value]) => task[field] === value);
    if (!isCurrent) await tx.update(tasks, task.id, edit);
  }
}

export async function updateApartmentNextArrivals(tx, apartment) {
  await updateNextArrivals(tx, apartment, await selectOpenTasks(tx, 'apartment_id = $1', [apartment.id]));
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ascending } from '#domain/rules/order.js';
import { addDays, getCheckInInstant, getCheckOutInstant, isActiveStay } from '#domain/rules/stays.js';
import { getSharedServer } from '../support/shared-server.js';
import { createTaskFixture, listTasks } from '../support/tasks.js';
import { addApartment, loadAll } from '../support/workspace.js';

// Lisbon is at UTC+1 until 31 October.
const server = await getSharedServer({ startsAt: '2027-10-20T12:00:00Z' });

const FUTURE_STAY = { checkIn: '2027-10-24', checkOut: '2027-10-28' };
const CURRENT_STAY = { checkIn: '2027-10-18', checkOut: '2027-10-23' };
const ENDED_TODAY = { checkIn: '2027-10-17', checkOut: '2027-10-20' };

async function createBookingFixture(dates = FUTURE_STAY) {
  const fixture = await createTaskFixture(server);
  const { owner, apartment } = fixture;
  const addBooking = (fields) =>
    owner.post('/bookings', { apartmentId: apartment.id, guestName: 'Anna', ...fields });
  const booking = await addBooking(dates);
  const getClean = async () =>
    (await listTasks(owner)).find((task) => task.automatic && task.bookingId === booking.id);
  return {
    ...fixture,
    booking,
    addBooking,
    getClean,
    editBooking: (fields) => owner.patch(`/bookings/${booking.id}`, fields),
    editApartment: (fields) => owner.patch(`/apartments/${apartment.id}`, fields),
    editClean: async (fields) => owner.patch(`/tasks/${(await getClean()).id}`, fields),
    addExtraClean: ({ id }) => owner.post(`/tasks/${id}/add-clean`, {}),
    /** Every task as "status dueAt", to the minute. */
    listSchedule: async () =>
      (await listTasks(owner)).map(({ status, dueAt }) => `${status} ${dueAt.slice(0, 16)}`),
  };
}

test('a booking gets one clean at the apartment’s local check-out time', async () => {
  const { listSchedule } = await createBookingFixture();
  assert.deepEqual(await listSchedule(), ['todo 2027-10-28T10:00']);
});

test('a stay that ended before today gets no clean', async () => {
  const { listSchedule } = await createBookingFixture({ checkIn: '2027-10-15', checkOut: '2027-10-19' });
  assert.deepEqual(await listSchedule(), []);
});

test('blocked dates get no clean', async () => {
  const { booking, editBooking, listSchedule } = await createBookingFixture({
    ...FUTURE_STAY,
    status: 'cancelled',
  });
  await server.db.owner.query('update bookings set blocked = true where id = $1', [booking.id]);
  await editBooking({ status: 'confirmed' });
  assert.deepEqual(await listSchedule(), []);
});

test('the clean follows the check-out date across a clock change', async () => {
  const { editBooking, listSchedule } = await createBookingFixture();
  await editBooking({ checkOut: '2027-11-01' });
  assert.deepEqual(await listSchedule(), ['todo 2027-11-01T11:00']);
});

test('the clean follows the apartment’s check-out time', async () => {
  const { editApartment, listSchedule } = await createBookingFixture();
  await editApartment({ checkOutTime: '10:30' });
  assert.deepEqual(await listSchedule(), ['todo 2027-10-28T09:30']);
});

test('every open task keeps its local time when the time zone is corrected', async () => {
  const { addTask, editApartment, listSchedule } = await createBookingFixture();
  await addTask({ type: 'maintenance', dueAt: '2027-10-29T15:00:00Z' });
  await editApartment({ timeZone: 'Asia/Tokyo' });
  assert.deepEqual(await listSchedule(), ['todo 2027-10-28T02:00', 'todo 2027-10-29T07:00']);
});

test('a due time set by hand survives booking changes that keep the check-out', async () => {
  const { editBooking, editClean, listSchedule } = await createBookingFixture();
  await editClean({ dueAt: '2027-10-29T08:00:00Z' });
  await editBooking({ checkIn: '2027-10-25', adults: 3 });
  assert.deepEqual(await listSchedule(), ['todo 2027-10-29T08:00']);
});

test('a clean that moves to an apartment hidden from its assignee becomes unassigned', async () => {
  const { owner, addProvider, editBooking, editClean, getClean } = await createBookingFixture();
  const target = await addApartment(owner, { name: 'Tile House' });
  await editClean({ assigneeId: (await addProvider()).memberId });
  await editBooking({ apartmentId: target.id });
  const { apartmentId, assigneeId } = await getClean();
  assert.deepEqual([apartmentId, assigneeId], [target.id, null]);
});

test('a started clean restarts when the stay is extended', async () => {
  const { editBooking, editClean, getClean } = await createBookingFixture(ENDED_TODAY);
  await editClean({ status: 'in_progress', checklist: { beds: true } });
  await editBooking({ checkOut: '2027-10-22' });
  const { status, checklist } = await getClean();
  assert.deepEqual([status, checklist], ['todo', {}]);
});

test('a check-in task keeps its offset from a moved arrival', async () => {
  const { booking, addTask, editBooking, getTask } = await createBookingFixture();
  const task = await addTask({ type: 'check_in', bookingId: booking.id, dueAt: '2027-10-24T17:30:00Z' });
  await editBooking({ checkIn: '2027-10-26' });
  assert.equal((await getTask(task)).dueAt, '2027-10-26T17:30:00.000Z');
});

test('cancelling cancels all future tasks of the booking', async () => {
  const { booking, addTask, editBooking, listSchedule } = await createBookingFixture();
  await addTask({ type: 'check_in', bookingId: booking.id, dueAt: '2027-10-24T14:00:00Z' });
  await editBooking({ status: 'cancelled' });
  assert.deepEqual(await listSchedule(), ['cancelled 2027-10-24T14:00', 'cancelled 2027-10-28T10:00']);
});

test('cancelling before the arrival asks for no extra clean', async () => {
  const { editBooking, getClean } = await createBookingFixture();
  await editBooking({ status: 'cancelled' });
  assert.equal((await getClean()).extraCleanReason, null);
});

test('a reinstated stay gets its clean back, at its new check-out', async () => {
  const { editBooking, listSchedule } = await createBookingFixture();
  await editBooking({ status: 'cancelled' });
  await editBooking({ status: 'confirmed', checkOut: '2027-10-29' });
  assert.deepEqual(await listSchedule(), ['todo 2027-10-29T10:00']);
});

test('a stay cancelled after it began offers a clean that is due now', async () => {
  const { owner, addExtraClean, editBooking, getClean } = await createBookingFixture(CURRENT_STAY);
  await editBooking({ status: 'cancelled' });
  await addExtraClean(await getClean());
  const days = (await listTasks(owner)).map(({ status, dueAt }) => `${status} ${dueAt.slice(0, 10)}`);
  assert.deepEqual(days, ['todo 2027-10-20', 'cancelled 2027-10-23']);
});

test('a done clean does not move when the stay is extended, and is flagged', async () => {
  const { editBooking, editClean, getClean } = await createBookingFixture(ENDED_TODAY);
  await editClean({ status: 'done' });
  await editBooking({ checkOut: '2027-10-22' });
  const { dueAt, extraCleanReason } = await getClean();
  assert.deepEqual([dueAt, extraCleanReason], ['2027-10-20T10:00:00.000Z', 'extended']);
});

test('the extra clean of an extended stay is added once, and follows the booking', async () => {
  const { addExtraClean, editBooking, editClean, listSchedule } = await createBookingFixture(ENDED_TODAY);
  const doneClean = await editClean({ status: 'done' });
  await editBooking({ checkOut: '2027-10-22' });
  await Promise.all([addExtraClean(doneClean), addExtraClean(doneClean)]);
  await editBooking({ checkOut: '2027-10-23' });
  assert.deepEqual(await listSchedule(), ['done 2027-10-20T10:00', 'todo 2027-10-23T10:00']);
});

test('a clean finished offline before the stay was extended is flagged on upload', async () => {
  const { editBooking, editClean, getClean } = await createBookingFixture(ENDED_TODAY);
  await editBooking({ checkOut: '2027-10-22' });
  await editClean({ status: 'done', changedAt: '2027-10-20T11:30:00Z' });
  assert.equal((await getClean()).extraCleanReason, 'extended');
});

test('a provider without bookings learns the next arrival and party size from the task', async () => {
  const { addBooking, addProvider } = await createBookingFixture();
  await addBooking({ checkIn: '2027-10-28', checkOut: '2027-10-30', adults: 2, children: 1 });
  const [{ nextArrivalAt, nextGuestCount }] = await listTasks(await addProvider());
  assert.deepEqual([nextArrivalAt, nextGuestCount], ['2027-10-28T14:00:00.000Z', 3]);
});

test('the default cleaner gets existing and new cleans, except those given to someone else', async () => {
  const { owner, addBooking, addProvider, editApartment, editClean } = await createBookingFixture();
  const { memberId } = await addProvider();
  await editClean({ assigneeId: owner.memberId });
  await addBooking({ checkIn: '2027-11-01', checkOut: '2027-11-03' });
  await editApartment({ defaultCleanerId: memberId });
  await addBooking({ checkIn: '2027-11-05', checkOut: '2027-11-07' });
  const assigneeIds = (await listTasks(owner)).map(({ assigneeId }) => assigneeId);
  assert.deepEqual(assigneeIds, [owner.memberId, memberId, memberId]);
});

test('the apartment’s checklist reaches existing and new cleans, except started ones', async () => {
  const { owner, addBooking, editApartment, editClean } = await createBookingFixture(ENDED_TODAY);
  const cleaningChecklist = [{ id: 'beds', text: 'Change the beds' }];
  await editClean({ status: 'in_progress' });
  await addBooking({ checkIn: '2027-11-01', checkOut: '2027-11-03' });
  await editApartment({ cleaningChecklist });
  await addBooking({ checkIn: '2027-11-05', checkOut: '2027-11-07' });
  const checklists = (await listTasks(owner)).map(({ checklistItems }) => checklistItems);
  assert.deepEqual(checklists, [[], cleaningChecklist, cleaningChecklist]);
});

const datesArbitrary = fc
  .record({ startOffset: fc.nat(12), nightCount: fc.integer({ min: 1, max: 6 }) })
  .map(({ startOffset, nightCount }) => ({
    checkIn: addDays('2027-10-22', startOffset),
    checkOut: addDays('2027-10-22', startOffset + nightCount),
  }));

const stepArbitrary = fc.record({
  index: fc.nat(1),
  change: fc.oneof(
    datesArbitrary.map((booking) => ({ booking })),
    fc.constantFrom('cancelled', 'confirmed').map((status) => ({ booking: { status } })),
    fc.integer({ min: 1, max: 6 }).map((adults) => ({ booking: { adults } })),
    fc.nat(1).map((apartmentIndex) => ({ apartmentIndex })),
    fc.constantFrom('Europe/Madrid', 'Pacific/Auckland').map((timeZone) => ({ apartment: { timeZone } })),
    fc.constantFrom({ checkOutTime: '09:30' }, { checkInTime: '17:00' }).map((apartment) => ({ apartment })),
    fc.constant({ finishesClean: true }),
  ),
});

function assertCleanMatchesBooking(clean, booking, records) {
  if (!isActiveStay(booking)) return assert.equal(clean.status, 'cancelled');
  const apartment = records.apartments.find(({ id }) => id === booking.apartmentId);
  const [nextStay] = records.bookings
    .filter((other) => isActiveStay(other) && other.apartmentId === apartment.id)
    .filter((other) => other.checkIn >= booking.checkOut)
    .sort(ascending('checkIn'));
  assert.deepEqual(clean, {
    ...clean,
    status: 'todo',
    apartmentId: apartment.id,
    dueAt: getCheckOutInstant(booking, apartment).toISOString(),
    nextArrivalAt: nextStay ? getCheckInInstant(nextStay, apartment).toISOString() : null,
    nextGuestCount: nextStay ? nextStay.adults : null,
  });
}

test('after any changes each booking has one clean, which matches it or is done and unmoved', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 14 }),
    async (steps) => {
      const { owner, apartment, booking, addBooking } = await createBookingFixture();
      const apartmentIds = [apartment.id, (await addApartment(owner, { timeZone: 'America/New_York' })).id];
      const bookingIds = [
        booking.id,
        (await addBooking({ checkIn: '2027-10-28', checkOut: '2027-11-02' })).id,
      ];
      const doneCleans = new Map();

      async function applyStep({ index, change }) {
        const bookingPath = `/bookings/${bookingIds[index]}`;
        if (change.booking) return owner.patch(bookingPath, change.booking);
        if (change.apartment) return owner.patch(`/apartments/${apartmentIds[index]}`, change.apartment);
        if (!change.finishesClean)
          return owner.patch(bookingPath, { apartmentId: apartmentIds[change.apartmentIndex] });
        const { id } = (await listTasks(owner)).find((task) => task.bookingId === bookingIds[index]);
        return doneCleans.set(id, await owner.patch(`/tasks/${id}`, { status: 'done' }));
      }

      for (const step of steps) {
        await applyStep(step);
        const records = await loadAll(owner);
        assert.deepEqual(records.tasks.map((task) => task.bookingId).sort(), [...bookingIds].sort());
        for (const clean of records.tasks) {
          if (doneCleans.has(clean.id)) {
            const { status, dueAt, apartmentId } = doneCleans.get(clean.id);
            assert.deepEqual(clean, { ...clean, status, dueAt, apartmentId });
          } else {
            assertCleanMatchesBooking(
              clean,
              records.bookings.find(({ id }) => id === clean.bookingId),
              records,
            );
          }
        }
      }
    },
  );
  await fc.assert(property, { seed: 20271020, numRuns: 12 });
});

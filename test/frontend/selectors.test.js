import fc from 'fast-check';
import { ascending, descending } from '#domain/rules/order.js';
import { recordsReceived, recordsReducer } from '@/store/records';
import { sortByField } from '@/store/selectors/arrays';
import { selectRecord, selectRecords, selectRecordsBy } from '@/store/selectors/records';
import { filterByTime, recordsWhere } from '@/store/selectors/where';

// Two ids in each of three buckets.
const IDS = ['a00', 'b00', 'a01', 'b01', 'a02', 'b02'];
const BOOKING_IDS = ['first', 'second'];

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 8, numRuns: 200 });
const sortById = (records) => [...records].sort(ascending('id'));

const changeLists = fc.array(
  fc.record({
    verb: fc.constantFrom('receive', 'create', 'edit', 'remove'),
    id: fc.constantFrom(...IDS),
    bookingId: fc.constantFrom(...BOOKING_IDS),
    text: fc.string(),
  }),
);

const receiveNotes = (state, notes) => ({
  ...state,
  records: recordsReducer(state.records, recordsReceived({ changes: { notes } })),
});

const createState = (notes = []) => receiveNotes({ outbox: { entries: [] } }, notes);

/** The state after each of `changes`: a record from the server, or a queued write. */
function listStates(changes) {
  let state = createState();
  return changes.map(({ verb, id, bookingId, text }, index) => {
    const entry = { key: index, type: 'notes', verb, id, values: { text }, shown: { bookingId } };
    state =
      verb === 'receive'
        ? receiveNotes(state, [{ id, bookingId, text, version: index + 1 }])
        : { ...state, outbox: { entries: [...state.outbox.entries, entry] } };
    return state;
  });
}

/** Asserts that `select(state)` always holds the notes that pass `predicate` when each is looked up by id. */
const assertSelectsNotes = (select, predicate) =>
  assertProperty(changeLists, (changes) => {
    for (const state of listStates(changes)) {
      const expected = IDS.flatMap((id) => selectRecord(state, 'notes', id) ?? []).filter(predicate);
      expect(sortById(select(state))).toEqual(sortById(expected));
    }
  });

const isOfFirstBooking = (note) => note.bookingId === 'first';

test('selectRecords lists each record once, with its queued writes applied', () => {
  assertSelectsNotes((state) => selectRecords(state, 'notes'), Boolean);
});

test('selectRecordsBy follows records into and out of a group', () => {
  assertSelectsNotes((state) => selectRecordsBy(state, 'notes', 'bookingId', 'first'), isOfFirstBooking);
});

test('recordsWhere follows records into and out of its result', () => {
  assertSelectsNotes(recordsWhere('notes', isOfFirstBooking), isOfFirstBooking);
});

test('after a change, recordsWhere tests only the records in the changed bucket', () => {
  const predicate = jest.fn(() => true);
  const select = recordsWhere('notes', predicate);
  const state = createState(IDS.map((id) => ({ id, version: 1 })));
  select(state, 0);
  predicate.mockClear();

  select(receiveNotes(state, [{ id: 'a01', version: 2 }]), 0);
  expect(predicate.mock.calls.map(([note]) => note.id)).toEqual(['a01', 'b01']);
});

test('filterByTime tests unchanged records again when the time changes', () => {
  const select = filterByTime(recordsWhere('notes', Boolean), (note, now) => note.version <= now);
  const state = createState([{ id: 'a00', version: 1 }]);
  expect([select(state, 0).length, select(state, 1).length]).toEqual([0, 1]);
});

test('sortByField gives the order of the domain’s comparators', () => {
  const record = fc.record({
    id: fc.uuid(),
    date: fc.constantFrom('2027-01-09', '2027-01-10', '2028-01-01'),
  });
  const recordLists = fc.uniqueArray(record, { selector: ({ id }) => id });
  assertProperty(recordLists, fc.boolean(), (records, isDescending) => {
    const expected = [...records].sort((isDescending ? descending : ascending)('date'));
    expect(sortByField(records, 'date', { isDescending })).toEqual(expected);
  });
});

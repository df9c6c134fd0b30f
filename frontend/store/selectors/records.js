import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { RECORD_TYPES } from '#domain/records/index.js';
import { applyEdit } from '#domain/rules/merge.js';
import { isSupplyType } from '#domain/rules/supplies/index.js';
import { bucketOf } from '../records';
import { concatArrays, groupByField, haveSameItems } from './arrays';
import { selectSuppliesOverlay } from './supplies-overlay';

const NONE = [];

/** A record with one waiting write laid over it, or null once it is removed. */
function applyOutboxEntry(type, record, entry) {
  const { key, id, verb, values, shown, changedAt, refusal, held } = entry;
  const flags = refusal
    ? { refusal: { ...refusal, key } }
    : { waiting: true, held: held && { key, reason: held } };
  if (verb === 'create') {
    return (
      record ?? {
        ...applyEdit(type, { ...type.defaults, id, createdAt: changedAt }, values),
        ...shown,
        ...flags,
      }
    );
  }
  if (!record) return null;
  if (refusal) return { ...record, ...flags };
  if (verb === 'remove') return null;
  return { ...(verb === 'edit' ? applyEdit(type, record, values) : record), ...shown, ...flags };
}

const SAME_WHILE_EQUAL = { memoizeOptions: { resultEqualityCheck: haveSameItems } };

const listBucket = weakMapMemoize((bucket) => Object.values(bucket));

/** One array of records for each bucket, with `editedRecords` (by id, null if removed) replacing the stored ones. */
function partitionRecords(buckets, editedRecords) {
  const partitions = {};
  for (const index in buckets) partitions[index] = listBucket(buckets[index]);
  for (const [id, record] of editedRecords) {
    const others = (partitions[bucketOf(id)] ?? NONE).filter((other) => other.id !== id);
    partitions[bucketOf(id)] = record ? [record, ...others] : others;
  }
  return Object.values(partitions);
}

const groupRecords = weakMapMemoize(groupByField);

/** The records of `partitions` (see `selectPartitions`) whose `field` equals `value`. */
export const findRecordsBy = weakMapMemoize((partitions, field, value) => {
  const records = concatArrays(
    partitions.map((partition) => groupRecords(partition, field).get(value) ?? NONE),
  );
  return records.length > 0 ? records : NONE;
});

function createTypeSelectors(type) {
  const selectBuckets = (state) => state.records.buckets[type.name];
  // The waiting writes of stock and shopping are applied together, which leaves only the refused ones to flag here.
  const isSupply = isSupplyType(type.name);
  const selectSupplyChanges = (state) => (isSupply ? selectSuppliesOverlay(state)?.[type.name] : undefined);
  const selectEntries = createSelector(
    (state) => state.outbox.entries,
    (entries) => entries.filter((entry) => entry.type === type.name && (!isSupply || entry.refusal)),
    SAME_WHILE_EQUAL,
  );
  const selectEdited = createSelector(
    [selectBuckets, selectEntries, selectSupplyChanges],
    (buckets, entries, supplyChanges) => {
      const byId = new Map(supplyChanges);
      for (const entry of entries) {
        const record = byId.has(entry.id) ? byId.get(entry.id) : buckets[bucketOf(entry.id)]?.[entry.id];
        byId.set(entry.id, applyOutboxEntry(type, record, entry));
      }
      return byId;
    },
  );
  const selectPartitioned = createSelector(selectBuckets, selectEdited, partitionRecords);
  return { selectEdited, selectPartitioned, selectAll: createSelector(selectPartitioned, concatArrays) };
}

const SELECTORS = Object.fromEntries(
  Object.values(RECORD_TYPES).map((type) => [type.name, createTypeSelectors(type)]),
);

/** The server's copy, without this device's waiting writes. */
export const selectStored = (state, name, id) => state.records.buckets[name][bucketOf(id)]?.[id];

// The rest lay waiting writes over the server's copy, so an edit shows at once and needs no rollback.
// Such a record is marked `waiting`, or has the `refusal` ({ key, message }) that the server gave.

export function selectRecord(state, name, id) {
  if (!id) return undefined;
  const edited = SELECTORS[name].selectEdited(state);
  return edited.has(id) ? (edited.get(id) ?? undefined) : selectStored(state, name, id);
}

/** In no particular order. */
export const selectRecords = (state, name) => SELECTORS[name].selectAll(state);

/**
 * The same records, as up to 64 arrays. A change replaces only its own array, so work that is memoised by array is
 * repeated for a 64th of the type.
 */
export const selectPartitions = (state, name) => SELECTORS[name].selectPartitioned(state);

/** A Map from each value of `field` to the records that have it. For a few values, `selectRecordsBy` is faster. */
export const selectRecordGroups = (state, name, field) => groupRecords(selectRecords(state, name), field);

export const selectRecordsBy = (state, name, field, value) =>
  findRecordsBy(selectPartitions(state, name), field, value);

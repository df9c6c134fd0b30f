import { createSelector } from '@reduxjs/toolkit';
import { RECORD_TYPES } from '#domain/records/index.js';
import { applyEdit } from '#domain/rules/merge.js';
import { isSupplyType } from '#domain/rules/supplies/index.js';
import { bucketOf } from '../records';
import { selectSuppliesOverlay } from './supplies-overlay';

const NONE = [];

/** A record with one waiting write laid over it, or null once it is removed. */
function layOver(type, record, entry) {
  const { key, id, verb, values, shown, changedAt, refusal, held } = entry;
  const marks = refusal
    ? { refusal: { ...refusal, key } }
    : { waiting: true, held: held && { key, reason: held } };
  if (verb === 'create') {
    return (
      record ?? {
        ...applyEdit(type, { ...type.defaults, id, createdAt: changedAt }, values),
        ...shown,
        ...marks,
      }
    );
  }
  if (!record) return null;
  if (refusal) return { ...record, ...marks };
  if (verb === 'remove') return null;
  return { ...(verb === 'edit' ? applyEdit(type, record, values) : record), ...shown, ...marks };
}

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);
const keepIfSame = { memoizeOptions: { resultEqualityCheck: sameItems } };

function selectorsFor(type) {
  const buckets = (state) => state.records.buckets[type.name];
  // Stock and shopping work out their waiting writes together, which leaves only the refused ones to mark here.
  const isSupply = isSupplyType(type.name);
  const workedOut = (state) => (isSupply ? selectSuppliesOverlay(state)?.[type.name] : undefined);
  const entries = createSelector(
    (state) => state.outbox.entries,
    (all) => all.filter((entry) => entry.type === type.name && (!isSupply || entry.refusal)),
    keepIfSame,
  );
  const edited = createSelector(buckets, entries, workedOut, (stored, waiting, changed) => {
    const byId = new Map(changed);
    for (const entry of waiting) {
      const record = byId.has(entry.id) ? byId.get(entry.id) : stored[bucketOf(entry.id)]?.[entry.id];
      byId.set(entry.id, layOver(type, record, entry));
    }
    return byId;
  });
  const all = createSelector(buckets, edited, (stored, byId) => {
    const records = [...byId.values()].filter(Boolean);
    for (const bucket of Object.values(stored))
      for (const id in bucket) if (!byId.has(id)) records.push(bucket[id]);
    return records;
  });
  const groups = createSelector(
    all,
    (_, field) => field,
    (records, field) => {
      const byValue = new Map();
      for (const record of records) {
        if (byValue.has(record[field])) byValue.get(record[field]).push(record);
        else byValue.set(record[field], [record]);
      }
      return byValue;
    },
  );
  return { edited, all, groups };
}

const SELECTORS = Object.fromEntries(
  Object.values(RECORD_TYPES).map((type) => [type.name, selectorsFor(type)]),
);

/** The server's copy, without this device's waiting writes. */
export const selectStored = (state, name, id) => state.records.buckets[name][bucketOf(id)]?.[id];

// The rest lay waiting writes over the server's copy, so an edit shows at once and needs no rollback.
// Such a record is marked `waiting`, or has the `refusal` ({ key, message }) that the server gave.

export function selectRecord(state, name, id) {
  if (!id) return undefined;
  const edited = SELECTORS[name].edited(state);
  return edited.has(id) ? (edited.get(id) ?? undefined) : selectStored(state, name, id);
}

/** In no particular order. */
export const selectRecords = (state, name) => SELECTORS[name].all(state);

/** A Map from each value of `field` to the records that have it. */
export const selectRecordGroups = (state, name, field) => SELECTORS[name].groups(state, field);

export const selectRecordsBy = (state, name, field, value) =>
  selectRecordGroups(state, name, field).get(value) ?? NONE;

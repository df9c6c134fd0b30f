import { createAction } from '@reduxjs/toolkit';
import { RECORD_TYPES } from '#domain/records/index.js';

// Records sit in buckets by id, in the state and in storage, so that one edit copies and saves a 64th of its type.
const BUCKETS = 64;

export const bucketOf = (id) => parseInt(id.slice(-2), 16) % BUCKETS;

/** A page of the feed: `{ changes, removed, cursor, more, reset }`. */
export const pageReceived = createAction('records/pageReceived');
/** Records that came another way, such as a write's answer: `{ changes, removed }`. */
export const recordsReceived = createAction('records/received');
/** What storage held: `{ buckets, cursor, loaded }`. */
export const cacheOpened = createAction('records/cacheOpened');
/** Records that the device no longer keeps, by type. */
export const recordsEvicted = createAction('records/evicted');

const NO_BUCKETS = Object.fromEntries(Object.keys(RECORD_TYPES).map((name) => [name, {}]));

/** `loaded` says that the first load is complete. `gone` keeps a late answer from bringing back a deleted record. */
const initialState = { buckets: NO_BUCKETS, cursor: null, loaded: false, gone: {} };

function apply(buckets, { changes = {}, removed = {} }, gone = {}) {
  const next = { ...buckets };
  const held = (name, id) => next[name][bucketOf(id)]?.[id];
  const writable = (name, id) => {
    const index = bucketOf(id);
    if (next[name] === buckets[name]) next[name] = { ...buckets[name] };
    if (next[name][index] === buckets[name][index]) next[name][index] = { ...buckets[name][index] };
    return next[name][index];
  };
  for (const name of Object.keys(RECORD_TYPES)) {
    for (const id of removed[name] ?? []) if (held(name, id)) delete writable(name, id)[id];
    for (const record of changes[name] ?? []) {
      const isNewer = record.version > (held(name, record.id)?.version ?? 0);
      if (isNewer && !gone[name + record.id]) writable(name, record.id)[record.id] = record;
    }
  }
  return next;
}

function noteGone(gone, buckets, { removed = {}, changes = {} }) {
  const next = { ...gone };
  for (const name of Object.keys(RECORD_TYPES)) {
    for (const id of removed[name] ?? []) next[name + id] = true;
    for (const { id } of changes[name] ?? []) if (buckets[name][bucketOf(id)]?.[id]) delete next[name + id];
  }
  return next;
}

// A plain reducer: Immer would walk and freeze tens of thousands of records.
export function recordsReducer(state = initialState, { type, payload }) {
  switch (type) {
    case cacheOpened.type:
      return { ...state, ...payload, buckets: { ...NO_BUCKETS, ...payload.buckets } };
    case pageReceived.type: {
      const base = payload.reset ? initialState : state;
      const buckets = apply(base.buckets, payload);
      const gone = noteGone(base.gone, buckets, payload);
      return { buckets, gone, cursor: payload.cursor, loaded: base.loaded || !payload.more };
    }
    case recordsReceived.type: {
      const buckets = apply(state.buckets, payload, state.gone);
      return { ...state, buckets, gone: noteGone(state.gone, buckets, payload) };
    }
    case recordsEvicted.type:
      return { ...state, buckets: apply(state.buckets, { removed: payload }) };
    default:
      return state;
  }
}

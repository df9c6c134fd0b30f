import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import { RECORD_TYPES } from '#domain/records/index.js';
import { writeDiscarded, writeQueued, writeReleased } from '@/store/outbox';
import { getHoldContext } from './held-writes';
import { sendWrite } from './send-write';

/**
 * How screens change records. A type that `queues` goes through the outbox, online or not: the change shows at
 * once and the call resolves to `{ id }`. Any other waits for the server, and resolves to the record or throws
 * an ApiError. Options: `shown` (more fields to draw while it waits), `quiet` (not worth telling anyone about),
 * `changesOthers` (it waits until the other records that it changed have been pulled), `subject` (names the record
 * beside a refusal), `noRetry` (a refusal is final, so it is shown as a notice to dismiss) and `queues` (this write
 * goes through the outbox although its type does not).
 */
export function createWrites(workspace, replay) {
  const { store, device } = workspace;

  async function write({ queues, ...entry }) {
    const keyed = { ...entry, key: device.newId() };
    if (!queues && !RECORD_TYPES[entry.type].queues) return sendWrite(workspace, keyed);
    // As the server and a restarted app will see it: an `undefined` value must not override a default.
    const serialized = JSON.parse(JSON.stringify(keyed));
    const action = writeQueued({
      ...serialized,
      ...getHoldContext(store.getState(), entry),
      madeAt: Date.now(),
    });
    store.dispatch({ ...action, meta: { [SHOULD_AUTOBATCH]: true } });
    replay();
    return { id: entry.id };
  }

  return {
    create: (type, { id = device.newId(), ...values }, options) =>
      write({ type, id, verb: 'create', values, ...options }),
    edit: (type, id, values, options) => write({ type, id, verb: 'edit', values, ...options }),
    remove: (type, id, options) => write({ type, id, verb: 'remove', ...options }),
    /** `POST /type/id/verb`. */
    act: (type, id, verb, values, options) => write({ type, id, verb, values, ...options }),

    /** Sends a refused or held write after all. */
    release(key) {
      store.dispatch(writeReleased({ key }));
      replay();
    },
    discard: (key) => store.dispatch(writeDiscarded({ key })),
  };
}

import { RECORD_TYPES } from '#domain/records/index.js';
import { isSupplyType } from '#domain/rules/supplies/index.js';
import { recordsReceived } from '@/store/records';
import { selectStored } from '@/store/selectors/records';

function requestFor({ type, id, verb, values, changedAt }) {
  const list = `/${RECORD_TYPES[type].path}`;
  if (verb === 'create') return { method: 'post', url: list, data: { ...values, id } };
  if (verb === 'edit') return { method: 'patch', url: `${list}/${id}`, data: { ...values, changedAt } };
  if (verb === 'remove') return { method: 'delete', url: `${list}/${id}` };
  return { method: 'post', url: `${list}/${id}/${verb}`, data: { ...values, changedAt } };
}

/** All that a write to the stock or the list changed. A record that has come back since it was dropped stays. */
function effectsReceived(state, { changes, dropped }) {
  const stillGone = (name) =>
    dropped[name].flatMap(({ id, version }) => (selectStored(state, name, id)?.version > version ? [] : id));
  const removed = Object.fromEntries(Object.keys(dropped).map((name) => [name, stillGone(name)]));
  return recordsReceived({ changes, removed });
}

/** Sends one write, as the outbox describes it, and puts the server's answer in the store. */
export async function sendWrite({ session, store, pull, signal }, write) {
  const { key, type, id, verb } = write;
  const record = await session
    .request({ ...requestFor(write), headers: { 'Idempotency-Key': key }, signal })
    .catch((error) => {
      // Someone else removed it first, which is just as good.
      if (verb !== 'remove' || error.status !== 404) throw error;
    });
  if (record?.effects) store.dispatch(effectsReceived(store.getState(), record.effects));
  // A repeat is answered with its record alone, which is only a part of what the write did.
  else if (isSupplyType(type)) await pull();
  else if (verb === 'remove') store.dispatch(recordsReceived({ removed: { [type]: [id] } }));
  else store.dispatch(recordsReceived({ changes: { [type]: [record] } }));
  return record;
}

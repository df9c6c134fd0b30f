import { RECORD_TYPES } from '#domain/records/index.js';
import { recordsReceived } from '@/store/records';

function requestFor({ type, id, verb, values, changedAt }) {
  const list = `/${RECORD_TYPES[type].path}`;
  if (verb === 'create') return { method: 'post', url: list, data: { ...values, id } };
  if (verb === 'edit') return { method: 'patch', url: `${list}/${id}`, data: { ...values, changedAt } };
  if (verb === 'remove') return { method: 'delete', url: `${list}/${id}` };
  return { method: 'post', url: `${list}/${id}/${verb}`, data: { ...values, changedAt } };
}

/** Sends one write, as the outbox describes it, and puts the server's answer in the store. */
export async function sendWrite({ session, store, signal }, write) {
  const { key, type, id, verb } = write;
  const record = await session
    .request({ ...requestFor(write), headers: { 'Idempotency-Key': key }, signal })
    .catch((error) => {
      // Someone else removed it first, which is just as good.
      if (verb !== 'remove' || error.status !== 404) throw error;
    });
  store.dispatch(
    recordsReceived(verb === 'remove' ? { removed: { [type]: [id] } } : { changes: { [type]: [record] } }),
  );
  return record;
}

import { defineText } from '#domain/locales/texts.js';
import { conflict, invalid } from '../refusals.js';

const MAX_KEY_LENGTH = 200;

/**
 * Runs a request's write, unless its Idempotency-Key shows that it has run already. A repeat changes nothing,
 * and is answered with the record (`type`, `id`) as it stands now.
 */
export async function writeOnce(store, request, { type, id }, work) {
  const key = request.headers['idempotency-key'];
  if (!key) return store.write(request.actor, work);
  if (key.length > MAX_KEY_LENGTH)
    throw invalid({
      'Idempotency-Key': defineText('Use at most {{max}} characters.', { max: MAX_KEY_LENGTH }),
    });

  const fingerprint = `${request.actor.memberId} ${request.method} ${request.url}`;
  try {
    return await store.write(request.actor, (tx) => {
      tx.query('insert into idempotency_keys (key, request, record_id) values ($1, $2, $3)', [
        key,
        fingerprint,
        id,
      ]);
      return work(tx);
    });
  } catch (error) {
    if (error.constraint !== 'idempotency_keys_pkey') throw error;
    return store.read(request.actor, async (tx) => {
      const [first] = await tx.query('select request, record_id from idempotency_keys where key = $1', [key]);
      // Another member's key is hidden by its policy.
      if (first?.request !== fingerprint)
        throw conflict(defineText('This Idempotency-Key was used for another request.'));
      return (await tx.find(type, first.record_id)) ?? { id: first.record_id };
    });
  }
}

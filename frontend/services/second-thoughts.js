import { selectStored } from '@/store/selectors/records';

const STALE_AFTER_MS = 60 * 60_000;

/** Why a waiting write should be put to its author before it goes, or null. */
export function reasonToAsk(state, { type, verb, id, changedAt, confirmed }) {
  if (type !== 'messages' || verb !== 'create' || confirmed || selectStored(state, type, id)) return null;
  const age = Date.now() + state.outbox.clockOffset - Date.parse(changedAt);
  return age > STALE_AFTER_MS ? 'stale' : null;
}

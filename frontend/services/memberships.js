import { membershipsReceived } from '@/store/memberships';

const POLL_INTERVAL_MS = 60_000;

/** Polls the person's memberships, since the socket reports on one workspace only. Returns `refreshMemberships()`. */
export function watchMemberships({ session, store, signal }) {
  async function refreshMemberships() {
    if (store.getState().connection.status !== 'online') return;
    // After a failure the previous list stays until the next poll.
    const response = await session.request({ url: '/memberships', signal }).catch(() => null);
    if (response) store.dispatch(membershipsReceived(response));
  }

  const timer = setInterval(refreshMemberships, POLL_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  return refreshMemberships;
}

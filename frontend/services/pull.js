import { clockCompared } from '@/store/outbox';
import { pageReceived } from '@/store/records';
import { serializeTask } from './serialize-task';

// A slow response says too little about when the server read its clock.
const MAX_CLOCK_LATENCY_MS = 2000;

/** Returns `pull()`, which resolves once the store has all that the server had when it was called. */
export const createPull = ({ session, store, signal }) =>
  serializeTask(async () => {
    let page;
    do {
      const requestedAt = Date.now();
      page = await session.request({
        url: '/sync',
        params: { since: store.getState().records.cursor },
        signal,
      });
      const latencyMs = Date.now() - requestedAt;
      if (latencyMs < MAX_CLOCK_LATENCY_MS)
        store.dispatch(clockCompared(Math.round(Date.parse(page.now) - requestedAt - latencyMs / 2)));
      store.dispatch(pageReceived(page));
    } while (page.more);
  });

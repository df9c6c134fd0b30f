import { clockCompared } from '@/store/outbox';
import { pageReceived } from '@/store/records';
import { oneAtATime } from './one-at-a-time';

// A slow answer says too little about when the server read its clock.
const QUICK_ANSWER_MS = 2000;

/** Gives `pull()`, which resolves once the store has all that the server had when it was called. */
export const createPull = ({ session, store, signal }) =>
  oneAtATime(async () => {
    let page;
    do {
      const askedAt = Date.now();
      page = await session.request({
        url: '/sync',
        params: { since: store.getState().records.cursor },
        signal,
      });
      const took = Date.now() - askedAt;
      if (took < QUICK_ANSWER_MS)
        store.dispatch(clockCompared(Math.round(Date.parse(page.now) - askedAt - took / 2)));
      store.dispatch(pageReceived(page));
    } while (page.more);
  });

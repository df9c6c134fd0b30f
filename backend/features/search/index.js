import * as z from 'zod';
import { defineText } from '#domain/locales/texts.js';
import { id, requiredText, wholeNumber } from '#domain/records/fields.js';
import { MAX_SEARCH_LENGTH } from '#domain/rules/search.js';
import { withId } from '../../core/http/record-routes.js';
import { earlierStays, searchMessages } from './queries.js';

export { indexGuestName, indexMessage, indexSenderName } from './indexing.js';

const querystring = z.object({
  q: requiredText(MAX_SEARCH_LENGTH, defineText('Enter something to search for.')),
  apartmentId: id.optional(),
  page: wholeNumber(0, 10_000).default(0),
});

export const searchFeature = ({ store }) => ({
  routes(app) {
    app.get('/search/messages', { schema: { querystring } }, ({ actor, query }) =>
      store.read(actor, (tx) => searchMessages(tx, query)),
    );
    app.get('/bookings/:id/earlier-stays', { schema: { params: withId } }, ({ actor, params }) =>
      store.read(actor, (tx) => earlierStays(tx, params.id)),
    );
  },
});

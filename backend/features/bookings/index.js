import { bookings } from '#domain/records/bookings.js';
import { workspaces } from '#domain/records/workspaces.js';
import { deriveOverrides, findExternalEditErrors } from '#domain/rules/external-bookings.js';
import { recordRoutes } from '../../core/http/record-routes.js';
import { invalid } from '../../core/refusals.js';
import { historyQuerySchema, readHistoryPage } from './history.js';

export async function addBooking(tx, values) {
  if (values.currency) return tx.create(bookings, values);
  const { currency } = await tx.get(workspaces, tx.workspaceId);
  return tx.create(bookings, { currency, ...values });
}

/** A host's edit. Refuses changes to the fields that the channel manager owns. */
export async function editBooking(tx, id, edit, { changedAt = +tx.now } = {}) {
  const booking = await tx.get(bookings, id);
  await tx.require('host');
  const errors = findExternalEditErrors(booking, edit);
  if (errors) throw invalid(errors);
  return tx.update(bookings, id, edit, { changedAt, alongside: deriveOverrides });
}

export const bookingsFeature = ({ store }) => ({
  routes(app) {
    app.get('/bookings', { schema: { querystring: historyQuerySchema } }, ({ actor, query }) =>
      store.read(actor, (tx) => readHistoryPage(tx, query)),
    );
    recordRoutes(app, store, bookings, {
      create: addBooking,
      edit: editBooking,
      // A cancelled booking stays listed, with its notes and its thread.
      remove: (tx, id) => editBooking(tx, id, { status: 'cancelled' }),
    });
  },
});

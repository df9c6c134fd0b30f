import { bookings } from '#domain/records/bookings.js';
import { workspaces } from '#domain/records/workspaces.js';
import { recordRoutes } from '../../core/http/record-routes.js';

export async function addBooking(tx, values) {
  const { currency } = await tx.get(workspaces, tx.workspaceId);
  return tx.create(bookings, { currency, ...values });
}

export const bookingsFeature = ({ store }) => ({
  routes: (app) =>
    recordRoutes(app, store, bookings, {
      create: addBooking,
      edit: true,
      // A cancelled booking stays listed, with its notes and its thread.
      remove: (tx, id) => tx.update(bookings, id, { status: 'cancelled' }, { changedAt: +tx.now }),
    }),
});

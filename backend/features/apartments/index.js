import { apartments } from '#domain/records/apartments.js';
import { workspaces } from '#domain/records/workspaces.js';
import { recordRoutes } from '../../core/http/record-routes.js';

export async function addApartment(tx, values) {
  const { timeZone, checkInTime, checkOutTime } = await tx.get(workspaces, tx.workspaceId);
  return tx.create(apartments, { timeZone, checkInTime, checkOutTime, ...values });
}

export const apartmentsFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, apartments, { create: addApartment, edit: true }),
});

import { apartments } from '#domain/records/apartments.js';
import { getMemberLanguage, members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { APARTMENT_COLOURS } from '#domain/rules/listing.js';
import { recordRoutes } from '../../core/http/record-routes.js';

export async function addApartment(tx, values) {
  const [{ timeZone, checkInTime, checkOutTime, ownerId }, [{ count }]] = await Promise.all([
    tx.get(workspaces, tx.workspaceId),
    tx.query('select count(*)::integer from apartments'),
  ]);
  const accessLanguage = getMemberLanguage(await tx.get(members, ownerId));
  const color = APARTMENT_COLOURS[count % APARTMENT_COLOURS.length].hex;
  return tx.create(apartments, { timeZone, checkInTime, checkOutTime, accessLanguage, color, ...values });
}

export const apartmentsFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, apartments, { create: addApartment, edit: true }),
});

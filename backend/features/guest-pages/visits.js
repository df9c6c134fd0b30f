import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { workspaces } from '#domain/records/workspaces.js';
import { getCodeWindow } from '#domain/rules/guest-page.js';
import { getDateInZone } from '#domain/rules/stays.js';
import { selectGallery } from '../photos/index.js';

async function loadHome(tx, apartmentId) {
  const [apartment, photos, workspace] = await Promise.all([
    tx.get(apartments, apartmentId),
    selectGallery(tx, apartmentId),
    tx.get(workspaces, tx.workspaceId),
  ]);
  return { apartment, photos, hostName: workspace.name };
}

/** What a share link shows. An archived apartment shows nothing. */
export async function loadListing(tx, apartmentId) {
  const home = await loadHome(tx, apartmentId);
  return home.apartment.archived ? undefined : home;
}

/** What a booking's link shows. It is read afresh at each visit, so it follows a move or a new code. */
export async function loadStay(tx, bookingId) {
  const booking = await tx.get(bookings, bookingId);
  const home = await loadHome(tx, booking.apartmentId);
  const { apartment } = home;
  const stays = await tx.select(bookings, 'apartment_id = $1 and check_out >= $2 and check_in <= $3', [
    apartment.id,
    getDateInZone(apartment.timeZone, tx.now),
    booking.checkIn,
  ]);
  const codes = getCodeWindow({ booking, apartment, stays }, tx.now);
  const { guestLanguage } = booking;
  return codes.state === 'over' ? { ended: true, guestLanguage } : { ...home, booking, codes, guestLanguage };
}

import { apartments } from '#domain/records/apartments.js';
import { conversations } from '#domain/records/conversations.js';
import { members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { CHANNEL_MANAGER } from '#domain/rules/channel-manager.js';
import { reachOf } from '#domain/rules/fallback.js';
import { findConnection } from '../connections/index.js';

/** Each booking with all that its automatic messages depend on. */
export async function loadStays(tx, someBookings) {
  const [workspace, [owner], channelManager, stayApartments, stayConversations] = await Promise.all([
    tx.get(workspaces, tx.workspaceId),
    tx.select(members, `role = 'owner'`),
    findConnection(tx, CHANNEL_MANAGER),
    tx.select(apartments, 'id = any ($1)', [someBookings.map(({ apartmentId }) => apartmentId)]),
    tx.select(conversations, 'id = any ($1)', [someBookings.map(({ id }) => id)]),
  ]);
  return someBookings.map((booking) => {
    const conversation = stayConversations.find(({ id }) => id === booking.id);
    return {
      booking,
      conversation,
      workspace,
      apartment: stayApartments.find(({ id }) => id === booking.apartmentId),
      hostName: owner.displayName,
      connectedAt: channelManager?.createdAt,
      reach: reachOf({ workspace, booking, conversation }),
    };
  });
}

import { connectChannels, openWorkspace, signIn } from '../accounts.js';
import { apiClient } from '../api-client.js';
import { LOGINS } from '../logins.js';
import { seedAlerts } from './alerts.js';
import { seedApartments } from './apartments.js';
import { seedBookingDetails } from './booking-details.js';
import { seedBookings } from './bookings.js';
import { seedCalendar } from './calendar.js';
import { seedChannelManager } from './channel-manager.js';
import { restoreChannelManager } from './channel-manager-accounts.js';
import { seedConversations } from './conversations.js';
import { seedPhotos, seedProofPhotos } from './photos.js';
import { seedScheduling } from './scheduling.js';
import { seedSupplies } from './supplies.js';
import { seedTasks } from './tasks.js';
import { seedTeam } from './team.js';
import { seedTemplates } from './templates.js';

/** Each part gets the stack and what the earlier parts gave: `owner`, `apartments` by name, `bookings` by guest… */
const PARTS = [
  // In the order in which they depend on each other.
  seedApartments,
  seedPhotos,
  seedTeam,
  seedSupplies,
  seedBookings,
  seedBookingDetails,
  seedCalendar,
  seedTasks,
  seedProofPhotos,
  seedTemplates,
  seedConversations,
  seedScheduling,
  seedChannelManager,
  seedAlerts,
];

const requestOf = ({ name, email }, businessName, apartmentCount) => ({
  name,
  email,
  businessName,
  apartmentCount,
});

async function seed(stack, options) {
  const owner = await openWorkspace(stack, requestOf(LOGINS.owner, 'Lisbon Stays', 6));
  await owner.patch(`/workspaces/${owner.workspaceId}`, { timeZone: 'Europe/Lisbon' });
  await connectChannels(stack, owner);
  const world = { owner, ...options };
  for (const part of PARTS) Object.assign(world, await part(stack, world));

  await openWorkspace(stack, requestOf(LOGINS.newcomer, 'Casa Marin', 2));
  await apiClient(stack.url).post('/access-requests', requestOf(LOGINS.pending, 'Chez Paul', 3));
  return owner;
}

/**
 * Seeds the database once. Stand-ins forget everything when they stop, so each start connects them again.
 * Gives the seeded workspace's owner and its stand-in accounts. A small `options.photoWidth` seeds faster.
 */
export async function prepareWorkspace(stack, options) {
  const { rowCount } = await stack.db.owner.query('select from member_access where email = $1', [
    LOGINS.owner.email,
  ]);
  const owner = await (rowCount > 0 ? signIn(stack, LOGINS.owner.email) : seed(stack, options));
  const accounts = await connectChannels(stack, owner);
  const { rows } = await stack.db.owner.query(
    `select handle, messenger_open_until - interval '24 hours' as wrote_at from guest_handles where messenger_open_until > now()`,
  );
  for (const guest of rows) accounts.messenger.openWindow(guest.handle, guest.wrote_at);
  return { owner, accounts, channelManagerAccounts: await restoreChannelManager(stack, owner) };
}

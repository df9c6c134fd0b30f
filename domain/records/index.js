import { apartments } from './apartments.js';
import { approvals } from './approvals.js';
import { attachments } from './attachments.js';
import { bookings } from './bookings.js';
import { callLogs } from './call-logs.js';
import { connections } from './connections.js';
import { conversations } from './conversations.js';
import { documents } from './documents.js';
import { externalProperties } from './external-properties.js';
import { members } from './members.js';
import { messages } from './messages.js';
import { notes } from './notes.js';
import { photos } from './photos.js';
import { shoppingItems } from './shopping-items.js';
import { stockItems } from './stock-items.js';
import { tasks } from './tasks.js';
import { templates } from './templates.js';
import { workspaces } from './workspaces.js';

/** Every synced type by name. The feed, the socket, the cache and the outbox all work from this list. */
export const RECORD_TYPES = {
  apartments,
  approvals,
  attachments,
  bookings,
  callLogs,
  connections,
  conversations,
  documents,
  externalProperties,
  members,
  messages,
  notes,
  photos,
  shoppingItems,
  stockItems,
  tasks,
  templates,
  workspaces,
};

/**
 * Who may insert, update and delete the row of a sentinel `record` in `table`, in plain SQL. A command that is not
 * named is allowed to nobody, and so is every command on a table that is not listed.
 */
export const ROW_WRITE_AUDIENCES = [
  { table: 'apartments', record: 'apartment', insert: 'host', update: 'host' },
  { table: 'share_links', record: 'apartment', insert: 'host', update: 'host', delete: 'host' },
  { table: 'bookings', record: 'booking', insert: 'host', update: 'host' },
  { table: 'booking_contacts', record: 'booking', insert: 'host', update: 'host', delete: 'host' },
  { table: 'booking_prices', record: 'booking', insert: 'host', update: 'host', delete: 'host' },
  { table: 'stay_links', record: 'booking', insert: 'host', update: 'host' },
  // The owner made these rows, and no member writes one in another's name.
  { table: 'call_logs', record: 'callLog', insert: 'owner' },
  { table: 'documents', record: 'document', insert: 'owner', update: 'host', delete: 'host' },
  { table: 'photos', record: 'galleryPhoto', insert: 'owner', update: 'host', delete: 'host' },
  { table: 'photos', record: 'teamPhoto', insert: 'owner', update: 'host', delete: 'host' },
  { table: 'photos', record: 'proofPhoto', insert: 'owner', update: 'host', delete: 'host' },
  { table: 'idempotency_keys', insert: 'owner' },

  { table: 'conversations', record: 'conversation', update: 'messages' },
  { table: 'conversations', record: 'unmatchedConversation', update: 'host', delete: 'host' },
  { table: 'messages', record: 'guestMessage' },
  { table: 'members', record: 'member', update: 'owner' },
  { table: 'member_access', record: 'member', insert: 'owner', update: 'owner' },
  { table: 'notes', record: 'sharedNote', insert: 'host', update: 'host', delete: 'host' },
  { table: 'notes', record: 'privateNote', insert: 'host', update: 'host', delete: 'host' },
  {
    table: 'shopping_items',
    record: 'shoppingItem',
    insert: 'apartment',
    update: 'apartment',
    delete: 'apartment',
  },
  { table: 'shopping_items', record: 'teamShoppingItem', insert: 'team', update: 'team', delete: 'team' },
  {
    table: 'stock_items',
    record: 'stockItem',
    insert: 'apartment',
    update: 'apartment',
    delete: 'apartment',
  },
  { table: 'tasks', record: 'openTask', insert: 'host', update: 'apartment' },
  { table: 'tasks', record: 'managerTask', insert: 'host', update: 'host' },
  { table: 'templates', record: 'template', insert: 'host', update: 'host', delete: 'host' },
  { table: 'workspaces', record: 'workspace', update: 'host' },
];

function insertMessage(overrides) {
  const row = {
    id: 'gen_random_uuid()',
    conversation_id: '$1',
    booking_id: '$1',
    direction: `'out'`,
    channel: `'sms'`,
    status: `'queued'`,
    body: `'Hello'`,
    language: `'en'`,
    author_id: 'actor_member()',
    posted_at: 'now()',
    ...overrides,
  };
  return `insert into messages (${Object.keys(row)}) values (${Object.values(row)})`;
}

const insertFile = (table, columns, values, storagePath = `actor_workspace() || '/new'`) => `
  insert into ${table} (id, storage_path, file_name, mime_type, size_bytes, ${columns})
  values (gen_random_uuid(), ${storagePath}, 'new.jpg', 'image/jpeg', 1, ${values})`;

const PHOTO_COLUMNS = 'apartment_id, album, "order"';
const OWN_ROW = 'where id = actor_member() and workspace_id = $1';

/** Writes whose audience depends on their values, as `[description, audience, record for $1, statement]`. */
export const VALUE_WRITES = [
  ['send free text', 'messages', 'booking', insertMessage()],
  ['send a template', 'host', 'booking', insertMessage({ template_id: 'gen_random_uuid()' })],
  ['write to an unmatched sender', 'host', 'unmatchedConversation', insertMessage({ booking_id: 'null' })],
  ['send in another’s name', 'nobody', 'booking', insertMessage({ author_id: 'gen_random_uuid()' })],
  ['schedule a message', 'nobody', 'booking', insertMessage({ posted_at: 'null' })],
  [
    'mark a thread unread',
    'messages',
    'booking',
    'update conversations set marked_unread = true where id = $1',
  ],
  [
    'waive changed details',
    'host',
    'booking',
    `update conversations set waived = '{"doorCode":""}' where id = $1`,
  ],
  [
    'change a guest’s opt-out',
    'nobody',
    'booking',
    'update conversations set sms_opted_out = true where id = $1',
  ],
  ['change a failure count', 'nobody', 'booking', 'update conversations set failed_count = 9 where id = $1'],

  ['add a document', 'documents', 'booking', insertFile('documents', 'booking_id, kind', `$1, 'other'`)],
  [
    'add a pinned document',
    'host',
    'booking',
    insertFile('documents', 'booking_id, kind, pinned', `$1, 'other', true`),
  ],
  ['add a team photo', 'apartment', 'apartment', insertFile('photos', PHOTO_COLUMNS, `$1, 'team', 0`)],
  ['add a gallery photo', 'host', 'apartment', insertFile('photos', PHOTO_COLUMNS, `$1, 'gallery', 0`)],
  [
    'add another workspace’s file',
    'nobody',
    'apartment',
    insertFile('photos', PHOTO_COLUMNS, `$1, 'team', 0`, `gen_random_uuid() || '/new'`),
  ],
  [
    'be the uploader of the owner’s photo',
    'owner',
    'teamPhoto',
    'update photos set uploaded_by = actor_member() where id = $1',
  ],
  ['change a photo’s file', 'nobody', 'teamPhoto', `update photos set storage_path = 'other' where id = $1`],
  [
    'change a document’s file',
    'nobody',
    'document',
    `update documents set storage_path = 'other' where id = $1`,
  ],
  [
    'log a call to the guest',
    'contact',
    'booking',
    `insert into call_logs (id, booking_id, number) values (gen_random_uuid(), $1, '+441134960990')`,
  ],

  ['take a task', 'apartment', 'openTask', 'update tasks set assignee_id = actor_member() where id = $1'],
  [
    'take the manager’s task',
    'host',
    'managerTask',
    'update tasks set assignee_id = actor_member() where id = $1',
  ],
  ['cancel a task', 'host', 'openTask', `update tasks set status = 'cancelled' where id = $1`],
  ['move a task', 'host', 'openTask', `update tasks set due_at = due_at + interval '1 day' where id = $1`],
  [
    'list a stock item',
    'team',
    'stockItem',
    `insert into shopping_items (id, stock_item_id, name) values (gen_random_uuid(), $1, 'Soap')`,
  ],

  ['edit their own name', 'team', 'workspace', `update members set display_name = 'New' ${OWN_ROW}`],
  [
    'set their own role',
    'host',
    'workspace',
    `update members set role = replace(role, 'provider', 'manager') ${OWN_ROW}`,
  ],
  [
    'set their own permissions',
    'host',
    'workspace',
    `update member_access set can_see_documents = true ${OWN_ROW}`,
  ],
  ['set their own account', 'nobody', 'workspace', `update members set user_id = null ${OWN_ROW}`],
  [
    'set their own email',
    'nobody',
    'workspace',
    `update member_access set email = 'new@example.com' ${OWN_ROW}`,
  ],
  [
    'invite a member',
    'host',
    'workspace',
    `insert into members (id, workspace_id, display_name, role) values (gen_random_uuid(), $1, 'New', 'manager')`,
  ],
  ['revoke the owner', 'nobody', 'member', `update members set status = 'revoked' where id = $1`],
  ['take ownership', 'nobody', 'workspace', 'update workspaces set owner_id = actor_member() where id = $1'],
  [
    'delete the workspace',
    'owner',
    'workspace',
    'select delete_own_workspace() from workspaces where id = $1',
  ],
];

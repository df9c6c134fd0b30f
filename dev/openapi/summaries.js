import { SENDER_KINDS } from '#domain/records/connections.js';

/** Actions on a record, which all respond with a record of the same type. */
export const ACTION_SUMMARIES = {
  'POST /attachments/:id/retry': 'Download a failed attachment again',
  'DELETE /bookings/:id': 'Cancel a booking',
  'POST /conversations/:id/link': 'Link an unmatched conversation to a booking',
  'POST /conversations/:id/unlink': 'Move a linked sender’s messages back to an unmatched conversation',
  'POST /conversations/:id/waive': 'Record that the guest need not be told of changed details',
  'POST /documents': 'File a message attachment as a document',
  'POST /members': 'Invite a member',
  'DELETE /members/:id': 'Revoke a member, and unassign their open tasks',
  'POST /members/:id/resend': 'Mail an invite again',
  'POST /members/:id/revoke': 'Revoke a member, and give their open tasks to assigneeId',
  'POST /messages': 'Send free text or a template to a guest',
  'POST /messages/:id/dismiss': 'Remove a failed or skipped message from the attention list',
  'POST /messages/:id/put-back': 'Schedule a skipped message again',
  'POST /messages/:id/retry': 'Send a failed message again',
  'POST /messages/:id/reword': 'Replace a scheduled message’s text; null restores the template’s',
  'POST /messages/:id/send-now': 'Send a scheduled message now',
  'POST /messages/:id/skip': 'Skip a scheduled message',
  'POST /photos/:id/arrange': 'Set the order of the gallery that contains this photo',
  'POST /shopping-items/:id/buy-part': 'Mark part of an item’s quantity as bought',
  'POST /stock-items/:id/suggest': 'Put a stock item on the shopping list',
  'DELETE /tasks/:id': 'Cancel a task',
  'POST /tasks/:id/add-clean': 'Add the extra clean that a changed booking needs',
  'POST /tasks/:id/take': 'Take an unassigned task; 409 if it is taken',
  'POST /workspaces/:id/transfer': 'Make a manager the owner',
};

const getConnectionSummaries = (kind) => [
  [`GET /connections/${kind}`, ['Read the connection’s state', '{offered, status, webhookUrl?, …}']],
  [`PUT /connections/${kind}`, ['Check and store credentials', '{offered, status, webhookUrl?, …}']],
  [`DELETE /connections/${kind}`, ['Disconnect', '{offered, status, …}']],
];

/** Routes that do not respond with a record of their path's type, as `[summary, response description]`. */
export const OTHER_SUMMARIES = {
  'GET /': ['Open the web app', 'A redirect to /app/'],
  'GET /health': ['Check that the database answers', '{status}'],

  'POST /access-requests': ['Ask the operator for a workspace', '{status}'],
  'POST /auth/code': ['Mail a sign-in code', '{status}'],
  'POST /auth/login': ['Sign in with a code', '{accessToken, refreshToken, memberId, workspaceId}'],
  'POST /auth/refresh': ['Replace both tokens', '{accessToken, refreshToken, memberId, workspaceId}'],
  'POST /auth/logout': ['End a session', '{status}'],
  'GET /devices': ['List the account’s sessions', '{devices}'],
  'DELETE /devices/:id': ['End one of the account’s sessions', '{status}'],
  'GET /memberships': ['List the account’s workspaces and invites', '{memberships}'],
  'POST /memberships/:id/switch': [
    'Move the session to a workspace; refresh next',
    '{memberId, workspaceId}',
  ],
  'POST /memberships/:id/decline': ['Decline an invite', '{status}'],
  'DELETE /workspaces/:id': ['Delete the workspace and its files; name must match', '{status}'],

  'GET /sync': ['Read the changes after a cursor', '{cursor, more, reset, now, changes, removed}'],
  'GET /sync/stays/:id': ['Read a booking with its records, except messages', '{changes}'],
  'GET /sync/tasks/:id': ['Read a task with its photos', '{changes}'],
  'GET /sync/threads/:id': ['Read a page of a conversation, newest first', '{changes, more}'],
  'GET /events': ['Open a WebSocket; its first frame is {token, cursor}', 'Frames of {type, id, version}'],
  'GET /bookings': ['List bookings, latest check-out first', '{changes, nextCursor}'],
  'GET /bookings/:id/earlier-stays': ['List the same guest’s earlier bookings', '{changes}'],
  'GET /search/messages': ['Find each conversation’s newest matching message', '{found, more, changes}'],

  'POST /media': ['Upload a file', 'The new photo, document or attachment'],
  'GET /media/:id': ['Download a record’s file', 'The image or PDF'],
  'GET /media/:id/pages': ['Count a PDF’s pages', '{pageCount}'],
  'GET /media/:id/pages/:number': ['Render a PDF’s page', 'A JPEG'],

  'GET /apartments/:id/link': ['Read the listing link', '{url}, which is null without a link'],
  'PUT /apartments/:id/link': ['Create the listing link if there is none', '{url}'],
  'POST /apartments/:id/link/replace': ['Replace the listing link', '{url}'],
  'DELETE /apartments/:id/link': ['Delete the listing link', '{url: null}'],
  'GET /bookings/:id/link': ['Read the stay link', '{url}, which is null without a link'],
  'PUT /bookings/:id/link': ['Create the stay link if there is none', '{url}'],
  'POST /bookings/:id/link/replace': ['Replace the stay link', '{url}'],
  'GET /listing/:token': ['Show a listing', 'HTML'],
  'GET /listing/:token/photos/:photoId': ['Download a listing’s photo', 'An image'],
  'GET /stay/:token': ['Show a guest’s page, without codes', 'HTML'],
  'POST /stay/:token': ['Show a guest’s page, with the codes once they are due', 'HTML'],
  'GET /stay/:token/photos/:photoId': ['Download a photo of a guest’s page', 'An image'],

  ...Object.fromEntries([...SENDER_KINDS, 'channel-manager'].flatMap(getConnectionSummaries)),
  ...Object.fromEntries(
    SENDER_KINDS.map((kind) => [`POST /connections/${kind}/test`, ['Send a test message', 'The message']]),
  ),
  'POST /connections/channel-manager/import': ['Import properties with their bookings', '{properties}'],
  'POST /connections/channel-manager/sync': ['Start a full sync', '{offered, status, …}'],

  'GET /webhooks/messenger/:id': ['Answer the messenger’s handshake', 'The challenge'],
  'POST /webhooks/messenger/:id': ['Receive the messenger’s signed events', 'An acknowledgement'],
  'POST /webhooks/sms/:id': ['Receive the SMS gateway’s signed events', 'An acknowledgement'],
  'POST /webhooks/channel-manager/:id/:token': ['Receive the channel manager’s pushes', '{status}'],
};

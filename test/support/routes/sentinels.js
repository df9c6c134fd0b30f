import { RECORD_TYPES } from '#domain/records/index.js';
import { isInAudience } from './actors.js';

/** Values that each occur in one field of the fixture, as `[value, audience]`. */
const VALUES = {
  address: ['Sentinel Street 7', ['apartment', 'guest']],
  doorCode: ['SENTINEL-4821', ['apartment', 'guest']],
  teamNotes: ['Sentinel team notes', 'apartment'],
  galleryCaption: ['Sentinel gallery caption', ['apartment', 'guest', 'visitor']],
  teamCaption: ['Sentinel team caption', 'apartment'],
  guestSurname: ['Sentinelsurname', 'stays'],
  guestPhone: ['441134960999', 'contact'],
  guestEmail: ['sentinel.guest@example.org', 'contact'],
  price: ['7654.32', 'host'],
  sharedNote: ['Sentinel shared note', 'apartment'],
  privateNote: ['Sentinel private note', 'host'],
  guestMessage: ['Sentinel guest message', 'messages'],
  hostMessage: ['Sentinel host message', 'messages'],
  attachmentName: ['sentinel-attachment.pdf', 'messages'],
  attachmentText: ['Sentinel attachment text', 'messages'],
  documentName: ['sentinel-passport.pdf', 'documents'],
  documentText: ['Sentinel passport text', 'documents'],
  unmatchedPhone: ['441134960998', 'host'],
  unmatchedMessage: ['Sentinel unmatched message', 'host'],
  unmatchedFileText: ['Sentinel unmatched file text', 'host'],
  calledNumber: ['441134960997', 'host'],
  templateBody: ['Sentinel template body', 'host'],
  propertyName: ['Sentinel external property', 'host'],
  openTaskTitle: ['Sentinel open task', 'apartment'],
  managerTaskTitle: ['Sentinel task of the manager', 'host'],
  proofCaption: ['Sentinel proof caption', 'host'],
  stockName: ['Sentinel stock item', 'apartment'],
  shoppingName: ['Sentinel shopping item', 'apartment'],
  teamShoppingName: ['Sentinel item for no apartment', 'team'],
};

export const SENTINELS = Object.fromEntries(Object.entries(VALUES).map(([name, [value]]) => [name, value]));

/** The fixture's records, with the audience that may read each. */
export const SENTINEL_RECORDS = [
  { name: 'apartment', type: RECORD_TYPES.apartments, audience: 'apartment' },
  { name: 'approval', type: RECORD_TYPES.approvals, audience: 'host' },
  { name: 'attachment', type: RECORD_TYPES.attachments, audience: 'messages' },
  { name: 'unmatchedAttachment', type: RECORD_TYPES.attachments, audience: 'host' },
  { name: 'booking', type: RECORD_TYPES.bookings, audience: 'stays' },
  { name: 'cancelledBooking', type: RECORD_TYPES.bookings, audience: 'stays' },
  { name: 'callLog', type: RECORD_TYPES.callLogs, audience: 'host' },
  { name: 'smsConnection', type: RECORD_TYPES.connections, audience: 'host' },
  { name: 'conversation', type: RECORD_TYPES.conversations, audience: 'messages' },
  { name: 'unmatchedConversation', type: RECORD_TYPES.conversations, audience: 'host' },
  { name: 'document', type: RECORD_TYPES.documents, audience: 'documents' },
  { name: 'externalProperty', type: RECORD_TYPES.externalProperties, audience: 'host' },
  { name: 'member', type: RECORD_TYPES.members, audience: 'team' },
  { name: 'guestMessage', type: RECORD_TYPES.messages, audience: 'messages' },
  { name: 'hostMessage', type: RECORD_TYPES.messages, audience: 'messages' },
  { name: 'unmatchedMessage', type: RECORD_TYPES.messages, audience: 'host' },
  { name: 'sharedNote', type: RECORD_TYPES.notes, audience: 'apartment' },
  { name: 'privateNote', type: RECORD_TYPES.notes, audience: 'host' },
  { name: 'galleryPhoto', type: RECORD_TYPES.photos, audience: 'apartment' },
  { name: 'teamPhoto', type: RECORD_TYPES.photos, audience: 'apartment' },
  { name: 'proofPhoto', type: RECORD_TYPES.photos, audience: 'host' },
  { name: 'shoppingItem', type: RECORD_TYPES.shoppingItems, audience: 'apartment' },
  { name: 'teamShoppingItem', type: RECORD_TYPES.shoppingItems, audience: 'team' },
  { name: 'stockItem', type: RECORD_TYPES.stockItems, audience: 'apartment' },
  { name: 'openTask', type: RECORD_TYPES.tasks, audience: 'apartment' },
  { name: 'managerTask', type: RECORD_TYPES.tasks, audience: 'host' },
  { name: 'template', type: RECORD_TYPES.templates, audience: 'host' },
  { name: 'workspace', type: RECORD_TYPES.workspaces, audience: 'team' },
];

/** Adds the values that the server or a stand-in generated. */
function listValues({ actors: { owner }, stayToken, listingToken }) {
  return Object.entries({
    ...VALUES,
    stayToken: [stayToken, ['host', 'guest']],
    listingToken: [listingToken, ['host', 'visitor']],
    ownerEmail: [owner.email, 'host'],
    smsAuthToken: [owner.accounts.sms.credentials.authToken, 'nobody'],
    messengerAppSecret: [owner.accounts.messenger.credentials.appSecret, 'nobody'],
    mailPassword: [owner.accounts.email.credentials.smtp.password, 'nobody'],
    channelManagerSecret: [owner.accounts['channel-manager'].credentials.apiSecret, 'nobody'],
  });
}

/** The names of the sentinel values that occur in `text`. */
export function findSentinelNames(fixture, text) {
  const lowerCaseText = text.toLowerCase();
  return listValues(fixture)
    .filter(([, [value]]) => lowerCaseText.includes(value.toLowerCase()))
    .map(([name]) => name);
}

/** The names of the sentinel values that `actor` may read. */
export const getAllowedNames = (fixture, actor) =>
  listValues(fixture)
    .filter(([, [, audience]]) => isInAudience(actor, audience))
    .map(([name]) => name);

import { createTextPdf } from '../../../dev/seed/specimens.js';
import { CONNECTION_PATH } from '../channel-manager.js';
import { linkTo } from '../guest-pages.js';
import { addPhoto, jpeg } from '../pictures.js';
import { waitUntil } from '../wait-until.js';
import { addApartment, addBooking } from '../workspace.js';
import { createActors } from './actors.js';
import { SENTINELS } from './sentinels.js';

export const MANAGER_PHONE = '+441134960996';

const getLastSegment = (url) => url.split('/').at(-1);

/** Waits until `text` selects a row, and returns it. */
export const waitForRow = (server, text, values) =>
  waitUntil(async () => (await server.db.owner.query(text, values)).rows[0], 120_000);

/** A future stay without sentinel values. It has no email address, so a message by email fails at once. */
export const createScratchBooking = ({ server, owner, apartment }, fields) =>
  addBooking(server, owner, { apartmentId: apartment.id, inDays: 20, guestEmail: null, ...fields });

export const createTask = ({ server, owner, apartment }, fields) =>
  owner.post('/tasks', { apartmentId: apartment.id, dueAt: server.clock.now().toISOString(), ...fields });

async function seedStay({ server, owner, apartment }) {
  const booking = await addBooking(server, owner, {
    apartmentId: apartment.id,
    inDays: -1,
    guestName: `Lucía ${SENTINELS.guestSurname}`,
    guestPhone: `+${SENTINELS.guestPhone}`,
    guestEmail: SENTINELS.guestEmail,
    price: SENTINELS.price,
  });
  const bookingId = booking.id;
  const passport = createTextPdf([[SENTINELS.documentText]]);
  return {
    booking,
    sharedNote: await owner.post('/notes', {
      bookingId,
      text: SENTINELS.sharedNote,
      sharedWithProviders: true,
    }),
    privateNote: await owner.post('/notes', { bookingId, text: SENTINELS.privateNote }),
    document: await owner.upload({ bookingId, kind: 'passport' }, passport, SENTINELS.documentName),
    callLog: await owner.post('/call-logs', { bookingId, number: `+${SENTINELS.calledNumber}` }),
    stayToken: getLastSegment(await linkTo(owner, 'bookings', booking)),
    listingToken: getLastSegment(await linkTo(owner, 'apartments', apartment)),
  };
}

/** Sends a messenger message with a PDF from `phone`, and returns the ids of what the server stored. */
async function receiveMessage({ server, owner, actors }, { phone, body, fileName, fileText }) {
  const files = [{ fileName, mimeType: 'application/pdf', bytes: createTextPdf([[fileText]]) }];
  await actors.owner.accounts.messenger.guestWrites({ from: `+${phone}`, body, files });
  const row = await waitForRow(
    server,
    `select a.id, a.message_id, a.conversation_id from attachments a join messages m on m.id = a.message_id
     where a.workspace_id = $1 and a.status = 'stored' and m.body = $2`,
    [owner.workspaceId, body],
  );
  return {
    attachment: { id: row.id },
    message: { id: row.message_id },
    conversation: { id: row.conversation_id },
  };
}

async function seedMessages(base, { booking }) {
  const { owner } = base;
  const matched = await receiveMessage(base, {
    phone: SENTINELS.guestPhone,
    body: SENTINELS.guestMessage,
    fileName: SENTINELS.attachmentName,
    fileText: SENTINELS.attachmentText,
  });
  const unmatched = await receiveMessage(base, {
    phone: SENTINELS.unmatchedPhone,
    body: SENTINELS.unmatchedMessage,
    fileName: 'enquiry.pdf',
    fileText: SENTINELS.unmatchedFileText,
  });
  // The stay link is pasted in, and its token must not reach the thread's readers.
  const body = `${SENTINELS.hostMessage} ${await linkTo(owner, 'bookings', booking)}`;
  const wording = { name: 'Welcome', language: 'en', body: SENTINELS.templateBody };
  return {
    conversation: matched.conversation,
    guestMessage: matched.message,
    attachment: matched.attachment,
    unmatchedConversation: unmatched.conversation,
    unmatchedMessage: unmatched.message,
    unmatchedAttachment: unmatched.attachment,
    hostMessage: await owner.post('/messages', { bookingId: booking.id, channel: 'email', body }),
    template: await owner.post('/templates', { name: wording.name, bodies: { en: wording.body } }),
    approval: await owner.post('/approvals', wording),
  };
}

async function seedOperations(base) {
  const { owner, apartment, actors } = base;
  const apartmentId = apartment.id;
  const managerTask = await createTask(base, {
    title: SENTINELS.managerTaskTitle,
    assigneeId: actors.manager.memberId,
  });
  const proofFields = { kind: 'photo', taskId: managerTask.id, caption: SENTINELS.proofCaption };
  return {
    managerTask,
    openTask: await createTask(base, { title: SENTINELS.openTaskTitle }),
    proofPhoto: await owner.upload(proofFields, await jpeg('teal')),
    galleryPhoto: await addPhoto(owner, apartment, { caption: SENTINELS.galleryCaption }),
    teamPhoto: await addPhoto(owner, apartment, { caption: SENTINELS.teamCaption, album: 'team' }),
    stockItem: await owner.post('/stock-items', { apartmentId, name: SENTINELS.stockName, quantity: 3 }),
    shoppingItem: await owner.post('/shopping-items', { apartmentId, name: SENTINELS.shoppingName }),
    teamShoppingItem: await owner.post('/shopping-items', { name: SENTINELS.teamShoppingName }),
  };
}

/** Records that samples change or copy, so that the sentinel ones keep their audiences. */
async function createScratchRecords(base) {
  const { owner, apartment } = base;
  const scratchTemplate = await owner.post('/templates', {
    name: 'Arrival',
    bodies: { en: 'See you tomorrow.' },
    channels: ['sms'],
    trigger: 'before_checkin',
    offsetHours: 24,
    apartmentIds: [apartment.id],
  });
  const scratchBooking = await createScratchBooking(base);
  const attachmentFields = { kind: 'attachment', conversationId: scratchBooking.id, channel: 'email' };
  return {
    scratchTemplate,
    scratchBooking,
    scratchAttachment: await owner.upload(attachmentFields, await jpeg('teal')),
    cancelledBooking: await createScratchBooking(base, { status: 'cancelled' }),
  };
}

/** Adds the actors, the sentinel records and the scratch ones to `owner`'s workspace, and returns them by name. */
export async function createRouteFixture(server, owner) {
  const { address, doorCode, teamNotes, propertyName } = SENTINELS;
  const apartment = await addApartment(owner, { address, doorCode, teamNotes });
  const otherApartment = await addApartment(owner, { name: 'Garden Studio' });
  const actors = await createActors(server, owner, { apartment, otherApartment, propertyName });
  await owner.patch(`/members/${actors.manager.memberId}`, { phone: MANAGER_PHONE });

  const base = { server, owner, actors, apartment, otherApartment };
  const stay = await seedStay(base);
  return {
    ...base,
    ...stay,
    ...(await seedMessages(base, stay)),
    ...(await seedOperations(base)),
    ...(await createScratchRecords(base)),
    workspace: await owner.get(`/workspaces/${owner.workspaceId}`),
    member: await owner.get(`/members/${owner.memberId}`),
    smsConnection: await owner.get('/connections/sms'),
    messengerConnection: await owner.get('/connections/messenger'),
    channelManagerConnection: await owner.get(CONNECTION_PATH),
    externalProperty: await waitForRow(server, 'select id from external_properties where workspace_id = $1', [
      owner.workspaceId,
    ]),
  };
}

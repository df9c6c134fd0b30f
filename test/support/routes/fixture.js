import { createTextPdf } from '../../../dev/seed/specimens.js';
import { CONNECTION_PATH } from '../channel-manager.js';
import { linkTo } from '../guest-pages.js';
import { addPhoto, jpeg } from '../pictures.js';
import { waitUntil } from '../wait-until.js';
import { addApartment, addBooking } from '../workspace.js';
import { createActors } from './actors.js';
import { PLANTED } from './planted.js';

export const MANAGER_PHONE = '+441134960996';

const getLastSegment = (url) => url.split('/').at(-1);

/** Waits until `text` selects a row, and returns it. */
export const waitForRow = (server, text, values) =>
  waitUntil(async () => (await server.db.owner.query(text, values)).rows[0], 120_000);

/** A future stay without planted values. It has no email address, so a message by email fails at once. */
export const createSpareBooking = ({ server, owner, apartment }, fields) =>
  addBooking(server, owner, { apartmentId: apartment.id, inDays: 20, guestEmail: null, ...fields });

export const createTask = ({ server, owner, apartment }, fields) =>
  owner.post('/tasks', { apartmentId: apartment.id, dueAt: server.clock.now().toISOString(), ...fields });

async function plantStay({ server, owner, apartment }) {
  const booking = await addBooking(server, owner, {
    apartmentId: apartment.id,
    inDays: -1,
    guestName: `Lucía ${PLANTED.guestSurname}`,
    guestPhone: `+${PLANTED.guestPhone}`,
    guestEmail: PLANTED.guestEmail,
    price: PLANTED.price,
  });
  const bookingId = booking.id;
  const passport = createTextPdf([[PLANTED.documentText]]);
  return {
    booking,
    sharedNote: await owner.post('/notes', {
      bookingId,
      text: PLANTED.sharedNote,
      sharedWithProviders: true,
    }),
    privateNote: await owner.post('/notes', { bookingId, text: PLANTED.privateNote }),
    document: await owner.upload({ bookingId, kind: 'passport' }, passport, PLANTED.documentName),
    callLog: await owner.post('/call-logs', { bookingId, number: `+${PLANTED.calledNumber}` }),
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

async function plantMessages(base, { booking }) {
  const { owner } = base;
  const matched = await receiveMessage(base, {
    phone: PLANTED.guestPhone,
    body: PLANTED.guestMessage,
    fileName: PLANTED.attachmentName,
    fileText: PLANTED.attachmentText,
  });
  const unmatched = await receiveMessage(base, {
    phone: PLANTED.unmatchedPhone,
    body: PLANTED.unmatchedMessage,
    fileName: 'enquiry.pdf',
    fileText: PLANTED.unmatchedFileText,
  });
  // The stay link is pasted in, and its token must not reach the thread's readers.
  const body = `${PLANTED.hostMessage} ${await linkTo(owner, 'bookings', booking)}`;
  const wording = { name: 'Welcome', language: 'en', body: PLANTED.templateBody };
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

async function plantOperations(base) {
  const { owner, apartment, actors } = base;
  const apartmentId = apartment.id;
  const managerTask = await createTask(base, {
    title: PLANTED.managerTaskTitle,
    assigneeId: actors.manager.memberId,
  });
  const proofFields = { kind: 'photo', taskId: managerTask.id, caption: PLANTED.proofCaption };
  return {
    managerTask,
    openTask: await createTask(base, { title: PLANTED.openTaskTitle }),
    proofPhoto: await owner.upload(proofFields, await jpeg('teal')),
    galleryPhoto: await addPhoto(owner, apartment, { caption: PLANTED.galleryCaption }),
    teamPhoto: await addPhoto(owner, apartment, { caption: PLANTED.teamCaption, album: 'team' }),
    stockItem: await owner.post('/stock-items', { apartmentId, name: PLANTED.stockName, quantity: 3 }),
    shoppingItem: await owner.post('/shopping-items', { apartmentId, name: PLANTED.shoppingName }),
    teamShoppingItem: await owner.post('/shopping-items', { name: PLANTED.teamShoppingName }),
  };
}

/** Records that samples change or copy, so that the planted ones keep their audiences. */
async function createSpareRecords(base) {
  const { owner, apartment } = base;
  const spareTemplate = await owner.post('/templates', {
    name: 'Arrival',
    bodies: { en: 'See you tomorrow.' },
    channels: ['sms'],
    trigger: 'before_checkin',
    offsetHours: 24,
    apartmentIds: [apartment.id],
  });
  const spareBooking = await createSpareBooking(base);
  const attachmentFields = { kind: 'attachment', conversationId: spareBooking.id, channel: 'email' };
  return {
    spareTemplate,
    spareBooking,
    spareAttachment: await owner.upload(attachmentFields, await jpeg('teal')),
    cancelledBooking: await createSpareBooking(base, { status: 'cancelled' }),
  };
}

/** Adds the actors, the planted records and the spare ones to `owner`'s workspace, and returns them by name. */
export async function createRouteFixture(server, owner) {
  const { address, doorCode, teamNotes, propertyName } = PLANTED;
  const apartment = await addApartment(owner, { address, doorCode, teamNotes });
  const otherApartment = await addApartment(owner, { name: 'Garden Studio' });
  const actors = await createActors(server, owner, { apartment, otherApartment, propertyName });
  await owner.patch(`/members/${actors.manager.memberId}`, { phone: MANAGER_PHONE });

  const base = { server, owner, actors, apartment, otherApartment };
  const stay = await plantStay(base);
  return {
    ...base,
    ...stay,
    ...(await plantMessages(base, stay)),
    ...(await plantOperations(base)),
    ...(await createSpareRecords(base)),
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

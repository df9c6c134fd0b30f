import { addDays } from '#domain/rules/stays.js';
import { formWith } from '../../../../dev/api-client.js';
import { addPhoto, jpeg } from '../../pictures.js';
import { uniqueName } from '../../server.js';
import { LUCIA } from '../../workspace.js';
import { createScratchBooking, MANAGER_PHONE } from '../fixture.js';
import { defineSample, toNewRecord, toRecord } from '../sample.js';

const defineUpload = (variant, audience, getFields) =>
  defineSample(`POST /media (${variant})`, audience, async (fixture) => ({
    body: formWith(getFields(fixture), await jpeg('teal')),
  }));

function buildBooking({ server, apartment }) {
  const checkIn = addDays(server.clock.now(), 30);
  return { body: { ...LUCIA, apartmentId: apartment.id, checkIn, checkOut: addDays(checkIn, 2) } };
}

export const STAY_SAMPLES = [
  defineSample('POST /apartments', 'anyHost', () => ({ body: { name: 'Tile House' } })),
  defineSample('PATCH /apartments/:id', 'host', ({ apartment }) =>
    toRecord(apartment, { wifiPassword: uniqueName('wifi') }),
  ),
  defineSample('GET /apartments/:id/link', 'host', ({ apartment }) => toRecord(apartment)),
  defineSample('PUT /apartments/:id/link', 'host', ({ apartment }) => toRecord(apartment)),
  defineSample('POST /apartments/:id/link/replace', 'host', ({ otherApartment }) => toRecord(otherApartment)),
  defineSample('DELETE /apartments/:id/link', 'host', ({ otherApartment }) => toRecord(otherApartment)),

  defineSample('POST /bookings', 'host', buildBooking),
  defineSample('PATCH /bookings/:id', 'host', ({ scratchBooking }) =>
    toRecord(scratchBooking, { guestName: uniqueName('Guest') }),
  ),
  defineSample('PATCH /bookings/:id (contact)', 'host', ({ scratchBooking }) =>
    toRecord(scratchBooking, { guestPhone: '+441134960995' }),
  ),
  defineSample('DELETE /bookings/:id', 'host', toNewRecord(createScratchBooking)),
  defineSample('GET /bookings/:id/link', 'host', ({ booking }) => toRecord(booking)),
  defineSample('PUT /bookings/:id/link', 'host', ({ booking }) => toRecord(booking)),
  defineSample('POST /bookings/:id/link/replace', 'host', ({ scratchBooking }) => toRecord(scratchBooking)),

  defineSample('POST /notes', 'host', ({ booking }) => ({
    body: { bookingId: booking.id, text: 'Needs a cot', sharedWithProviders: true },
  })),
  defineSample('PATCH /notes/:id', 'host', ({ sharedNote }) =>
    toRecord(sharedNote, { text: uniqueName(sharedNote.text) }),
  ),
  defineSample('DELETE /notes/:id', 'host', async ({ owner, booking }) =>
    toRecord(await owner.post('/notes', { bookingId: booking.id, text: 'Late', sharedWithProviders: true })),
  ),

  defineSample('POST /call-logs (guest)', 'contact', ({ booking }) => ({
    body: { bookingId: booking.id, number: booking.guestPhone },
  })),
  defineSample('POST /call-logs (member)', 'signedIn', () => ({ body: { number: MANAGER_PHONE } })),

  defineUpload('document', 'documents', ({ booking }) => ({ kind: 'id_card', bookingId: booking.id })),
  defineUpload('attachment', 'messages', ({ scratchBooking }) => ({
    kind: 'attachment',
    conversationId: scratchBooking.id,
    channel: 'email',
  })),
  defineUpload('gallery photo', 'host', ({ apartment }) => ({
    kind: 'photo',
    apartmentId: apartment.id,
    album: 'gallery',
  })),
  defineUpload('team photo', 'apartment', ({ apartment }) => ({
    kind: 'photo',
    apartmentId: apartment.id,
    album: 'team',
  })),
  defineUpload('proof of an open task', 'apartment', ({ openTask }) => ({
    kind: 'photo',
    taskId: openTask.id,
  })),
  defineUpload('proof of the manager’s task', 'host', ({ managerTask }) => ({
    kind: 'photo',
    taskId: managerTask.id,
  })),

  defineSample('POST /documents', 'documentsAndMessages', ({ scratchAttachment }) => ({
    body: { attachmentId: scratchAttachment.id, kind: 'other' },
  })),
  defineSample('PATCH /documents/:id', 'host', ({ document }) => toRecord(document, { pinned: true })),
  defineSample('DELETE /documents/:id', 'host', async ({ owner, booking }) =>
    toRecord(await owner.upload({ kind: 'other', bookingId: booking.id }, await jpeg('teal'))),
  ),

  defineSample('PATCH /photos/:id (gallery)', 'host', async ({ owner, apartment }) =>
    toRecord(await addPhoto(owner, apartment), { album: 'team' }),
  ),
  defineSample('PATCH /photos/:id (the owner’s)', 'host', ({ teamPhoto }) =>
    toRecord(teamPhoto, { caption: uniqueName(teamPhoto.caption) }),
  ),
  defineSample('POST /photos/:id/arrange', 'host', ({ galleryPhoto }) =>
    toRecord(galleryPhoto, { ids: [galleryPhoto.id] }),
  ),
  defineSample('DELETE /photos/:id (the owner’s)', 'host', async ({ owner, apartment }) =>
    toRecord(await addPhoto(owner, apartment, { album: 'team' })),
  ),
  defineSample('DELETE /photos/:id (own)', 'apartment', async ({ apartment }, actor) =>
    toRecord(await addPhoto(actor, apartment, { album: 'team' })),
  ),
];

import { RECORD_TYPES } from '#domain/records/index.js';
import { listenAs } from '../../socket.js';
import { loadAll } from '../../workspace.js';
import { SENTINELS, SENTINEL_RECORDS } from '../sentinels.js';
import { defineSample, toRecord } from '../sample.js';

const { attachments, connections, documents, externalProperties, photos } = RECORD_TYPES;

const SOCKET_CLOSE_CODE_OFFSET = 4000;

const filterByType = (...types) => SENTINEL_RECORDS.filter(({ type }) => types.includes(type));

const defineRecordRead = (url, { name, audience }, params) =>
  defineSample(`GET ${url} (${name})`, audience, (fixture) => ({
    params: { id: fixture[name].id, ...params },
  }));

async function openSocket(server, { sender }) {
  const { events, closed, close } = await listenAs(server, sender);
  close(SOCKET_CLOSE_CODE_OFFSET + 200);
  return { status: (await closed) - SOCKET_CLOSE_CODE_OFFSET, headers: [], text: JSON.stringify(events) };
}

export const READ_SAMPLES = [
  // Connections and external properties have no route by id.
  ...SENTINEL_RECORDS.filter(({ type }) => type !== connections && type !== externalProperties).map(
    (record) => defineRecordRead(`/${record.type.path}/:id`, record),
  ),
  ...filterByType(attachments, documents, photos).map((record) => defineRecordRead('/media/:id', record)),
  ...filterByType(attachments, documents).flatMap((record) => [
    defineRecordRead('/media/:id/pages', record),
    defineRecordRead('/media/:id/pages/:number', record, { number: 1 }),
  ]),
  ...filterByType(RECORD_TYPES.bookings).map((record) => defineRecordRead('/sync/stays/:id', record)),
  ...filterByType(RECORD_TYPES.conversations).map((record) => defineRecordRead('/sync/threads/:id', record)),
  ...filterByType(RECORD_TYPES.tasks).map((record) => defineRecordRead('/sync/tasks/:id', record)),

  defineSample('GET /sync (first load)', 'signedIn'),
  defineSample('GET /sync (up to date)', 'signedIn', async (_, actor) => ({
    query: { since: (await loadAll(actor)).cursor },
  })),
  defineSample('GET /events', 'signedIn', undefined, { transport: openSocket }),
  defineSample('GET /bookings', 'signedIn'),
  defineSample('GET /bookings (search)', 'signedIn', () => ({ query: { q: SENTINELS.guestSurname } })),
  defineSample('GET /bookings (apartment)', 'signedIn', ({ apartment }) => ({
    query: { apartmentId: apartment.id },
  })),
  defineSample('GET /bookings/:id/earlier-stays', 'stays', ({ booking }) => toRecord(booking)),
  defineSample('GET /search/messages', 'signedIn', () => ({ query: { q: 'sentinel message' } })),
];

import { SENDER_KINDS } from '#domain/records/connections.js';
import { uniqueName } from '../../server.js';
import { newEmail } from '../../workspace.js';
import { createScratchBooking, waitForRow } from '../fixture.js';
import { defineSample, toNewRecord, toRecord } from '../sample.js';

const TEST_PHONE = '+441134960994';
const TEST_RECIPIENTS = { messenger: TEST_PHONE, sms: TEST_PHONE, email: 'test@example.org' };

const buildTemplate = () => ({ name: 'Parking', bodies: { en: 'Park in the yard.' } });

const createTemplate = ({ owner }) => owner.post('/templates', buildTemplate());

const createFailedMessage = ({ owner, scratchBooking }, author = owner) =>
  author.post('/messages', { bookingId: scratchBooking.id, channel: 'email', body: 'Hello' });

async function createPlannedMessage(fixture) {
  const booking = await createScratchBooking(fixture);
  const text = 'select id from messages where booking_id = $1 and template_id = $2';
  return waitForRow(fixture.server, text, [booking.id, fixture.scratchTemplate.id]);
}

async function createUnmatchedConversation({ owner }) {
  const senderHandle = newEmail('sender');
  const { conversationId } = await owner.post('/connections/email/test', { to: senderHandle });
  return { id: conversationId, senderHandle };
}

async function buildLink(fixture) {
  const booking = await createScratchBooking(fixture);
  return toRecord(await createUnmatchedConversation(fixture), { bookingId: booking.id });
}

async function buildUnlink(fixture) {
  const booking = await createScratchBooking(fixture);
  const { id, senderHandle } = await createUnmatchedConversation(fixture);
  await fixture.owner.post(`/conversations/${id}/link`, { bookingId: booking.id });
  return toRecord(booking, { senderHandle });
}

function buildWaiver({ scratchBooking: { id, checkIn, checkOut, apartmentId } }) {
  return toRecord({ id }, { details: { checkIn, checkOut, apartment: apartmentId, doorCode: '' } });
}

function defineConnectionSamples(kind) {
  const path = `/connections/${kind}`;
  const restore = (_, actor) => actor.put(path, actor.accounts[kind].credentials);
  return [
    defineSample(`GET ${path}`, 'anyHost'),
    defineSample(`PUT ${path}`, 'anyHost', (_, { accounts }) => ({ body: accounts[kind].credentials })),
    defineSample(`DELETE ${path}`, 'anyHost', undefined, { restore }),
  ];
}

export const MESSAGING_SAMPLES = [
  defineSample('POST /messages', 'messages', ({ booking }) => ({
    body: { bookingId: booking.id, channel: 'sms', body: 'On my way' },
  })),
  defineSample('POST /messages (template)', 'host', ({ scratchBooking, scratchTemplate }) => ({
    body: { bookingId: scratchBooking.id, templateId: scratchTemplate.id },
  })),
  defineSample('POST /messages (unmatched)', 'host', ({ unmatchedConversation }) => ({
    body: { conversationId: unmatchedConversation.id, channel: 'sms', body: 'Who is this?' },
  })),
  ...['retry', 'dismiss'].flatMap((action) => [
    defineSample(`POST /messages/:id/${action} (the owner’s)`, 'host', toNewRecord(createFailedMessage)),
    defineSample(`POST /messages/:id/${action} (own)`, 'messages', async (fixture, actor) =>
      toRecord(await createFailedMessage(fixture, actor)),
    ),
  ]),
  defineSample('POST /messages/:id/send-now', 'host', toNewRecord(createPlannedMessage)),
  defineSample('POST /messages/:id/skip', 'host', toNewRecord(createPlannedMessage)),
  defineSample('POST /messages/:id/put-back', 'host', toNewRecord(createPlannedMessage)),
  defineSample(
    'POST /messages/:id/reword',
    'host',
    toNewRecord(createPlannedMessage, { body: 'See you soon.' }),
  ),
  defineSample('POST /attachments/:id/retry', 'messages', ({ attachment }) => toRecord(attachment)),

  defineSample('PATCH /conversations/:id', 'messages', ({ server, conversation }) => {
    const now = server.clock.now().toISOString();
    return toRecord(conversation, { readUpTo: now, handledUpTo: now });
  }),
  defineSample('DELETE /conversations/:id', 'host', toNewRecord(createUnmatchedConversation)),
  defineSample('DELETE /conversations/:id (of a stay)', 'nobody', ({ conversation }) =>
    toRecord(conversation),
  ),
  defineSample('POST /conversations/:id/link', 'host', buildLink),
  defineSample('POST /conversations/:id/unlink', 'host', buildUnlink),
  defineSample('POST /conversations/:id/waive', 'host', buildWaiver),

  defineSample('POST /templates', 'anyHost', () => ({ body: buildTemplate() })),
  defineSample('PATCH /templates/:id', 'host', toNewRecord(createTemplate, { name: 'Garage' })),
  defineSample('DELETE /templates/:id', 'host', toNewRecord(createTemplate)),
  defineSample('POST /approvals', 'anyHost', () => ({
    body: { name: 'Parking', language: 'en', body: uniqueName('Park in the yard') },
  })),

  ...SENDER_KINDS.map((kind) =>
    defineSample(`POST /connections/${kind}/test`, 'anyHost', () => ({
      body: { to: TEST_RECIPIENTS[kind] },
    })),
  ),
  defineSample('POST /connections/channel-manager/sync', 'anyHost'),
  defineSample('POST /connections/channel-manager/import', 'anyHost', (_, { property }) => ({
    body: { mapping: { [property.id]: 'skip' } },
  })),
  ...[...SENDER_KINDS, 'channel-manager'].flatMap(defineConnectionSamples),
];

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPhrasesIn, PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { STARTERS, starterTemplate } from '#domain/phrases/starters.js';
import { waitUntil } from '../support/wait-until.js';
import { getSharedServer } from '../support/shared-server.js';
import { addBooking, loadAll, newMember, newStay, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const BODY = 'Hola {guest_first_name}, te esperamos en { Apartment_Name }.';

const submit = ({ owner }, body = BODY, language = 'es') =>
  owner.post('/approvals', { name: 'Llegada ¡ya!', language, body });

const untilVerdict = ({ owner }, { id }, status) =>
  waitUntil(async () => {
    const approval = await owner.get(`/approvals/${id}`);
    return approval.status === status && approval;
  });

const addTemplate = ({ owner }, fields) =>
  owner.post('/templates', {
    name: 'Llegada',
    channels: ['messenger', 'sms'],
    bodies: { es: BODY },
    ...fields,
  });

async function channelUsed({ owner, booking }, template, more) {
  const message = await owner.post('/messages', { bookingId: booking.id, templateId: template.id, ...more });
  return (await untilStatus(owner, message, 'delivered')).channel;
}

test('only the approved words, in their language, go by messenger outside the window', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  const template = await addTemplate(stay, { bodies: { es: BODY, en: 'Welcome!' } });
  assert.equal(await channelUsed(stay, template), 'sms');

  const { name } = await untilVerdict(stay, await submit(stay), 'approved');
  assert.equal(await channelUsed(stay, template), 'messenger');
  assert.deepEqual(
    stay.messenger.sent.map((sent) => [sent.template, sent.body]),
    [[name, 'Hola Lucía, te esperamos en Harbour Loft.']],
  );

  assert.equal(await channelUsed(stay, template, { language: 'en' }), 'sms');
  assert.equal(await channelUsed(stay, template, { body: 'Hola Lucía, hasta pronto.' }), 'sms');
  await stay.owner.patch(`/templates/${template.id}`, { bodies: { es: `${BODY} ¡Buen viaje!` } });
  assert.equal(await channelUsed(stay, template), 'sms');
  await untilVerdict(stay, await submit(stay, `${BODY} ¡Buen viaje!`), 'approved');
  assert.equal(await channelUsed(stay, template), 'messenger');
});

test('an automatic message uses its approval, with the guest’s real link', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  const body = 'Tu estancia: {stay_link} ¡Buen viaje!';
  await untilVerdict(stay, await submit(stay, body), 'approved');
  await addTemplate(stay, { bodies: { es: body }, trigger: 'booking_confirmed' });
  await addBooking(server, stay.owner, { apartmentId: stay.apartment.id, inDays: 20 });
  const sent = await waitUntil(() => stay.messenger.sent[0]);
  assert.match(sent.template, /^llegada_ya_/);
  assert.match(sent.body, /^Tu estancia: http\S+ ¡Buen viaje!$/);
});

test('a refusal says why, and a paused text is no longer used', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  const withCode = await submit(stay, 'El código de la puerta es {door_code}.');
  assert.match((await untilVerdict(stay, withCode, 'rejected')).detail, /Door codes/);
  const trailing = await submit(stay, 'Te esperamos en {address}');
  assert.match((await untilVerdict(stay, trailing, 'failed')).detail, /start or end/);

  const approval = await untilVerdict(stay, await submit(stay), 'approved');
  assert.equal((await submit(stay)).id, approval.id);
  await stay.messenger.judge(approval.name, 'es', 'PAUSED');
  await untilVerdict(stay, approval, 'paused');
  assert.equal(await channelUsed(stay, await addTemplate(stay)), 'sms');
});

test('the poll finds a verdict that no webhook brought, and reconnecting finds a text that is gone', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  stay.messenger.holdVerdicts = true;
  const approval = await untilVerdict(stay, await submit(stay), 'pending');
  stay.messenger.templates[0].status = 'APPROVED';
  await server.db.owner.query(`select graphile_worker.add_job('poll_approvals')`);
  await untilVerdict(stay, approval, 'approved');

  stay.messenger.templates.length = 0;
  await stay.owner.put('/connections/messenger', stay.messenger.credentials);
  await untilVerdict(stay, approval, 'failed');
  await submit(stay);
  await untilVerdict(stay, approval, 'pending');
});

test('submitting needs a host, the messenger and real placeholders', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  await assert.rejects(submit(stay, 'Hola {guest_frist_name}.'), /400.*Did you mean \{guest_first_name\}/);
  await assert.rejects(submit(await newStay(server, { channels: ['sms'] })), /409.*Connect WhatsApp/);
  await submit(stay);
  const provider = await newMember(server, stay.owner, {
    role: 'provider',
    apartmentIds: [stay.apartment.id],
    canSeeMessages: true,
  });
  await assert.rejects(submit({ owner: provider }), /answered 403/);
  assert.deepEqual((await loadAll(provider)).approvals ?? [], []);
});

test('the library’s texts keep the messenger’s layout rules in every language', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  const phrases = await loadPhrasesIn(PHRASE_LANGUAGES);
  for (const key of Object.keys(STARTERS)) {
    const bodies = Object.entries(starterTemplate(key, phrases).bodies);
    const submitted = await Promise.all(bodies.map(([language, body]) => submit(stay, body, language)));
    for (const approval of submitted)
      await untilVerdict(stay, approval, key === 'doorCode' ? 'rejected' : 'approved');
  }
});

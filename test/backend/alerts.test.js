import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTemplate, automaticMessages } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, LUCIA, newMember, newStay, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const passMinutes = (minutes) => server.pass(minutes * 60_000);

const alertsTo = ({ email }) =>
  server.standIns.mail.serverMail.filter(({ to, body }) => to === email && body.includes('/app/inbox/'));

const setAlerts = (host, settings) => host.patch(`/workspaces/${host.workspaceId}`, settings);

async function stayWithSms(fields) {
  const stay = await newStay(server, { channels: ['sms'], ...fields });
  return {
    ...stay,
    ask: (body = '¿Cómo entro?', from = LUCIA.guestPhone) =>
      stay.sms.guestWrites({ from, body }).then(server.settle),
    answer: () => stay.owner.post('/messages', { bookingId: stay.booking.id, channel: 'sms', body: 'Voy' }),
  };
}

test('from the start the owner is mailed after 15 minutes, once, with a link and none of the words', async () => {
  const { owner, booking, ask, answer } = await stayWithSms();
  const manager = await newMember(server, owner, { role: 'manager' });
  await ask('El código X-4821 no abre');
  await passMinutes(14);
  await ask('¿Hola?');
  assert.deepEqual(alertsTo(owner), []);

  await passMinutes(1);
  const [{ subject, body, html }] = alertsTo(owner);
  assert.equal(subject, 'Lucía Ortega (Harbour Loft) is waiting for a reply');
  assert.ok(body.includes(`${server.url}/app/inbox/${booking.id}`));
  assert.doesNotMatch(body + html, /X-4821|no abre|Hola|7700/);

  await ask('¿Hay alguien?');
  await setAlerts(owner, { alertAfterMinutes: 5 });
  await passMinutes(120);
  assert.deepEqual([alertsTo(owner).length, alertsTo(manager).length], [1, 0]);

  await answer();
  await ask('Otra cosa');
  await passMinutes(5);
  assert.equal(alertsTo(owner).length, 2);
});

test('an answer, or marking it handled, calls the alert off; an answer that fails does not', async () => {
  const { owner, booking, sms, ask, answer } = await stayWithSms();
  await ask();
  await answer();
  await passMinutes(20);
  await ask('Gracias');
  await owner.patch(`/conversations/${booking.id}`, { handledUpTo: server.clock.now() });
  await passMinutes(20);
  assert.deepEqual(alertsTo(owner), []);

  await ask();
  for (let tries = 0; tries < 2; tries += 1) {
    sms.failNext('late');
    await untilStatus(owner, await answer(), 'failed');
    await passMinutes(15);
    assert.equal(alertsTo(owner).length, 1);
  }
});

test('changed settings hold for a guest who is already waiting', async () => {
  const { owner, ask } = await stayWithSms();
  await ask();
  await setAlerts(owner, { alertAfterMinutes: 60 });
  await passMinutes(30);
  await setAlerts(owner, { alertsOn: false });
  await passMinutes(60);
  assert.deepEqual(alertsTo(owner), []);
  await setAlerts(owner, { alertsOn: true });
  await server.settle();
  assert.equal(alertsTo(owner).length, 1);
});

test('of those chosen, exactly the members who can open the conversation are told', async () => {
  const { owner, apartment, booking, ask } = await stayWithSms();
  const elsewhere = await addApartment(owner, { name: 'Tile House' });
  const team = [];
  for (const fields of [
    { role: 'manager' },
    { apartmentIds: [apartment.id], canSeeMessages: true },
    { apartmentIds: [elsewhere.id], canSeeMessages: true },
    { apartmentIds: [apartment.id], canSeeGuestContact: true },
    { role: 'manager' },
  ]) {
    const member = await newMember(server, owner, fields);
    await setAlerts(owner, { alertRecipients: { [member.memberId]: ['email'] } });
    team.push(member);
  }
  await ask();
  await owner.delete(`/members/${team[4].memberId}`);
  const opens = await Promise.all(team.map(({ call }) => call('GET', `/conversations/${booking.id}`)));
  await passMinutes(15);
  const counts = () => team.map((member) => alertsTo(member).length);
  assert.deepEqual(
    counts(),
    opens.map(({ status }) => Number(status === 200)),
  );

  await ask('Hola', '+447700900555');
  await passMinutes(15);
  assert.deepEqual(counts(), [2, 1, 0, 0, 0]);
  assert.equal(alertsTo(owner)[1].subject, 'Someone without a booking is waiting for a reply');
  const byProvider = await team[1].call('PATCH', `/workspaces/${owner.workspaceId}`, { alertsOn: false });
  assert.equal(byProvider.status, 403);
});

test('linking a stranger who was alerted about does not alert again', async () => {
  const { owner, booking, ask } = await stayWithSms({ guestPhone: null });
  await ask();
  await passMinutes(15);
  await owner.patch(`/bookings/${booking.id}`, { guestPhone: LUCIA.guestPhone });
  await passMinutes(30);
  assert.equal(alertsTo(owner).length, 1);
});

test('an alert goes by SMS when chosen, and by email when the SMS can’t', async () => {
  const { owner, booking, sms, ask, answer } = await stayWithSms();
  const phone = '+447700900900';
  await owner.patch(`/members/${owner.memberId}`, { phone });
  await setAlerts(owner, { alertRecipients: { [owner.memberId]: ['sms'] } });
  await ask();
  await passMinutes(15);
  assert.deepEqual(
    sms.sent.map(({ to, body }) => [to, body]),
    [
      [
        phone,
        `Innlet: Lucía Ortega (Harbour Loft) is waiting for a reply. ${server.url}/app/inbox/${booking.id}`,
      ],
    ],
  );
  assert.deepEqual(alertsTo(owner), []);

  await answer();
  await ask();
  sms.revoke();
  await passMinutes(15);
  assert.equal(alertsTo(owner).length, 1);
  assert.equal((await owner.get('/connections/sms')).status, 'failing');
});

test('automatic messages that fail on every channel alert once, without their code', async () => {
  const { owner, sms } = await stayWithSms({ inDays: 4 });
  await addTemplate(owner, { offsetHours: -40, channels: ['sms', 'email'] });
  for (const offsetHours of [-30, -20, -10])
    await addTemplate(owner, { offsetHours, bodies: { es: 'Código X{door_code}' } });
  const planned = await automaticMessages(owner);
  const alertsAfter = async ({ scheduledAt }) => {
    sms.failNext('refuse');
    await server.passUntil(scheduledAt);
    return alertsTo(owner).length;
  };
  assert.equal(await alertsAfter(planned[0]), 0, 'the email went instead');
  assert.equal(await alertsAfter(planned[1]), 1);
  assert.equal(await alertsAfter(planned[2]), 1);
  const [{ subject, body, html }] = alertsTo(owner);
  assert.equal(subject, 'An automatic message to Lucía Ortega (Harbour Loft) did not get through');
  assert.doesNotMatch(body + html, /X4821|Código/);

  for (const { id } of planned.slice(1, 3)) await owner.post(`/messages/${id}/dismiss`, {});
  assert.equal(await alertsAfter(planned[3]), 2);
});

test('a suspended workspace alerts nobody', async () => {
  const { owner, ask } = await stayWithSms();
  await ask();
  await server.operator.suspend(owner.email);
  await passMinutes(15);
  assert.deepEqual(alertsTo(owner), []);
});

test('an alert is in its recipient’s language', async () => {
  const { owner, ask } = await stayWithSms();
  await owner.patch(`/members/${owner.memberId}`, { language: 'fr' });
  await ask();
  await passMinutes(15);
  assert.equal(alertsTo(owner)[0].subject, 'Lucía Ortega (Harbour Loft) attend une réponse');
});

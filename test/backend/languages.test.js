import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { lastCodeFor, resetRateLimits } from '../../dev/accounts.js';
import { addTemplate, automaticMessages } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { newEmail, newMember, newOwner, newStay } from '../support/workspace.js';

const server = await getSharedServer({ startsAt: '2027-07-11T08:00:00Z' });
beforeEach(() => resetRateLimits(server));

const postInLanguage = async (language, path, body) =>
  (await server.anonymous.call('POST', path, body, { 'accept-language': language })).body;

async function getLastSubject(email) {
  await server.settle();
  return server.standIns.mail.serverMail.findLast(({ to }) => to === email).subject;
}

async function signInFromDevice(email, language) {
  await server.settle();
  await server.anonymous.post('/auth/code', { email });
  await server.anonymous.post('/auth/login', { email, code: lastCodeFor(server, email), language });
}

for (const [acceptLanguage, message] of [
  ['pt-PT,en;q=0.8', 'Indique um email, como nome@example.com.'],
  ['uk,de;q=0.5', 'Gib eine E-Mail-Adresse ein, etwa name@example.com.'],
  ['uk', 'Enter an email address, like name@example.com.'],
]) {
  test(`an error follows Accept-Language: ${acceptLanguage}`, async () => {
    const error = await postInLanguage(acceptLanguage, '/auth/code', { email: 'nobody' });
    assert.deepEqual(error, { code: 'invalid', message, fields: { email: message } });
  });
}

test('an error that names a limit is translated with it', async () => {
  const { fields } = await postInLanguage('es', '/access-requests', { apartmentCount: 0 });
  assert.equal(fields.apartmentCount, 'Escribe un número entero entre 1 y 10000.');
});

test('zod’s own message is translated', async () => {
  const { message } = await postInLanguage('de', '/auth/refresh', { refreshToken: 1 });
  assert.match(message, /^Ungültige Eingabe/);
});

test('a verdict is mailed in the language of the access request', async () => {
  const email = newEmail('giulia');
  await postInLanguage('it', '/access-requests', {
    name: 'Giulia',
    businessName: 'Casa',
    email,
    apartmentCount: 1,
  });
  await server.settle();
  await server.operator.approve(email);
  assert.equal(await getLastSubject(email), 'Il tuo accesso a Innlet è approvato');
});

test('an invite is mailed in the language that the inviter chose', async () => {
  const owner = await newOwner(server);
  const { email } = await owner.post('/members', { email: newEmail('ana'), language: 'es' });
  assert.equal(await getLastSubject(email), 'Marta Silva te invita a Lisbon Stays en Innlet');
});

for (const [title, deviceLanguages, expectedLanguage] of [
  ['the first device’s language replaces the inviter’s choice', ['pt'], 'pt'],
  ['a device in an unsupported language keeps the inviter’s choice', [undefined], 'es'],
  ['a second device does not change the member’s language', ['pt', 'de'], 'pt'],
]) {
  test(title, async () => {
    const owner = await newOwner(server);
    const { id, email } = await owner.post('/members', { email: newEmail('ana'), language: 'es' });
    for (const language of deviceLanguages) await signInFromDevice(email, language);
    assert.equal((await owner.get(`/members/${id}`)).language, expectedLanguage);
  });
}

test('a language without a catalogue is refused', async () => {
  const provider = await newMember(server, await newOwner(server));
  const { body } = await provider.call('PATCH', `/members/${provider.memberId}`, { language: 'uk' });
  assert.deepEqual(body.fields, { language: 'Choose one of: en, es, fr, de, it, pt.' });
});

test('a guest’s message is unaffected by the host’s language', async () => {
  const { owner } = await newStay(server, { channels: ['sms'], inDays: 4 });
  await owner.patch(`/members/${owner.memberId}`, { language: 'de' });
  await addTemplate(owner, { bodies: { es: 'Hasta el {checkin_date}', de: 'Bis {checkin_date}' } });
  const [{ id, scheduledAt }] = await automaticMessages(owner);
  await server.passUntil(scheduledAt);
  assert.equal((await owner.get(`/messages/${id}`)).body, 'Hasta el jueves, 15 de julio de 2027');
});

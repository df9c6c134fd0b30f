import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readHeading, readMail } from '../../../backend/adapters/email/reading/index.js';

const REFERENCE = '0a1b2c3d-1111-4222-8333-444455556666';
const OUR_ID = `<innlet.${REFERENCE}@casa.example>`;
const GUEST = 'From: Ana <ana@guest.example>';
const DAEMON = 'From: MAILER-DAEMON@mail.example\nTo: stay@casa.example\nAuto-Submitted: auto-replied';

async function read(headers, body = 'Hello') {
  const rawHeaders = Buffer.from(`${headers}\n\n`);
  const heading = await readHeading(rawHeaders, new Date());
  return heading ? readMail(heading, Buffer.concat([rawHeaders, Buffer.from(body)])) : [];
}

const multipart = (headers, type, parts) =>
  read(
    `${headers}\nContent-Type: multipart/${type}; boundary=b`,
    `${parts.map(([partType, text]) => `--b\nContent-Type: ${partType}\n\n${text}\n`).join('')}--b--\n`,
  );

const report = (action, enclosed) =>
  multipart(DAEMON, 'report; report-type=delivery-status', [
    ['text/plain', 'About your mail.'],
    [
      'message/delivery-status',
      `Reporting-MTA: dns; x\n\nFinal-Recipient: rfc822; Ana@guest.example\nAction: ${action}\nStatus: 4.4.7`,
    ],
    ['message/rfc822', `${enclosed}\n\nYour check-in is delayed.`],
  ]);

test('old charsets are decoded', async () => {
  for (const [charset, hex, text] of [
    ['shift_jis', '82cd82a2', 'はい'],
    ['iso-2022-jp', '1b2442244f24241b2842', 'はい'],
    ['windows-1251', 'c4e0', 'Да'],
    ['gb2312', 'c4e3bac3', '你好'],
    ['iso-8859-1', '53ed', 'Sí'],
  ]) {
    const [{ body }] = await read(
      `${GUEST}\nContent-Type: text/html; charset=${charset}`,
      Buffer.from(hex, 'hex'),
    );
    assert.equal(body, text, charset);
  }
});

test('text on both sides of a photo is kept', async () => {
  const [{ body }] = await multipart(GUEST, 'mixed', [
    ['text/plain', 'Here it is.'],
    ['image/jpeg; name=door.jpg', 'xx'],
    ['text/html', '<p>Is this the door?</p>'],
  ]);
  assert.equal(body, 'Here it is.\n\nIs this the door?');
});

test('a mail that is all subject still says something', async () => {
  assert.equal((await read(`${GUEST}\nSubject: We are outside`, ''))[0].body, 'We are outside');
});

test('only our own ids are references', async () => {
  const theirs = '<99999999-1111-4222-8333-444455556666@guest.example>';
  const [{ references }] = await read(`${GUEST}\nIn-Reply-To: ${theirs}\nReferences: ${OUR_ID}\n ${theirs}`);
  assert.deepEqual(references, [REFERENCE]);
});

test('automatic replies are labelled, also without the header', async () => {
  for (const [header, automatic] of Object.entries({
    'Auto-Submitted: auto-replied; owner=x': true,
    'X-Autoreply: yes': true,
    'Return-Path: <>': true,
    'Subject: =?utf-8?q?R=C3=A9ponse_automatique_=3A_Votre_s=C3=A9jour?=': true,
    'Subject: 自动回复：入住': true,
    'Auto-Submitted: no': false,
    'X-Auto-Response-Suppress: OOF': false,
    'Subject: Out of office until 6, can we come late?': false,
    'Subject: Re: Automatic reply: Your stay': false,
  })) {
    assert.equal((await read(`${GUEST}\n${header}`))[0].automatic, automatic, header);
  }
});

test('a report is judged by its action', async () => {
  const statuses = { Failed: 'failed', delivered: 'delivered', delayed: undefined, relayed: undefined };
  for (const [action, status] of Object.entries(statuses)) {
    assert.equal((await report(action, `Message-ID:\n ${OUR_ID}`))[0]?.status, status, action);
  }
});

test('a bounce finds our mail under a replaced id, but not the host’s own reply in its thread', async () => {
  const [ours] = await report('failed', `Message-ID: <1@provider.example>\nReferences: ${OUR_ID}`);
  assert.deepEqual([ours.reference, ours.address, ours.reason], [REFERENCE, 'ana@guest.example', 'bounced']);
  const [hosts] = await report(
    'failed',
    `Message-ID: <2@casa.example>\nReferences: ${OUR_ID}\n <3@guest.example>`,
  );
  assert.deepEqual([hosts.reference, hosts.externalId], [undefined, '<2@casa.example>']);
});

test('a prose bounce gives the address', async () => {
  for (const [header, prose] of [
    ['X-Failed-Recipients: ana@guest.example', 'Die Zustellung ist misslungen.'],
    ['Subject: Notice', 'Mail from stay@casa.example to <ana@guest.example>:\n550 Nobody here'],
    ['Subject: Returned mail', 'ana@guest.example: no such domain'],
    [
      'Content-Type: multipart/mixed; boundary=a',
      '--b\n\nFinal-Recipient: rfc822; ana@guest.example\nAction: failed',
    ],
  ]) {
    const [{ status, address }] = await read(`${DAEMON}\n${header}`, prose);
    assert.deepEqual([status, address], ['failed', 'ana@guest.example'], header);
  }
});

test('delay notices, read receipts and copies of our own mail are no events', async () => {
  assert.deepEqual(
    await read(DAEMON, 'Delivery to ana@guest.example failed for now. We will keep trying.'),
    [],
  );
  const readReceipt = 'report; report-type=disposition-notification';
  assert.deepEqual(await multipart(GUEST, readReceipt, [['text/plain', 'It was read.']]), []);
  assert.deepEqual(await read(`From: stay@casa.example\nMessage-ID: ${OUR_ID}\nReferences: ${OUR_ID}`), []);
});

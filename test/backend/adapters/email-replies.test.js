import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { textOfHtml } from '../../../backend/adapters/email/reading/html-text.js';
import { splitReply } from '../../../backend/adapters/email/reading/split-reply.js';

const HOST = 'Casa Azul <stay@casa.example>';
const ENGLISH = `On Mon, 4 Jan 2027 at 10:00, ${HOST} wrote:`;
const HISTORY = 'The code is 4821.';

const HEADERS = [
  ENGLISH,
  `El lun, 4 ene 2027 a las 10:00, Casa Azul (<stay@casa.example>) escribió:`,
  `Le lun. 4 janv. 2027 à 10:00, ${HOST} a\nécrit\u00a0:`,
  `Am 04.01.27 um 10:00 schrieb ${HOST}:`,
  `${HOST} escreveu (segunda, 4/01/2027 à(s)\n10:00):`,
  `pon., 4 sty 2027 o 10:00 ${HOST} napisał(a):`,
  `пн, 4 янв. 2027 г. в 10:00, ${HOST}:`,
  `2027年1月4日(月) 10:00 ${HOST}:`,
  `${HOST} 于2027年1月4日周一 10:00写道：`,
  `\u202bفي الاثنين، ٤ يناير ٢٠٢٧ في ١٠:٠٠ ص تمت كتابة ما يلي بواسطة \u202a${HOST}\u202c:\u202c`,
  'On Mon, 4 Jan 2027 at 10:00, Casa Azul <\nstay@casa.example> wrote:',
  'man. 4. jan. 2027 kl. 10:00 skrev Casa Azul <stay@casa.example\n>:',
  `Il lunedì 4 gennaio 2027, ${HOST}\nha scritto:`,
  `________________________________\nFrom: ${HOST}\nSent: 04 January 2027 10:00\nTo: Ana\nSubject: Your stay`,
  `*Von:* Casa Azul\n*Gesendet:* Montag, 4. Januar 2027 10:00\n*An:* Ana`,
  `差出人: ${HOST}\n送信日時: 2027年1月4日 10:00\n件名: ご予約`,
  '-------- Mensaje original --------',
];

test('the history is folded under every kind of header, with or without quote marks', () => {
  for (const header of HEADERS) {
    for (const mark of ['> ', '']) {
      const { body, quoted } = splitReply(`Thank you!\nAna\n\n${header}\n\n${mark}${HISTORY}\n`);
      assert.equal(body, 'Thank you!\nAna', `${header}\n${mark}`);
      assert.ok(quoted.startsWith(header.slice(0, 20)) && quoted.endsWith(HISTORY), header);
    }
  }
});

test('a reply below the quote is found under every kind of header', () => {
  for (const header of HEADERS) {
    assert.equal(splitReply(`${header}\n> ${HISTORY}\n\nThank you!`).body, 'Thank you!', header);
  }
});

test('answers between quoted lines are all kept', () => {
  const { body, quoted } = splitReply(`Hi,\n\n${ENGLISH}\n> When?\nAt six.\n> How many?\nThree.`);
  assert.equal(body, 'Hi,\n\nAt six.\nThree.');
  assert.equal(quoted, `${ENGLISH}\n> When?\nAt six.\n> How many?`);
});

test('a reply written inside an unmarked history shows whole', () => {
  const text = `From: ${HOST}\nSubject: Your stay\n\nWhen do you come? At six.`;
  assert.deepEqual(splitReply(text), { body: text, quoted: '' });
});

test('a phone’s footer goes, and a signature stays', () => {
  const body = 'See you.\n\nBest regards,\nAna\n--\n+34 600 00 00 01';
  assert.equal(splitReply(`${body}\n\nEnviado desde mi iPhone\n\n> ${ENGLISH}\n> ${HISTORY}`).body, body);
});

const GUEST_LINES = [
  'On Monday we land at 10:00.',
  'Our plan for 4 May 2027 at 10:00:',
  'I do not understand what you wrote:',
  'Please copy in Ben <ben@guest.example>:',
  'From: Oslo\nTo: Porto\nDate: 4 May 2027 10:00',
  'Subject: the parking',
  'Is\n> 5 people\nallowed?',
  '>_< sorry',
  '----------',
  'Sent from my office, so excuse the haste',
  'مرحبا 4821#',
];

test('a guest’s own words are never cut, however much they look like a header', () => {
  const words = fc.array(fc.constantFrom(...GUEST_LINES), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(words, fc.option(fc.constantFrom(...HEADERS)), (lines, header) => {
      const body = `${lines.join('\n\n')}\n\nAna`;
      assert.equal(splitReply(header ? `${body}\n\n${header}\n> ${HISTORY}` : body).body, body);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('HTML quotes are history, and indented text is not', () => {
  const indented = '<blockquote style="margin:0 0 0 40px;border:none">Two adults<br>One child</blockquote>';
  const quote = `<div>On 04/01/2027 10:00, Casa Azul wrote:</div><blockquote type="cite">${HISTORY}</blockquote>`;
  const html = `<style>p{color:red}</style><h1>Hi</h1>${indented}${quote}<p>Bye &amp; thanks <img alt="😊"></p>`;
  assert.deepEqual(splitReply(textOfHtml(html)), {
    body: 'Hi\n\nTwo adults\nOne child\n\nBye & thanks 😊',
    quoted: `On 04/01/2027 10:00, Casa Azul wrote:\n\n> ${HISTORY}`,
  });
});

test('quotes within quotes are marked once, so depth does not multiply the text', () => {
  assert.equal(textOfHtml(`Hi${'<blockquote>'.repeat(200)}One<br>Two`), 'Hi\n\n> One\n> Two');
});

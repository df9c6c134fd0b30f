import { randomUUID } from 'node:crypto';
import { loadPhrases } from '#domain/phrases/index.js';
import { messages } from '#domain/records/messages.js';
import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { fillIn, renderTemplate } from '#domain/rules/placeholders.js';
import { addDays } from '#domain/rules/stays.js';
import { createStore } from '../../backend/core/db/store.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { receiveEvent } from '../../backend/features/messages/incoming.js';
import { conversationOfStay, loadThread } from '../../backend/features/messages/threads.js';
import { REACTIONS } from '../../backend/reactions.js';
import { attachSampleFile } from './attachments.js';

const HOURS = 60;
const DAYS = 24 * HOURS;

const STATION = {
  type: 'location',
  name: 'Cais do Sodré',
  address: 'Praça Duque de Terceira, Lisboa',
  latitude: 38.70601,
  longitude: -9.14432,
};

// Minutes ago, who wrote, channel, text (or a template, or more fields), and why it failed. The texts are model-written.
const THREADS = {
  'Lucía Ortega': [
    [1 * DAYS, 'owner', 'sms', { template: 'Arrival details' }],
    [20 * HOURS, 'guest', 'messenger', '¡Hola! Aterrizamos a las 10:20. ¿Tenéis cuna?'],
    [19 * HOURS, 'manager', 'messenger', 'Sí, la cuna ya está en el dormitorio. ¡Buen viaje!'],
    [19 * HOURS - 2, 'manager', 'messenger', { reply: 'checkInTime' }],
    [3, 'guest', 'messenger', '¡Gracias! ¿Podemos dejar las maletas antes?'],
  ],
  'Joost de Vries': [
    [1 * DAYS, 'owner', 'sms', { template: 'Arrival details' }],
    [51, 'guest', 'sms', 'Bedankt! We komen met de auto.'],
    [49, 'guest', 'sms', 'Is er parkeergelegenheid in de buurt?'],
  ],
  'Nour Haddad': [
    [3 * DAYS + 35, 'guest', 'messenger', { body: '', content: STATION }],
    [
      3 * DAYS,
      'guest',
      'messenger',
      { body: 'وصلنا، الشقة رائعة. شكرًا!', content: { type: 'image', fileNames: ['view.jpg'] } },
    ],
    [3 * DAYS - 12, 'owner', 'messenger', 'أهلًا وسهلًا! نتمنى لكم إقامة سعيدة.'],
    [91, 'guest', 'messenger', 'هل يمكن تأخير المغادرة ساعة؟'],
  ],
  'Camille Dubois': [
    [2 * DAYS, 'owner', 'email', { template: 'Arrival details' }],
    [
      23 * HOURS,
      'guest',
      'email',
      {
        subject: 'Re: Votre arrivée à Alfama Nest',
        body: 'Nous sommes bien arrivés, tout est parfait, comme l’an dernier. Voici la fiche signée.',
        quoted: 'Lisbon Stays a écrit :\nBonjour Camille, nous avons hâte de vous accueillir à Alfama Nest.',
        content: { type: 'document', fileNames: ['fiche-voyageur.pdf'] },
      },
    ],
    [22 * HOURS, 'owner', 'email', 'Bon séjour à Lisbonne !'],
  ],
  'Anna Weber': [[25 * HOURS, 'owner', 'sms', { template: 'Check-out reminder' }, 'unreachable']],
  'Yuki Tanaka': [
    [3 * DAYS + 40, 'guest', 'email', '空港からの行き方を教えていただけますか？'],
    [3 * DAYS + 20, 'owner', 'email', 'タクシーで約20分です。お待ちしております。'],
    [3 * DAYS + 18, 'owner', 'email', { reply: 'arrivalTime' }],
  ],
  'Elin Lindqvist': [[2 * HOURS, 'guest', 'messenger', 'Hi! What time can we check in tomorrow?']],
  'Irina Sokolova': [[6 * DAYS, 'guest', 'sms', { body: 'STOP', optOut: true }]],
  'Marek Kowal': [
    [5 * DAYS, 'guest', 'messenger', 'Gdzie znajdę żelazko?'],
    [5 * DAYS - 6, 'manager', 'messenger', 'W szafie w przedpokoju, na górnej półce.'],
  ],
};

const receive = (tx, channel, event) =>
  receiveEvent(tx, channel, { kind: 'message', externalId: randomUUID(), ...event });

async function wordingOf(text, template, thread) {
  if (!text.reply) return { body: template ? renderTemplate(template, thread).body : text };
  const replyIn = async (code) => fillIn((await loadPhrases(code)).replies[text.reply], thread, code).text;
  return { body: await replyIn(thread.booking.guestLanguage), hostBody: await replyIn('en') };
}

async function recordSent(tx, booking, { channel, text, template, reason, authorId }) {
  await conversationOfStay(tx, booking.id);
  const status = reason ? 'failed' : { email: 'sent' }[channel] || 'delivered';
  await tx.create(messages, {
    ...{ channel, status, reason, authorId },
    conversationId: booking.id,
    bookingId: booking.id,
    direction: 'out',
    ...(await wordingOf(text, template, await loadThread(tx, booking.id))),
    language: booking.guestLanguage,
    templateId: template?.id,
    templateName: template?.name,
    channels: [channel],
    attempts: [{ id: randomUUID(), round: 0, at: tx.now, channel, status, reason }],
    error: FAILURE_REASONS[reason],
    postedAt: tx.now,
    sentAt: reason ? null : tx.now,
  });
}

export async function seedConversations(stack, world) {
  const { db, clock } = stack;
  const { owner, bookings, templates } = world;

  function backThen(minutesAgo, work) {
    const pastClock = { now: () => new Date(clock.now() - minutesAgo * 60_000) };
    return createStore({ db, clock: pastClock, reactions: REACTIONS }).write(
      systemOf(owner.workspaceId),
      work,
    );
  }

  for (const [guest, lines] of Object.entries(THREADS)) {
    const booking = bookings[guest];
    for (const [minutesAgo, who, channel, text, reason] of lines) {
      const address = channel === 'email' ? booking.guestEmail : booking.guestPhone;
      const said = typeof text === 'string' ? { body: text } : text;
      const sent = {
        channel,
        text,
        reason,
        template: templates[text.template],
        authorId: world[who]?.memberId,
      };
      await backThen(minutesAgo, (tx) =>
        who === 'guest' ? receive(tx, channel, { address, ...said }) : recordSent(tx, booking, sent),
      );
      for (const fileName of text.content?.fileNames ?? []) await attachSampleFile(stack, booking, fileName);
      if (who !== 'guest') await owner.patch(`/conversations/${booking.id}`, { readUpTo: clock.now() });
    }
  }

  const { guestName, guestEmail, guestLanguage, checkIn } = bookings['Camille Dubois'];
  await owner.post('/bookings', {
    ...{ guestName, guestEmail, guestLanguage },
    apartmentId: world.apartments['Garden Studio'].id,
    checkIn: addDays(checkIn, -330),
    checkOut: addDays(checkIn, -326),
  });

  const enquiry = {
    address: '+447700900555',
    senderName: 'Sam Carter',
    body: 'Hi! Is the loft free over Easter?',
  };
  await backThen(4 * HOURS, (tx) => receive(tx, 'messenger', enquiry));
}

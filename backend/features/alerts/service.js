import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { getMemberLanguage, members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { alertChannelsOf, mayHearOf } from '#domain/rules/alerts.js';
import { systemOf } from '../../core/db/transaction.js';
import { enqueueEmail } from '../access/index.js';
import { noteHealth, openConnection } from '../connections/index.js';
import { formatAlert } from './wording.js';

/** For each cause, the messages of a conversation that still need someone. */
const OUTSTANDING = {
  waiting: `direction = 'in' and posted_at >= (select waiting_since from conversations where id = $1)`,
  failed: `automatic and status in ('failed', 'unconfirmed') and not dismissed`,
};

/** Marks what is outstanding as told. It is news only when no earlier alert covered any of it. */
async function claimNews(tx, cause, conversationId) {
  const [{ news }] = await tx.query(
    `with outstanding as (select id from messages where conversation_id = $1 and ${OUTSTANDING[cause]}),
     untold as (insert into alerted_messages (message_id) table outstanding on conflict do nothing returning 1)
     select count(*) > 0 and count(*) = (select count(*) from untold) as news from outstanding`,
    [conversationId],
  );
  return news;
}

export async function raiseAlert({ config }, tx, { cause, conversationId }) {
  const workspace = await tx.get(workspaces, tx.workspaceId);
  if (!workspace.alertsOn || workspace.status !== 'active') return;
  if (!(await claimNews(tx, cause, conversationId))) return;

  const [conversation, booking, team] = await Promise.all([
    tx.get(conversations, conversationId),
    tx.find(bookings, conversationId),
    tx.select(members),
  ]);
  const apartment = booking && (await tx.get(apartments, booking.apartmentId));
  const url = `${config.publicUrl}/app/inbox/${conversationId}`;

  for (const member of team.filter((each) => mayHearOf(each, conversation))) {
    const language = getMemberLanguage(member);
    const alert = formatAlert(cause, { booking, apartment, workspace, url, language });
    notifyMember(tx, member, alertChannelsOf(workspace, member), alert);
  }
}

/** Sends `letter` by email and `text` by SMS, as `channels` say, once the transaction has committed. */
export function notifyMember(tx, member, channels, { text, letter }) {
  const mail = { ...letter, to: member.email };
  const bySms = channels.includes('sms') && Boolean(member.phone);
  const byEmail = channels.includes('email') || (channels.includes('sms') && !member.phone);
  if (byEmail) enqueueEmail(tx, mail);
  if (!bySms) return;
  const alert = { to: member.phone, body: text, fallback: byEmail ? null : mail };
  tx.enqueue('text_alert', alert, { queue: `text alerts ${tx.workspaceId}` });
}

/** SMS may be the very thing that is broken, so a text that does not go is mailed instead. */
export async function textAlert(context, { workspaceId, to, body, fallback }) {
  const { store, adapters } = context;
  const system = systemOf(workspaceId);
  const connection = await store.read(system, (tx) => openConnection(context, tx, 'sms'));
  const result = connection && (await adapters.sms.send(connection.credentials, { to, body }));
  if (result?.outcome === 'accepted') return;
  await store.write(system, async (tx) => {
    if (fallback) enqueueEmail(tx, fallback);
    if (result) await noteHealth(tx, 'sms', 'sending', result.reason);
  });
}

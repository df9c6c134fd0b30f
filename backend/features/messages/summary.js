import { conversations } from '#domain/records/conversations.js';

// Only a person's answer that has not failed ends a guest's wait. An automatic reply, a reaction, STOP and START
// start none. "Cancel" and "Yes" switch texts off and on as well, but may be about the stay.
const SUMMARY = `
  with thread as not materialized (select * from messages where conversation_id = $1 and posted_at is not null),
  marks as (select read_up_to, handled_up_to from conversations where id = $1),
  answered as (
    select greatest(max(posted_at), (select handled_up_to from marks), '-infinity') as up_to from thread
    where direction = 'out' and not automatic and status in ('queued', 'sent', 'delivered'))
  select count(*)::int as "messageCount",
    max(posted_at) as "lastMessageAt",
    count(*) filter (
      where direction = 'in' and posted_at > coalesce((select read_up_to from marks), '-infinity'))::int as "unreadCount",
    count(*) filter (where status in ('failed', 'unconfirmed') and not dismissed)::int as "failedCount",
    min(posted_at) filter (
      where direction = 'in' and not automatic and content ->> 'type' is distinct from 'reaction'
        and (coalesce(content ->> 'type', '') not in ('opt_out', 'opt_in') or body ~* 'cancel|yes')
        and posted_at > (select up_to from answered)) as "waitingSince",
    (select detected_language from thread where detected_language is not null
      order by posted_at desc limit 1) as "writesIn",
    (select json_build_object('body', left(body, 140), 'hostBody', left(host_body, 140), 'direction', direction,
        'channel', channel, 'status', status, 'authorId', author_id, 'automatic', automatic, 'contentType', content ->> 'type')
      from thread order by posted_at desc limit 1) as "lastMessage"
  from thread having exists (select from marks)`;

async function updateSummary(tx, id) {
  const [summary] = await tx.query(SUMMARY, [id]);
  if (!summary) return;
  await tx.update(conversations, id, {
    ...summary,
    lastMessageAt: summary.lastMessageAt?.toISOString() ?? null,
    waitingSince: summary.waitingSince?.toISOString() ?? null,
  });
}

const differsIn = (before, after, fields) => fields.some((field) => before?.[field] !== after?.[field]);

export async function updateSummaryOnMessage(tx, { before, after }) {
  if (!before?.postedAt && !after?.postedAt) return;
  if (!differsIn(before, after, ['conversationId', 'postedAt', 'status', 'channel', 'body', 'dismissed']))
    return;
  for (const id of new Set([before?.conversationId, after?.conversationId]))
    if (id) await updateSummary(tx, id);
}

export async function updateSummaryOnMark(tx, { before, after }) {
  if (before && after && differsIn(before, after, ['readUpTo', 'handledUpTo']))
    await updateSummary(tx, after.id);
}

import { conversations } from '#domain/records/conversations.js';
import { workspaces } from '#domain/records/workspaces.js';
import { LONGEST_ALERT_WAIT_MINUTES } from '#domain/rules/alerts.js';
import { canRetry } from '#domain/rules/message-status.js';

// These reactions only set the time to look. The job decides then whether there is still something to tell.

const keyOf = (cause, conversationId) => `alert ${cause} ${conversationId}`;

const lookAt = (tx, cause, conversationId, at) =>
  tx.enqueue('raise_alert', { cause, conversationId }, { at, key: keyOf(cause, conversationId) });

const timeWait = (tx, { id, waitingSince }, { alertAfterMinutes }) =>
  lookAt(tx, 'waiting', id, new Date(Date.parse(waitingSince) + alertAfterMinutes * 60_000));

export async function watchWaitingGuest(tx, { before, after }) {
  if ((before?.waitingSince ?? null) === (after?.waitingSince ?? null)) return;
  if (after?.waitingSince) timeWait(tx, after, await tx.get(workspaces, tx.workspaceId));
  else tx.dequeue(keyOf('waiting', before.id));
}

export function watchAutomaticSend(tx, { before, after }) {
  if (after?.automatic && canRetry(after) && before?.status !== after.status) {
    lookAt(tx, 'failed', after.conversationId);
  }
}

/** New settings also hold for the guests who are waiting now, but dig up no old conversations. */
export async function followAlertSettings(tx, { before, after }) {
  if (!before || !after?.alertsOn) return;
  if (before.alertsOn && before.alertAfterMinutes === after.alertAfterMinutes) return;
  const earliest = new Date(tx.now - LONGEST_ALERT_WAIT_MINUTES * 60_000);
  for (const conversation of await tx.select(conversations, 'waiting_since >= $1', [earliest])) {
    timeWait(tx, conversation, after);
  }
}

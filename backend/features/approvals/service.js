import { createHash } from 'node:crypto';
import { defineText } from '#domain/locales/texts.js';
import { approvals } from '#domain/records/approvals.js';
import { workspaces } from '#domain/records/workspaces.js';
import { fillIn } from '#domain/rules/placeholders.js';
import { placeholdersOf, unknownPlaceholders } from '#domain/rules/template-advice.js';
import { foldText } from '#domain/rules/text.js';
import { conflict, createLocalizedRefusal } from '../../core/refusals.js';
import { createTranslator } from '../../core/translation.js';

// One queue, so that the messenger's list is never read halfway through a submission.
const inTurn = (tx) => ({ queue: `approvals ${tx.workspaceId}` });

export const queueCheck = (tx) =>
  tx.enqueue('check_approvals', {}, { ...inTurn(tx), key: `check approvals ${tx.workspaceId}` });

/** The messenger limits edits and blocks used names, so each text gets a name of its own. */
function messengerName(name, body) {
  const words = foldText(name).match(/[a-z\d]+/g) ?? ['message'];
  return [...words, createHash('sha256').update(body).digest('hex').slice(0, 8)].join('_');
}

/** Asks for a text's review. One that the messenger already has keeps its verdict. */
export async function requestApproval(tx, { id, name, language, body }) {
  await tx.require('host');
  const { connectedChannels } = await tx.get(workspaces, tx.workspaceId);
  if (!connectedChannels.includes('messenger'))
    throw conflict(defineText('Connect WhatsApp in Settings first.'));
  const [unknown] = unknownPlaceholders(body);
  if (unknown) {
    throw createLocalizedRefusal((requestLanguage) => {
      const t = createTranslator(requestLanguage);
      return { body: t('{{typed}} is not a placeholder. Did you mean {{nearest}}?', unknown) };
    });
  }

  const [earlier] = await tx.select(approvals, 'language = $1 and body = $2', [language, body]);
  if (earlier && earlier.status !== 'failed') return earlier;
  return tx.asSystem(() => {
    const state = { status: 'submitting', detail: null };
    tx.enqueue('submit_approval', { id: earlier?.id ?? id }, inTurn(tx));
    return earlier
      ? tx.update(approvals, earlier.id, state)
      : tx.create(approvals, { ...state, id, language, body, name: messengerName(name, body) });
  });
}

export async function receiveVerdict(tx, _, { name, language, status, detail = null }) {
  const [approval] = await tx.select(approvals, 'name = $1 and language = $2', [name, language]);
  if (approval) await tx.update(approvals, approval.id, { status, detail });
}

/** New credentials may be another account's, which has approved nothing. */
export function recheckOnReconnect(tx, { before, after }) {
  if (before && after?.kind === 'messenger' && before.connectedAt !== after.connectedAt) queueCheck(tx);
}

export const approvedTexts = (tx) => tx.select(approvals, `status = 'approved'`);

/** An approved text with a stay's values, as the messenger's adapter takes it. */
export const asMessengerTemplate = ({ name, language, body }, stay) => ({
  name,
  language,
  parameters: Object.fromEntries(
    placeholdersOf(body).map((each) => [each, fillIn(`{${each}}`, stay, language).text]),
  ),
});

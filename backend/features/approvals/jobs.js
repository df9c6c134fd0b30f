import { defineText } from '#domain/locales/texts.js';
import { approvals } from '#domain/records/approvals.js';
import { exampleStay } from '#domain/rules/example-stay.js';
import { splitAtPlaceholders } from '#domain/rules/template-advice.js';
import { systemOf } from '../../core/db/transaction.js';
import { openConnection } from '../connections/index.js';
import { asMessengerTemplate, queueCheck } from './service.js';

const AWAITING_VERDICTS = `select distinct workspace_id from approvals where status in ('pending', 'paused')`;

const DISCONNECTED = { detail: defineText('WhatsApp was disconnected before this was submitted.') };
const NOT_LISTED = {
  status: 'failed',
  detail: defineText('Your WhatsApp account does not have this text. Submit it again.'),
};

const withVariables = (body) =>
  splitAtPlaceholders(body)
    .map(({ text, placeholder }) => (placeholder ? `{{${placeholder}}}` : text))
    .join('');

export function reviewJobs(context) {
  const { db, store, adapters, clock } = context;
  const open = (system) => store.read(system, (tx) => openConnection(context, tx, 'messenger'));

  /** A verdict that came by webhook while we were asking is the newer news. */
  const saveUnlessOvertaken = (system, asked, { status, detail = null }) =>
    store.write(system, async (tx) => {
      const { version } = await tx.get(approvals, asked.id);
      if (version === asked.version) await tx.update(approvals, asked.id, { status, detail });
    });

  function submit({ credentials }, approval) {
    // Reviewers read the examples, so they are never a real guest's.
    const { name, language, parameters: examples } = asMessengerTemplate(approval, exampleStay(clock.now()));
    return adapters.messenger.submitTemplate(credentials, {
      name,
      language,
      examples,
      text: withVariables(approval.body),
    });
  }

  return {
    async submitApproval({ workspaceId, id }) {
      const system = systemOf(workspaceId);
      const approval = await store.read(system, (tx) => tx.find(approvals, id));
      if (approval?.status !== 'submitting') return;
      const connection = await open(system);
      const { outcome, status, detail } = connection ? await submit(connection, approval) : DISCONNECTED;
      await saveUnlessOvertaken(system, approval, {
        status: outcome === 'accepted' ? status : 'failed',
        detail,
      });
    },

    /** Covers verdicts whose webhook never came. */
    async checkApprovals({ workspaceId }) {
      const system = systemOf(workspaceId);
      const submitted = await store.read(system, (tx) =>
        tx.select(approvals, `status not in ('submitting', 'failed')`),
      );
      const connection = submitted.length > 0 && (await open(system));
      const verdicts = connection && (await adapters.messenger.listTemplates(connection.credentials));
      if (!verdicts) return;
      for (const approval of submitted) {
        const verdict =
          verdicts.find(({ name, language }) => name === approval.name && language === approval.language) ??
          NOT_LISTED;
        if (verdict.status !== approval.status) await saveUnlessOvertaken(system, approval, verdict);
      }
    },

    async pollApprovals() {
      const { rows } = await db.owner.query(AWAITING_VERDICTS);
      for (const row of rows) await store.write(systemOf(row.workspace_id), queueCheck);
    },
  };
}

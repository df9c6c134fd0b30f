import { apartments } from '#domain/records/apartments.js';
import { getMemberLanguage, isHost, members } from '#domain/records/members.js';
import { tasks } from '#domain/records/tasks.js';
import { workspaces } from '#domain/records/workspaces.js';
import { alertChannelsOf, canBeAlerted } from '#domain/rules/alerts.js';
import { changesFields } from '../../core/db/changed-fields.js';
import { createTranslator } from '../../core/translation.js';
import { notifyMember } from '../alerts/index.js';

export function queueIssueAlert(tx, change) {
  if (changesFields(change, 'issueReportedAt')) tx.enqueue('send_issue_alert', { taskId: change.after.id });
}

/** The `text` and the `letter` for `notifyMember`. Neither quotes `issueText`, which may contain a door code. */
function formatIssueAlert({ reporter, apartment, url, language }) {
  const t = createTranslator(language);
  const subject = `${t('{{name}} reported an issue', { name: reporter.displayName })} (${apartment.name})`;
  return {
    text: `Innlet: ${subject}. ${url}`,
    letter: {
      language,
      subject,
      body: t('Open the task to read what is wrong.'),
      action: { label: t('Open the task'), url },
    },
  };
}

/** Alerts the hosts who are chosen in the workspace's alert settings, except the one who reported the issue. */
export async function sendIssueAlert(tx, taskId, publicUrl) {
  const [workspace, task, team] = await Promise.all([
    tx.get(workspaces, tx.workspaceId),
    tx.find(tasks, taskId),
    tx.select(members),
  ]);
  if (!task?.issueOpen || !workspace.alertsOn || workspace.status !== 'active') return;

  const apartment = await tx.get(apartments, task.apartmentId);
  const reporter = team.find(({ id }) => id === task.issueReportedBy);
  const url = `${publicUrl}/app/tasks/${taskId}`;
  for (const host of team.filter((member) => isHost(member) && canBeAlerted(member) && member !== reporter)) {
    const alert = formatIssueAlert({ reporter, apartment, url, language: getMemberLanguage(host) });
    notifyMember(tx, host, alertChannelsOf(workspace, host), alert);
  }
}
